import {stopsOf, ticksOf} from '../../../drawing/grid';
import type {Frame} from '../../../drawing/layout/frame';
import {
  arrowhead,
  horizontal,
  straightPath,
  vertical,
} from '../../../drawing/layout/paths';
import {AxisLine} from './AxisLine';
import {Trace} from './Trace';

interface NumberLineProps {
  frame: Frame;
}

/** How far the line, or a ray on it, runs past the last tick. */
export const OVERRUN = 14;

/** An axis that runs on both ways, with small ticks wherever a point can be put. */
export function NumberLine({frame}: NumberLineProps) {
  const {grid, left, right, bottom} = frame;
  const tails = [
    horizontal(bottom, left, left - OVERRUN),
    horizontal(bottom, right, right + OVERRUN),
  ];
  const arrows = tails.map(tail => arrowhead(tail, 5));
  const stops = ticksOf(stopsOf({kind: 'number-line', axis: grid.x}).x);
  const ticks = stops.map(x => vertical(frame.x(x), bottom - 3, bottom + 3));
  return (
    <>
      <Trace path={straightPath(...ticks)} color="outline" width={1} />
      <Trace
        path={straightPath(...tails, ...arrows)}
        color="muted"
        width={1.5}
      />
      <AxisLine frame={frame} rise={6} />
    </>
  );
}

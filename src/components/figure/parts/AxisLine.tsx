import {ticksOf} from '../../../drawing/grid';
import type {Frame} from '../../../drawing/layout/frame';
import {
  horizontal,
  straightPath,
  vertical,
} from '../../../drawing/layout/paths';
import {axisTitles, numbersUnder} from '../../../drawing/layout/ticks';
import {AxisNumbers} from './AxisNumbers';
import {Captions} from './Captions';
import {Trace} from './Trace';

interface AxisLineProps {
  frame: Frame;
  /** How far the ticks rise above the line. */
  rise?: number;
}

const TICK = 6;

/** A numbered axis along the bottom of a frame. */
export function AxisLine({frame, rise = 0}: AxisLineProps) {
  const {grid, left, right, bottom, fontSize} = frame;
  const path = straightPath(
    horizontal(bottom, left, right),
    ...ticksOf(grid.x).map(x =>
      vertical(frame.x(x), bottom - rise, bottom + TICK),
    ),
  );
  return (
    <>
      <Trace path={path} color="muted" width={1.5} />
      <AxisNumbers
        numbers={numbersUnder(frame, bottom + TICK / 2, 4)}
        size={fontSize}
      />
      <Captions captions={axisTitles(frame)} size={fontSize} color="ink" />
    </>
  );
}

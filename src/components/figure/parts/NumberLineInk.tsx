import {endpointsOf} from '../../../drawing/drawings';
import type {Interval} from '../../../drawing/figure';
import type {Frame} from '../../../drawing/layout/frame';
import {
  arrowhead,
  horizontal,
  straightPath,
} from '../../../drawing/layout/paths';
import {Dots} from './Dots';
import {OVERRUN} from './NumberLine';
import {Trace, type Pen} from './Trace';

interface NumberLineInkProps {
  frame: Frame;
  marks?: number[];
  intervals?: Interval[];
  pen: Pen;
  /** Where it is drawn, if not on the line itself. */
  level?: number;
}

function runsOf(frame: Frame, {from, to}: Interval, level: number) {
  const start = from ? frame.x(from.at) : frame.left - OVERRUN;
  const end = to ? frame.x(to.at) : frame.right + OVERRUN;
  const shaft = horizontal(level, start, end);
  return [
    shaft,
    from ? [] : arrowhead(horizontal(level, end, start), 9),
    to ? [] : arrowhead(shaft, 9),
  ];
}

/** Marks, rays and segments. */
export function NumberLineInk({
  frame,
  marks = [],
  intervals = [],
  pen,
  level = frame.bottom,
}: NumberLineInkProps) {
  const runs = intervals.flatMap(interval => runsOf(frame, interval, level));
  const circles = [
    ...marks.map(at => ({at, isClosed: true})),
    ...intervals.flatMap(endpointsOf),
  ];
  return (
    <>
      <Trace path={straightPath(...runs)} color={pen.color} width={pen.width} />
      {circles.map(({at, isClosed}, index) => (
        <Dots
          key={index}
          centers={[[frame.x(at), level]]}
          color={pen.color}
          radius={pen.width + 3}
          isOpen={!isClosed}
        />
      ))}
    </>
  );
}

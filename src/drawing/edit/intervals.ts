import {DRAWABLE} from '../../config/drawing';
import {endpointsOf, isLoneEndpoint} from '../drawings';
import type {Axis, Endpoint, Interval, Point} from '../figure';
import {cheapest, endsOf} from '../geometry';
import {gridOf, ticksOf} from '../grid';
import type {DrawnIntervals} from '../types';
import {snapTouch} from './snap';
import type {Easel, Editor} from './types';

const axisOf = ({key}: Easel) => gridOf(key.board).x;

const closedAt = (at: number): Endpoint => ({at, isClosed: true});

/** A ray is held by its tip, which rests on the last tick. */
function tipsOf(axis: Axis, {from, to}: Interval) {
  return [from ?? closedAt(axis.min), to ?? closedAt(axis.max)] as const;
}

/** An end that reaches the last tick runs on forever. */
function between(axis: Axis, a: Endpoint, b: Endpoint): Interval {
  if (a.at === b.at) {
    return {from: a, to: a};
  }
  const [from, to] = a.at < b.at ? [a, b] : [b, a];
  return {...(from.at > axis.min && {from}), ...(to.at < axis.max && {to})};
}

function overlap(axis: Axis, a: Interval, b: Interval): boolean {
  const [startA, endA] = tipsOf(axis, a);
  const [startB, endB] = tipsOf(axis, b);
  return startA.at < endB.at && startB.at < endA.at;
}

/** A new interval takes the place of those it covers, or else of the oldest. */
function place(
  axis: Axis,
  part: DrawnIntervals,
  added: Interval,
): DrawnIntervals {
  const isJoined = (old: Interval) =>
    isLoneEndpoint(old) &&
    endpointsOf(added).some(({at}) => at === old.from?.at);
  const kept = part.intervals.filter(
    old => !overlap(axis, old, added) && !isJoined(old),
  );
  return {...part, intervals: [...kept, added].slice(-DRAWABLE.intervals)};
}

/** Each interval has two grips: its left end, then its right. */
function locate(grip: number) {
  return {
    index: Math.floor(grip / 2),
    side: grip % 2 === 0 ? 'from' : 'to',
  } as const;
}

function changeAt(
  part: DrawnIntervals,
  grip: number,
  change: (interval: Interval) => Interval,
): DrawnIntervals {
  const intervals = part.intervals.map((interval, index) =>
    index === locate(grip).index ? change(interval) : interval,
  );
  return {...part, intervals};
}

/** The circle at a grip. The tip of a ray has none. */
export function endpointAt(part: DrawnIntervals, grip: number) {
  const {index, side} = locate(grip);
  return part.intervals[index]?.[side];
}

export function toggleEndpoint(part: DrawnIntervals, grip: number) {
  const end = endpointAt(part, grip);
  if (!end) {
    return part;
  }
  const toggled = {...end, isClosed: !end.isClosed};
  return changeAt(part, grip, interval =>
    isLoneEndpoint(interval)
      ? {from: toggled, to: toggled}
      : {...interval, [locate(grip).side]: toggled},
  );
}

/** Rays and segments on a number line. */
export const intervalsEditor: Editor<DrawnIntervals> = {
  grips: (easel, part) =>
    part.intervals
      .flatMap(interval => tipsOf(axisOf(easel), interval))
      .map(({at}): Point => [at, 0]),

  move(easel, part, grip, [at]) {
    const axis = axisOf(easel);
    // An end dragged onto an endpoint that was tapped in first joins up with it.
    const joined = part.intervals.find(
      (other, index) =>
        index !== locate(grip).index &&
        isLoneEndpoint(other) &&
        other.to?.at === at,
    );
    const {intervals} = changeAt(part, grip, interval => {
      const [left, right] = tipsOf(axis, interval);
      const [held, anchor] =
        locate(grip).side === 'from' ? [left, right] : [right, left];
      const moved = between(axis, anchor, joined?.to ?? {...held, at});
      // A drag from a ray's endpoint to either end points the ray that way.
      const isAimed = [anchor.at, at].every(
        end => end === axis.min || end === axis.max,
      );
      return isAimed ? between(axis, held, closedAt(at)) : moved;
    });
    return {...part, intervals: intervals.filter(other => other !== joined)};
  },

  tap(easel, part, at, grip) {
    if (grip !== undefined) {
      return toggleEndpoint(part, grip);
    }
    const end = closedAt(snapTouch(easel, at)[0]);
    return place(axisOf(easel), part, {from: end, to: end});
  },

  sweep(easel, part, path) {
    const axis = axisOf(easel);
    const endAt = (touch: Point) => closedAt(snapTouch(easel, touch)[0]);
    const [first, last] = endsOf(path);
    return place(axis, part, between(axis, endAt(first), endAt(last)));
  },

  add(easel, part) {
    const axis = axisOf(easel);
    const segmentFrom = (at: number) =>
      between(axis, closedAt(at), closedAt(at + axis.step));
    const free = ticksOf(axis)
      .slice(0, -1)
      .filter(
        at => !part.intervals.some(old => overlap(axis, old, segmentFrom(at))),
      );
    const start = cheapest(free, Math.abs);
    return start !== undefined && part.intervals.length < DRAWABLE.intervals
      ? place(axis, part, segmentFrom(start))
      : undefined;
  },
};

import type {Grid, HalfPlane, Interval, Point} from '../../src/drawing/figure';
import {dotsOf, endpointsOf} from '../../src/drawing/drawings';
import {
  along,
  cheapest,
  endsOf,
  offsetFrom,
  plus,
} from '../../src/drawing/geometry';
import {gridOf} from '../../src/drawing/grid';
import {crossingsOf, gridPointsOn} from '../../src/drawing/plots';
import {fitLine, parabolaAt} from '../../src/drawing/regression';
import type {DrawingKey, Target} from '../../src/drawing/types';

/** One touch, from down to up: the points it aims at, in the board's units. */
export interface Gesture {
  aims: Point[];
  /** The curve that it follows between them, if not a straight line. */
  heightAt?: (x: number) => number;
  /** Whether the button that dashes the line is pressed after it. */
  isThenDashed?: boolean;
}

const tapAt = (point: Point): Gesture => ({aims: [point]});

function intervalGestures({x}: Grid, interval: Interval): Gesture[] {
  const {from, to} = interval;
  const ends: Point[] = [
    [from?.at ?? x.min - x.step / 4, 0],
    [to?.at ?? x.max + x.step / 4, 0],
  ];
  const openings = endpointsOf(interval).filter(end => !end.isClosed);
  return [
    {aims: from ? ends : ends.reverse()},
    ...openings.map(({at}) => tapAt([at, 0])),
  ];
}

function deepestCorner({x, y}: Grid, {through, inside}: HalfPlane): Point {
  const corners = [x.min, x.max].flatMap((across): Point[] => [
    [across, y.min],
    [across, y.max],
  ]);
  const side = Math.sign(offsetFrom(through, inside));
  return (
    cheapest(corners, corner => -side * offsetFrom(through, corner)) ?? inside
  );
}

function gesturesForTarget(grid: Grid, target: Target): Gesture[] {
  switch (target.kind) {
    case 'marks':
    case 'points':
      return dotsOf(target).map(tapAt);
    case 'intervals':
      return target.intervals.flatMap(one => intervalGestures(grid, one));
    case 'line':
      return [{aims: [...endsOf(gridPointsOn(grid, target))]}];
    case 'half-plane':
      return [
        {aims: [...endsOf(gridPointsOn(grid, target))]},
        {aims: [deepestCorner(grid, target)], isThenDashed: target.isDashed},
      ];
    case 'fit': {
      const through = fitLine(target.scatter);
      return [{aims: [...endsOf(crossingsOf(grid, {kind: 'line', through}))]}];
    }
    case 'parabola':
      return [
        {
          aims: gridPointsOn(grid, target),
          heightAt: x => parabolaAt(target, x),
        },
      ];
  }
}

/** The touches by which a person would draw a key's answer. */
export const gesturesFor = ({board, targets}: DrawingKey) =>
  targets.flatMap(target => gesturesForTarget(gridOf(board), target));

/**
 * A gesture's path, with `steps` points from each aim to the next.
 * Each aim is missed by its entry in `misses`, and the path bends to match.
 */
export function pathOf(
  {aims, heightAt}: Gesture,
  steps: number,
  misses: Point[] = aims.map(() => [0, 0]),
): Point[] {
  const blend = (points: Point[], place: number) =>
    along(
      endsOf(points.slice(Math.floor(place), Math.ceil(place) + 1)),
      place % 1,
    );

  return Array.from({length: (aims.length - 1) * steps + 1}, (_, index) => {
    const [x, y] = blend(aims, index / steps);
    return plus([x, heightAt?.(x) ?? y], blend(misses, index / steps));
  });
}

import type {Axis, Grid, HalfPlane, Plot, Point} from './figure';
import {
  along,
  cheapest,
  clamp,
  fillIn,
  heightAt,
  isAtMost,
  isVertical,
  normalToward,
  offsetFrom,
  plus,
  times,
  type Pair,
} from './geometry';
import {
  fromSquares,
  isGridPoint,
  isOnGrid,
  nearestGridPoint,
  pairInSquares,
  squaresBetween,
  ticksOf,
  toSquares,
} from './grid';
import {fitLine, parabolaAt, residualOf} from './regression';

const SAMPLES_PER_SQUARE = 10;

type Curve = Exclude<Plot, {kind: 'dots' | 'path'}>;

function curveAt(curve: Curve, x: number): number {
  switch (curve.kind) {
    case 'line':
    case 'half-plane':
      return heightAt(curve.through, x);
    case 'parabola':
      return parabolaAt(curve, x);
    case 'exponential':
      return curve.scale * curve.base ** x + curve.shift;
  }
}

/** A length, in squares, that leaves the grid from anywhere on it. */
const reachOf = ({x, y}: Grid) => ticksOf(x).length + ticksOf(y).length;

function extendPastGrid(grid: Grid, line: Pair): Pair {
  const length = squaresBetween(grid, ...line);
  const share = reachOf(grid) / length;
  return [along(line, -share), along(line, share)];
}

/** The points to join to draw a plot. They may run past the grid. */
export function tracePlot(grid: Grid, plot: Plot): Point[] {
  if ('points' in plot) {
    return plot.points;
  }
  if ('through' in plot) {
    return [...extendPastGrid(grid, plot.through)];
  }
  const {min, max} = grid.y;
  const height = max - min;
  return ticksOf({...grid.x, step: grid.x.step / SAMPLES_PER_SQUARE}).map(x => [
    x,
    clamp(curveAt(plot, x), min - height, max + height),
  ]);
}

/** Closely spaced points of all that shows of a plot. */
export function visiblePoints(grid: Grid, plot: Plot): Point[] {
  if (plot.kind === 'dots') {
    return plot.points;
  }
  const trace = tracePlot(grid, plot).map(point => toSquares(grid, point));
  return fillIn(trace, 0.3)
    .map(point => fromSquares(grid, point))
    .filter(point => isOnGrid(grid, point));
}

/** The corners of a shape that covers the shaded side of the grid. */
export function traceShade(grid: Grid, {through, inside}: HalfPlane): Point[] {
  const edge = pairInSquares(grid, through);
  const normal = normalToward(edge, toSquares(grid, inside));
  const depth = fromSquares(grid, times(normal, reachOf(grid)));
  const [start, end] = extendPastGrid(grid, through);
  return [start, end, plus(end, depth), plus(start, depth)];
}

/** Where a curve crosses the grid's lines, from left to right. */
export function crossingsOf(grid: Grid, curve: Curve): Point[] {
  const crossings: Point[] =
    'through' in curve && isVertical(curve.through)
      ? ticksOf(grid.y).map(y => [curve.through[0][0], y])
      : ticksOf(grid.x).map(x => [x, curveAt(curve, x)]);
  return crossings.filter(point => isOnGrid(grid, point));
}

export const gridPointsOn = (grid: Grid, curve: Curve) =>
  crossingsOf(grid, curve)
    .filter(point => isGridPoint(grid, point))
    .map(point => nearestGridPoint(grid, point));

/** The two grid points whose line fits a scatter best, far apart if tied. */
export function bestGridLine(grid: Grid, scatter: Point[]): Pair {
  const through = fitLine(scatter);
  const nearby = crossingsOf(grid, {kind: 'line', through}).map(point =>
    nearestGridPoint(grid, point),
  );
  const lines = nearby.flatMap((start, index) =>
    nearby
      .slice(index + 1)
      .reverse()
      .map((end): Pair => [start, end]),
  );
  return cheapest(lines, line => residualOf(line, scatter)) ?? through;
}

/** Evenly spread points of the region that all of the half-planes share. */
export function stipple(grid: Grid, planes: HalfPlane[]): Point[] {
  const placesOn = ({min, max, step}: Axis) =>
    ticksOf({min: min + step / 4, max, step: step / 2});
  const isShared = (point: Point) =>
    planes.every(({through, inside}) => {
      const side = Math.sign(offsetFrom(through, inside));
      return !isAtMost(side * offsetFrom(through, point), 0);
    });
  return placesOn(grid.x)
    .flatMap(x => placesOn(grid.y).map((y): Point => [x, y]))
    .filter(isShared);
}

import {TOUCH} from '../config/drawing';
import type {Axis, Grid, Point} from './figure';
import {
  clamp,
  distance,
  isAtMost,
  isSamePoint,
  mapPair,
  sizeOf,
  type Pair,
} from './geometry';
import {roundTo} from './numbers';
import type {DrawingKey} from './types';

export const STANDARD_AXIS: Axis = {min: -6, max: 6, step: 1};

export const STANDARD_GRID: Grid = {x: STANDARD_AXIS, y: STANDARD_AXIS};

/** A number line to draw whole numbers on. */
export const WHOLE_STEP_AXIS: Axis = {min: -7, max: 7, step: 1};

/** A number line so short that its half steps are wider than a finger's aim. */
export const HALF_STEP_AXIS: Axis = {min: -4, max: 4, step: 1};

/** A number line is a grid without height. */
export function gridOf(board: DrawingKey['board']): Grid {
  return board.kind === 'graph'
    ? board.grid
    : {x: board.axis, y: {min: 0, max: 0, step: 1}};
}

/** Where things can be put: grid points, or half steps of a short number line. */
export function stopsOf(board: DrawingKey['board']): Grid {
  const {x, y} = gridOf(board);
  const isHalved =
    board.kind === 'number-line' &&
    (x.max - x.min) / x.step <= TOUCH.mostHalvedSteps;
  return isHalved ? {x: {...x, step: x.step / 2}, y} : {x, y};
}

export function ticksOf({min, max, step}: Axis): number[] {
  const length = Math.floor(roundTo((max - min) / step)) + 1;
  return Array.from({length}, (_, index) => roundTo(min + index * step));
}

export const toSquares = (grid: Grid, [x, y]: Point): Point => [
  x / grid.x.step,
  y / grid.y.step,
];

export const fromSquares = (grid: Grid, [x, y]: Point): Point => [
  x * grid.x.step,
  y * grid.y.step,
];

export const isOnAxis = ({min, max}: Axis, value: number) =>
  isAtMost(min, value) && isAtMost(value, max);

export const isOnGrid = (grid: Grid, [x, y]: Point) =>
  isOnAxis(grid.x, x) && isOnAxis(grid.y, y);

function nearestTick({min, max, step}: Axis, value: number): number {
  const tick = min + Math.round((value - min) / step) * step;
  return roundTo(clamp(tick, min, max));
}

export const nearestGridPoint = (grid: Grid, [x, y]: Point): Point => [
  nearestTick(grid.x, x),
  nearestTick(grid.y, y),
];

export const isGridPoint = (grid: Grid, point: Point) =>
  isSamePoint(point, nearestGridPoint(grid, point));

/** The larger of the shares of the grid's width and height that points cover. */
export function spanOf({x, y}: Grid, points: Point[]): number {
  const [width, height] = sizeOf(points);
  return Math.max(width / (x.max - x.min), height / (y.max - y.min));
}

export const squaresBetween = (grid: Grid, a: Point, b: Point) =>
  distance(toSquares(grid, a), toSquares(grid, b));

export const pairInSquares = (grid: Grid, pair: Pair) =>
  mapPair(pair, point => toSquares(grid, point));

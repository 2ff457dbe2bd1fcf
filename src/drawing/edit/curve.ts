import {STROKE, TOUCH} from '../../config/drawing';
import type {Axis, Grid, Point} from '../figure';
import {
  along,
  fillIn,
  isSame,
  isSamePoint,
  minus,
  normalOf,
  offsetFrom,
  plus,
  thinOut,
  times,
  type Pair,
} from '../geometry';
import {
  fromSquares,
  gridOf,
  isOnAxis,
  isOnGrid,
  nearestGridPoint,
  toSquares,
} from '../grid';
import {settleStroke} from '../settle';
import type {DrawnCurve} from '../types';
import type {Editor} from './types';

/** 1 where the left of the line is shaded, −1 for its right, else 0. */
const shadedSideOf = ({handles, inside}: DrawnCurve) =>
  handles && inside ? Math.sign(offsetFrom(handles, inside)) : 0;

function withHandles(
  part: DrawnCurve,
  handles: Pair,
  side = shadedSideOf(part),
): DrawnCurve {
  const inside = plus(along(handles, 0.5), times(normalOf(handles), side));
  return {...part, stroke: [], handles, ...(side !== 0 && {inside})};
}

/** Shades a side of the line, or the other side if one is shaded. */
export const flipShade = (part: DrawnCurve) =>
  part.handles
    ? withHandles(part, part.handles, -shadedSideOf(part) || 1)
    : part;

export const toggleDashes = (part: DrawnCurve): DrawnCurve => ({
  ...part,
  isDashed: !part.isDashed,
});

/** The first handle takes the second along, as far as the grid allows. */
function carry(grid: Grid, [first, second]: Pair, to: Point): Pair {
  const [run, rise] = minus(second, first);
  const side = isOnAxis(grid.x, to[0] + run) ? 1 : -1;
  return [to, nearestGridPoint(grid, plus(to, [side * run, rise]))];
}

/** Evenly spaced points, whether the finger was quick or lingered. */
function evenOut(grid: Grid, path: Point[]): Point[] {
  const squares = path.map(point => toSquares(grid, point));
  return fillIn(thinOut(squares, STROKE.spacing / 2), STROKE.spacing)
    .slice(0, STROKE.mostPoints)
    .map(point => fromSquares(grid, point));
}

/** Ink past the board's edge would leave a handle out of reach. */
function trimToGrid(grid: Grid, stroke: Point[]): Point[] {
  const widen = ({min, max, step}: Axis): Axis => ({
    min: min - TOUCH.settle * step,
    max: max + TOUCH.settle * step,
    step,
  });
  const reach = {x: widen(grid.x), y: widen(grid.y)};
  return stroke.filter(point => isOnGrid(reach, point));
}

/** Lines, lines of fit, half-planes and parabolas. */
export const curveEditor: Editor<DrawnCurve> = {
  grips: (_easel, part) => part.handles ?? [],

  move({key, target}, part, grip, to) {
    if (!part.handles) {
      return part;
    }
    const [first, second] = part.handles;
    if (target.kind !== 'parabola') {
      const line: Pair = grip === 0 ? [to, second] : [first, to];
      return isSamePoint(...line) ? part : withHandles(part, line);
    }
    const [vertex, other] =
      grip === 0 ? carry(gridOf(key.board), part.handles, to) : [first, to];
    return isSame(vertex[0], other[0])
      ? part
      : withHandles(part, [vertex, other]);
  },

  tap({target}, part, at) {
    const shaded = {...part, inside: at};
    return target.kind === 'half-plane' && shadedSideOf(shaded) !== 0
      ? shaded
      : part;
  },

  sweep({key, target}, part, path) {
    const grid = gridOf(key.board);
    const stroke = trimToGrid(grid, evenOut(grid, path));
    const handles = settleStroke(key, target, stroke);
    const fresh = {kind: part.kind, ...(part.isDashed && {isDashed: true})};
    if (typeof handles !== 'string') {
      return {...fresh, stroke: [], handles};
    }
    // A slip of the finger does not wipe out a finished curve.
    return handles === 'too-short' && part.handles ? part : {...fresh, stroke};
  },

  add({key, target}, part) {
    if (part.handles) {
      return undefined;
    }
    const grid = gridOf(key.board);
    const shape = fromSquares(grid, [2, target.kind === 'parabola' ? 1 : 0]);
    const start = nearestGridPoint(grid, [0, 0]);
    return withHandles(part, carry(grid, [[0, 0], shape], start));
  },
};

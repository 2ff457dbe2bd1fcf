import {GRADING} from '../config/drawing';
import {sameSet} from '../utils/lists';
import {dotsOf} from './drawings';
import type {
  Endpoint,
  Grid,
  HalfPlane,
  Interval,
  Parabola,
  Point,
} from './figure';
import {
  dot,
  heightAt,
  isAtMost,
  isSame,
  isSamePoint,
  isVertical,
  isWithin,
  mapPair,
  normalToward,
  slopeOf,
  transpose,
  type Pair,
} from './geometry';
import {pairInSquares, toSquares} from './grid';
import {fitLine, parabolaThrough, residualOf} from './regression';
import type {DrawnCurve, DrawnPart, Target} from './types';

function isNearLine(drawn: Pair, wanted: Pair): boolean {
  if (isVertical(wanted)) {
    return isNearSloped(mapPair(drawn, transpose), mapPair(wanted, transpose));
  }
  return isNearSloped(drawn, wanted);
}

function isNearSloped(drawn: Pair, wanted: Pair): boolean {
  const steepness = Math.abs(slopeOf(wanted));
  const slack = isAtMost(1, steepness)
    ? steepness * GRADING.slopeShare
    : GRADING.flatSlope;
  return (
    isWithin(slopeOf(drawn), slopeOf(wanted), slack) &&
    isWithin(heightAt(drawn, 0), heightAt(wanted, 0), GRADING.intercept)
  );
}

function isNearParabola(grid: Grid, drawn: Parabola, wanted: Parabola) {
  const [x, y] = toSquares(grid, drawn.vertex);
  const [wantedX, wantedY] = toSquares(grid, wanted.vertex);
  return (
    isWithin(x, wantedX, GRADING.vertex) &&
    isWithin(y, wantedY, GRADING.vertex) &&
    isWithin(drawn.leading / wanted.leading, 1, GRADING.leadingShare)
  );
}

/** Whether a curve lies where it should, whatever its style and shading. */
export function isInPlace(grid: Grid, target: Target, handles: Pair): boolean {
  switch (target.kind) {
    case 'line':
    case 'half-plane':
      return isNearLine(
        pairInSquares(grid, handles),
        pairInSquares(grid, target.through),
      );
    case 'fit': {
      const least = residualOf(fitLine(target.scatter), target.scatter);
      const drawn = residualOf(handles, target.scatter);
      return isAtMost(drawn, least * GRADING.fitResidual);
    }
    case 'parabola':
      return isNearParabola(grid, parabolaThrough(handles), target);
    default:
      return false;
  }
}

function isShadedLike(grid: Grid, target: HalfPlane, curve: DrawnCurve) {
  const {handles, inside, isDashed = false} = curve;
  if (!handles || !inside || isDashed !== target.isDashed) {
    return false;
  }
  const facing = (edge: Pair, point: Point) =>
    normalToward(pairInSquares(grid, edge), toSquares(grid, point));
  return (
    dot(facing(handles, inside), facing(target.through, target.inside)) > 0
  );
}

function isSameEnd(a?: Endpoint, b?: Endpoint): boolean {
  return a && b ? isSame(a.at, b.at) && a.isClosed === b.isClosed : a === b;
}

const isSameInterval = (a: Interval, b: Interval) =>
  isSameEnd(a.from, b.from) && isSameEnd(a.to, b.to);

export function matchesTarget(
  grid: Grid,
  target: Target,
  part: DrawnPart,
): boolean {
  switch (part.kind) {
    case 'marks':
    case 'points':
      return (
        target.kind === part.kind &&
        sameSet(dotsOf(part), dotsOf(target), isSamePoint)
      );
    case 'intervals':
      return (
        target.kind === 'intervals' &&
        sameSet(part.intervals, target.intervals, isSameInterval)
      );
    case 'curve':
      return (
        part.handles !== undefined &&
        isInPlace(grid, target, part.handles) &&
        (target.kind !== 'half-plane' || isShadedLike(grid, target, part))
      );
  }
}

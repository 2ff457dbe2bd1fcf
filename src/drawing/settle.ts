import {rootMeanSquare} from 'simple-statistics';
import {GRADING, STROKE, TOUCH} from '../config/drawing';
import type {Axis, Grid, Parabola, Point} from './figure';
import {
  boundsOf,
  cheapest,
  distance,
  endsOf,
  isAtMost,
  isWithin,
  mapPair,
  offsetFrom,
  projectOnto,
  sizeOf,
  slopeOf,
  type Pair,
} from './geometry';
import {fromSquares, gridOf, nearestGridPoint, spanOf, toSquares} from './grid';
import {isInPlace} from './match';
import {crossingsOf} from './plots';
import {
  fitLine,
  fitParabola,
  fitUprightLine,
  offsetFromParabola,
  parabolaAt,
  parabolaThrough,
} from './regression';
import type {DrawingKey, Target} from './types';

type Refusal = 'too-short' | 'not-straight' | 'not-a-parabola';

/** The handles of a stroke's own curve, and of a close one on grid points. */
interface Reading {
  fitted: Pair;
  snapped?: Pair;
}

const axisInSquares = ({min, max, step}: Axis): Axis => ({
  min: min / step,
  max: max / step,
  step: 1,
});

const isLongEnough = (grid: Grid, stroke: Point[]) =>
  stroke.length >= STROKE.fewestPoints &&
  isAtMost(STROKE.shortestSpan, spanOf(grid, stroke));

function isSteady(stroke: Point[], missOf: (point: Point) => number): boolean {
  const {base, perSquare, most} = STROKE.wobble;
  const length = distance(...boundsOf(stroke));
  const allowed = Math.min(base + perSquare * length, most);
  return rootMeanSquare(stroke.map(missOf)) <= allowed;
}

/** A stroke's two ends or, if it doubles back, its two farthest points. */
function tipsOf(stroke: Point[]): Pair {
  const farthestFrom = (from: Point) =>
    cheapest(stroke, point => -distance(from, point)) ?? from;
  const ends = endsOf(stroke);
  const far = farthestFrom(ends[0]);
  const tips: Pair = [farthestFrom(far), far];
  return distance(...tips) - distance(...ends) > 1 ? tips : ends;
}

function readLine(grid: Grid, stroke: Point[]): Reading | Refusal {
  const [width, height] = sizeOf(stroke);
  const spine = height > width ? fitUprightLine(stroke) : fitLine(stroke);
  if (!isSteady(stroke, point => offsetFrom(spine, point))) {
    return 'not-straight';
  }
  const isUpright = isWithin(1 / slopeOf(spine), 0, GRADING.flatSlope);
  const line = isUpright ? spine : fitLine(stroke);
  const tips = tipsOf(stroke);
  const snap = (tip: Point) => nearestGridPoint(grid, tip);
  const settles = tips.every(tip =>
    isAtMost(distance(tip, snap(tip)), TOUCH.settle),
  );
  return {
    fitted: mapPair(tips, tip => projectOnto(line, tip)),
    snapped: settles ? mapPair(tips, snap) : undefined,
  };
}

/** A grid point close to the vertex gives the tidiest leading coefficient. */
function snapParabola(grid: Grid, parabola: Parabola): Pair | undefined {
  const vertex = nearestGridPoint(grid, parabola.vertex);
  const alike = crossingsOf(grid, {...parabola, vertex})
    .reverse()
    .map((point): Pair => [vertex, nearestGridPoint(grid, point)])
    .filter(handles => {
      const change = parabolaThrough(handles).leading / parabola.leading;
      return isWithin(change, 1, TOUCH.leadingShare);
    });
  return cheapest(alike, handles => distance(...handles));
}

function readParabola(grid: Grid, stroke: Point[]): Reading | Refusal {
  const parabola = fitParabola(stroke);
  const [vertexX, vertexY] = parabola.vertex;
  const [[left], [right]] = boundsOf(stroke);
  const hasArm = (x: number) =>
    Math.abs(parabolaAt(parabola, x) - vertexY) > STROKE.wobble.most;
  const turns =
    left < vertexX && vertexX < right && [left, right].every(hasArm);
  if (!turns || !isSteady(stroke, p => offsetFromParabola(parabola, p))) {
    return 'not-a-parabola';
  }
  const armX = (vertexX + right) / 2;
  return {
    fitted: [parabola.vertex, [armX, parabolaAt(parabola, armX)]],
    snapped: snapParabola(grid, parabola),
  };
}

/**
 * The handles that a stroke comes to rest on, or why it has none.
 * A passing stroke never settles onto a failing curve.
 */
export function settleStroke(
  key: DrawingKey,
  target: Target,
  stroke: Point[],
): Pair | Refusal {
  const grid = gridOf(key.board);
  if (!isLongEnough(grid, stroke)) {
    return 'too-short';
  }
  const read = target.kind === 'parabola' ? readParabola : readLine;
  const reading = read(
    {x: axisInSquares(grid.x), y: axisInSquares(grid.y)},
    stroke.map(point => toSquares(grid, point)),
  );
  if (typeof reading === 'string') {
    return reading;
  }
  const inUnits = (pair: Pair) => mapPair(pair, p => fromSquares(grid, p));
  const fitted = inUnits(reading.fitted);
  const snapped = inUnits(reading.snapped ?? reading.fitted);
  const wouldSpoil = key.targets.some(
    any => isInPlace(grid, any, fitted) && !isInPlace(grid, any, snapped),
  );
  return wouldSpoil ? fitted : snapped;
}

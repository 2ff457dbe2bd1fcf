import {linearRegression, rootMeanSquare, sum} from 'simple-statistics';
import type {Parabola, Point} from './figure';
import {heightAt, slopeOf, mapPair, transpose, type Pair} from './geometry';

/** The least-squares line of y on x. */
export function fitLine(points: Point[]): Pair {
  const {m, b} = linearRegression(points.map(point => [...point]));
  return [
    [0, b],
    [1, m + b],
  ];
}

/** The least-squares line of x on y. */
export const fitUprightLine = (points: Point[]) =>
  mapPair(fitLine(points.map(transpose)), transpose);

export function residualOf(line: Pair, points: Point[]): number {
  const slope = slopeOf(line);
  const intercept = heightAt(line, 0);
  const missOf = (point: Point) => point[1] - (slope * point[0] + intercept);
  return rootMeanSquare(points.map(missOf));
}

export function parabolaThrough([vertex, [x, y]]: Pair): Parabola {
  const leading = (y - vertex[1]) / (x - vertex[0]) ** 2;
  return {kind: 'parabola', vertex, leading};
}

export const parabolaAt = ({vertex, leading}: Parabola, x: number) =>
  vertex[1] + leading * (x - vertex[0]) ** 2;

/** How much longer a miss is when measured upright than across the curve. */
const steepnessAt = ({vertex, leading}: Parabola, x: number) =>
  Math.hypot(1, 2 * leading * (x - vertex[0]));

export const offsetFromParabola = (parabola: Parabola, [x, y]: Point) =>
  (y - parabolaAt(parabola, x)) / steepnessAt(parabola, x);

type Measure = (point: Point) => number;

function fitWeightedParabola(points: Point[], weightOf: Measure): Parabola {
  const totalWeight = sum(points.map(weightOf));
  const mean = (measure: Measure) =>
    sum(points.map(point => weightOf(point) * measure(point))) / totalWeight;
  const covariance = (f: Measure, g: Measure) =>
    mean(point => f(point) * g(point)) - mean(f) * mean(g);

  const x: Measure = point => point[0];
  const y: Measure = point => point[1];
  const square: Measure = point => point[0] ** 2;
  const xx = covariance(x, x);
  const xy = covariance(x, y);
  const sx = covariance(square, x);
  const sy = covariance(square, y);
  const ss = covariance(square, square);

  const a = (sy * xx - xy * sx) / (ss * xx - sx * sx);
  const b = (xy - a * sx) / xx;
  const c = mean(y) - a * mean(square) - b * mean(x);
  const vertex: Point = [-b / (2 * a), c - (b * b) / (4 * a)];
  return {kind: 'parabola', vertex, leading: a};
}

/**
 * A small slip sideways on a steep arm is a large one in y, and would drag the
 * vertex off. So a first fit finds the steep parts, and a second discounts them.
 */
export function fitParabola(points: Point[]): Parabola {
  const rough = fitWeightedParabola(points, () => 1);
  return fitWeightedParabola(points, ([x]) => steepnessAt(rough, x) ** -2);
}

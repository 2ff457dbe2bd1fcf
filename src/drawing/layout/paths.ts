import {curveBasis, line} from 'd3-shape';
import type {Point} from '../figure';
import {
  along,
  distance,
  minus,
  normalOf,
  plus,
  times,
  type Pair,
} from '../geometry';

const straight = line<Point>().digits(1);
const smooth = line<Point>().digits(1).curve(curveBasis);

/** SVG path data that joins the points of each run with straight pieces. */
export const straightPath = (...runs: (readonly Point[])[]) =>
  runs.map(run => straight(run)).join('');

/** SVG path data for handwriting. A lone point makes a dot. */
export const smoothPath = (points: Point[]) => smooth(points) ?? '';

/** SVG path data for circles of one size, each drawn as two halves. */
export function circlesPath(centers: readonly Point[], radius: number): string {
  const half = (across: number) => `a${radius},${radius} 0 0 0 ${across},0`;
  const circle = `${half(2 * radius)}${half(-2 * radius)}z`;
  return centers.map(([x, y]) => `M${x - radius},${y}${circle}`).join('');
}

/** The three points of an arrowhead at the end of a shaft. */
export function arrowhead(shaft: Pair, size: number): Point[] {
  const base = along(shaft, 1 - size / distance(...shaft));
  const wing = times(normalOf(shaft), size * 0.7);
  return [plus(base, wing), shaft[1], minus(base, wing)];
}

export const horizontal = (y: number, from: number, to: number): Pair => [
  [from, y],
  [to, y],
];

export const vertical = (x: number, from: number, to: number): Pair => [
  [x, from],
  [x, to],
];

export const rectangle = (
  [left, top]: Point,
  [right, bottom]: Point,
): Point[] => [
  ...horizontal(top, left, right),
  ...horizontal(bottom, right, left),
  [left, top],
];

import {extent} from 'simple-statistics';
import type {Point} from './figure';

export type Pair = readonly [Point, Point];

/** Absorbs floating-point error, and nothing that a finger could do. */
const DUST = 1e-9;

export const isAtMost = (value: number, limit: number) => value <= limit + DUST;

export const isWithin = (a: number, b: number, tolerance: number) =>
  isAtMost(Math.abs(a - b), tolerance);

export const isSame = (a: number, b: number) => isWithin(a, b, 0);

export const clamp = (value: number, low: number, high: number) =>
  Math.min(Math.max(value, low), high);

export const plus = (a: Point, b: Point): Point => [a[0] + b[0], a[1] + b[1]];

export const minus = (a: Point, b: Point): Point => [a[0] - b[0], a[1] - b[1]];

export const times = ([x, y]: Point, factor: number): Point => [
  x * factor,
  y * factor,
];

export const dot = (a: Point, b: Point) => a[0] * b[0] + a[1] * b[1];

export const transpose = ([x, y]: Point): Point => [y, x];

export const distance = (a: Point, b: Point) =>
  Math.hypot(a[0] - b[0], a[1] - b[1]);

export const isSamePoint = (a: Point, b: Point) => isSame(distance(a, b), 0);

export function distinctPoints(points: Point[]): Point[] {
  return points.filter(
    (point, index) => points.findIndex(p => isSamePoint(p, point)) === index,
  );
}

export const mapPair = (
  [a, b]: Pair,
  change: (point: Point) => Point,
): Pair => [change(a), change(b)];

/** The point that lies `share` of the way from the first to the second. */
export const along = ([a, b]: Pair, share: number) =>
  plus(a, times(minus(b, a), share));

export const isVertical = ([a, b]: Pair) => isSame(a[0], b[0]);

export const slopeOf = ([a, b]: Pair) => (b[1] - a[1]) / (b[0] - a[0]);

export function heightAt(line: Pair, x: number): number {
  const [[startX, startY]] = line;
  return startY + slopeOf(line) * (x - startX);
}

/** One unit to the left of a line, going from its first point to its second. */
export function normalOf([a, b]: Pair): Point {
  return times([a[1] - b[1], b[0] - a[0]], 1 / distance(a, b));
}

/** The distance from a line: positive on its left, negative on its right. */
export const offsetFrom = (line: Pair, point: Point) =>
  dot(normalOf(line), minus(point, line[0]));

export const normalToward = (line: Pair, point: Point) =>
  times(normalOf(line), Math.sign(offsetFrom(line, point)));

export const projectOnto = (line: Pair, point: Point) =>
  minus(point, times(normalOf(line), offsetFrom(line, point)));

export function endsOf(path: Point[]): Pair {
  const first = path[0] ?? [0, 0];
  return [first, path[path.length - 1] ?? first];
}

/** The least and the greatest corner of the box around some points. */
export function boundsOf(points: Point[]): Pair {
  const [left, right] = extent(points.map(([x]) => x));
  const [low, high] = extent(points.map(([, y]) => y));
  return [
    [left, low],
    [right, high],
  ];
}

export function sizeOf(points: Point[]): Point {
  const [least, greatest] = boundsOf(points);
  return minus(greatest, least);
}

/** The same path with points added, so that no gap is over `spacing`. */
export function fillIn(path: Point[], spacing: number): Point[] {
  return path.flatMap((point, index) => {
    const previous = path[index - 1];
    if (!previous) {
      return [point];
    }
    const count = Math.ceil(distance(previous, point) / spacing);
    return Array.from({length: count}, (_, step) =>
      along([previous, point], (step + 1) / count),
    );
  });
}

/** The first of the items whose cost is lowest. */
export function cheapest<Item>(
  items: readonly Item[],
  costOf: (item: Item) => number,
): Item | undefined {
  const costs = items.map(costOf);
  const lowest = Math.min(...costs);
  return items[costs.findIndex(cost => isAtMost(cost, lowest))];
}

/** The same path, ends included, without points nearer than `spacing`. */
export function thinOut(path: Point[], spacing: number): Point[] {
  const kept: Point[] = [];
  for (const [index, point] of path.entries()) {
    const previous = kept[kept.length - 1];
    const gap = previous ? distance(previous, point) : Infinity;
    const isLast = index === path.length - 1;
    if (gap >= spacing || (isLast && gap > 0)) {
      kept.push(point);
    }
  }
  return kept;
}

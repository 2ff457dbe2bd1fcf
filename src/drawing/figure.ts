import type {Sentence} from '../i18n';

export type Point = readonly [x: number, y: number];

export interface Axis {
  min: number;
  max: number;
  /** What one grid square, or one tick, is worth. */
  step: number;
  /** Plain words, such as "Hours". */
  title?: string;
}

export interface Grid {
  x: Axis;
  y: Axis;
}

export interface Endpoint {
  at: number;
  isClosed: boolean;
}

/** A stretch of the number line. A missing end runs on forever. */
export interface Interval {
  from?: Endpoint;
  to?: Endpoint;
}

export interface StraightLine {
  kind: 'line';
  through: readonly [Point, Point];
}

export interface HalfPlane {
  kind: 'half-plane';
  through: readonly [Point, Point];
  isDashed: boolean;
  /** Any point on the shaded side. */
  inside: Point;
}

export interface Parabola {
  kind: 'parabola';
  vertex: Point;
  leading: number;
}

/** Something shown on a grid, in the grid's own units. */
export type Plot = {name?: string} & (
  | StraightLine
  | HalfPlane
  | Parabola
  | {kind: 'dots'; points: Point[]; isOpen?: boolean; showsPairs?: boolean}
  | {kind: 'path'; points: Point[]}
  /** y = scale · base^x + shift */
  | {kind: 'exponential'; scale: number; base: number; shift: number}
);

/** Function graphs and scatter plots. */
export interface GraphFigure {
  kind: 'graph';
  grid: Grid;
  plots: Plot[];
}

export interface NumberLineFigure {
  kind: 'number-line';
  axis: Axis;
  marks?: number[];
  intervals?: Interval[];
}

export type FiveNumbers = readonly [number, number, number, number, number];

/** A picture as plain data, from which its spoken description is made too. */
export type Figure =
  | GraphFigure
  | NumberLineFigure
  /** Also the area model, whose headings are the terms being multiplied. */
  | {kind: 'table'; rows: Sentence[][]; headings: 'top' | 'left' | 'both'}
  | {kind: 'mapping'; pairs: Point[]}
  | {kind: 'dot-plot'; axis: Axis; sets: {name?: string; values: number[]}[]}
  | {kind: 'box-plot'; axis: Axis; sets: {name?: string; five: FiveNumbers}[]}
  /** One bar for each step of the axis. */
  | {kind: 'histogram'; axis: Axis; counts: number[]; countTitle: string}
  | {
      kind: 'right-triangle';
      base: number;
      height: number;
      labels: {base: Sentence; height: Sentence; hypotenuse: Sentence};
    };

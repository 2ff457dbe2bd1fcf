import type {Notation} from '../../algebra/syntax/tree';
import type {
  Axis,
  Figure,
  GraphFigure,
  Plot,
  Point,
} from '../../drawing/figure';
import {STANDARD_GRID} from '../../drawing/grid';
import type {Sentence} from '../../i18n';
import {inOrderOnce} from '../../utils/lists';
import type {Random} from '../random';
import {numeral} from './notation';

export const pairOf = ([x, y]: Point): Notation =>
  `(${numeral(x)}, ${numeral(y)})`;

/** Every integer from `min` to `max`. */
export const integersFrom = (min: number, max: number) =>
  Array.from({length: max - min + 1}, (_, index) => min + index);

/** Some different numbers from a pool, from least to greatest. */
export const drawInOrder = (random: Random, count: number, pool: number[]) =>
  inOrderOnce(random.shuffle(pool).slice(0, count));

/** A grid point on neither axis. */
export function drawOffAxes(random: Random, farthest: number, step = 1): Point {
  return [step * random.signed(1, farthest), step * random.signed(1, farthest)];
}

export function graphOf(plots: Plot[], grid = STANDARD_GRID): GraphFigure {
  return {kind: 'graph', grid, plots};
}

/** What a story says of an axis. Without a `min`, it starts at zero. */
export type Scale = Pick<Axis, 'step' | 'title'> & {min?: number};

export function axisOf({min = 0, step, title}: Scale, squares: number): Axis {
  return {min, max: min + squares * step, step, title};
}

/** A row of inputs over a row of outputs. */
export function tableOfValues(
  points: Point[],
  input: Sentence = '`x`',
  output: Sentence = '`y`',
): Figure {
  const cell = (value: number) => `\`${numeral(value)}\``;
  return {
    kind: 'table',
    headings: 'left',
    rows: [
      [input, ...points.map(([x]) => cell(x))],
      [output, ...points.map(([, y]) => cell(y))],
    ],
  };
}

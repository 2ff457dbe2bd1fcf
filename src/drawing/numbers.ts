import type {Sentence} from '../i18n';
import type {Point} from './figure';

/** Without `places`, it only clears floating-point error. Never gives −0. */
export const roundTo = (value: number, places = 9) =>
  Number(value.toFixed(places)) + 0;

export const numberAsMath = (value: number, places = 3): Sentence =>
  `\`${roundTo(value, places)}\``;

export const pointAsMath = ([x, y]: Point, places = 3): Sentence =>
  `\`(${roundTo(x, places)}, ${roundTo(y, places)})\``;

export const numbersAsMath = (values: readonly number[]): Sentence =>
  values.map(value => numberAsMath(value)).join(', ');

export const pointsAsMath = (points: readonly Point[]): Sentence =>
  points.map(point => pointAsMath(point)).join(', ');

/** A number as plain text in a picture, with a true minus sign. */
export const numberLabel = (value: number) =>
  String(roundTo(value, 2)).replace('-', '−');

export const pointLabel = ([x, y]: Point) =>
  `(${numberLabel(x)}, ${numberLabel(y)})`;

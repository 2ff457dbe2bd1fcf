import type {Notation} from '../../../algebra/syntax/tree';
import {fill, math, numeral, simplification} from '../../kit';
import type {Sketch} from '../../kit';
import words from './words.json';

/** The numbers that exercises leave under a root, the commonest twice. */
export const RADICANDS = [2, 2, 3, 3, 5, 5, 6, 7, 10, 11];

/** √72 is 6√2: 6 outside and 2 inside. */
export function splitRoot(radicand: number) {
  let outside = 1;
  for (let factor = 2; factor * factor <= radicand; factor++) {
    if (radicand % (factor * factor) === 0) outside = factor;
  }
  return {outside, inside: radicand / (outside * outside)};
}

export const isPerfectSquare = (whole: number) => splitRoot(whole).inside === 1;

/** A multiple of a square root, simplified. */
export function simplestRoot(radicand: number, multiple = 1): Notation {
  const {outside, inside} = splitRoot(radicand);
  return inside === 1
    ? numeral(multiple * outside)
    : math`${multiple * outside}sqrt(${inside})`;
}

/** An even root of a power is that simple only where the letter is not negative. */
export function simplificationIn(
  x: string,
  start: Notation,
  answer: Notation,
): Sketch {
  return {...simplification(start, answer), text: fill(words.notNegative, {x})};
}

import Fraction from 'fraction.js';
import type {Notation} from '../../../algebra/syntax/tree';
import {math, numeral, pickTwoLetters, simplification} from '../../kit';
import type {Amount, Random, Sketch} from '../../kit';
import words from './words.json';

/** `term(3, 2, 1)` is 3x²y. */
type Writer<Coefficient> = (
  coefficient: Coefficient,
  ...exponents: number[]
) => Notation;

/** Picks a problem's two letters, and gives the ways to write a term in them. */
export function pickWriters(random: Random) {
  const letters = pickTwoLetters(random);

  const term: Writer<number> = (coefficient, ...exponents) => {
    const powers = exponents.flatMap((exponent, index) =>
      exponent === 0 ? [] : `${letters[index]}^(${exponent})`,
    );
    return math`${coefficient}${powers.join('')}`;
  };

  /** With negative powers moved below the bar. */
  const simplified: Writer<Amount> = (coefficient, ...exponents) => {
    const {s, n, d} = new Fraction(coefficient);
    const top = term(
      Number(s * n),
      ...exponents.map(exponent => Math.max(exponent, 0)),
    );
    const bottom = term(
      Number(d),
      ...exponents.map(exponent => Math.max(-exponent, 0)),
    );
    return bottom === '1' ? top : math`(${top})/(${bottom})`;
  };

  return {term, simplified};
}

export function withPositiveExponents(
  start: Notation,
  answer: Notation,
): Sketch {
  return {...simplification(start, answer), text: words.positiveExponents};
}

/** A base and an exponent whose power is known by heart. */
export function drawSmallPower(random: Random) {
  const [power, largestBase] = random.pick([
    [2, 9],
    [2, 6],
    [3, 5],
    [3, 3],
    [4, 3],
    [5, 2],
  ] as const);
  return {power, base: random.integer(2, largestBase)};
}

/** `2^x`, `5 * 3^t` or `600(0.85)^t`, as each is usually written. */
export function exponential(
  scale: number,
  base: Amount,
  exponent: Notation,
): Notation {
  const digits = numeral(base);
  const isWhole = /^\d+$/.test(digits);
  if (scale === 1)
    return isWhole ? `${digits}^${exponent}` : `(${digits})^${exponent}`;
  return isWhole
    ? `${scale} * ${digits}^${exponent}`
    : `${scale}(${digits})^${exponent}`;
}

/** The multiplier for a change of some percent: 0.85 for −15. */
export const factorFor = (percent: number) => (100 + percent) / 100;

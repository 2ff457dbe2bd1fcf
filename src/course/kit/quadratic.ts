import Fraction from 'fraction.js';
import type {Notation} from '../../algebra/syntax/tree';
import type {Random} from '../random';
import {greatestCommonFactor} from './divisors';
import {math, numeral} from './notation';

/** ax² + bx + c */
export interface Quadratic {
  a: number;
  b: number;
  c: number;
}

export type LinearFactor = readonly [coefficient: number, constant: number];

export function writeQuadratic({a, b, c}: Quadratic, x = 'x'): Notation {
  return math`${a}${x}^2 + ${b}${x} + ${c}`;
}

export const discriminantOf = ({a, b, c}: Quadratic) => b * b - 4 * a * c;

export function withFactors(
  [m, p]: LinearFactor,
  [n, q]: LinearFactor,
): Quadratic {
  return {a: m * n, b: m * q + n * p, c: p * q};
}

export function withZeros(first: number, second: number, a = 1): Quadratic {
  return withFactors([a, -a * first], [1, -second]);
}

export function writeFactors(
  [m, p]: LinearFactor,
  [n, q]: LinearFactor,
  x = 'x',
): Notation {
  return math`(${m}${x} + ${p})(${n}${x} + ${q})`;
}

/** The values that make the factors zero, smallest first and each one once. */
export function listZeros(...factors: LinearFactor[]): Notation {
  const zeros = factors
    .map(([coefficient, constant]) => new Fraction(-constant, coefficient))
    .sort((first, second) => first.compare(second));
  return [...new Set(zeros.map(numeral))].join(', ');
}

/** A factor such as 3x − 4, whose two numbers have no common factor. */
export function drawFactor(
  random: Random,
  coefficient: number,
  largestConstant = 7,
): LinearFactor {
  const constant = random.signed(1, largestConstant);
  return greatestCommonFactor(constant, coefficient) === 1
    ? [coefficient, constant]
    : drawFactor(random, coefficient, largestConstant);
}

/** ax² + bx + c = 0, with the named terms moved over to the right. */
export function withTermsMoved(
  quadratic: Quadratic,
  moved: readonly (keyof Quadratic)[],
  x = 'x',
): Notation {
  const left = {...quadratic};
  const right = {a: 0, b: 0, c: 0};
  for (const term of moved) {
    left[term] = 0;
    right[term] = -quadratic[term];
  }
  return `${writeQuadratic(left, x)} = ${writeQuadratic(right, x)}`;
}

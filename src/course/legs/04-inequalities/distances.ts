import Fraction from 'fraction.js';
import type {Notation} from '../../../algebra/syntax/tree';
import {math, numeral, pickUnknown} from '../../kit';
import type {Random} from '../../kit';

/** An absolute value, and the two numbers that make it equal `size`. */
export interface Distance {
  unknown: string;
  bars: Notation;
  size: number;
  low: Notation;
  high: Notation;
}

export type DrawDistance = (random: Random) => Distance;

function distanceOf(
  random: Random,
  a: number,
  b: number,
  size: number,
): Distance {
  const unknown = pickUnknown(random);
  return {
    unknown,
    bars: math`|${a}${unknown} + ${b}|`,
    size,
    low: numeral(new Fraction(-size - b, a)),
    high: numeral(new Fraction(size - b, a)),
  };
}

/** |x| */
export const fromZero: DrawDistance = random =>
  distanceOf(random, 1, 0, random.integer(2, 15));

/** |3x| */
export const ofMultiple: DrawDistance = random => {
  const a = random.integer(2, 6);
  return distanceOf(random, a, 0, a * random.integer(2, 9));
};

/** |x − 3| */
export const fromCenter: DrawDistance = random =>
  distanceOf(random, 1, random.signed(1, 9), random.integer(2, 10));

/** |2x + 1|, reaching its size at two integers. */
export const ofTwoSteps: DrawDistance = random => {
  const a = random.integer(2, 4);
  const half = a % 2 === 0 && random.chance(0.7) ? a / 2 : 0;
  const b = a * random.signed(1, 3) + half;
  return distanceOf(random, a, b, a * random.integer(1, 4) + half);
};

/** |3x − 1|, reaching its size at one integer and, most often, a fraction. */
export const withFraction: DrawDistance = random => {
  const a = random.integer(3, 5);
  const b = random.signed(1, 5);
  return distanceOf(random, a, b, a * random.integer(2, 3) + b);
};

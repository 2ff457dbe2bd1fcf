import Fraction from 'fraction.js';
import {integersFrom} from '../../kit';
import type {Random} from '../../kit';

/** A fraction between 0 and 1 that keeps one of these denominators in lowest terms. */
export function properFraction(random: Random, bottoms: number[]): Fraction {
  const bottom = random.pick(bottoms);
  const all = integersFrom(1, bottom - 1).map(top => new Fraction(top, bottom));
  return random.pick(all.filter(fraction => Number(fraction.d) === bottom));
}

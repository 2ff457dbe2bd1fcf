import Fraction from 'fraction.js';
import type {Random} from '../../kit';

/** A fraction between 0 and 1 that keeps one of these denominators in lowest terms. */
export function properFraction(random: Random, bottoms: number[]): Fraction {
  const bottom = random.pick(bottoms);
  const all = Array.from(
    {length: bottom - 1},
    (_, index) => new Fraction(index + 1, bottom),
  );
  return random.pick(all.filter(fraction => Number(fraction.d) === bottom));
}

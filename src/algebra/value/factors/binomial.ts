import Fraction from 'fraction.js';
import {degreeOf} from '../coefficients';
import {exactRoot} from '../integers';
import {addPolynomials, multiplyPolynomials} from '../polynomial';
import {isNegative} from '../rational';
import type {Monomial, Polynomial} from '../types';

/** A root of a plain term, if that is a plain term too. */
export function rootOfTerm(
  {coefficient, powers}: Monomial,
  index: number,
): Monomial | undefined {
  if (index % 2 === 0 && isNegative(coefficient)) return undefined;
  if (powers.some(({whole}) => whole % index !== 0)) return undefined;
  const top = exactRoot(coefficient.n, index);
  const bottom = exactRoot(coefficient.d, index);
  if (!top || !bottom) return undefined;
  return {
    coefficient: new Fraction(coefficient.s * top, bottom),
    powers: powers.map(power => ({...power, whole: power.whole / index})),
  };
}

function sizeRoot({coefficient, powers}: Monomial): Monomial | undefined {
  return rootOfTerm({coefficient: coefficient.abs(), powers}, 2);
}

/** `a² - b²` always splits, and `a² + b²` does where `2ab` is a square, as in `x⁴ + 4`. */
function factorOfSquares(
  first: Monomial,
  second: Monomial,
): Polynomial | undefined {
  const [a, b] = [sizeRoot(first), sizeRoot(second)];
  if (!a || !b) return undefined;
  if (first.coefficient.s !== second.coefficient.s) return [a, b];
  const [twice] = multiplyPolynomials(addPolynomials([a], [a]), [b]);
  const middle = twice && rootOfTerm(twice, 2);
  return middle && [a, middle, b];
}

/** `a + b` for `a³ + b³`, and likewise for any odd power. */
export function oddRootsOf(
  first: Monomial,
  second: Monomial,
): Polynomial | undefined {
  const degree = degreeOf([first, second]);
  for (let index = 3; index <= degree; index += 2) {
    const a = rootOfTerm(first, index);
    const b = a && rootOfTerm(second, index);
    if (a && b) return [a, b];
  }
  return undefined;
}

/** By Capelli's theorem, two terms with nothing in common split only as like powers. */
export function factorOfBinomial(
  first: Monomial,
  second: Monomial,
): Polynomial | undefined {
  return oddRootsOf(first, second) ?? factorOfSquares(first, second);
}

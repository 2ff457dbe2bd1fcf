import Fraction from 'fraction.js';
import {add, divide, fromPolynomial, negate} from '../arithmetic';
import {
  collect,
  discriminantOf,
  isNumeric,
  isNumericBase,
  isPlain,
  lettersBelow,
} from '../coefficients';
import {normOf, splitAtRoot} from '../conjugate';
import {factorize} from '../factorize';
import {addPolynomials, multiplyPolynomials} from '../polynomial';
import {raiseToRational} from '../powers';
import type {Polynomial, Value} from '../types';

/** All the lists as one, or nothing if any is missing. */
export function allFound<Item>(
  lists: (Item[] | undefined)[],
): Item[] | undefined {
  return lists.every(list => list !== undefined) ? lists.flat() : undefined;
}

function realRoots(value: Value | undefined, index: number): Value[] {
  const root =
    value &&
    (index === 1 ? value : raiseToRational(value, new Fraction(1, index)));
  if (!root) return [];
  return index % 2 === 0 ? [negate(root), root] : [root];
}

function quadraticZeros(a: Polynomial, b: Polynomial, c: Polynomial): Value[] {
  const minusB = negate(fromPolynomial(b));
  const twiceA = fromPolynomial(addPolynomials(a, a));
  return realRoots(fromPolynomial(discriminantOf(a, b, c)), 2).flatMap(
    root => divide(add(minusB, root), twiceA) ?? [],
  );
}

/** The real zeros of a polynomial in one letter, where roots can write them. */
export function zerosOf(
  polynomial: Polynomial,
  name: string,
): Value[] | undefined {
  const isInOneLetter = polynomial.every(({powers}) =>
    powers.every(({base, part}) =>
      base.id === name ? !part : isNumericBase(base),
    ),
  );
  if (!isInOneLetter) return undefined;
  const cleared = multiplyPolynomials(lettersBelow(polynomial), polynomial);
  const [last = [], ...middle] = collect(cleared, name);
  const lead = middle.pop();
  if (!lead) return [];
  if (middle.every(column => column.length === 0)) {
    const ratio = divide(negate(fromPolynomial(last)), fromPolynomial(lead));
    return realRoots(ratio, middle.length + 1);
  }
  if (middle.length === 1) return quadraticZeros(lead, middle.flat(), last);
  if (!isPlain(cleared)) return undefined;
  const {factors} = factorize(cleared);
  if (factors.length === 1 && factors[0]?.count === 1) return undefined;
  return allFound(factors.map(({factor}) => zerosOf(factor, name)));
}

/** Squares roots and absolute values away, which may add zeros but loses none. */
export function possibleZeros(
  polynomial: Polynomial,
  name: string,
): Value[] | undefined {
  if (isNumeric(polynomial)) return [];
  const split = splitAtRoot(polynomial, base => !isNumericBase(base));
  if (!split) return zerosOf(polynomial, name);
  const norm = normOf(split);
  return possibleZeros(norm.length > 0 ? norm : split.plain, name);
}

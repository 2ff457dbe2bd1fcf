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
import {factorize} from '../factors/factorize';
import {exponentOf, powerOf} from '../monomial';
import {addPolynomials, multiplyPolynomials} from '../polynomial';
import {raiseToRational} from '../powers';
import {isOne, ONE, ZERO} from '../rational';
import type {Polynomial, Value} from '../types';
import {exponentialZeros} from './exponentials';

/** All the lists as one, or nothing if any is missing. */
export function allFound<Item>(
  lists: (Item[] | undefined)[],
): Item[] | undefined {
  const found: Item[] = [];
  for (const list of lists) {
    if (!list) return undefined;
    found.push(...list);
  }
  return found;
}

/** The numbers that could give this value when raised to an exponent. */
function realRoots(value: Value | undefined, exponent: Fraction): Value[] {
  const root =
    value &&
    (isOne(exponent) ? value : raiseToRational(value, exponent.inverse()));
  if (!root) return [];
  return exponent.n % 2n === 0n ? [negate(root), root] : [root];
}

function quadraticZeros(a: Polynomial, b: Polynomial, c: Polynomial): Value[] {
  const minusB = negate(fromPolynomial(b));
  const twiceA = fromPolynomial(addPolynomials(a, a));
  return realRoots(
    fromPolynomial(discriminantOf(a, b, c)),
    new Fraction(2),
  ).flatMap(root => divide(add(minusB, root), twiceA) ?? []);
}

/** `x⁴ - x² - 1` steps by 2, and `x^(2/3) - 4` by 2/3: each is simpler in that power. */
function stepOf(polynomial: Polynomial, name: string): Fraction {
  const own = polynomial.flatMap(({powers}) =>
    powers.filter(({base}) => base.id === name),
  );
  if (own.every(({whole, part}) => whole === 1 && !part)) return ONE;
  return own
    .map(exponentOf)
    .reduce((step, exponent) => step.gcd(exponent), ZERO);
}

function inStepsOf(
  polynomial: Polynomial,
  name: string,
  step: Fraction,
): Polynomial {
  return polynomial.map(({coefficient, powers}) => ({
    coefficient,
    powers: powers.map(power =>
      power.base.id === name
        ? powerOf(power.base, exponentOf(power).div(step))
        : power,
    ),
  }));
}

/** Candidates that include every real zero of a sum in one letter, where roots can write them. */
export function zerosOf(
  polynomial: Polynomial,
  name: string,
): Value[] | undefined {
  const isInOneLetter = polynomial.every(({powers}) =>
    powers.every(({base}) => base.id === name || isNumericBase(base)),
  );
  if (!isInOneLetter) return exponentialZeros(polynomial, name);
  const step = stepOf(polynomial, name);
  if (!isOne(step)) {
    return zerosOf(inStepsOf(polynomial, name, step), name)?.flatMap(zero =>
      realRoots(zero, step),
    );
  }
  const cleared = multiplyPolynomials(lettersBelow(polynomial), polynomial);
  const [last = [], ...middle] = collect(cleared, name);
  const lead = middle.pop();
  if (!lead) return [];
  if (middle.length === 0) {
    return realRoots(
      divide(negate(fromPolynomial(last)), fromPolynomial(lead)),
      ONE,
    );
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

import type Fraction from 'fraction.js';
import {BOUNDS} from '../../config/bounds';
import {soleItem} from '../../utils/lists';
import {Unreadable} from '../syntax/unreadable';
import {compareTerms, mergePowers} from './monomial';
import {
  added,
  MINUS_ONE,
  negated,
  ONE,
  sameRational,
  times,
  wholePower,
  ZERO,
} from './rational';
import type {Base, Monomial, Polynomial, Power} from './types';

const NO_POWERS: readonly Power[] = [];

export const UNIT: Polynomial = [{coefficient: ONE, powers: NO_POWERS}];

export function constant(coefficient: Fraction): Polynomial {
  return coefficient.n === 0n ? [] : [{coefficient, powers: NO_POWERS}];
}

export function fromBase(base: Base, whole = 1): Polynomial {
  return [{coefficient: ONE, powers: [{base, whole, part: undefined}]}];
}

export const variable = (name: string) => fromBase({kind: 'letter', id: name});

export function asConstant(polynomial: Polynomial): Fraction | undefined {
  if (polynomial.length === 0) return ZERO;
  const term = soleItem(polynomial);
  return term?.powers.length === 0 ? term.coefficient : undefined;
}

export function samePolynomial(a: Polynomial, b: Polynomial): boolean {
  if (a === b) return true;
  if (a.length !== b.length) return false;
  return a.every((mine, index) => {
    const theirs = b[index];
    if (!theirs || compareTerms(mine, theirs) !== 0) return false;
    return sameRational(mine.coefficient, theirs.coefficient);
  });
}

export function addPolynomials(a: Polynomial, b: Polynomial): Polynomial {
  if (a.length === 0) return b;
  const total: Monomial[] = [];
  let index = 0;
  for (const mine of a) {
    let theirs = b[index];
    let order = 1;
    for (
      ;
      theirs && (order = compareTerms(theirs, mine)) < 0;
      theirs = b[++index]
    ) {
      total.push(theirs);
    }
    if (theirs && order === 0) {
      const coefficient = added(mine.coefficient, theirs.coefficient);
      if (coefficient.n !== 0n) total.push({coefficient, powers: mine.powers});
      index++;
    } else {
      total.push(mine);
    }
  }
  for (let rest = b[index]; rest; rest = b[++index]) total.push(rest);
  return total;
}

export function negatePolynomial(polynomial: Polynomial): Polynomial {
  return polynomial.map(({coefficient, powers}) => ({
    coefficient: negated(coefficient),
    powers,
  }));
}

export const subtractPolynomials = (a: Polynomial, b: Polynomial) =>
  addPolynomials(a, negatePolynomial(b));

export const scalePolynomial = (polynomial: Polynomial, by: Fraction) =>
  by === ONE ? polynomial : multiplyPolynomials(constant(by), polynomial);

/** What a power sheds to get back to its usual range, as `√2·√2` sheds a 2. */
function overflowOf({
  base,
  whole,
}: Power): {shed: Polynomial; kept: number} | undefined {
  if (whole === 0 || base.kind === 'letter' || base.kind === 'call')
    return undefined;
  if (base.kind === 'prime')
    return {shed: constant(wholePower(base.prime, whole)), kept: 0};
  if (base.kind === 'radicand')
    return {shed: raisePolynomial(base.inner, whole), kept: 0};
  if (whole === 1) return undefined;
  const kept = Math.abs(whole % 2);
  if (base.kind === 'abs')
    return {shed: raisePolynomial(base.inner, whole - kept), kept};
  return asConstant(base.inner)?.equals(MINUS_ONE)
    ? {shed: UNIT, kept}
    : undefined;
}

/** A term in its one usual form. Only letters, primes and exponentials may have negative exponents. */
export function settle(
  coefficient: Fraction,
  powers: readonly Power[],
): Polynomial {
  for (const power of powers) {
    const overflow = overflowOf(power);
    if (!overflow) continue;
    const rest = powers
      .map(other =>
        other === power ? {...power, whole: overflow.kept} : other,
      )
      .filter(({whole, part}) => whole !== 0 || part);
    return multiplyPolynomials(overflow.shed, settle(coefficient, rest));
  }
  return [{coefficient, powers}];
}

const hasOnlyLetters = ({powers}: Monomial) =>
  powers.every(({base}) => base.kind === 'letter');

function multiplyByTerm(term: Monomial, polynomial: Polynomial): Polynomial {
  const products = polynomial.map(({coefficient, powers}) => ({
    coefficient: times(term.coefficient, coefficient),
    powers: mergePowers(term.powers, powers),
  }));
  // Letters keep the terms unlike and in order. Roots may not.
  if (hasOnlyLetters(term)) return products;
  return products
    .map(({coefficient, powers}) => settle(coefficient, powers))
    .reduce(addPolynomials, []);
}

export function multiplyPolynomials(a: Polynomial, b: Polynomial): Polynomial {
  if (a === UNIT) return b;
  if (b === UNIT) return a;
  if (a.length > b.length) return multiplyPolynomials(b, a);
  if (a.length * b.length > BOUNDS.expansion) throw new Unreadable('tooBig');
  let total: Polynomial = [];
  for (const term of a) total = addPolynomials(total, multiplyByTerm(term, b));
  return total;
}

export function raisePolynomial(
  base: Polynomial,
  exponent: number,
): Polynomial {
  if (exponent <= 1) return exponent === 1 ? base : UNIT;
  const half = raisePolynomial(base, Math.floor(exponent / 2));
  const square = multiplyPolynomials(half, half);
  return exponent % 2 === 0 ? square : multiplyPolynomials(square, base);
}

/** A name that equal polynomials share, for the bases that hold one. */
export function idOf(polynomial: Polynomial): string {
  const powerId = ({base, whole, part}: Power) =>
    `${base.id}^${whole}+${part?.toFraction() ?? 0}`;
  const termIds = polynomial.map(({coefficient, powers}) =>
    [coefficient.toFraction(), ...powers.map(powerId)].join(' '),
  );
  return `(${termIds.join()})`;
}

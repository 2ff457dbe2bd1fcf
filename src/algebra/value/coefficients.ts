import Fraction from 'fraction.js';
import {BOUNDS} from '../../config/bounds';
import {Unreadable} from '../syntax/unreadable';
import {degreeOfTerm, exponentIn, mergePowers} from './monomial';
import {
  fromBase,
  multiplyPolynomials,
  scalePolynomial,
  subtractPolynomials,
  UNIT,
} from './polynomial';
import {isNegative, isOne, ONE} from './rational';
import type {Base, Monomial, Polynomial} from './types';

const isPlainTerm = ({powers}: Monomial) =>
  powers.every(
    ({base, whole, part}) => base.kind === 'letter' && whole > 0 && !part,
  );

/** A polynomial as school means it: rational numbers and whole powers of letters. */
export const isPlain = (polynomial: Polynomial) =>
  polynomial.every(isPlainTerm);

export function isNumericBase(base: Base): boolean {
  return (
    base.kind === 'prime' || (base.kind === 'radicand' && isNumeric(base.inner))
  );
}

/** Whether it is one real number, such as `1 + √2`. */
export function isNumeric(polynomial: Polynomial): boolean {
  return polynomial.every(({powers}) =>
    powers.every(({base}) => isNumericBase(base)),
  );
}

export function lettersIn(polynomial: Polynomial): string[] {
  const names: string[] = [];
  for (const {powers} of polynomial) {
    for (const {base} of powers) {
      if (base.kind === 'letter' && !names.includes(base.id))
        names.push(base.id);
    }
  }
  return names.length > 1 ? names.sort() : names;
}

/** The degree in one letter, or in all of them together. */
export function degreeOf(polynomial: Polynomial, name?: string): number {
  const degreeIn = (term: Monomial) =>
    name ? exponentIn(term, name) : degreeOfTerm(term);
  return polynomial.reduce((most, term) => Math.max(most, degreeIn(term)), 0);
}

/** What multiplies each whole power of a letter, from the 0th up. */
export function collect(polynomial: Polynomial, name: string): Polynomial[] {
  const columns: Monomial[][] = [];
  for (let left = degreeOf(polynomial, name); left >= 0; left--)
    columns.push([]);
  for (const term of polynomial) {
    columns[exponentIn(term, name)]?.push({
      coefficient: term.coefficient,
      powers: term.powers.filter(({base}) => base.id !== name),
    });
  }
  return columns;
}

/** b² - 4ac */
export function discriminantOf(
  a: Polynomial,
  b: Polynomial,
  c: Polynomial,
): Polynomial {
  const fourAC = scalePolynomial(multiplyPolynomials(a, c), new Fraction(4));
  return subtractPolynomials(multiplyPolynomials(b, b), fourAC);
}

/** The greatest common factor of some terms: positive, with whole powers of letters. */
export function commonFactor(terms: readonly Monomial[]): Monomial {
  const first = terms[0];
  if (!first) return {coefficient: ONE, powers: []};
  const powers = first.powers
    .filter(({base}) => base.kind === 'letter')
    .map(({base}) => ({
      base,
      whole: Math.min(...terms.map(term => exponentIn(term, base.id))),
      part: undefined,
    }));
  return {
    coefficient: terms.reduce(
      (gcd, term) =>
        isOne(gcd) && term.coefficient.d === 1n
          ? gcd
          : gcd.gcd(term.coefficient),
      first.coefficient,
    ),
    powers: powers.filter(({whole}) => whole > 0),
  };
}

/** The least product of letters that clears every negative power of one. */
export function lettersBelow(terms: readonly Monomial[]): Polynomial {
  return lettersIn(terms).reduce((cleared, id) => {
    const lowest = Math.min(...terms.map(term => exponentIn(term, id)));
    if (lowest >= 0) return cleared;
    return multiplyPolynomials(
      cleared,
      fromBase({kind: 'letter', id}, -lowest),
    );
  }, UNIT);
}

/** Divides by a term that has only whole powers of letters. */
export function divideTerm(term: Monomial, by: Monomial): Monomial {
  const inverse = by.powers.map(power => ({...power, whole: -power.whole}));
  return {
    coefficient: isOne(by.coefficient)
      ? term.coefficient
      : term.coefficient.div(by.coefficient),
    powers: mergePowers(term.powers, inverse),
  };
}

/** A sum as its common factor times the rest, whose first term is positive. */
export function splitCommonFactor(polynomial: Polynomial): {
  common: Monomial;
  rest: Polynomial;
} {
  const {coefficient, powers} = commonFactor(polynomial);
  const leadsWithMinus = polynomial[0] && isNegative(polynomial[0].coefficient);
  const common = {
    coefficient: leadsWithMinus ? coefficient.neg() : coefficient,
    powers,
  };
  return {common, rest: polynomial.map(term => divideTerm(term, common))};
}

/** Long division of plain polynomials, if it leaves no remainder. */
export function divideExactly(
  top: Polynomial,
  bottom: Polynomial,
): Polynomial | undefined {
  const lead = bottom[0];
  if (!lead) return undefined;
  const degree = degreeOf(top) - degreeOf(bottom);
  const result: Monomial[] = [];
  for (let rest = top; rest[0];) {
    const next = divideTerm(rest[0], lead);
    if (!isPlainTerm(next) || degreeOfTerm(next) > degree) return undefined;
    if (result.push(next) * bottom.length > BOUNDS.expansion)
      throw new Unreadable('tooBig');
    rest = subtractPolynomials(rest, multiplyPolynomials([next], bottom));
  }
  return result;
}

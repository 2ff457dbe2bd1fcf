import Fraction from 'fraction.js';
import {BOUNDS} from '../../../config/bounds';
import {Unreadable} from '../../syntax/unreadable';
import {
  collect,
  degreeOf,
  discriminantOf,
  divideExactly,
  isPlain,
  lettersIn,
  splitCommonFactor,
} from '../coefficients';
import {primeFactors} from '../integers';
import {
  addPolynomials,
  constant,
  fromBase,
  multiplyPolynomials,
  raisePolynomial,
  samePolynomial,
  UNIT,
  variable,
} from '../polynomial';
import type {Polynomial} from '../types';
import {factorOfBinomial, rootOfTerm} from './binomial';
import {searchFactor, spend, type Budget} from './search';

export interface Factorization {
  coefficient: Fraction;
  /** Each is prime, with coprime whole coefficients and a positive first term. */
  factors: {factor: Polynomial; count: number}[];
}

/** Every divisor over the integers, up to its sign. */
function divisorsOf(polynomial: Polynomial, budget: Budget): Polynomial[] {
  const {coefficient, factors} = factorize(polynomial, budget);
  const primes = primeFactors(coefficient.n).map(([prime, count]) => ({
    factor: constant(new Fraction(prime)),
    count,
  }));
  let divisors = [UNIT];
  for (const {factor, count} of [...primes, ...factors]) {
    spend(budget, divisors.length * count);
    const powers = Array.from({length: count + 1}, (_, n) =>
      raisePolynomial(factor, n),
    );
    divisors = divisors.flatMap(divisor =>
      powers.map(power => multiplyPolynomials(divisor, power)),
    );
  }
  return divisors;
}

/** A factor that lacks the letter, and so divides each of its coefficients. */
function sharedFactor(
  columns: Polynomial[],
  budget: Budget,
): Polynomial | undefined {
  if (columns.some(column => column.length === 1)) return undefined;
  return factorize(columns[0] ?? UNIT, budget)
    .factors.map(({factor}) => factor)
    .find(factor => columns.every(column => divideExactly(column, factor)));
}

/** Any proper factor of a sum whose terms have nothing in common. */
function findFactor(
  polynomial: Polynomial,
  budget: Budget,
): Polynomial | undefined {
  const degree = degreeOf(polynomial);
  if (degree < 2) return undefined;
  const [first, second, third] = polynomial;
  if (first && second && !third) return factorOfBinomial(first, second);
  if (degree > BOUNDS.degree) throw new Unreadable('tooBig');
  const name = lettersIn(polynomial).reduce((best, other) =>
    degreeOf(polynomial, other) < degreeOf(polynomial, best) ? other : best,
  );
  const columns = collect(polynomial, name);
  const shared = sharedFactor(columns, budget);
  if (shared || columns.length < 3) return shared;

  const search = () => searchFactor(polynomial, name, budget, divisorsOf);
  const half = (columns.length - 1) / 2;
  const [c = [], b = [], a = []] = [0, half, 2 * half].map(
    index => columns[index],
  );
  if (a.length + b.length + c.length < polynomial.length) return search();
  // As a quadratic in u = x^half it is (2au + b + √D)(2au + b - √D) over 4a.
  const discriminant = discriminantOf(a, b, c);
  if (discriminant.length > 1) return search();
  const root = discriminant.flatMap(term => rootOfTerm(term, 2) ?? []);
  if (root.length < discriminant.length || !Number.isInteger(half)) {
    return half === 1 ? undefined : search();
  }
  const lead = multiplyPolynomials(
    addPolynomials(a, a),
    raisePolynomial(variable(name), half),
  );
  const {factors} = factorize([lead, b, root].reduce(addPolynomials), budget);
  return factors.find(({factor}) => degreeOf(factor, name) > 0)?.factor;
}

/** Splits a plain polynomial, other than zero, as far as the integers allow. */
export function factorize(
  polynomial: Polynomial,
  budget: Budget = {steps: BOUNDS.factorSteps},
): Factorization {
  const {common, rest} = splitCommonFactor(polynomial);
  const factors = common.powers.map(({base, whole}) => ({
    factor: fromBase(base),
    count: whole,
  }));
  const waiting = rest.length > 1 ? [rest] : [];
  for (let next = waiting.pop(); next; next = waiting.pop()) {
    const piece = next;
    const found = findFactor(piece, budget);
    if (found) {
      const part = splitCommonFactor(found).rest;
      waiting.push(part, divideExactly(piece, part) ?? UNIT);
      continue;
    }
    const repeated = factors.find(({factor}) => samePolynomial(factor, piece));
    if (repeated) repeated.count++;
    else factors.push({factor: piece, count: 1});
  }
  return {coefficient: common.coefficient, factors};
}

/** Whether a sum whose terms have nothing in common is a product of smaller sums. */
export function canSplit(polynomial: Polynomial): boolean {
  return findFactor(polynomial, {steps: BOUNDS.factorSteps}) !== undefined;
}

/** Whether to look for factors under a root or between bars. */
export const isQuickToFactor = (polynomial: Polynomial) =>
  isPlain(polynomial) && degreeOf(polynomial) <= BOUNDS.degreeUnderRoot;

import Fraction from 'fraction.js';
import {BOUNDS} from '../../config/bounds';
import {Unreadable} from '../syntax/unreadable';
import {factorOfBinomial, rootOfTerm} from './binomial';
import {
  collect,
  degreeOf,
  discriminantOf,
  divideExactly,
  isPlain,
  lettersIn,
  splitCommonFactor,
} from './coefficients';
import {primeFactors} from './integers';
import {
  addPolynomials,
  constant,
  fromBase,
  multiplyPolynomials,
  negatePolynomial,
  raisePolynomial,
  samePolynomial,
  scalePolynomial,
  subtractPolynomials,
  UNIT,
  variable,
} from './polynomial';
import type {Polynomial} from './types';

export interface Factorization {
  coefficient: Fraction;
  /** Each is prime, with coprime whole coefficients and a positive first term. */
  factors: {factor: Polynomial; count: number}[];
}

interface Budget {
  steps: number;
}

function spend(budget: Budget, steps: number): void {
  budget.steps -= steps;
  if (budget.steps < 0) throw new Unreadable('tooBig');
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

/** 0, 1, -1, 2, -2 and so on. */
const nodeAt = (index: number) =>
  new Fraction(index % 2 === 0 ? -index / 2 : (index + 1) / 2);

const valueAt = (polynomial: Polynomial, name: string, node: Fraction) =>
  collect(polynomial, name).reduceRight((total, column) =>
    addPolynomials(scalePolynomial(total, node), column),
  );

/**
 * Kronecker's method: at each whole number, a factor's value divides the
 * polynomial's. So fit a curve through every choice of divisors, and try it.
 */
function searchFactor(
  polynomial: Polynomial,
  name: string,
  budget: Budget,
): Polynomial | undefined {
  const leads = divisorsOf(collect(polynomial, name).pop() ?? UNIT, budget);
  const degree = degreeOf(polynomial, name);
  let fits: Polynomial[] = [[]];
  let vanishing = UNIT;
  for (let index = 0; 2 * (index + 1) <= degree; index++) {
    const node = nodeAt(index);
    const throughNode = subtractPolynomials(variable(name), constant(node));
    const value = valueAt(polynomial, name, node);
    if (value.length === 0) return throughNode;

    const targets = divisorsOf(value, budget).flatMap(d => [
      d,
      negatePolynomial(d),
    ]);
    spend(
      budget,
      fits.length * targets.length * leads.length * degree * (index + 1),
    );
    const bump = divideExactly(vanishing, valueAt(vanishing, name, node)) ?? [];
    fits = fits
      .flatMap(fit => {
        const gaps = targets.map(target =>
          subtractPolynomials(target, valueAt(fit, name, node)),
        );
        return gaps.map(gap =>
          addPolynomials(fit, multiplyPolynomials(gap, bump)),
        );
      })
      .filter(fit => fit.every(term => term.coefficient.d === 1n));

    vanishing = multiplyPolynomials(vanishing, throughNode);
    const tops = leads.map(lead => multiplyPolynomials(lead, vanishing));
    const found = tops
      .flatMap(top => fits.map(fit => addPolynomials(top, fit)))
      .find(candidate => divideExactly(polynomial, candidate));
    if (found) return found;
  }
  return undefined;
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
  const [c = [], b = [], a] = columns;
  if (shared || !a) return shared;
  if (columns.length > 3) return searchFactor(polynomial, name, budget);

  const discriminant = discriminantOf(a, b, c);
  if (discriminant.length > 1) return searchFactor(polynomial, name, budget);
  const root = discriminant.flatMap(term => rootOfTerm(term, 2) ?? []);
  if (root.length < discriminant.length) return undefined;
  const multiple = [
    multiplyPolynomials(addPolynomials(a, a), variable(name)),
    b,
    root,
  ].reduce(addPolynomials);
  return factorize(multiple, budget).factors.find(
    ({factor}) => degreeOf(factor, name) > 0,
  )?.factor;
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

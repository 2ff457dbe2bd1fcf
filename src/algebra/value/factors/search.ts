import Fraction from 'fraction.js';
import {Unreadable} from '../../syntax/unreadable';
import {collect, degreeOf, divideExactly} from '../coefficients';
import {
  addPolynomials,
  constant,
  multiplyPolynomials,
  negatePolynomial,
  scalePolynomial,
  subtractPolynomials,
  UNIT,
  variable,
} from '../polynomial';
import type {Monomial, Polynomial} from '../types';
import {highestFactorDegree} from './modular';

/** The work that is left before a search gives up. */
export interface Budget {
  steps: number;
}

export function spend(budget: Budget, steps: number): void {
  budget.steps -= steps;
  if (budget.steps < 0) throw new Unreadable('tooBig');
}

const FAR_PROBE = new Fraction(101);

const isWhole = ({coefficient}: Monomial) => coefficient.d === 1n;

/** 0, 1, -1, 2, -2 and so on. */
const probeAt = (index: number) =>
  new Fraction(index % 2 === 0 ? -index / 2 : (index + 1) / 2);

const valueAt = (polynomial: Polynomial, name: string, probe: Fraction) =>
  collect(polynomial, name).reduceRight((total, column) =>
    addPolynomials(scalePolynomial(total, probe), column),
  );

/**
 * Kronecker's method: at each whole number, a factor's value divides the
 * polynomial's. So fit a curve through every choice of divisors, and try it.
 */
export function searchFactor(
  polynomial: Polynomial,
  name: string,
  budget: Budget,
  divisorsOf: (multiple: Polynomial, budget: Budget) => Polynomial[],
): Polynomial | undefined {
  const highest = highestFactorDegree(polynomial, name);
  if (highest === 0) return undefined;
  const leads = divisorsOf(collect(polynomial, name).pop() ?? UNIT, budget);
  const degree = degreeOf(polynomial, name);
  const farValue = valueAt(polynomial, name, FAR_PROBE);
  if (farValue.length === 0)
    return subtractPolynomials(variable(name), constant(FAR_PROBE));
  // One more value rules out nearly every candidate, without a long division.
  const isFactor = (candidate: Polynomial) =>
    divideExactly(farValue, valueAt(candidate, name, FAR_PROBE))?.every(
      isWhole,
    ) && divideExactly(polynomial, candidate);
  let fits: Polynomial[] = [[]];
  let vanishing = UNIT;
  for (let index = 0; index < highest; index++) {
    const probe = probeAt(index);
    const throughProbe = subtractPolynomials(variable(name), constant(probe));
    const value = valueAt(polynomial, name, probe);
    if (value.length === 0) return throughProbe;

    const targets = divisorsOf(value, budget).flatMap(d => [
      d,
      negatePolynomial(d),
    ]);
    spend(
      budget,
      fits.length * targets.length * leads.length * degree * (index + 1),
    );
    const bump =
      divideExactly(vanishing, valueAt(vanishing, name, probe)) ?? [];
    fits = fits
      .flatMap(fit => {
        const gaps = targets.map(target =>
          subtractPolynomials(target, valueAt(fit, name, probe)),
        );
        return gaps.map(gap =>
          addPolynomials(fit, multiplyPolynomials(gap, bump)),
        );
      })
      .filter(fit => fit.every(isWhole));

    vanishing = multiplyPolynomials(vanishing, throughProbe);
    const tops = leads.map(lead => multiplyPolynomials(lead, vanishing));
    const found = tops
      .flatMap(top => fits.map(fit => addPolynomials(top, fit)))
      .find(isFactor);
    if (found) return found;
  }
  return undefined;
}

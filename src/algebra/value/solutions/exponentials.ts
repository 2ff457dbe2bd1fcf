import {divide, fromPolynomial, isZero} from '../arithmetic';
import {isNumericBase} from '../coefficients';
import {valueOf} from '../evaluate';
import {exponentOf} from '../monomial';
import {asConstant, constant, samePolynomial, variable} from '../polynomial';
import {basesOf} from '../powers';
import {isNegative, ZERO} from '../rational';
import {polynomialExpr} from '../toExpr';
import type {Base, Polynomial, Value} from '../types';

/** The 3 of `3^x`. */
function growthOf(base: Base, name: string) {
  const isGrowth =
    base.kind === 'exponential' &&
    samePolynomial(base.exponent, variable(name));
  const prime = isGrowth ? asConstant(base.inner) : undefined;
  return prime?.gt(1) ? prime : undefined;
}

/**
 * Two terms such as `4^x` and 8 are equal once at most: where each prime has
 * the same exponent in both. Nothing, where that takes a logarithm.
 */
export function exponentialZeros(
  polynomial: Polynomial,
  name: string,
): Value[] | undefined {
  const [first, second, third] = polynomial;
  const isInReach = polynomial.every(({powers}) =>
    powers.every(({base}) => isNumericBase(base) || growthOf(base, name)),
  );
  if (!first || !second || third || !isInReach) return undefined;
  const [ratio] =
    divide(fromPolynomial([first]), fromPolynomial([second]))?.top ?? [];
  const growth = ratio?.powers.find(({base}) => growthOf(base, name));
  if (!ratio || !growth) return undefined;
  if (!isNegative(ratio.coefficient)) return [];

  const prime = growthOf(growth.base, name);
  const [, fixed = ZERO] =
    basesOf(ratio).find(
      ([base]) => base.kind === 'prime' && prime?.equals(base.prime),
    ) ?? [];
  const zero = fromPolynomial(constant(fixed.div(exponentOf(growth)).neg()));
  const left = valueOf(polynomialExpr(polynomial), {[name]: zero});
  return left && isZero(left) ? [zero] : undefined;
}

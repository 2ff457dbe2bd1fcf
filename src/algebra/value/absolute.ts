import {soleItem} from '../../utils/lists';
import {fromPolynomial, negate, onBoth} from './arithmetic';
import {
  collect,
  degreeOf,
  discriminantOf,
  isNumericBase,
  isPlain,
  lettersIn,
  splitCommonFactor,
} from './coefficients';
import {factorize, isQuickToFactor} from './factors/factorize';
import {sharedSign, signOf} from './order';
import {
  constant,
  fromBase,
  idOf,
  multiplyPolynomials,
  raisePolynomial,
  UNIT,
} from './polynomial';
import {ONE} from './rational';
import type {Base, Monomial, Polynomial, Power, Value} from './types';

export const bars = (inner: Polynomial): Base => ({
  kind: 'abs',
  id: `~abs${idOf(inner)}`,
  inner,
});

function isNeverNegative({base, whole, part}: Power): boolean {
  if (base.kind === 'abs' || isNumericBase(base)) return true;
  if (base.kind === 'exponential' && signOf(fromPolynomial(base.inner)) === 1)
    return true;
  return part ? part.d % 2n === 0n : whole % 2 === 0;
}

/** The sign that a sum keeps whatever its letters are, as `x² + |y|` does. */
export function steadySign(polynomial: Polynomial): number | undefined {
  return polynomial.every(({powers}) => powers.every(isNeverNegative))
    ? sharedSign(polynomial)
    : undefined;
}

function sizeOfTerm({coefficient, powers}: Monomial): Polynomial {
  const sizes = powers.map(power => {
    const {base, whole, part} = power;
    const alone = [{coefficient: ONE, powers: [power]}];
    if (isNeverNegative(power)) return alone;
    if (part || whole === 1) return fromBase(bars(alone));
    return multiplyPolynomials(
      fromBase(base, whole - 1),
      fromBase(bars(fromBase(base))),
    );
  });
  return sizes.reduce(multiplyPolynomials, constant(coefficient.abs()));
}

/** A parabola that never meets the axis, as `x² + x + 1`. */
function missesZero(sum: Polynomial): boolean {
  const [name, another] = lettersIn(sum);
  if (!name || another || !isPlain(sum) || degreeOf(sum) !== 2) return false;
  const [c = [], b = [], a = []] = collect(sum, name);
  return sharedSign(discriminantOf(a, b, c)) === -1;
}

/** For a sum whose first term is positive, and whose terms have nothing in common. */
function sizeOfSum(sum: Polynomial): Polynomial {
  const factors = isQuickToFactor(sum)
    ? factorize(sum).factors
    : [{factor: sum, count: 1}];
  return factors
    .map(({factor, count}) =>
      raisePolynomial(
        steadySign(factor) || missesZero(factor)
          ? factor
          : fromBase(bars(factor)),
        count,
      ),
    )
    .reduce(multiplyPolynomials, UNIT);
}

export function absolute(value: Value): Value | undefined {
  const sign = signOf(value);
  if (sign !== undefined) return sign < 0 ? negate(value) : value;
  return onBoth(value, part => {
    const term = soleItem(part);
    if (term) return fromPolynomial(sizeOfTerm(term));
    const {common, rest} = splitCommonFactor(part);
    return fromPolynomial(
      multiplyPolynomials(sizeOfTerm(common), sizeOfSum(rest)),
    );
  });
}

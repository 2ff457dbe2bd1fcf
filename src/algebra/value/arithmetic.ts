import type Fraction from 'fraction.js';
import {soleItem} from '../../utils/lists';
import {divideExactly, isNumeric, isPlain, lettersBelow} from './coefficients';
import {normOf, splitAtRoot, timesConjugate} from './conjugate';
import {exponentOf, powerOf} from './monomial';
import {
  addPolynomials,
  asConstant,
  constant,
  multiplyPolynomials,
  negatePolynomial,
  samePolynomial,
  settle,
  UNIT,
} from './polynomial';
import {bounded, ONE} from './rational';
import type {Monomial, Polynomial, Power, Value} from './types';

export const fromPolynomial = (top: Polynomial): Value => ({top, bottom: UNIT});

export const fromRational = (rational: Fraction) =>
  fromPolynomial(constant(rational));

/** Its terms, unless it has a sum for a bottom. */
export const asPolynomial = ({top, bottom}: Value) =>
  bottom === UNIT ? top : undefined;

export const asRational = ({top, bottom}: Value) =>
  bottom === UNIT ? asConstant(top) : undefined;

export const isZero = (value: Value) => value.top.length === 0;

const canMoveUp = ({base}: Power) =>
  base.kind !== 'radicand' && base.kind !== 'abs';

function reciprocalOf({coefficient, powers}: Monomial): Polynomial {
  const inverted = powers.map(power =>
    power.part
      ? powerOf(power.base, exponentOf(power).neg())
      : {...power, whole: -power.whole},
  );
  return settle(coefficient === ONE ? ONE : coefficient.inverse(), inverted);
}

/** A quotient with its bottom cleared wherever that can be done. */
function over(top: Polynomial, bottom: Polynomial): Value {
  if (bottom === UNIT || top.length === 0) return fromPolynomial(top);
  const term = soleItem(bottom);
  if (term?.powers.every(canMoveUp)) {
    return fromPolynomial(multiplyPolynomials(reciprocalOf(term), top));
  }
  const split = isNumeric(bottom) && splitAtRoot(bottom);
  const norm = split ? normOf(split) : [];
  if (split && norm.length > 0) return over(timesConjugate(top, split), norm);
  const letters = lettersBelow([...top, ...bottom]);
  if (letters !== UNIT) {
    return over(
      multiplyPolynomials(letters, top),
      multiplyPolynomials(letters, bottom),
    );
  }
  const exact = isPlain(top) && isPlain(bottom) && divideExactly(top, bottom);
  return exact ? fromPolynomial(exact) : {top, bottom};
}

export function add(a: Value, b: Value): Value {
  if (a.bottom === b.bottom || samePolynomial(a.bottom, b.bottom)) {
    return over(addPolynomials(a.top, b.top), a.bottom);
  }
  return over(
    addPolynomials(
      multiplyPolynomials(a.top, b.bottom),
      multiplyPolynomials(b.top, a.bottom),
    ),
    multiplyPolynomials(a.bottom, b.bottom),
  );
}

export function negate({top, bottom}: Value): Value {
  return {top: negatePolynomial(top), bottom};
}

export const subtract = (a: Value, b: Value) => add(a, negate(b));

export function multiply(a: Value, b: Value): Value {
  return over(
    multiplyPolynomials(a.top, b.top),
    multiplyPolynomials(a.bottom, b.bottom),
  );
}

/** Nothing, where `b` is zero. */
export function divide(a: Value, b: Value): Value | undefined {
  if (isZero(b)) return undefined;
  const top = asRational(a);
  const bottom = top && asRational(b);
  if (bottom) return fromRational(bounded(top.div(bottom)));
  return multiply(a, {top: b.bottom, bottom: b.top});
}

/** Does to the top and the bottom what passes through a quotient. */
export function onBoth(
  value: Value,
  act: (part: Polynomial) => Value | undefined,
): Value | undefined {
  const top = act(value.top);
  if (!top || value.bottom === UNIT) return top;
  const bottom = act(value.bottom);
  return bottom && divide(top, bottom);
}

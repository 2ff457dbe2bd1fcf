import type Fraction from 'fraction.js';
import {
  allFactors,
  isLetter,
  partsOf,
  type Factor,
  type TermParts,
} from '../../moves/expressions/terms/parts';
import {writeTerm} from '../../moves/expressions/terms/write';
import {negative, num, power, quotient} from '../../syntax/build';
import type {Expr} from '../../syntax/tree';
import {hasLetters, hasSeveralTerms, ungroup} from '../../syntax/walk';
import {fractionExpr, rationalOf} from '../../value';
import {isInteger, isNegative, isOne, ONE} from '../../value/rational';
import type {FaultyRule} from '../types';
import {atParts} from '../where';
import {perPart, scaled, timesOf} from './terms';

const exponentValue = perPart(rationalOf);

function atPowers(
  slip: (base: Expr, exponent: Fraction) => Expr[],
): FaultyRule {
  return atParts(node => {
    const exponent = node.kind === 'power' && exponentValue(node.exponent);
    return exponent ? slip(ungroup(node.base), exponent) : [];
  });
}

export const raised = (base: Expr, exponent: Fraction) =>
  power(base, fractionExpr(exponent));

export const lettersOf = (term: TermParts) =>
  writeTerm({...term, coefficient: ONE});

/** `(x³)⁵` as `x⁸`, and `(x³)²` as `x⁹`. */
export const swapPowerRule = atPowers((base, outer) => {
  const term = partsOf(base);
  if (allFactors(term).every(({exponent}) => isOne(exponent))) return [];
  const changes = [
    (inner: Fraction) => inner.add(outer),
    (inner: Fraction) => (isOne(inner) ? outer : inner.add(outer)),
    ...(outer.equals(2) || outer.equals(3)
      ? [(inner: Fraction) => inner.pow(outer)]
      : []),
  ];
  return changes.map(change => {
    const each = (factor: Factor) => ({
      ...factor,
      exponent: change(factor.exponent),
    });
    const powers = lettersOf({
      ...term,
      top: term.top.map(each),
      bottom: term.bottom.map(each),
    });
    return timesOf(raised(fractionExpr(term.coefficient), outer), powers);
  });
});

/** `(2x)³` as `2x³` or `8x`, and `(2/5)²` as `4/5`. */
export const raiseSomeFactors = atPowers((base, exponent) => {
  const term = partsOf(base);
  const leaving = (part: Expr) =>
    timesOf(part, raised(quotient(base, part), exponent));
  const skipped: Expr[] = [];
  if (base.kind === 'quotient')
    skipped.push(quotient(num(1), base.bottom), base.top);
  const factors = allFactors(term);
  const hasNumber = !term.coefficient.abs().equals(1);
  if (hasNumber && factors.length > 0)
    skipped.push(fractionExpr(term.coefficient));
  if (hasNumber || factors.length > 1) {
    skipped.push(
      ...term.top.map(factor => raised(factor.base, factor.exponent)),
    );
  }
  const last = term.top.at(-1);
  if (last && factors.length > 1)
    skipped.push(quotient(base, raised(last.base, last.exponent)));
  return skipped.map(leaving);
});

/** `2⁵` as `10`, and `(2x)³` as `6x³`. */
export const multiplyByExponent = atPowers((base, exponent) => {
  if (!hasLetters(base)) {
    const onBoth = base.kind === 'quotient' ? [base] : [];
    return [
      scaled(exponent, base),
      ...onBoth,
      ...(isNegative(exponent)
        ? [quotient(num(1), scaled(exponent.neg(), base))]
        : []),
    ];
  }
  const term = partsOf(base);
  if (isOne(term.coefficient) || hasSeveralTerms(base)) return [];
  return [
    scaled(term.coefficient.mul(exponent), raised(lettersOf(term), exponent)),
  ];
});

/** `2⁻³` as `-8`, `8` or `-1/8`. */
export const misreadNegativeExponent = atPowers((base, exponent) => {
  if (!isNegative(exponent)) return [];
  const positive = raised(base, exponent.neg());
  return [negative(positive), positive, negative(raised(base, exponent))];
});

/** `6r⁻¹` as `1/(6r)`. */
export const sinkCoefficient = atParts(node => {
  if (node.kind !== 'product') return [];
  const term = partsOf(node);
  const sinks = term.top.some(
    factor => isLetter(factor) && isNegative(factor.exponent),
  );
  return sinks
    ? [quotient(lettersOf(term), fractionExpr(term.coefficient))]
    : [];
});

/** `7⁰` as `0` or `7`. */
export const misreadZeroExponent = atPowers((base, exponent) =>
  exponent.n === 0n ? [num(0), base] : [],
);

/** `8^(2/3)` as `8^(3/2)`, and any root as a square root. */
export const swapRootIndex = atPowers((base, exponent) => {
  if (isInteger(exponent)) return [];
  return [
    raised(base, exponent.inverse()),
    raised(base, exponent.mul(exponent.d).div(2)),
  ];
});

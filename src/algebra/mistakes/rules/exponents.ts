import type Fraction from 'fraction.js';
import {numberOf} from '../../moves/expressions/terms/numbers';
import {
  allFactors,
  hasSeveralTerms,
  isLetter,
  partsOf,
  type Factor,
  type TermParts,
} from '../../moves/expressions/terms/parts';
import {writeTerm} from '../../moves/expressions/terms/write';
import {negative, num, power, quotient} from '../../syntax/build';
import type {Expr} from '../../syntax/tree';
import {hasLetters, someNode, ungroup} from '../../syntax/walk';
import {fractionExpr, rationalOf} from '../../value';
import {isNegative, isOne, ONE, ZERO} from '../../value/rational';
import type {FaultyRule} from '../types';
import {atParts} from '../where';
import {groupsBy, perPart, scaled, timesOf, totalOf} from './terms';

/** The exponent that one base ends with, from those it has above and below the bar. */
type Merge = (above: Fraction[], below: Fraction[]) => Fraction;

const added = (exponents: Fraction[]) => totalOf([ZERO, ...exponents]);

const multiplied = (numbers: Fraction[]) =>
  numbers.length > 0 ? numbers.reduce((a, b) => a.mul(b)) : ZERO;

const subtracted: Merge = (above, below) => added(above).sub(added(below));

function divided(above: Fraction, below: Fraction): Fraction {
  return above.n && below.n ? above.div(below) : above.sub(below);
}

const SWAPPED_MERGES: Merge[] = [
  (above, below) => multiplied(above).sub(multiplied(below)),
  (above, below) => divided(added(above), added(below)),
  (above, below) =>
    above.length > 0 ? added([...above, ...below]) : subtracted(above, below),
  (above, below) =>
    added(above).lt(added(below))
      ? divided(added(below), added(above)).neg()
      : divided(multiplied(above), multiplied(below)),
];

function merged(term: TermParts, merge: Merge): Expr {
  const exponentsIn = (factors: Factor[], key: string) =>
    factors.filter(factor => factor.key === key).map(({exponent}) => exponent);
  const powers = groupsBy(allFactors(term), ({key}) => key).map(
    ([{base, key}]) =>
      power(
        base,
        fractionExpr(
          merge(exponentsIn(term.top, key), exponentsIn(term.bottom, key)),
        ),
      ),
  );
  return timesOf(fractionExpr(term.coefficient), ...powers);
}

/** A product or quotient in which a base comes up more than once. */
const withLikeBases = perPart(node => {
  if (node.kind !== 'product' && node.kind !== 'quotient') return undefined;
  const term = partsOf(node);
  const keys = allFactors(term)
    .filter(({base}) => base.kind !== 'root')
    .map(({key}) => key);
  return new Set(keys).size < keys.length ? term : undefined;
});

function atLikeBases(slip: (term: TermParts) => Expr[]): FaultyRule {
  return atParts(node => {
    const term = withLikeBases(node);
    return term ? slip(term) : [];
  });
}

const exponentValue = perPart(rationalOf);

function atPowers(
  slip: (base: Expr, exponent: Fraction) => Expr[],
): FaultyRule {
  return atParts(node => {
    const exponent = node.kind === 'power' && exponentValue(node.exponent);
    return exponent ? slip(ungroup(node.base), exponent) : [];
  });
}

const raised = (base: Expr, exponent: Fraction) =>
  power(base, fractionExpr(exponent));

const lettersOf = (term: TermParts) => writeTerm({...term, coefficient: ONE});

/** `x³ · x⁴` as `x¹²`, and `x⁸/x²` as `x⁴` or `x¹⁰`. */
export const swapMergeRule = atLikeBases(term =>
  SWAPPED_MERGES.map(merge => merged(term, merge)),
);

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

/** `2³ · 2⁴` as `4⁷`. */
export const multiplyBases = atLikeBases(({coefficient, top, bottom}) => {
  if (bottom.length > 0 || !top.every(({base}) => numberOf(base))) return [];
  const base = timesOf(...top.map(factor => factor.base));
  return [
    scaled(coefficient, raised(base, added(top.map(({exponent}) => exponent)))),
  ];
});

/** `x⁵ · x` as `x⁵`. */
export const bareExponentAsZero = atLikeBases(term => {
  const written = (exponents: Fraction[]) =>
    exponents.filter(exponent => !isOne(exponent));
  const skipBare: Merge = (above, below) => {
    if (written([...above, ...below]).length > 0)
      return subtracted(written(above), written(below));
    return subtracted(above.slice(0, 1), below.slice(0, 1));
  };
  return [merged(term, skipBare)];
});

/** `3x/3x` as `0`. */
export const cancelToNothing = atParts((node, _, {start}) => {
  if (node.kind !== 'quotient' || !rationalOf(node)?.abs().equals(1)) return [];
  // The solver explains a zero exponent by such a quotient too.
  return someNode(start, ({kind}) => kind === 'quotient') ? [num(0)] : [];
});

/** `12x⁸/(4x²)` as `8x⁶`, and `3x² · 4x` as `7x³`. */
export const mergeCoefficients = atLikeBases(term => {
  const {multipliers, divisors} = term;
  if (multipliers.length + divisors.length < 2) return [];
  const coefficients = [subtracted(multipliers, divisors)];
  if (divisors.length > 0 && multipliers.length > 1) {
    coefficients.push(
      multiplied(multipliers).sub(multiplied(divisors)),
      divided(added(multipliers), multiplied(divisors)),
    );
  }
  if (divisors.length > 0 && isNegative(term.coefficient)) {
    coefficients.push(
      multiplied(divisors).abs().sub(multiplied(multipliers).abs()),
    );
  }
  return coefficients.map(coefficient => scaled(coefficient, lettersOf(term)));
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

/** `x⁸/x¹⁵` as `x⁷`. */
export const keepAboveBar = atLikeBases(term => [
  merged(term, (above, below) =>
    above.length > 0
      ? subtracted(above, below).abs()
      : subtracted(above, below),
  ),
]);

/** `7⁰` as `0` or `7`. */
export const misreadZeroExponent = atPowers((base, exponent) =>
  exponent.n === 0n ? [num(0), base] : [],
);

/** `8^(2/3)` as `8^(3/2)`, and any root as a square root. */
export const swapRootIndex = atPowers((base, exponent) => {
  if (exponent.d === 1n) return [];
  return [
    raised(base, exponent.inverse()),
    raised(base, exponent.mul(exponent.d).div(2)),
  ];
});

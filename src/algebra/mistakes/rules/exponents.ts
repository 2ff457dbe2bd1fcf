import type Fraction from 'fraction.js';
import {groupsBy} from '../../../utils/lists';
import {numberOf} from '../../moves/expressions/terms/numbers';
import {
  allFactors,
  partsOf,
  type Factor,
  type TermParts,
} from '../../moves/expressions/terms/parts';
import {num, power} from '../../syntax/build';
import type {Expr} from '../../syntax/tree';
import {hasKind} from '../../syntax/walk';
import {fractionExpr, rationalOf} from '../../value';
import {isNegative, isOne, ZERO} from '../../value/rational';
import type {FaultyRule} from '../types';
import {atParts} from '../where';
import {lettersOf, raised} from './powers';
import {perPart, scaled, timesOf, totalOf} from './terms';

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

/** `x³ · x⁴` as `x¹²`, and `x⁸/x²` as `x⁴` or `x¹⁰`. */
export const swapMergeRule = atLikeBases(term =>
  SWAPPED_MERGES.map(merge => merged(term, merge)),
);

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
  return hasKind(start, 'quotient') ? [num(0)] : [];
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

/** `x⁸/x¹⁵` as `x⁷`. */
export const keepAboveBar = atLikeBases(term => [
  merged(term, (above, below) =>
    above.length > 0
      ? subtracted(above, below).abs()
      : subtracted(above, below),
  ),
]);

import type {Line} from '../../../syntax/tree';
import {isExpr, termsOf, ungroup} from '../../../syntax/walk';
import {
  canSplit,
  commonFactor,
  degreeOf,
  degreeOfTerm,
  divideExactly,
  divideTerm,
  isPlain,
  polynomialOf,
  splitCommonFactor,
  termsExpr,
  type Monomial,
} from '../../../value';
import {isInteger, isNegative, isOne} from '../../../value/rational';
import {flatFactors, isUnit} from '../product';
import {hasLikeTerms, productOfSums, readSum, totalOf} from '../sums';
import {asTrinomial} from '../trinomial';
import type {Method} from '../types';
import {refuse} from '../words';

const isWhole = ({coefficient}: Monomial) => isInteger(coefficient);

const polynomialIn = (operand?: Line) =>
  operand && isExpr(operand) ? polynomialOf(operand) : undefined;

/** A minus comes out of `-2x + 4` and `6 + x - x²`, but not out of `4 - 2x`. */
function leadsWithMinus(terms: Monomial[]): boolean {
  if (terms.every(term => isNegative(term.coefficient))) return true;
  const lead = (terms.length === 3 && asTrinomial(terms)?.first) || terms[0];
  return (
    !!lead &&
    isNegative(lead.coefficient) &&
    degreeOfTerm(lead) === degreeOf(terms)
  );
}

function greatestFactor(terms: Monomial[]): Monomial | undefined {
  if (terms.length === 0 || hasLikeTerms(terms)) return undefined;
  const {coefficient, powers} = commonFactor(terms);
  const signed = leadsWithMinus(terms) ? coefficient.neg() : coefficient;
  if (powers.length === 0 && isOne(signed)) return undefined;
  // A minus or a fraction comes out only to clear the way for another method.
  const isNeeded =
    powers.length > 0 || (isInteger(coefficient) && coefficient.n > 1n);
  const helps = isNeeded || canSplit(splitCommonFactor(totalOf(terms)).rest);
  return helps ? {coefficient: signed, powers} : undefined;
}

export const COMMON_FACTOR: Method = {
  id: 'factor-gcf',
  name: 'common-factor',
  isTempting: ({terms}) => degreeOf(terms) > 1,
  operandFor({terms}) {
    const factor = greatestFactor(terms);
    return factor && termsExpr([factor]);
  },
  make({terms}, operand) {
    const [factor, ...more] = polynomialIn(operand) ?? [];
    if (!factor || more.length > 0) return refuse('needsOneTerm');
    const hasNothingToGive =
      isUnit(commonFactor(terms)) && !greatestFactor(terms);
    if (isUnit(factor) && isOne(factor.coefficient)) {
      return refuse(hasNothingToGive ? 'nothingInCommon' : 'justOne');
    }
    const goesEvenly = (left: Monomial) =>
      isPlain([left]) && (!terms.every(isWhole) || isWhole(left));
    if (terms.every(isWhole) && !isWhole(factor)) return refuse('needsWhole');
    const missed = terms.find(term => !goesEvenly(divideTerm(term, factor)));
    if (missed && hasNothingToGive) return refuse('nothingInCommon');
    if (missed)
      return refuse('notAFactor', {
        operand: termsExpr([factor]),
        term: termsExpr([missed]),
      });

    const trinomial =
      terms.length === 3 &&
      isNegative(factor.coefficient) &&
      asTrinomial(terms);
    const ordered = trinomial
      ? [trinomial.first, trinomial.middle, trinomial.last]
      : terms;
    return productOfSums(
      [factor],
      ordered.map(term => divideTerm(term, factor)),
    );
  },
};

/** `3b(b - 2) - 13(b - 2)` is `(b - 2)(3b - 13)`. */
export const COMMON_GROUP: Method = {
  id: 'factor-gcf',
  name: 'common-group',
  isTempting: () => false,
  operandFor({parts, terms}) {
    if (terms.length > 0 || !parts[0]) return undefined;
    if (totalOf(parts.flatMap(({value}) => value)).length === 0)
      return undefined;
    const groups = flatFactors(parts[0].expr).map(({base}) => base);
    return groups.find(group => {
      const factor = polynomialOf(group) ?? [];
      const isTidySum =
        factor.length > 1 && factor.length === termsOf(group).length;
      return (
        isTidySum &&
        parts.every(({value}) => divideExactly(value, factor)?.every(isWhole))
      );
    });
  },
  make({parts}, operand) {
    const factor = polynomialIn(operand) ?? [];
    if (!operand || !isExpr(operand) || factor.length < 2)
      return refuse('needsGroup');
    const inside: Monomial[] = [];
    for (const {expr, value} of parts) {
      const left = divideExactly(value, factor);
      if (!left?.every(isWhole))
        return refuse('notAFactor', {operand: ungroup(operand), term: expr});
      inside.push(...left);
    }
    const written = readSum(operand, [])?.terms ?? [];
    return productOfSums(written.length > 0 ? written : factor, inside);
  },
};

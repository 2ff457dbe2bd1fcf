import {group, plus, product} from '../../../syntax/build';
import {
  commonFactor,
  divideTerm,
  termsExpr,
  type Monomial,
} from '../../../value';
import {samePolynomial} from '../../../value/polynomial';
import {isInteger} from '../../../value/rational';
import {hasLikeTerms, totalOf} from '../sums';
import type {Factored, Method} from '../types';
import {refuse} from '../words';

/** A pair's common factor with either sign, that of its first term first. */
function factorsOfPair(pair: Monomial[]): Monomial[] {
  const {coefficient, powers} = commonFactor(pair);
  const signed = coefficient.mul(pair[0]?.coefficient.s ?? 1n);
  return [signed, signed.neg()].map(each => ({coefficient: each, powers}));
}

const leftBy = (pair: Monomial[], factor: Monomial) =>
  pair.map(term => divideTerm(term, factor));

function factorPairs(
  front: Monomial[],
  back: Monomial[],
): Factored | undefined {
  const [outside] = factorsOfPair(front);
  if (!outside || hasLikeTerms(front)) return undefined;
  const shared = leftBy(front, outside);
  const partner = factorsOfPair(back).find(factor =>
    samePolynomial(totalOf(leftBy(back, factor)), totalOf(shared)),
  );
  if (!partner || hasLikeTerms([outside, partner])) return undefined;
  const halves = [outside, partner].map(factor =>
    product([termsExpr([factor]), termsExpr(shared)]),
  );
  return {
    kind: 'factored',
    work: plus(group(termsExpr(front)), group(termsExpr(back))),
    result: plus(...halves),
  };
}

/** `2x² + 6x + 5x + 15` is `2x(x + 3) + 5(x + 3)`. */
export const GROUP_PAIRS: Method = {
  id: 'group-pairs',
  name: 'group-pairs',
  isTempting: ({terms}) => terms.length > 2,
  make({terms}) {
    const [first, ...others] = terms;
    if (!first || others.length !== 3) return refuse('needsFour');
    if (terms.some(term => !isInteger(term.coefficient)))
      return refuse('commonFactorFirst');
    for (const second of others) {
      const found = factorPairs(
        [first, second],
        others.filter(term => term !== second),
      );
      if (found) return found;
    }
    return refuse('pairsDiffer');
  },
};

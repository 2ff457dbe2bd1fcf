import {plus, product} from '../../../syntax/build';
import {
  commonFactor,
  divideExactly,
  factorize,
  polynomialExpr,
  type Monomial,
  type Polynomial,
} from '../../../value';
import {isUnit} from '../product';
import {hasLikeTerms, totalOf} from '../sums';
import type {Method} from '../types';
import {refuse} from '../words';
import {GROUP_PAIRS} from './grouping';

/** The first term with any one of the others, and then with any two. */
function groupsOfFirst([first, ...others]: Monomial[]): Monomial[][] {
  if (!first) return [];
  const triples = others.flatMap((second, at) =>
    others.slice(at + 1).map(third => [first, second, third]),
  );
  return [...others.map(second => [first, second]), ...triples];
}

/** What each group leaves, if the terms fall into groups that all have a factor. */
function leftByGroups(
  terms: Monomial[],
  factor: Polynomial,
): Polynomial[] | undefined {
  if (terms.length === 0) return [];
  for (const group of groupsOfFirst(terms)) {
    const left = divideExactly(totalOf(group), factor);
    if (!left) continue;
    const rest = leftByGroups(
      terms.filter(term => !group.includes(term)),
      factor,
    );
    return rest && [left, ...rest];
  }
  return undefined;
}

/** `a² - b² - a + b` is `(a + b)(a - b) - 1(a - b)`. */
export const GROUP_TERMS: Method = {
  id: 'group-pairs',
  name: 'group-terms',
  isTempting: () => false,
  make(sum) {
    const {terms} = sum;
    const isReady =
      terms.length > 3 && !hasLikeTerms(terms) && isUnit(commonFactor(terms));
    if (!isReady || GROUP_PAIRS.make(sum).kind === 'factored')
      return refuse('groupsDiffer');
    for (const {factor} of factorize(totalOf(terms)).factors) {
      const left = leftByGroups(terms, factor);
      if (!left) continue;
      const groups = left.map(each =>
        product([polynomialExpr(each), polynomialExpr(factor)]),
      );
      return {kind: 'factored', result: plus(...groups)};
    }
    return refuse('groupsDiffer');
  },
};

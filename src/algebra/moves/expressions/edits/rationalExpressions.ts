// Fractions with a sum below the bar. Solving leaves them alone: canceling a
// factor would let back in the value that makes it zero.
import {group, product, quotient} from '../../../syntax/build';
import type {Expr} from '../../../syntax/tree';
import {hasLetters, hasSeveralTerms, ungroup} from '../../../syntax/walk';
import {valueOf} from '../../../value';
import {isOne} from '../../../value/rational';
import {withSign} from '../sites';
import {commonBottom, factoredLevels} from '../terms/factored';
import {mergeBases, multiplyTerms} from '../terms/multiply';
import {
  besides,
  hasFactor,
  partsOf,
  partsOfSum,
  reciprocalOf,
  type Factor,
  type TermParts,
} from '../terms/parts';
import {over, writeSum, writeTerm} from '../terms/write';
import type {Edit, Site} from '../types';
import {multiplyByReciprocal} from './fractions';

const isSumWithLetters = (expr: Expr) =>
  hasSeveralTerms(expr) && hasLetters(expr);

const hasSumBelow = (expr: Expr) =>
  hasFactor(expr, hasSeveralTerms) &&
  partsOf(expr).bottom.some(({base}) => isSumWithLetters(base));

const sharedFactors = (top: Factor[], bottom: Factor[]) =>
  bottom.filter(({key}) => top.some(factor => factor.key === key));

function cancelFactors(term: TermParts): Edit | undefined {
  const shared = sharedFactors(term.top, mergeBases({...term, top: []}).bottom);
  if (shared.length === 0) return undefined;
  return {
    id: 'reduce',
    name: 'cancelFactors',
    mentions: () => ({chip: product(shared.map(({base}) => base))}),
    make: () => ({
      result: ungroup(writeTerm(mergeBases(term))),
      takesSign: true,
    }),
  };
}

function factorToCancel(term: TermParts): Edit | undefined {
  const [above, below] = factoredLevels(term);
  if (sharedFactors(above.top, below.top).length === 0) return undefined;
  return {
    id: 'reduce',
    name: 'factorToCancel',
    make: () => ({result: over(writeTerm(above), writeTerm(below))}),
  };
}

/** `(x² - 9)/(x + 3)` is factored, and then loses the factor that it has twice. */
export function reduceByFactoring(
  site: Site<'product' | 'quotient'>,
): Edit | undefined {
  const {node, goal} = site;
  if (goal.task === 'solve' || !hasSumBelow(node) || !valueOf(node))
    return undefined;
  if (node.kind === 'quotient' && multiplyByReciprocal({...site, node}))
    return undefined;
  return (
    cancelFactors(partsOf(withSign(site))) ?? factorToCancel(partsOf(node))
  );
}

function withFactoredBottom(term: TermParts): TermParts {
  const [, below] = factoredLevels({...term, top: []});
  const coefficient = term.coefficient.mul(term.coefficient.d);
  return besides({...term, coefficient, bottom: []}, reciprocalOf(below));
}

const eachTimes = (terms: TermParts[], by: TermParts) =>
  writeSum(terms.map(term => multiplyTerms(term, by)));

/** `1/x + 1/(x + 1)` as one fraction. */
export function joinOverSums({
  node,
  parent,
  goal,
}: Site<'sum'>): Edit | undefined {
  if (parent || goal.task !== 'simplify' || !hasSeveralTerms(node))
    return undefined;
  if (!node.terms.some(({expr}) => hasSumBelow(expr))) return undefined;
  return {
    id: 'common-denominator',
    name: 'joinFractions',
    make() {
      const terms = partsOfSum(node).map(withFactoredBottom);
      const common = commonBottom(terms);
      return {result: over(eachTimes(terms, common), writeTerm(common))};
    },
  };
}

/** `(1 + 1/x)/(1 - 1/x)` as `(x + 1)/(x - 1)`. */
export function clearSmallFractions({
  node,
  goal,
}: Site<'quotient'>): Edit | undefined {
  const {top, bottom} = node;
  if (goal.task === 'solve' || !isSumWithLetters(bottom)) return undefined;
  const common = commonBottom([top, bottom].flatMap(partsOfSum));
  if (isOne(common.coefficient) && common.top.length === 0) return undefined;
  const by = writeTerm(common);
  const unworked = (part: Expr) => product([by, group(ungroup(part))]);
  const cleared = (part: Expr) => eachTimes(partsOfSum(part), common);
  return {
    id: 'common-denominator',
    name: 'clearSmallFractions',
    mentions: () => ({by}),
    make: () => ({
      work: quotient(unworked(top), unworked(bottom)),
      result: over(cleared(top), cleared(bottom)),
    }),
  };
}

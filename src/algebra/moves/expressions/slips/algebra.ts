import {sum} from '../../../syntax/build';
import {print} from '../../../syntax/print';
import type {Expr, Term} from '../../../syntax/tree';
import {
  factorsOf,
  hasSeveralTerms,
  termsOf,
  ungroup,
} from '../../../syntax/walk';
import {isOne} from '../../../value/rational';
import {splitAnyFraction} from '../edits/dividing';
import {isSquaredSum, outsideAndSum, twoSums} from '../edits/expanding';
import {combineLike, kindOf} from '../edits/likeTerms';
import {expandConjugates} from '../edits/patterns';
import {raiseEachFactor} from '../edits/powers';
import {multiplyByConjugate, rationalize} from '../edits/rationalizing';
import {extractPerfectPower} from '../edits/roots';
import {withOneSign} from '../edits/sums';
import {allows, isWholeTerm} from '../sites';
import {dueEdits} from '../survey';
import {
  allFactors,
  hasRoot,
  isLetter,
  isRoot,
  partsOf,
  partsOfSum,
} from '../terms/parts';
import type {Site, Slip} from '../types';

const firstTermOf = (expr: Expr) => sum(termsOf(ungroup(expr)).slice(0, 1));

/** `7 - 3` in `7 - 3(2x - 5)`. */
function joinWithMultiplier(terms: Term[]): Slip | undefined {
  for (const [at, left] of terms.entries()) {
    const right = terms[at + 1];
    if (left.expr.kind !== 'number' || right?.expr.kind !== 'product') continue;
    const [multiplier, inside] = right.expr.factors;
    if (multiplier?.kind !== 'number' || !inside || !hasSeveralTerms(inside))
      continue;
    const b = sum([{...right, expr: multiplier}]);
    return {
      id: 'combine-like',
      name: 'joinMultiplier',
      mentions: () => ({a: sum([left]), b, inside}),
    };
  }
  return undefined;
}

export function joinUnlike({node}: Site<'sum'>): Slip | undefined {
  const [a, ...others] = node.terms.filter(
    ({sign, expr}) =>
      sign !== '±' &&
      allFactors(partsOf(expr)).every(f => isLetter(f) || isRoot(f)),
  );
  const b = a && others.find(term => kindOf(term) !== kindOf(a));
  if (!a || !b) return joinWithMultiplier(node.terms);
  return {
    id: 'combine-like',
    name: hasRoot(a.expr) || hasRoot(b.expr) ? 'joinUnlikeRoots' : 'joinUnlike',
    mentions: () => ({a: sum([withOneSign(a)]), b: sum([withOneSign(b)])}),
  };
}

export function distributeToFirst(site: Site<'product'>): Slip | undefined {
  const found = outsideAndSum(site);
  if (!found) return undefined;
  return {
    id: 'distribute',
    name: 'distributeToFirst',
    mentions: () => ({...found, first: firstTermOf(found.inside)}),
  };
}

export function multiplyEnds(site: Site<'product'>): Slip | undefined {
  if (!twoSums(site)) return undefined;
  // For `(a + b)(a - b)` the ends happen to be all that is left.
  if (expandConjugates(site))
    return {id: 'use-pattern', name: 'expandAsSquare'};
  return {id: 'distribute', name: 'multiplyEnds'};
}

export function squareEachTerm(site: Site<'power'>): Slip | undefined {
  if (!isSquaredSum(site)) return undefined;
  const id = allows(site, 'distribute') ? 'distribute' : 'evaluate';
  return {id, name: 'squareEachTerm'};
}

export function rootOfEachTerm({node}: Site<'root'>): Slip | undefined {
  if (!hasSeveralTerms(node.inner)) return undefined;
  return {id: 'evaluate', name: 'rootOfEachTerm'};
}

export function swapExponentRule(
  site: Site<'product' | 'quotient'>,
): Slip | undefined {
  const usual = dueEdits(site).find(
    due => due.site === site && due.edit.id === 'combine-powers',
  )?.edit;
  if (!usual) return undefined;
  const name =
    site.node.kind === 'product' ? 'multiplyExponents' : 'divideExponents';
  return {id: 'combine-powers', name, mentions: usual.mentions};
}

export function misraise(site: Site<'power'>): Slip | undefined {
  if (!raiseEachFactor(site)) return undefined;
  const term = partsOf(site.node.base);
  if (!isOne(term.coefficient))
    return {id: 'power-rule', name: 'raiseLettersOnly'};
  const hasExponents = allFactors(term).some(({exponent}) => !isOne(exponent));
  if (!hasExponents) return undefined;
  return {
    id: 'power-rule',
    name: 'addExponents',
    mentions: () => ({chip: site.node}),
  };
}

export function divideOneTerm(site: Site<'quotient'>): Slip | undefined {
  if (!splitAnyFraction(site)) return undefined;
  const {top, bottom} = site.node;
  const ids = ['split-fraction', 'reduce'] as const;
  return {
    id: ids.find(id => allows(site, id)) ?? 'evaluate',
    name: 'divideOneTerm',
    mentions: () => ({first: firstTermOf(top), divisor: ungroup(bottom)}),
  };
}

/** `3√72` as `√216`. */
export function moveUnderRoot(site: Site<'product'>): Slip | undefined {
  // In `2(3√2)`, “multiply 3 by 2” could just as well mean the right move.
  if (!isWholeTerm(site)) return undefined;
  const [outside, radical, ...others] = factorsOf(site.node);
  if (outside?.kind !== 'number' || radical?.kind !== 'root') return undefined;
  // And so could “multiply 4 by 3” in `4√3 · 3√5`.
  if (others.map(print).includes(print(radical.inner))) return undefined;
  return {
    id: 'evaluate',
    name: 'moveUnderRoot',
    mentions: () => ({outside, inner: radical.inner}),
  };
}

export function squareTheBottom(site: Site<'quotient'>): Slip | undefined {
  const usual = rationalize(site) ?? multiplyByConjugate(site);
  return (
    usual && {
      id: 'rationalize',
      name: 'clearBottomOnly',
      mentions: usual.mentions,
    }
  );
}

/** `4x + 3x` as `7x²`. */
export function raiseWhileCombining(site: Site<'sum'>): Slip | undefined {
  const haveLetters = partsOfSum(site.node).every(
    ({top}) => top.some(isLetter) || top.some(isRoot),
  );
  const usual = haveLetters && combineLike(site);
  if (!usual) return undefined;
  const name =
    usual.name === 'combineLike' ? 'addExponentsToo' : 'addUnderRoots';
  return {id: 'combine-like', name};
}

export function splitIntoSum(site: Site<'root'>): Slip | undefined {
  if (!extractPerfectPower(site)) return undefined;
  return {
    id: 'extract-square',
    name: 'splitIntoSum',
    mentions: () => ({part: site.node}),
  };
}

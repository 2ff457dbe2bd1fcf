import {root} from '../../../syntax/build';
import type {Expr} from '../../../syntax/tree';
import {isNegative, isOne, ZERO} from '../../../value/rational';
import {
  allFactors,
  besides,
  type Factor,
  factorOf,
  isLetter,
  isPositiveTerm,
  isRoot,
  partsOf,
  type TermParts,
} from './parts';
import {writeTerm} from './write';

/** The powers of one base in a term, and the side of the bar where they end up. */
export interface SameBase {
  base: Expr;
  key: string;
  side: 'top' | 'bottom';
  added: Factor[];
  subtracted: Factor[];
}

const totalOf = (factors: Factor[]) =>
  factors.reduce((total, {exponent}) => total.add(exponent), ZERO);

function rankOf(factor: Factor): number {
  if (factor.base.kind === 'number') return 0;
  if (isLetter(factor)) return factor.key === 'π' ? 1 : 2;
  return isRoot(factor) ? 4 : 3;
}

/** Numbers, then letters alphabetically, and roots last. */
function usualOrder(a: Factor, b: Factor): number {
  return rankOf(a) - rankOf(b) || (a.key < b.key ? -1 : 1);
}

export function groupByBase(term: TermParts): SameBase[] {
  const factors = [...allFactors(term)].sort(usualOrder);
  const firsts = factors.filter(({key}, at) => factors[at - 1]?.key !== key);
  return firsts.map(({base, key}): SameBase => {
    const above = term.top.filter(factor => factor.key === key);
    const below = term.bottom.filter(factor => factor.key === key);
    // `x²/x⁵` becomes `1/x³`, so that no negative exponent comes up unasked.
    const isBottomHeavy =
      below.length > 0 && key !== '10' && totalOf(below).gt(totalOf(above));
    return above.length === 0 || isBottomHeavy
      ? {base, key, side: 'bottom', added: below, subtracted: above}
      : {base, key, side: 'top', added: above, subtracted: below};
  });
}

function mergeBase({base, key, added, subtracted}: SameBase): Factor[] {
  if (added.length === 1 && subtracted.length === 0) return added;
  const exponent = totalOf(added).sub(totalOf(subtracted));
  return exponent.n === 0n ? [] : [{base, key, exponent}];
}

/** The same term with each base once. */
export function mergeBases(term: TermParts): TermParts {
  if (term.top.length + term.bottom.length < 2) return term;
  const bases = groupByBase(term);
  const mergedOn = (side: SameBase['side']) =>
    bases.filter(same => same.side === side).flatMap(mergeBase);
  return {...term, top: mergedOn('top'), bottom: mergedOn('bottom')};
}

/** The roots among some factors that may share one root sign, if two do. */
export function joinableRoots(factors: Factor[]) {
  const roots = factors.flatMap(factor => {
    const {base, exponent} = factor;
    const isJoinable =
      base.kind === 'root' && isOne(exponent) && isPositiveTerm(base.inner);
    return isJoinable ? [{factor, index: base.index, inner: base.inner}] : [];
  });
  const kinds = [2, 3].map(kind => roots.filter(({index}) => index === kind));
  return kinds.find(alike => alike.length > 1) ?? [];
}

/** `√2·√3` becomes `√6`, and `√6·√6` becomes 6. */
function joinRoots(term: TermParts): TermParts {
  if (!term.top.some(isRoot)) return term;
  const [a, b] = joinableRoots(term.top);
  if (!a || !b) return term;
  const top = [...term.top];
  [a, b].forEach(({factor}) => top.splice(top.indexOf(factor), 1));
  if (a.index === 2 && a.factor.key === b.factor.key) {
    return joinRoots(besides({...term, top}, partsOf(a.inner)));
  }
  const inner = writeTerm(multiplyTerms(partsOf(a.inner), partsOf(b.inner)));
  return joinRoots({...term, top: [factorOf(root(inner, a.index)), ...top]});
}

export function multiplyTerms(a: TermParts, b: TermParts): TermParts {
  return mergeBases(joinRoots(besides(a, b)));
}

/** One factor of each base that is written more than once. */
export function repeatedBases(term: TermParts): Factor[] {
  const factors = allFactors(term);
  const keys = factors.map(({key}) => key);
  return factors.filter(
    ({key}, at) => keys.indexOf(key) === at && keys.lastIndexOf(key) > at,
  );
}

export const hasNegativeExponent = ({exponent}: Factor) => isNegative(exponent);

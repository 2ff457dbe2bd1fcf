import {num, oppositeTerm, power, product, quotient, root, sum} from '../../../syntax/build';
import type {Expr} from '../../../syntax/tree';
import {termsOf, ungroup} from '../../../syntax/walk';
import {valueOf} from '../../../value';
import {isRounding} from '../rounding';
import {withSign} from '../sites';
import {joinableRoots, multiplyTerms, repeatedBases} from '../terms/multiply';
import {isWholeNumber, numberOf} from '../terms/numbers';
import {
  allFactors,
  besides,
  type Factor,
  hasSeveralTerms,
  isLetter,
  isPositiveTerm,
  isRoot,
  partsOf,
  type TermParts,
  UNIT_TERM,
} from '../terms/parts';
import {isDigits, over, writeTerm} from '../terms/write';
import type {Edit, Site} from '../types';
import {differenceOfSquares} from './expanding';

/** Only letters and roots of single terms: nothing in it has to be worked out first. */
const isRadicalTerm = (term: TermParts) =>
  term.top.some(isRoot) &&
  allFactors(term).every(
    factor =>
      isLetter(factor) ||
      (factor.base.kind === 'root' && isPositiveTerm(factor.base.inner)),
  );

function replacing(term: TermParts, old: Factor[], by: Expr = num(1)): Expr {
  const top = term.top.filter(factor => !old.includes(factor));
  return writeTerm(besides({...term, top}, partsOf(by)));
}

export function multiplyRoots(site: Site<'product'>): Edit | undefined {
  if (!isRadicalTerm(partsOf(site.node))) return undefined;
  const term = partsOf(withSign(site));
  const roots = joinableRoots(term.top);
  if (!roots[0]) return undefined;
  const shared = root(product(roots.map(({inner}) => inner), 'dot'), roots[0].index);
  return {
    id: 'evaluate',
    name: 'multiplyRoots',
    make: () => ({
      work: replacing(term, roots.map(({factor}) => factor), shared),
      result: writeTerm(multiplyTerms(term, UNIT_TERM)),
      takesSign: true,
    }),
  };
}

/** `√128/√72` goes under one root, where the fraction can be reduced. */
export function divideRoots({node}: Site<'quotient'>): Edit | undefined {
  const top = partsOf(node.top);
  const bottom = partsOf(node.bottom);
  if (!isRadicalTerm(top) || !isRadicalTerm(bottom)) return undefined;
  const [above, below, third] = joinableRoots([...top.top, ...bottom.top]);
  if (!above || !below || third) return undefined;
  if (!top.top.includes(above.factor) || !bottom.top.includes(below.factor)) {
    return undefined;
  }
  const [a, b] = [partsOf(above.inner), partsOf(below.inner)];
  const reduces =
    a.coefficient.gcd(b.coefficient).gt(1) ||
    repeatedBases(besides(a, b)).length > 0;
  if (!reduces) return undefined;
  const shared = root(quotient(above.inner, below.inner), above.index);
  return {
    id: 'evaluate',
    name: 'divideRoots',
    make: () => ({
      result: over(replacing(top, [above.factor], shared), replacing(bottom, [below.factor])),
    }),
  };
}

/** `(√8)²` is 8, with no need to simplify the root first. */
export function undoRoot({node}: Site<'power'>): Edit | undefined {
  const base = ungroup(node.base);
  if (base.kind !== 'root' || !isDigits(node.exponent, String(base.index))) {
    return undefined;
  }
  if (!valueOf(base)) return undefined;
  return {
    id: 'evaluate',
    name: 'undoRoot',
    mentions: () => ({chip: node}),
    make: () => ({
      work: product(Array.from({length: base.index}, () => base), 'dot'),
      result: base.inner,
    }),
  };
}

/** `(√2)³` as `√(2³)`. */
export function raiseUnderRoot({node}: Site<'power'>): Edit | undefined {
  const base = ungroup(node.base);
  const {exponent} = node;
  if (base.kind !== 'root' || !isPositiveTerm(base.inner)) return undefined;
  if (!isWholeNumber(exponent) || !numberOf(exponent)?.gt(1)) return undefined;
  return {
    id: 'evaluate',
    name: 'raiseUnderRoot',
    make: () => ({result: root(power(base.inner, exponent), base.index)}),
  };
}

function clearingEdit(
  {node}: Site<'quotient'>,
  name: Edit['name'],
  by: Expr,
  cleared: Expr,
): Edit {
  const {top, bottom} = node;
  return {
    id: 'rationalize',
    name,
    mentions: () => ({by, bottom}),
    make: () => ({
      work: product([node, quotient(by, by)], 'dot'),
      result: over(writeTerm(multiplyTerms(partsOf(top), partsOf(by))), cleared),
    }),
  };
}

export function rationalize(site: Site<'quotient'>): Edit | undefined {
  const bottom = partsOf(site.node.bottom);
  const factor = bottom.top.find(isRoot);
  if (factor?.base.kind !== 'root' || isRounding(site.goal)) return undefined;
  if (!factor.exponent.equals(1)) return undefined;
  const {inner, index} = factor.base;
  const squared = () => writeTerm(multiplyTerms(partsOf(inner), partsOf(inner)));
  const by = index === 2 ? factor.base : root(squared(), index);
  return clearingEdit(site, 'rationalize', by, replacing(bottom, [factor], inner));
}

export function multiplyByConjugate(site: Site<'quotient'>): Edit | undefined {
  const {bottom} = site.node;
  if (!hasSeveralTerms(bottom) || isRounding(site.goal)) return undefined;
  const [a, b, third] = termsOf(ungroup(bottom));
  if (!a || !b || third || a.sign === '±' || b.sign === '±') return undefined;
  const indexes = [a, b]
    .flatMap(({expr}) => partsOf(expr).top)
    .flatMap(({base}) => (base.kind === 'root' ? [base.index] : []));
  if (!indexes.includes(2) || indexes.includes(3)) return undefined;
  const conjugate = sum([a, oppositeTerm(b)]);
  return clearingEdit(site, 'conjugate', conjugate, differenceOfSquares(a, b).result);
}

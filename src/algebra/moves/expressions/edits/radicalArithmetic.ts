import {num, power, product, quotient, root} from '../../../syntax/build';
import type {Expr} from '../../../syntax/tree';
import {
  groupChildren,
  isDigits,
  letters,
  mapChildren,
  ungroup,
} from '../../../syntax/walk';
import {valueOf} from '../../../value';
import {isInteger} from '../../../value/rational';
import {withSign} from '../sites';
import {joinableRoots, multiplyTerms, repeatedBases} from '../terms/multiply';
import {isWholeNumber, numberOf} from '../terms/numbers';
import {
  allFactors,
  besides,
  type Factor,
  hasRoot,
  isLetter,
  isPositiveTerm,
  isRoot,
  partsOf,
  type TermParts,
  UNIT_TERM,
} from '../terms/parts';
import {over, writeTerm} from '../terms/write';
import type {Edit, Site} from '../types';

/** Only letters and roots of single terms: nothing in it has to be worked out first. */
const isRadicalTerm = (term: TermParts) =>
  term.top.some(isRoot) &&
  allFactors(term).every(
    factor =>
      isLetter(factor) ||
      (factor.base.kind === 'root' && isPositiveTerm(factor.base.inner)),
  );

/** A term with some of the factors on its top swapped for `by`. */
export function replacing(term: TermParts, old: Factor[], by = num(1)): Expr {
  const top = term.top.filter(factor => !old.includes(factor));
  return writeTerm(besides({...term, top}, partsOf(by)));
}

export function multiplyRoots(site: Site<'product'>): Edit | undefined {
  if (!hasRoot(site.node) || !isRadicalTerm(partsOf(site.node)))
    return undefined;
  const term = partsOf(withSign(site));
  const roots = joinableRoots(term.top);
  if (!roots[0]) return undefined;
  const shared = root(
    product(
      roots.map(({inner}) => inner),
      'dot',
    ),
    roots[0].index,
  );
  return {
    id: 'evaluate',
    name: 'multiplyRoots',
    make: () => ({
      work: replacing(
        term,
        roots.map(({factor}) => factor),
        shared,
      ),
      result: writeTerm(multiplyTerms(term, UNIT_TERM)),
      takesSign: true,
    }),
  };
}

/** `√128/√72` goes under one root, where the fraction can be reduced. */
export function divideRoots({node}: Site<'quotient'>): Edit | undefined {
  if (!hasRoot(node.bottom)) return undefined;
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
      result: over(
        replacing(top, [above.factor], shared),
        replacing(bottom, [below.factor]),
      ),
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
      work: product(
        Array.from({length: base.index}, () => base),
        'dot',
      ),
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

/** `√x · x^(1/3)`: roots of different kinds can only meet as exponents. */
export function rootsAsExponents({
  node,
}: Site<'product' | 'quotient'>): Edit | undefined {
  if (!hasRoot(node)) return undefined;
  const factors = allFactors(partsOf(node));
  const kinds = factors.flatMap(({base, exponent}) => {
    if (letters(base).length === 0) return [];
    if (base.kind === 'root')
      return isPositiveTerm(base.inner) ? [`${base.index}`] : [];
    return isInteger(exponent) ? [] : ['exponent'];
  });
  if (new Set(kinds).size < 2) return undefined;
  const rewritten = (expr: Expr): Expr =>
    expr.kind === 'root' && letters(expr).length > 0
      ? power(expr.inner, quotient(num(1), num(expr.index)))
      : groupChildren(mapChildren(expr, rewritten));
  return {
    id: 'rewrite-exponent',
    name: 'rootsAsExponents',
    make: () => ({result: rewritten(node)}),
  };
}

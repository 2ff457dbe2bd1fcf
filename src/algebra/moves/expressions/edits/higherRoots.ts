// Roots past the cube have no sign here, so they stay fractional exponents.
import {power, product} from '../../../syntax/build';
import type {Expr} from '../../../syntax/tree';
import {
  children,
  groupChildren,
  mapChildren,
  ungroup,
} from '../../../syntax/walk';
import {fractionExpr, rationalOf} from '../../../value';
import {isInteger} from '../../../value/rational';
import {numberOf} from '../terms/numbers';
import {hasNumberPower, isPositive, partsOf} from '../terms/parts';
import type {Edit, Site} from '../types';
import {largestPerfectPower} from './roots';

function asHigherRoot(written: Expr) {
  const node = ungroup(written);
  if (node.kind !== 'power') return undefined;
  const exponent = numberOf(node.exponent);
  const base = exponent && exponent.d > 3n && numberOf(node.base);
  return base && isInteger(base) && isPositive(base)
    ? {node, base, exponent}
    : undefined;
}

/** `32^(1/4)` as `16^(1/4) · 2^(1/4)`. */
export function splitHigherRoot({node}: Site<'power'>): Edit | undefined {
  const root = asHigherRoot(node);
  if (!root) return undefined;
  const perfect = largestPerfectPower(
    partsOf(node.base),
    Number(root.exponent.d),
  ).coefficient;
  if (perfect.equals(1) || perfect.equals(root.base)) return undefined;
  const factors = [perfect, root.base.div(perfect)].map(factor =>
    power(fractionExpr(factor), node.exponent),
  );
  return {
    id: 'power-rule',
    name: 'splitHigherRoot',
    mentions: () => ({chip: node, base: ungroup(node.base)}),
    make: () => ({result: product(factors, 'dot')}),
  };
}

/** `2^(1/4) · 8^(1/4)` as `(2 · 8)^(1/4)`, where that root comes out exactly. */
export function shareExponent({
  node,
}: Site<'product' | 'quotient'>): Edit | undefined {
  if (!hasNumberPower(node) || children(node).length > 2) return undefined;
  const [a, b] = children(node).map(asHigherRoot);
  if (!a || !b || !a.exponent.equals(b.exponent) || a.base.equals(b.base))
    return undefined;
  if (!rationalOf(node) || rationalOf(a.node)) return undefined;
  const bases = mapChildren(
    node,
    (_, index) => (index === 0 ? a : b).node.base,
  );
  return {
    id: 'power-rule',
    name: 'shareExponent',
    mentions: () => ({exponent: a.node.exponent}),
    make: () => ({result: power(groupChildren(bases), a.node.exponent)}),
  };
}

import {negative, num, plus, power, product} from '../../../syntax/build';
import {print} from '../../../syntax/print';
import type {Expr} from '../../../syntax/tree';
import {children, factorsOf, hasLetters, ungroup} from '../../../syntax/walk';
import {isNumber} from '../terms/numbers';
import {hasFactor} from '../terms/parts';
import type {Edit, Site} from '../types';

function asPower(written: Expr): {base: Expr; exponent: Expr} {
  const expr = ungroup(written);
  return expr.kind === 'power' ? expr : {base: expr, exponent: num(1)};
}

const hasLetterExponent = (expr: Expr) =>
  expr.kind === 'power' && hasLetters(expr.exponent);

/** `2 · 2ˣ` is a starting amount and its growth, and stays that way. */
function canCombine(a: Expr, b: Expr): boolean {
  if (isNumber(a) || isNumber(b)) return false;
  return (
    [a, b].map(ungroup).some(hasLetterExponent) &&
    print(asPower(a).base) === print(asPower(b).base)
  );
}

/** `2ˣ · 2ʸ` and `xⁿ/x²`, whose exponents can only be written as a sum. */
export function combineLetterExponents({
  node,
}: Site<'product' | 'quotient'>): Edit | undefined {
  if (!hasFactor(node, hasLetterExponent)) return undefined;
  const isProduct = node.kind === 'product';
  const parts = isProduct ? factorsOf(node) : [...children(node)];
  for (const [at, first] of parts.entries()) {
    const other = parts.findIndex(
      (part, index) => index > at && canCombine(first, part),
    );
    const second = parts[other];
    if (!second) continue;
    const {base, exponent} = asPower(first);
    const added = asPower(second).exponent;
    parts[at] = power(
      base,
      plus(exponent, isProduct ? added : negative(added)),
    );
    parts.splice(other, 1);
    return {
      id: 'combine-powers',
      name: isProduct ? 'multiplyPowers' : 'dividePowers',
      mentions: () => ({bases: base}),
      make: () => ({result: product(parts, 'dot')}),
    };
  }
  return undefined;
}

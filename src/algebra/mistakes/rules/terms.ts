import type Fraction from 'fraction.js';
import {MOST_TERMS_PAIRED} from '../../../config/diagnosis';
import {numberOf} from '../../moves/expressions/terms/numbers';
import {hasFactor, partsOfTerm} from '../../moves/expressions/terms/parts';
import {
  group,
  num,
  product,
  quotient,
  signedTerms,
  sum,
} from '../../syntax/build';
import type {Expr, Term} from '../../syntax/tree';
import {factorsOf, hasSeveralTerms} from '../../syntax/walk';
import {fractionExpr} from '../../value';
import {added, isNegative} from '../../value/rational';

export const signed = (term: Term) => sum([term]);

export const timesOf = (...factors: Expr[]) =>
  product(factors.map(group), 'dot');

export const scaled = (by: Fraction, expr: Expr) =>
  timesOf(fractionExpr(by), expr);

export const isMinus = (expr: Expr) =>
  isNegative(partsOfTerm({sign: '+', expr}).coefficient);

export interface Bracket {
  /** All that multiplies the bracket, with the term's sign. */
  outside: Expr;
  inside: Expr[];
}

/** `-3(x - 4)`, `-(x - 4)` or `(x - 4)/3`: a term with just one sum in it. */
export function bracketIn({sign, expr}: Term): Bracket | undefined {
  if (!hasFactor(expr, hasSeveralTerms)) return undefined;
  const isOverBar = expr.kind === 'quotient';
  const factors = factorsOf(isOverBar ? expr.top : expr);
  const [bracket, another] = factors.filter(hasSeveralTerms);
  if (!bracket || another) return undefined;
  const rest = product(factors.filter(factor => factor !== bracket));
  const outside = signed({
    sign,
    expr: isOverBar ? quotient(rest, expr.bottom) : rest,
  });
  return {outside, inside: signedTerms(bracket)};
}

export interface AreaBox {
  rows: Expr[];
  columns: Expr[];
  /** Whatever multiplies the whole box. */
  outside: Expr;
}

/** Two sums multiplied together, or one squared. */
export function areaBoxOf(node: Expr): AreaBox | undefined {
  if (node.kind === 'power') {
    const isSquare =
      hasSeveralTerms(node.base) && numberOf(node.exponent)?.equals(2);
    const rows = signedTerms(node.base);
    return isSquare ? {rows, columns: rows, outside: num(1)} : undefined;
  }
  if (node.kind !== 'product') return undefined;
  const [first, second, third] = node.factors.filter(hasSeveralTerms);
  if (!first || !second || third) return undefined;
  const outside = product(
    node.factors.filter(factor => !hasSeveralTerms(factor)),
  );
  return {rows: signedTerms(first), columns: signedTerms(second), outside};
}

/** The pairs that someone might join, each in reading order. */
export function pairsAmong<Item>(items: Item[]): [Item, Item][] {
  const reach = items.length > MOST_TERMS_PAIRED ? 1 : items.length;
  return items.flatMap((first, at) =>
    items
      .slice(at + 1, at + 1 + reach)
      .map((second): [Item, Item] => [first, second]),
  );
}

export const totalOf = (numbers: Fraction[]) => numbers.reduce(added);

/** Several rules read each part the same way, so it is read once. */
export function perPart<Reading>(
  read: (node: Expr) => Reading,
): (node: Expr) => Reading {
  const known = new WeakMap<Expr, {reading: Reading}>();
  return node => {
    const entry = known.get(node) ?? {reading: read(node)};
    known.set(node, entry);
    return entry.reading;
  };
}

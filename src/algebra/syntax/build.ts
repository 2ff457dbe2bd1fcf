import type {
  Expr,
  Joined,
  Line,
  NodeOf,
  Pair,
  Phrase,
  Relation,
  RelationSign,
  Sign,
  Term,
} from './tree';
import {groupChildren, termsOf, ungroup} from './walk';

// Each constructor adds the parentheses that its parts need, so it builds the
// same tree that parsing its printed form would.

const OPPOSITE: Record<Sign, Sign> = {'+': '-', '-': '+', '±': '±'};

export const BLANK: Expr = {kind: 'blank'};

/** An integer, or a decimal given by its digits. It may be negative. */
export function num(value: number | bigint | string): Expr {
  const digits = String(value);
  if (digits.startsWith('-')) return negative(num(digits.slice(1)));
  return {kind: 'number', digits};
}

export const letter = (name: string): Expr => ({kind: 'letter', name});

export const group = (inner: Expr): Expr => ({kind: 'group', inner});

export const abs = (inner: Expr): Expr => ({kind: 'abs', inner});

export function root(inner: Expr, index: 2 | 3 = 2): Expr {
  return {kind: 'root', index, inner};
}

/** No terms make 0, and one added term is itself. */
export function sum(terms: Term[]): Expr {
  const first = terms[0];
  if (!first) return num(0);
  if (terms.length === 1 && first.sign === '+') return first.expr;
  return groupChildren({kind: 'sum', terms});
}

/** The terms of all the parts in one sum: `x` and `-3` make `x - 3`. */
export const plus = (...parts: Expr[]): Expr => sum(parts.flatMap(termsOf));

/** A minus in front, with nothing worked out: `-x`, `-(-3)`, `-(x + 1)`. */
export const negative = (expr: Expr): Expr => sum([{sign: '-', expr}]);

export const eitherSign = (expr: Expr): Expr => sum([{sign: '±', expr}]);

/** Each term of a sum, with its own sign. */
export const signedTerms = (expr: Expr) =>
  termsOf(ungroup(expr)).map(term => sum([term]));

export function oppositeTerm({sign, expr}: Term): Term {
  return {sign: OPPOSITE[sign], expr};
}

/**
 * No factors make 1, and one factor is itself. The first factor's minus moves
 * out in front, so `-2` and `x` make `-2x`; `group` it to get `(-2)x`.
 */
export function product(
  factors: Expr[],
  style: NodeOf<'product'>['style'] = 'implicit',
): Expr {
  const first = factors[0];
  if (!first || factors.length === 1) return first ?? num(1);
  if (first.kind === 'product' && first.style === style) {
    return product([...first.factors, ...factors.slice(1)], style);
  }
  const signed =
    first.kind === 'sum' && first.terms.length === 1 && first.terms[0];
  if (!signed) return groupChildren({kind: 'product', factors, style});
  const expr = product([signed.expr, ...factors.slice(1)], style);
  return sum([{sign: signed.sign, expr}]);
}

export function quotient(
  top: Expr,
  bottom: Expr,
  style: NodeOf<'quotient'>['style'] = 'bar',
): Expr {
  return groupChildren({kind: 'quotient', top, bottom, style});
}

export function power(base: Expr, exponent: Expr): Expr {
  return groupChildren({kind: 'power', base, exponent});
}

export function relation(
  left: Expr,
  sign: RelationSign,
  right: Expr,
): Relation {
  return {kind: 'relation', sides: [left, right], signs: [sign]};
}

export const equation = (left: Expr, right: Expr) => relation(left, '=', right);

/** One part is itself. */
export function joined(by: Joined['by'], parts: Line[]): Line {
  const first = parts[0];
  return first && parts.length === 1 ? first : {kind: 'joined', by, parts};
}

export const pair = (x: Expr, y: Expr): Pair => ({kind: 'pair', x, y});

export function phrase(words: Phrase['phrase']): Phrase {
  return {kind: 'phrase', phrase: words};
}

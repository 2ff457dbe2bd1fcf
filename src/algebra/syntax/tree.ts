/**
 * Math as plain text, such as `2x^2 - (3/4)x` or `x + y = 3; x - y = 1`.
 * It is how math is written in content and in storage; it is never shown.
 */
export type Notation = string;

export type Sign = '+' | '-' | '±';

export interface Term {
  sign: Sign;
  expr: Expr;
}

/** An expression as it was written, so that its form can be judged. */
export type Expr =
  /** Never negative: a minus belongs to the term around it. */
  | {kind: 'number'; digits: string}
  | {kind: 'mixed'; whole: string; top: string; bottom: string}
  /** `x`, or `x_1` with a subscript. */
  | {kind: 'letter'; name: string}
  /** `▢`: a part that the climber has to find. */
  | {kind: 'blank'}
  /** A leading plus is not written. `-x` is a sum of one term. */
  | {kind: 'sum'; terms: Term[]}
  /** `2x`, `2 * x` or `2 × x`. */
  | {kind: 'product'; factors: Expr[]; style: 'implicit' | 'dot' | 'cross'}
  /** `a/b`, which is stacked, or `a ÷ b`. */
  | {kind: 'quotient'; top: Expr; bottom: Expr; style: 'bar' | 'obelus'}
  | {kind: 'power'; base: Expr; exponent: Expr}
  /** `sqrt(x)` or `cbrt(x)`. */
  | {kind: 'root'; index: 2 | 3; inner: Expr}
  | {kind: 'abs'; inner: Expr}
  | {kind: 'percent'; inner: Expr}
  /** Parentheses that show. Those of `(x + 1)/2` and `x^(1/2)` do not. */
  | {kind: 'group'; inner: Expr}
  /** Function notation. Written `f{4}`, since `f(4)` would be a product. */
  | {kind: 'call'; name: string; inner: Expr};

export type RelationSign = '=' | '<' | '<=' | '>' | '>=' | '≠' | '≈';

/** An equation, an inequality, or a chain such as `1 < x <= 4`. */
export interface Relation {
  kind: 'relation';
  sides: Expr[];
  signs: RelationSign[];
}

/** Lines joined by `or`, `and`, `;` (a system) or `,` (a list). */
export interface Joined {
  kind: 'joined';
  by: 'or' | 'and' | 'system' | 'list';
  parts: Line[];
}

export interface Pair {
  kind: 'pair';
  x: Expr;
  y: Expr;
}

export interface Phrase {
  kind: 'phrase';
  phrase: 'no-solution' | 'all-real-numbers' | 'infinitely-many' | 'undefined';
}

/** Anything that can stand on one line of work, or be an answer. */
export type Line = Expr | Relation | Joined | Pair | Phrase;

export type NodeOf<Kind extends Line['kind']> = Extract<Line, {kind: Kind}>;

/** The way from a line to one of its parts, as child indexes. */
export type Path = readonly number[];

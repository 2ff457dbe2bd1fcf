import type Fraction from 'fraction.js';

/** What can be raised to a power in a term. Equal bases have equal ids. */
export type Base = {id: string} & (
  | {kind: 'letter'}
  /** Only ever under a root: whole powers go into the coefficient. */
  | {kind: 'prime'; prime: Fraction}
  /** A sum under a root. Whole powers are multiplied out. */
  | {kind: 'radicand'; inner: Polynomial}
  /** Only ever to the first power: a square needs no bars. */
  | {kind: 'abs'; inner: Polynomial}
  /** A power with letters in its exponent, such as `3^n`. */
  | {kind: 'exponential'; inner: Polynomial; exponent: Polynomial}
  | {kind: 'call'; name: string; inner: Value}
);

/** The exponent is `whole + part`, so that most exponents need no BigInt. */
export interface Power {
  base: Base;
  whole: number;
  /** Strictly between 0 and 1. */
  part: Fraction | undefined;
}

export interface Monomial {
  /** Never zero. */
  coefficient: Fraction;
  /** Each base once, in order of id. */
  powers: readonly Power[];
}

/** Unlike terms, in dictionary order with higher powers first. Zero has none. */
export type Polynomial = readonly Monomial[];

/** An exact value. The bottom is 1 unless it is a sum: `1/x` is `x^-1`. */
export interface Value {
  top: Polynomial;
  bottom: Polynomial;
}

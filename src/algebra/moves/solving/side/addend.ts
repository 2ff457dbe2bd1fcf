import Fraction from 'fraction.js';
import {soleItem} from '../../../../utils/lists';
import type {Expr, Notation, Term} from '../../../syntax/tree';
import {children} from '../../../syntax/walk';
import {isInteger, isOne} from '../../../value/rational';

/** A letter, a bracket, a root or a pair of bars, with nothing multiplied out. */
export interface Factor {
  base: Expr;
  name: Notation;
  /** Negative below the fraction bar. */
  exponent: number;
}

/** A term as a number times its other factors: `-(x - 1)/3` is -1/3 times `x - 1`. */
export interface Addend {
  coefficient: Fraction;
  factors: readonly Factor[];
  /** Its sign is `±`. */
  isEitherSign?: boolean;
  isDecimal?: boolean;
  /** Written `3x/4`, not `(3/4)x`. */
  isOverBar?: boolean;
  /** Kept until a move changes the term, so that the rest of a line stays put. */
  written?: Term;
}

/** One side of a relation. A side that is 0 has no addends. */
export type Side = readonly Addend[];

export const numberAddend = (coefficient: Fraction): Addend => ({
  coefficient,
  factors: [],
});

function withCoefficient(addend: Addend, coefficient: Fraction): Addend {
  return {...addend, coefficient, written: undefined};
}

export const opposite = (addend: Addend) =>
  withCoefficient(addend, addend.coefficient.neg());

export function reciprocal(addend: Addend): Addend {
  const factors = addend.factors.map(factor => ({
    ...factor,
    exponent: -factor.exponent,
  }));
  return withCoefficient({...addend, factors}, addend.coefficient.inverse());
}

export function areAlike(a: Addend, b: Addend): boolean {
  if (a.isEitherSign || b.isEitherSign) return false;
  if (a.factors.length !== b.factors.length) return false;
  return a.factors.every(({name, exponent}) =>
    b.factors.some(other => other.name === name && other.exponent === exponent),
  );
}

export const isNumber = (addend: Addend) =>
  addend.factors.length === 0 && !addend.isEitherSign;

export const isUnit = (addend: Addend) =>
  isNumber(addend) && isOne(addend.coefficient);

/** A number times letters, with no bracket, root or bars. */
export const isMonomial = ({factors}: Addend) =>
  factors.every(({base, exponent}) => base.kind === 'letter' && exponent > 0);

export const hasFraction = ({coefficient, isDecimal}: Addend) =>
  !isInteger(coefficient) && !isDecimal;

export function mentions(expr: Expr, name: string): boolean {
  if (expr.kind === 'letter') return expr.name === name;
  return children(expr).some(child => mentions(child, name));
}

export const holds = ({factors}: Addend, name: string) =>
  factors.some(({base}) => mentions(base, name));

export const factorsWith = ({factors}: Addend, name: string) =>
  factors.filter(({base}) => mentions(base, name));

/** All that multiplies a letter's part of a term: `2r` in `2r(t + 1)`, for t. */
export function multiplierOf(addend: Addend, name: string): Addend {
  const {coefficient, isDecimal} = addend;
  const factors = addend.factors.filter(({base}) => !mentions(base, name));
  return {coefficient, factors, isDecimal};
}

/** The value of a side that is one plain number. */
export function numberOn(side: Side): Fraction | undefined {
  if (side.length === 0) return new Fraction(0);
  const addend = soleItem(side);
  return addend && isNumber(addend) ? addend.coefficient : undefined;
}

/** The least multiplier that leaves no denominator, of numbers or of letters. */
export function commonDenominator(addends: Side): Addend {
  const factors = new Map<Notation, Factor>();
  let whole = new Fraction(1);
  for (const addend of addends) {
    if (!isInteger(addend.coefficient)) whole = whole.lcm(addend.coefficient.d);
    for (const factor of addend.factors) {
      const exponent = -factor.exponent;
      if (exponent > (factors.get(factor.name)?.exponent ?? 0)) {
        factors.set(factor.name, {...factor, exponent});
      }
    }
  }
  return {coefficient: whole, factors: [...factors.values()]};
}

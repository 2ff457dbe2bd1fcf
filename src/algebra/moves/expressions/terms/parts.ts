import type Fraction from 'fraction.js';
import {group} from '../../../syntax/build';
import {print} from '../../../syntax/print';
import type {Expr, NodeOf, Term} from '../../../syntax/tree';
import {termsOf, ungroup} from '../../../syntax/walk';
import {isNegative, negated, ONE, times} from '../../../value/rational';
import {afterMinus, hasDecimals, isNumber, numberOf} from './numbers';
import {remembering} from './remembering';

export interface Factor {
  /** A letter, or whatever is carried along whole: a root, a sum, `3^n`. */
  base: Expr;
  /** The same for bases that are written alike. */
  key: string;
  exponent: Fraction;
}

/** One term taken apart, with its factors still as they were written. */
export interface TermParts {
  coefficient: Fraction;
  /** The numbers that make up the coefficient. */
  multipliers: Fraction[];
  divisors: Fraction[];
  top: Factor[];
  bottom: Factor[];
  decimals: boolean;
  /** `3x/4` rather than `(3/4)x`. */
  isStacked: boolean;
  isPlusMinus: boolean;
}

export const UNIT_TERM: TermParts = {
  coefficient: ONE,
  multipliers: [],
  divisors: [],
  top: [],
  bottom: [],
  decimals: false,
  isStacked: false,
  isPlusMinus: false,
};

export function factorOf(base: Expr, exponent = ONE): Factor {
  return {base, key: print(base), exponent};
}

function both<Item>(a: Item[], b: Item[]): Item[] {
  if (a.length === 0) return b;
  return b.length === 0 ? a : [...a, ...b];
}

/** Two terms side by side. Only their coefficients are multiplied out. */
export function besides(a: TermParts, b: TermParts): TermParts {
  return {
    coefficient: times(a.coefficient, b.coefficient),
    multipliers: both(a.multipliers, b.multipliers),
    divisors: both(a.divisors, b.divisors),
    top: both(a.top, b.top),
    bottom: both(a.bottom, b.bottom),
    decimals: a.decimals || b.decimals,
    isStacked: a.isStacked || b.isStacked,
    isPlusMinus: a.isPlusMinus || b.isPlusMinus,
  };
}

export function oppositeOf(term: TermParts): TermParts {
  const coefficient = negated(term.coefficient);
  const multipliers = term.multipliers.slice();
  const first = multipliers[0] ?? ONE;
  multipliers[0] = first === term.coefficient ? coefficient : negated(first);
  return {...term, coefficient, multipliers};
}

export function reciprocalOf(term: TermParts): TermParts {
  return {
    ...term,
    coefficient: term.coefficient.inverse(),
    multipliers: term.divisors,
    divisors: term.multipliers,
    top: term.bottom,
    bottom: term.top,
    isStacked: true,
  };
}

function carriedWhole(expr: Expr, exponent?: Fraction): TermParts {
  const base = expr.kind === 'sum' ? group(expr) : expr;
  const isStacked = expr.kind === 'root';
  return {...UNIT_TERM, top: [factorOf(base, exponent)], isStacked};
}

function readQuotient(expr: NodeOf<'quotient'>): TermParts {
  const divisor = partsOf(expr.bottom);
  if (divisor.coefficient.n === 0n) return carriedWhole(expr);
  return besides(partsOf(expr.top), reciprocalOf(divisor));
}

function readParts(expr: Expr): TermParts {
  const coefficient = numberOf(expr);
  if (coefficient) {
    const decimals = hasDecimals(expr);
    return {...UNIT_TERM, coefficient, multipliers: [coefficient], decimals};
  }
  if (expr.kind === 'product') return expr.factors.map(partsOf).reduce(besides);
  if (expr.kind === 'quotient') return readQuotient(expr);
  if (expr.kind === 'power') {
    const exponent = numberOf(expr.exponent);
    if (exponent) return carriedWhole(ungroup(expr.base), exponent);
  }
  const size = afterMinus(expr);
  return size ? oppositeOf(partsOf(size)) : carriedWhole(expr);
}

const recallParts = remembering(readParts);

export function partsOf(written: Expr): TermParts {
  return recallParts(ungroup(written));
}

/** Looks through a term's factors without the arithmetic of taking it apart. */
export function hasFactor(
  written: Expr,
  test: (factor: Expr) => boolean,
): boolean {
  const expr = ungroup(written);
  if (expr.kind === 'product')
    return expr.factors.some(factor => hasFactor(factor, test));
  if (expr.kind === 'quotient')
    return hasFactor(expr.top, test) || hasFactor(expr.bottom, test);
  const size = afterMinus(expr);
  return size ? hasFactor(size, test) : test(expr);
}

const isRootSign = ({kind}: Expr) => kind === 'root';
const isSymbol = ({kind}: Expr) => kind !== 'number';
const isNumberPower = (expr: Expr) =>
  expr.kind === 'power' && isNumber(expr.base);

export const hasRoot = (expr: Expr) => hasFactor(expr, isRootSign);

export const hasNumberPower = (expr: Expr) => hasFactor(expr, isNumberPower);

export const hasOnlyNumbers = (expr: Expr) => !hasFactor(expr, isSymbol);

export function partsOfTerm({sign, expr}: Term): TermParts {
  const parts = partsOf(expr);
  if (sign === '±') return {...parts, isPlusMinus: true};
  return sign === '-' ? oppositeOf(parts) : parts;
}

export const partsOfSum = (expr: Expr) =>
  termsOf(ungroup(expr)).map(partsOfTerm);

export const allFactors = ({top, bottom}: TermParts) => both(top, bottom);

export const isLetter = ({base}: Factor) => base.kind === 'letter';

export const isRoot = ({base}: Factor) => base.kind === 'root';

export const isPositive = (value: Fraction | undefined) =>
  value !== undefined && value.n !== 0n && !isNegative(value);

/** A positive number times letters: safe to put under any root. */
export function isPositiveTerm(expr: Expr): boolean {
  const term = partsOf(expr);
  return isPositive(term.coefficient) && allFactors(term).every(isLetter);
}

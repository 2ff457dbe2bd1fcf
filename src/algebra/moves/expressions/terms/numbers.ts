import Fraction from 'fraction.js';
import type {Expr, Term} from '../../../syntax/tree';
import {someNode, ungroup} from '../../../syntax/walk';
import {exactRoot, fractionExpr} from '../../../value';
import {boundedExponent} from '../../../value/monomial';
import {bounded, fromDigits, isNegative} from '../../../value/rational';

// Lines share their unchanged parts, so each number is read once per solution.
const valuesRead = new WeakMap<Expr, Fraction>();

export const isWholeNumber = (expr: Expr) =>
  expr.kind === 'number' && !expr.digits.includes('.');

/** What follows a lone minus: the `3x` of `-3x`. */
export function afterMinus(expr: Expr): Expr | undefined {
  if (expr.kind !== 'sum' || expr.terms.length > 1) return undefined;
  return expr.terms[0]?.sign === '-' ? expr.terms[0].expr : undefined;
}

function readNumber(expr: Expr): Fraction | undefined {
  if (expr.kind === 'number') return fromDigits(expr.digits);
  if (expr.kind !== 'quotient') {
    const size = afterMinus(expr);
    return size && numberOf(size)?.neg();
  }
  const {top, bottom, style} = expr;
  if (style !== 'bar' || ![top, bottom].every(isWholeNumber)) return undefined;
  const divisor = numberOf(bottom);
  return divisor?.n ? numberOf(top)?.div(divisor) : undefined;
}

/** The value of what is written as one number: `3`, `(-0.5)`, `6/8`. */
export function numberOf(written: Expr): Fraction | undefined {
  const expr = ungroup(written);
  const known = valuesRead.get(expr);
  if (known) return known;
  const value = readNumber(expr);
  if (value) valuesRead.set(expr, value);
  return value;
}

export function numberOfTerm({sign, expr}: Term): Fraction | undefined {
  if (sign === '±') return undefined;
  return sign === '-' ? numberOf(expr)?.neg() : numberOf(expr);
}

export const hasDecimals = (expr: Expr) =>
  someNode(expr, node => node.kind === 'number' && !isWholeNumber(node));

/** A result is a decimal if the numbers that it came from were. */
export function numberLike(source: Expr, value: Fraction): Expr {
  const decimals = value.d !== 1n && hasDecimals(source);
  return fractionExpr(bounded(value), {decimals});
}

export function rationalRoot(
  value: Fraction,
  index: number,
): Fraction | undefined {
  if (isNegative(value) && index % 2 === 0) return undefined;
  const top = exactRoot(value.n, boundedExponent(index));
  const bottom = exactRoot(value.d, index);
  if (top === undefined || bottom === undefined) return undefined;
  return new Fraction(value.s * top, bottom);
}

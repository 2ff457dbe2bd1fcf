import Fraction from 'fraction.js';
import type {Expr, Line, Term} from '../../../syntax/tree';
import {someNode, ungroup} from '../../../syntax/walk';
import {exactRoot, fractionExpr} from '../../../value';
import {boundedExponent} from '../../../value/monomial';
import {
  bounded,
  fromDigits,
  isInteger,
  isNegative,
  negated,
} from '../../../value/rational';
import {remembering} from './remembering';

export const isWholeNumber = (expr: Expr) =>
  expr.kind === 'number' && !expr.digits.includes('.');

export const isZeroNumber = (expr: Expr) =>
  expr.kind === 'number' && Number(expr.digits) === 0;

/** What follows a lone minus: the `3x` of `-3x`. */
export function afterMinus(expr: Expr): Expr | undefined {
  if (expr.kind !== 'sum' || expr.terms.length > 1) return undefined;
  return expr.terms[0]?.sign === '-' ? expr.terms[0].expr : undefined;
}

/** Whether it is written as one number: `3`, `(-0.5)`, `6/8`. It takes no arithmetic. */
export function isNumber(written: Expr): boolean {
  const expr = ungroup(written);
  if (expr.kind === 'number') return true;
  if (expr.kind === 'quotient') {
    const {top, bottom, style} = expr;
    const isFraction =
      style === 'bar' && isWholeNumber(top) && isWholeNumber(bottom);
    return isFraction && !isZeroNumber(bottom);
  }
  const size = afterMinus(expr);
  return size !== undefined && isNumber(size);
}

const readNumber = remembering((expr): Fraction | undefined => {
  if (expr.kind === 'number') return fromDigits(expr.digits);
  if (expr.kind === 'quotient') {
    const divisor = numberOf(expr.bottom);
    return divisor && numberOf(expr.top)?.div(divisor);
  }
  const size = afterMinus(expr);
  return size && numberOfTerm({sign: '-', expr: size});
});

export function numberOf(written: Expr): Fraction | undefined {
  return isNumber(written) ? readNumber(ungroup(written)) : undefined;
}

export function numberOfTerm({sign, expr}: Term): Fraction | undefined {
  if (sign === '±') return undefined;
  const size = numberOf(expr);
  return size && sign === '-' ? negated(size) : size;
}

export const hasDecimals = (line: Line) =>
  someNode(line, node => node.kind === 'number' && !isWholeNumber(node));

/** A result is a decimal if the numbers that it came from were. */
export function numberLike(source: Expr, value: Fraction): Expr {
  const decimals = !isInteger(value) && hasDecimals(source);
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

import type {Expr} from '../../syntax/tree';
import {factorsOf, isDigits, termsOf, ungroup} from '../../syntax/walk';
import {fromDigits} from '../../value';
import type {Fault} from './fault';
import {decimalIn, writtenTerm} from './term';

const placesIn = (digits: string) =>
  digits.split('.')[1]?.replace(/0+$/, '').length ?? 0;

const isTen = (expr: Expr) => isDigits(expr, '10');

function isPowerOfTen(expr: Expr): boolean {
  if (expr.kind !== 'power') return isTen(expr);
  const exponent = decimalIn(expr.exponent);
  return (
    isTen(ungroup(expr.base)) &&
    exponent !== undefined &&
    placesIn(exponent) === 0
  );
}

export function scientificFault(expr: Expr): Fault | undefined {
  const [term, ...otherTerms] = termsOf(ungroup(expr));
  const [first, second, ...others] = term ? factorsOf(ungroup(term.expr)) : [];
  const digits = first && decimalIn(first);
  const hasMore =
    otherTerms.length + others.length > 0 || writtenTerm(expr).minuses > 1;
  if (!digits || !second || hasMore || !isPowerOfTen(ungroup(second)))
    return 'scientificShape';
  const size = fromDigits(digits);
  return size.gte(1) && size.lt(10) ? undefined : 'scientificSize';
}

export function roundedFault(expr: Expr, places: number): Fault | undefined {
  const digits = decimalIn(expr);
  return digits && placesIn(digits) <= places ? undefined : 'round';
}

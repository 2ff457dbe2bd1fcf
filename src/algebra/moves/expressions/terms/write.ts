import {group, num, power, product, quotient, sum} from '../../../syntax/build';
import {print} from '../../../syntax/print';
import type {Expr, Term} from '../../../syntax/tree';
import {isDigits, ungroup} from '../../../syntax/walk';
import {fractionExpr} from '../../../value';
import {isNegative, isOne, negated} from '../../../value/rational';
import {type Factor, partsOf, type TermParts} from './parts';

export function writeFactor({base, exponent}: Factor): Expr {
  const isBare = isOne(exponent) && !isDigits(base, '10');
  return isBare ? base : power(base, fractionExpr(exponent));
}

/** A number and its factors, with a sign wherever digits would run together. */
export function writeRun(number: Expr, factors: Expr[]): Expr {
  const [first] = factors;
  const base = first?.kind === 'power' ? first.base : undefined;
  if (isDigits(number, '1')) return product(factors);
  if (base?.kind !== 'number') return product([number, ...factors]);
  const style = base.digits === '10' ? 'cross' : 'dot';
  const lead = number.kind === 'product' ? group(number) : number;
  return product([lead, product(factors)], style);
}

/** A stacked fraction, unless its bottom is 1. */
export function over(top: Expr, bottom: Expr): Expr {
  if (isDigits(bottom, '1')) return top;
  return quotient(ungroup(top), ungroup(bottom));
}

function writeSize(term: TermParts): Expr {
  const {coefficient, isStacked} = term;
  if (coefficient.n === 0n) return num(0);
  const size = isNegative(coefficient) ? negated(coefficient) : coefficient;
  const number = fractionExpr(size, term);
  const top = term.top.map(writeFactor);
  const bottom = term.bottom.map(writeFactor);
  if (number.kind === 'quotient' && (isStacked || bottom.length > 0)) {
    return over(writeRun(number.top, top), writeRun(number.bottom, bottom));
  }
  return over(writeRun(number, top), product(bottom));
}

export function toTerm(term: TermParts): Term {
  const sign = isNegative(term.coefficient) ? '-' : '+';
  return {sign: term.isPlusMinus ? '±' : sign, expr: writeSize(term)};
}

export const writeSum = (terms: TermParts[]) => sum(terms.map(toTerm));

export const writeTerm = (term: TermParts) => sum([toTerm(term)]);

/** Whether a term is already written in one of the usual ways. */
export function isWrittenTidily(expr: Expr): boolean {
  const term = partsOf(expr);
  const written = print(expr);
  return [term.isStacked, !term.isStacked].some(
    isStacked => print(writeTerm({...term, isStacked})) === written,
  );
}

const isOrdinaryNumber = (expr: Expr) =>
  expr.kind === 'number' && ![0, 1].includes(Number(expr.digits));

function plainLetterOf(expr: Expr): string | undefined {
  const isRaised = expr.kind === 'power' && isOrdinaryNumber(expr.exponent);
  const base = isRaised ? expr.base : expr;
  return base.kind === 'letter' ? base.name : undefined;
}

/** Spots the likes of `3x²y`, which most terms are, without any arithmetic. */
export function isPlainTerm(expr: Expr): boolean {
  if (expr.kind === 'number') return true;
  if (expr.kind !== 'product') return plainLetterOf(expr) !== undefined;
  if (expr.style !== 'implicit') return false;
  const names = expr.factors.map(plainLetterOf);
  return expr.factors.every((factor, index) => {
    const name = names[index];
    if (name) return names.indexOf(name) === index;
    return index === 0 && isOrdinaryNumber(factor);
  });
}

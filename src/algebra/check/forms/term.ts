import type {Expr, NodeOf} from '../../syntax/tree';
import {fromDigits} from '../../value';
import {isInteger} from '../../value/rational';
import type {Fault} from './fault';

/** One side of a fraction bar. */
interface Level {
  numbers: string[];
  others: Expr[];
}

/** A term as it was written, seen through its parentheses and fraction bar. */
export interface WrittenTerm {
  top: Level;
  bottom: Level;
  minuses: number;
  /** The first fault in how the parts are put together. */
  fault?: Fault;
}

function ratioFault(top: string, bottom: string): Fault | undefined {
  const [above, below] = [fromDigits(top), fromDigits(bottom)];
  if (!isInteger(above) || !isInteger(below)) return 'decimalInFraction';
  if (below.n === 0n) return 'divisionSign';
  if (below.n === 1n) return 'overOne';
  return above.gcd(below).n === 1n ? undefined : 'reduce';
}

function mixedFault({top, bottom}: NodeOf<'mixed'>): Fault | undefined {
  return Number(top) < Number(bottom)
    ? ratioFault(top, bottom)
    : 'improperMixed';
}

function addToTerm(
  term: WrittenTerm,
  node: Expr,
  level: Level,
  isInFraction: boolean,
): void {
  const signed =
    node.kind === 'sum' && node.terms.length === 1 && node.terms[0];
  if (signed) {
    if (signed.sign === '-') term.minuses++;
    addToTerm(term, signed.expr, level, isInFraction);
  } else if (node.kind === 'group') {
    addToTerm(term, node.inner, level, isInFraction);
  } else if (node.kind === 'product') {
    for (const factor of node.factors)
      addToTerm(term, factor, level, isInFraction);
  } else if (node.kind === 'quotient') {
    if (node.style === 'obelus') term.fault ??= 'divisionSign';
    if (isInFraction) term.fault ??= 'fractionInFraction';
    addToTerm(term, node.top, level, true);
    addToTerm(
      term,
      node.bottom,
      level === term.top ? term.bottom : term.top,
      true,
    );
  } else if (node.kind === 'mixed') {
    term.fault ??= isInFraction ? 'fractionInFraction' : mixedFault(node);
    // Only its place matters here: one number, and not a whole one.
    level.numbers.push(`${node.whole}.5`);
  } else if (node.kind === 'number') {
    level.numbers.push(node.digits);
  } else {
    level.others.push(node);
  }
}

export function writtenTerm(expr: Expr): WrittenTerm {
  const term: WrittenTerm = {
    top: {numbers: [], others: []},
    bottom: {numbers: [], others: []},
    minuses: 0,
    fault: undefined,
  };
  addToTerm(term, expr, term.top, false);
  return term;
}

export const isNumberOnly = ({top, bottom}: WrittenTerm) =>
  top.others.length + bottom.others.length === 0;

/** What keeps a term's signs and numbers from being one number in lowest terms. */
export function coefficientFault(term: WrittenTerm): Fault | undefined {
  const {top, bottom} = term;
  if (term.fault) return term.fault;
  if (top.numbers.length > 1 || bottom.numbers.length > 1) {
    return isNumberOnly(term) ? 'workOut' : 'multiplyNumbers';
  }
  const below = bottom.numbers[0];
  const fault = below ? ratioFault(top.numbers[0] ?? '1', below) : undefined;
  return fault ?? (term.minuses > 1 ? 'twoMinuses' : undefined);
}

export function isLowestNumber(expr: Expr): boolean {
  if (expr.kind === 'number') return true;
  const term = writtenTerm(expr);
  return isNumberOnly(term) && !coefficientFault(term);
}

/** The digits of a decimal that has at most a sign in front. */
export function decimalIn(expr: Expr): string | undefined {
  if (expr.kind === 'number') return expr.digits;
  if (expr.kind === 'group') return decimalIn(expr.inner);
  const signed = expr.kind === 'sum' && isLowestNumber(expr) && expr.terms[0];
  return signed ? decimalIn(signed.expr) : undefined;
}

import {hasPlusMinus} from '../syntax/plusMinus';
import {linksOf, type Link} from '../syntax/relations';
import type {Expr, Line} from '../syntax/tree';
import {letters} from '../syntax/walk';
import {toExpr, type Value} from '../value';

// Floating point only ever rules a faulty line out, which spares nearly all of
// the exact arithmetic. Whatever is close, or not a number, is decided exactly.

const TOLERANCE = 1e-7;

/** Far within the tolerance, so that a multiple of the line balances too. */
const BALANCED = 1e-11;

const DIRECTIONS = {'+': 1, '-': -1};

export type Inputs = (name: string) => number;

/** A positive value for each letter, at which unlike expressions will not agree. */
export const ODD_INPUTS: Inputs = name =>
  1 + (Math.sqrt(name.charCodeAt(0) + 0.5) % 1);

/** With no real root there is nothing to match, so it is put out of reach. */
function rootOf(inner: number, index: 2 | 3): number {
  if (index === 3) return Math.cbrt(inner);
  return inner < -TOLERANCE ? Infinity : Math.sqrt(inner);
}

/** `±` is read as `eitherSign`. */
export function estimate(expr: Expr, inputs: Inputs, eitherSign = 1): number {
  switch (expr.kind) {
    case 'number':
      return Number(expr.digits);
    case 'letter':
      return inputs(expr.name);
    case 'sum': {
      let total = 0;
      for (const {sign, expr: term} of expr.terms) {
        const direction = sign === '±' ? eitherSign : DIRECTIONS[sign];
        total += direction * estimate(term, inputs, eitherSign);
      }
      return total;
    }
    case 'product': {
      let total = 1;
      for (const factor of expr.factors)
        total *= estimate(factor, inputs, eitherSign);
      return total;
    }
    case 'quotient':
      return (
        estimate(expr.top, inputs, eitherSign) /
        estimate(expr.bottom, inputs, eitherSign)
      );
    case 'power':
      return (
        estimate(expr.base, inputs, eitherSign) **
        estimate(expr.exponent, inputs, eitherSign)
      );
    case 'root':
      return rootOf(estimate(expr.inner, inputs, eitherSign), expr.index);
    case 'abs':
      return Math.abs(estimate(expr.inner, inputs, eitherSign));
    case 'group':
      return estimate(expr.inner, inputs, eitherSign);
    default:
      return NaN;
  }
}

export const sizeOf = (value: Value) => estimate(toExpr(value), ODD_INPUTS);

export function areApart(a: number, b: number, slack = 0): boolean {
  return (
    Math.abs(a - b) >
    slack + TOLERANCE * Math.max(1, Math.min(Math.abs(a), Math.abs(b)))
  );
}

function orderAt({left, right}: Link, inputs: Inputs, eitherSign = 1): number {
  const a = estimate(left, inputs, eitherSign);
  const b = estimate(right, inputs, eitherSign);
  return areApart(a, b) ? Math.sign(a - b) : 0;
}

/** Whether two sides in a line might be equal somewhere between two sets of inputs. */
export function mayBalance(line: Line, low: Inputs, high = low): boolean {
  if (line.kind === 'joined') {
    const balances = (part: Line) => mayBalance(part, low, high);
    return line.by === 'system'
      ? line.parts.every(balances)
      : line.parts.some(balances);
  }
  if (line.kind !== 'relation') return true;
  const balancesWith = (eitherSign: number) =>
    linksOf(line).some(link => {
      const order = orderAt(link, low, eitherSign);
      return (
        order === 0 ||
        (high !== low && order !== orderAt(link, high, eitherSign))
      );
    });
  return balancesWith(1) || (hasPlusMinus(line) && balancesWith(-1));
}

/** Inputs that balance a comparison, if it is linear in one of its letters. */
export function balancingInputs(link: Link): Inputs | undefined {
  for (const free of letters(link.left, link.right).reverse()) {
    const at =
      (size: number): Inputs =>
      name =>
        name === free ? size : ODD_INPUTS(name);
    const gapAt = (size: number) =>
      estimate(link.left, at(size)) - estimate(link.right, at(size));
    const zero = gapAt(0) / (gapAt(0) - gapAt(1));
    if (Math.abs(gapAt(zero)) < BALANCED) return at(zero);
  }
  return undefined;
}

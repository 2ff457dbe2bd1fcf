import {linksOf} from '../syntax/relations';
import type {Expr, Line} from '../syntax/tree';
import {toExpr, type Value} from '../value';

// Floating point only ever rules a faulty line out, which spares nearly all of
// the exact arithmetic. Whatever is close, or not a number, is decided exactly.

const TOLERANCE = 1e-7;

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
  const of = (part: Expr) => estimate(part, inputs, eitherSign);
  switch (expr.kind) {
    case 'number':
      return Number(expr.digits);
    case 'letter':
      return inputs(expr.name);
    case 'sum': {
      const signs = {'+': 1, '-': -1, '±': eitherSign};
      return expr.terms.reduce(
        (total, term) => total + signs[term.sign] * of(term.expr),
        0,
      );
    }
    case 'product':
      return expr.factors.reduce((total, factor) => total * of(factor), 1);
    case 'quotient':
      return of(expr.top) / of(expr.bottom);
    case 'power':
      return of(expr.base) ** of(expr.exponent);
    case 'root':
      return rootOf(of(expr.inner), expr.index);
    case 'abs':
      return Math.abs(of(expr.inner));
    case 'group':
      return of(expr.inner);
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

/** Whether two sides in a line might be equal somewhere between two sets of inputs. */
export function mayBalance(line: Line, low: Inputs, high: Inputs): boolean {
  if (line.kind === 'joined') {
    const balances = (part: Line) => mayBalance(part, low, high);
    return line.by === 'system'
      ? line.parts.every(balances)
      : line.parts.some(balances);
  }
  if (line.kind !== 'relation') return true;
  return linksOf(line).some(({left, right}) =>
    [1, -1].some(sign => {
      const orderAt = (inputs: Inputs) => {
        const [a, b] = [
          estimate(left, inputs, sign),
          estimate(right, inputs, sign),
        ];
        return areApart(a, b) ? Math.sign(a - b) : 0;
      };
      const order = orderAt(low);
      return order === 0 || (high !== low && order !== orderAt(high));
    }),
  );
}

import type {Expr, Line} from '../../../syntax/tree';
import {children, letters, someNode} from '../../../syntax/walk';
import {mentions} from '../side/addend';
import type {Spot} from './spot';

function countOf(exponent: Expr): number | undefined {
  const times = exponent.kind === 'number' ? Number(exponent.digits) : 0;
  return Number.isInteger(times) && times > 0 ? times : undefined;
}

function degreeIn(expr: Expr, name: string): number {
  if (expr.kind === 'number') return 0;
  if (expr.kind === 'letter') return expr.name === name ? 1 : 0;
  let highest = 0;
  let total = 0;
  for (const child of children(expr)) {
    const degree = degreeIn(child, name);
    highest = Math.max(highest, degree);
    total += degree;
  }
  if (highest === 0 || expr.kind === 'sum' || expr.kind === 'group')
    return highest;
  switch (expr.kind) {
    case 'product':
      return total;
    case 'quotient':
      return mentions(expr.bottom, name) ? Infinity : total;
    case 'power':
      return total * (countOf(expr.exponent) ?? Infinity);
    default:
      return Infinity;
  }
}

/** The degree as written, before anything cancels. Endless if it is no polynomial. */
export function writtenDegree(exprs: readonly Expr[], name: string): number {
  return Math.max(...exprs.map(expr => degreeIn(expr, name)));
}

export const hasUnknownBelowBar = ({relation, unknown}: Spot) =>
  someNode(
    relation,
    node => node.kind === 'quotient' && mentions(node.bottom, unknown),
  );

function restricts(node: Line): boolean {
  if (node.kind === 'quotient') return letters(node.bottom).length > 0;
  const isRootLike =
    node.kind === 'root' || (node.kind === 'power' && !countOf(node.exponent));
  return isRootLike && letters(node).length > 0;
}

/** Whether a bar or a root may rule out some values, which canceling it would let back in. */
export const hasRestrictions = (line: Line) => someNode(line, restricts);

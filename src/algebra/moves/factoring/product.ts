import {negative, num, power, product} from '../../syntax/build';
import type {Expr, Line, Path} from '../../syntax/tree';
import {children, isExpr, nodeAt, replaceAt} from '../../syntax/walk';
import {polynomialOf, termsExpr, type Monomial} from '../../value';

/** How many times a node multiplies by a child of its own: 0 if that is no factor of it. */
export function timesAsFactor(node: Line, index: number): number {
  if (node.kind === 'group' || node.kind === 'product') return 1;
  if (node.kind === 'sum')
    return node.terms.length === 1 && node.terms[0]?.sign === '-' ? 1 : 0;
  if (node.kind !== 'power' || node.exponent.kind !== 'number' || index > 0)
    return 0;
  const count = Number(node.exponent.digits);
  return Number.isInteger(count) ? count : 0;
}

export interface Factor {
  base: Expr;
  count: number;
}

/** What is multiplied together, seen through parentheses, powers and a minus. */
export function flatFactors(expr: Expr, count = 1): Factor[] {
  if (timesAsFactor(expr, 0) === 0) return [{base: expr, count}];
  const inner = children(expr).flatMap((child, index) => {
    const times = timesAsFactor(expr, index);
    return times > 0 ? flatFactors(child, count * times) : [];
  });
  return expr.kind === 'sum' ? [{base: num(-1), count}, ...inner] : inner;
}

export const raised = ({base, count}: Factor) =>
  count === 1 ? base : power(base, num(count));

/** A product as its single terms multiplied together, and its other factors. */
export function splitProduct(expr: Expr): {lead?: Monomial; rest: Factor[]} {
  const factors = flatFactors(expr);
  const singles = factors.filter(({base}) => polynomialOf(base)?.length === 1);
  return {
    lead: polynomialOf(product(singles.map(raised)))?.[0],
    rest: factors.filter(factor => !singles.includes(factor)),
  };
}

export const isUnit = ({coefficient, powers}: Monomial) =>
  powers.length === 0 && coefficient.n === coefficient.d;

function gathered(expr: Expr): Expr {
  const {lead, rest} = splitProduct(expr);
  if (!lead) return expr;
  const sums = rest.map(raised);
  if (!isUnit(lead)) return product([termsExpr([lead]), ...sums]);
  return lead.coefficient.s < 0n ? negative(product(sums)) : product(sums);
}

/** Puts a sum's factors in its place, among the factors that stood around it. */
export function putFactors(line: Line, path: Path, factors: Expr): Line {
  const changed = replaceAt(line, path, factors);
  if (timesAsFactor(factors, 0) === 0) return changed;
  let depth = path.length;
  while (
    depth > 0 &&
    timesAsFactor(nodeAt(line, path.slice(0, depth - 1)), path[depth - 1] ?? 0)
  ) {
    depth--;
  }
  const around = path.slice(0, depth);
  const whole = nodeAt(changed, around);
  return isExpr(whole) ? replaceAt(line, around, gathered(whole)) : changed;
}

import type {Expr, Line, NodeOf} from './tree';

export const isStacked = (expr: Expr) =>
  expr.kind === 'quotient' && expr.style === 'bar';

const isDivision = (expr: Expr) =>
  expr.kind === 'quotient' && expr.style === 'obelus';

/** Whether a sign shows at the top level: `a + b`, `-a`, `a × b`, `a ÷ b`. */
export const hasOuterSign = (expr: Expr) =>
  expr.kind === 'sum' ||
  isDivision(expr) ||
  (expr.kind === 'product' && expr.style !== 'implicit');

const SELF_CONTAINED = new Set<Expr['kind']>([
  'number',
  'letter',
  'blank',
  'group',
  'abs',
  'call',
]);

function startsWithDigit(expr: Expr): boolean {
  if (expr.kind === 'power') return expr.base.kind === 'number';
  if (expr.kind === 'percent') return startsWithDigit(expr.inner);
  return expr.kind === 'number' || expr.kind === 'mixed';
}

function factorNeedsThem(product: NodeOf<'product'>, index: number): boolean {
  const factor = product.factors[index];
  if (!factor || factor.kind === 'letter' || factor.kind === 'group')
    return false;
  if (product.style !== 'implicit') {
    return index === 0 ? factor.kind === 'sum' : hasOuterSign(factor);
  }
  if (hasOuterSign(factor) || factor.kind === 'mixed') return true;
  if (index === 0) return false;
  if (factor.kind === 'product' || factor.kind === 'quotient') return true;
  return (
    startsWithDigit(factor) && product.factors[index - 1]?.kind !== 'group'
  );
}

/**
 * Whether a node's child must be shown in parentheses to keep its meaning.
 * Never so in a parsed tree, which has a `group` in each such place.
 */
export function needsParentheses(parent: Line, index: number): boolean {
  switch (parent.kind) {
    case 'sum':
      return parent.terms[index]?.expr.kind === 'sum';
    case 'product':
      return factorNeedsThem(parent, index);
    case 'quotient':
      if (parent.style === 'bar') return false;
      if (index === 0) return parent.top.kind === 'sum';
      return hasOuterSign(parent.bottom) || parent.bottom.kind === 'product';
    case 'power':
      return index === 0 && !SELF_CONTAINED.has(parent.base.kind);
    case 'percent':
      return (
        parent.inner.kind !== 'mixed' && !SELF_CONTAINED.has(parent.inner.kind)
      );
    default:
      return false;
  }
}

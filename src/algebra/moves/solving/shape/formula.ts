import type {Expr} from '../../../syntax/tree';
import {hasKind, termsOf} from '../../../syntax/walk';

/** The pieces of the quadratic formula, while its powers and products are still undone. */
export function filledInFormula(expr: Expr | undefined) {
  if (expr?.kind !== 'quotient') return undefined;
  const [center, spread, extra] = termsOf(expr.top);
  if (!center || extra || spread?.sign !== '±') return undefined;
  const radical = spread.expr;
  if (radical.kind !== 'root' || !hasKind(radical, 'power')) {
    return undefined;
  }
  return {center, radical, bottom: expr.bottom};
}

import {oppositeTerm, product, sum} from '../../algebra/syntax/build';
import type {Expr, Line, Term} from '../../algebra/syntax/tree';
import {
  isDigits,
  isExpr,
  mapChildren,
  termsOf,
} from '../../algebra/syntax/walk';

function isNumeral(expr: Expr): boolean {
  return expr.kind === 'quotient'
    ? isNumeral(expr.top) && isNumeral(expr.bottom)
    : expr.kind === 'number';
}

/** `+ (-3)` becomes `- 3`. */
function foldSign(term: Term, inside: Expr): Term {
  const [only, another] = termsOf(inside);
  if (!only || another || !isNumeral(only.expr)) return term;
  const bare = {sign: term.sign, expr: only.expr};
  return only.sign === '-' ? oppositeTerm(bare) : bare;
}

/** Gives nothing for a term whose coefficient is zero. */
function neatenTerm(term: Term): Term | undefined {
  const {sign, expr} = term;
  if (isDigits(expr, '0')) return undefined;
  if (expr.kind === 'group') return foldSign(term, expr.inner);
  if (expr.kind === 'quotient' && expr.style === 'bar') {
    const [top, another] = termsOf(expr.top);
    if (another || top?.sign !== '-') return term;
    return oppositeTerm({sign, expr: {...expr, top: top.expr}});
  }
  if (expr.kind !== 'product' || expr.style !== 'implicit') return term;

  const [first, ...rest] = expr.factors;
  const lead = first && neatenTerm({sign, expr: first});
  if (!lead) return undefined;
  const factors = isDigits(lead.expr, '1') ? rest : [lead.expr, ...rest];
  return {sign: lead.sign, expr: product(factors)};
}

/** Whether a child is a sum in its own right, and not a factor or a base. */
function standsAlone(parent: Line, index: number): boolean {
  if (parent.kind === 'power') return index === 1;
  if (parent.kind === 'quotient') return parent.style === 'bar';
  return parent.kind !== 'product' && parent.kind !== 'sum';
}

function neatenInside(expr: Expr): Expr {
  const neat = mapChildren(expr, (child, index) =>
    standsAlone(expr, index) ? neatenSum(child) : neatenInside(child),
  );
  if (neat.kind === 'power' && isDigits(neat.exponent, '1')) return neat.base;
  if (neat.kind === 'group' && neat.inner.kind === 'letter') return neat.inner;
  return neat;
}

function neatenSum(expr: Expr): Expr {
  const terms = termsOf(neatenInside(expr));
  return sum(terms.flatMap(term => neatenTerm(term) ?? []));
}

/** Leaves out what nobody writes: `1x`, `+ -3`, `+ 0`, `x^1`. */
export function neaten(line: Line): Line {
  return isExpr(line) ? neatenSum(line) : mapChildren(line, neaten);
}

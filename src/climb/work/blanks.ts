import {BLANK} from '../../algebra/syntax/build';
import type {Expr, Line} from '../../algebra/syntax/tree';
import {
  hasBlank,
  hasKind,
  isExpr,
  mapChildren,
  someNode,
} from '../../algebra/syntax/walk';

function blankEach(line: Line, kinds: Line['kind'][]): Line {
  if (kinds.includes(line.kind)) return BLANK;
  return mapChildren(line, child => blankEach(child, kinds));
}

/** `(-3)` or `(2/5)`, whose sign and shape are part of what is to be found. */
const isBracketedNumber = (line: Line) =>
  line.kind === 'group' && !hasKind(line, 'letter', 'root', 'power');

/** In a polynomial the exponents only say which term is which, so they stay. */
function blankCoefficients(line: Line): Line {
  if (line.kind === 'number' || isBracketedNumber(line)) return BLANK;
  return mapChildren(line, (child, index) =>
    line.kind === 'power' && index === 1 ? child : blankCoefficients(child),
  );
}

function blankExpr(expr: Expr): Line {
  if (!hasKind(expr, 'letter', 'root', 'power')) return BLANK;
  const hasTerms = someNode(
    expr,
    node => node.kind === 'sum' && node.terms.length > 1,
  );
  const blanked = hasTerms
    ? blankCoefficients(expr)
    : blankEach(expr, ['number']);
  return hasBlank(blanked) ? blanked : blankEach(expr, ['number', 'letter']);
}

/** The shape of an answer without its content: `(x + ▢)(x + ▢)`, `t = ▢/▢`. */
export function blankOut(line: Line): Line {
  if (isExpr(line)) return blankExpr(line);
  if (line.kind === 'phrase') return BLANK;
  const subject =
    line.kind === 'relation' && line.sides.find(side => side.kind === 'letter');
  return mapChildren(line, part => (part === subject ? part : blankOut(part)));
}

export function blankRadicands(line: Line): Line {
  if (line.kind === 'root') return {...line, inner: BLANK};
  return mapChildren(line, blankRadicands);
}

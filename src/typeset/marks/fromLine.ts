import {isStacked} from '../../algebra/syntax/precedence';
import type {Expr, Joined, Line, NodeOf} from '../../algebra/syntax/tree';
import {
  groupChildren,
  isExpr,
  termsOf,
  ungroup,
} from '../../algebra/syntax/walk';
import {letterMarks} from './fromEntry';
import {signMark} from './signs';
import type {Fence, Mark} from './types';

const PRODUCT_SIGNS = {dot: '*', cross: '×'};
/** Textbooks write 1200 and 12,000. */
const FEWEST_GROUPED_DIGITS = 5;

function numberMark(digits: string): Mark {
  const text = digits.replace(/^\d+/, whole =>
    whole.length < FEWEST_GROUPED_DIGITS
      ? whole
      : whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );
  return {kind: 'number', text};
}

function fenced(inner: Mark[], fence: Fence): Mark[] {
  return [{kind: 'fence', fence, inner}];
}

function sumMarks({terms}: NodeOf<'sum'>): Mark[] {
  return terms.flatMap(({sign, expr}, index) =>
    index === 0 && sign === '+'
      ? lineMarks(expr)
      : [signMark(sign), ...lineMarks(expr)],
  );
}

/** Notation needs the parentheses of `(3/4)x`. A stacked fraction does not. */
function asCoefficient(first: Expr, next: Expr | undefined): Expr {
  const base = next?.kind === 'power' ? next.base : next;
  const isBeforeSum = base?.kind === 'group' && termsOf(base.inner).length > 1;
  const standsAlone = base?.kind === 'letter' || isBeforeSum;
  return standsAlone && isStacked(ungroup(first)) ? ungroup(first) : first;
}

function productMarks({factors, style}: NodeOf<'product'>): Mark[] {
  return factors.flatMap((factor, index) => {
    if (index === 0) {
      return lineMarks(asCoefficient(factor, factors[1]));
    }
    return style === 'implicit'
      ? lineMarks(factor)
      : [signMark(PRODUCT_SIGNS[style]), ...lineMarks(factor)];
  });
}

function quotientMarks({top, bottom, style}: NodeOf<'quotient'>): Mark[] {
  return style === 'bar'
    ? [{kind: 'fraction', top: lineMarks(top), bottom: lineMarks(bottom)}]
    : [...lineMarks(top), signMark('÷'), ...lineMarks(bottom)];
}

function joinedMarks({by, parts}: Joined): Mark[] {
  const joint: Mark =
    by === 'list'
      ? signMark(',')
      : {kind: 'word', word: by === 'or' ? 'or' : 'and'};
  return parts.flatMap(part => [joint, ...lineMarks(part)]).slice(1);
}

/** A line on one row, with whatever parentheses it needs to be read rightly. */
export function lineMarks(written: Line): Mark[] {
  const line = isExpr(written) ? groupChildren(written) : written;
  switch (line.kind) {
    case 'number':
      return [numberMark(line.digits)];
    case 'mixed':
      return [
        numberMark(line.whole),
        {
          kind: 'fraction',
          top: [numberMark(line.top)],
          bottom: [numberMark(line.bottom)],
          isMixedPart: true,
        },
      ];
    case 'letter':
      return letterMarks(line.name);
    case 'blank':
      return [{kind: 'blank'}];
    case 'sum':
      return sumMarks(line);
    case 'product':
      return productMarks(line);
    case 'quotient':
      return quotientMarks(line);
    case 'power':
      return [
        ...lineMarks(line.base),
        {kind: 'exponent', inner: lineMarks(line.exponent)},
      ];
    case 'root':
      return [{kind: 'root', index: line.index, inner: lineMarks(line.inner)}];
    case 'percent':
      return [...lineMarks(line.inner), signMark('%')];
    case 'abs':
    case 'group':
      return fenced(lineMarks(line.inner), line.kind);
    case 'call':
      return [
        ...letterMarks(line.name),
        ...fenced(lineMarks(line.inner), 'argument'),
      ];
    case 'relation':
      return line.sides.flatMap((side, index) => {
        const sign = line.signs[index];
        return sign ? [...lineMarks(side), signMark(sign)] : lineMarks(side);
      });
    case 'joined':
      return joinedMarks(line);
    case 'pair':
      return fenced(
        [...lineMarks(line.x), signMark(','), ...lineMarks(line.y)],
        'pair',
      );
    case 'phrase':
      return [{kind: 'word', word: line.phrase}];
  }
}

import {sum} from './build';
import type {Expr, Line} from './tree';
import {mapChildren, someNode} from './walk';

const isPlusMinus = (node: Line) =>
  node.kind === 'sum' && node.terms.some(({sign}) => sign === '±');

export const hasPlusMinus = (line: Line) => someNode(line, isPlusMinus);

function choose(line: Line, chosen: '+' | '-'): Line {
  const node = mapChildren(line, child => choose(child, chosen));
  if (node.kind !== 'sum') return node;
  return sum(
    node.terms.map(term =>
      term.sign === '±' ? {...term, sign: chosen} : term,
    ),
  );
}

/** The line with plus and then with minus for its `±`, or just itself. */
export function expandPlusMinus(line: Expr): Expr[];
export function expandPlusMinus(line: Line): Line[];
export function expandPlusMinus(line: Line): Line[] {
  return hasPlusMinus(line) ? [choose(line, '+'), choose(line, '-')] : [line];
}

import type {MoveId} from '../../algebra/moves/ids';
import type {Step, Task} from '../../algebra/moves/types';
import {isInequality, isSystem} from '../../algebra/syntax/statements';
import type {Expr, Line} from '../../algebra/syntax/tree';
import {
  factorsOf,
  hasKind,
  hasLetters,
  someNode,
} from '../../algebra/syntax/walk';

interface Solved {
  task: Task;
  start: Line;
  steps: readonly Step[];
  answer: Line;
}

type Sign = (solved: Solved) => boolean;

function uses(...ids: MoveId[]): Sign {
  return ({steps}) => steps.some(step => ids.includes(step.move.id));
}

function shows(test: (node: Line) => boolean): Sign {
  return ({start}) => someNode(start, test);
}

function hasExponent(test: (exponent: Expr) => boolean): Sign {
  return shows(node => node.kind === 'power' && test(node.exponent));
}

/** Solving borrows such moves along the way, without being about them. */
function whileSimplifying(sign: Sign): Sign {
  return solved => solved.task !== 'solve' && sign(solved);
}

function multipliesPolynomials(node: Line): boolean {
  if (node.kind !== 'product') return false;
  const lettered = factorsOf(node).filter(hasLetters);
  return lettered.length > 1 && lettered.some(holdsASum);
}

function holdsASum(expr: Expr): boolean {
  return someNode(expr, node => node.kind === 'sum' && node.terms.length > 1);
}

function isFractional(exponent: Expr): boolean {
  return hasKind(exponent, 'quotient');
}

function isZeroOrNegative(exponent: Expr): boolean {
  if (exponent.kind === 'number') return exponent.digits === '0';
  return exponent.kind === 'sum' && exponent.terms.length === 1;
}

const endsInRoot: Sign = ({answer}) => hasKind(answer, 'root');

/** What marks a problem as one of a leg's own. The highest leg comes first. */
const SIGNS_OF_LEG: [legIndex: number, ...signs: Sign[]][] = [
  [
    12,
    hasExponent(isFractional),
    whileSimplifying(endsInRoot),
    whileSimplifying(uses('extract-square', 'rationalize')),
  ],
  [
    11,
    uses('root-both', 'complete-square', 'use-formula'),
    ({steps}) => steps.some(({move}) => move.option === 'sign-chart'),
    solved => isSystem(solved.start) && uses('zero-product')(solved),
  ],
  [10, ({task}) => task === 'factor', uses('zero-product')],
  [
    9,
    whileSimplifying(shows(multipliesPolynomials)),
    whileSimplifying(uses('use-pattern', 'split-fraction')),
  ],
  [
    8,
    hasExponent(isZeroOrNegative),
    whileSimplifying(uses('combine-powers', 'power-rule')),
  ],
  [7, shows(isSystem)],
  [
    4,
    shows(isInequality),
    shows(node => node.kind === 'abs' && hasLetters(node)),
  ],
  [3, ({task}) => task === 'solve'],
  [2, ({start}) => hasLetters(start)],
];

/** The leg that teaches what a problem needs. */
export function legOfTopic(solved: Solved): number {
  const row = SIGNS_OF_LEG.find(([, ...signs]) =>
    signs.some(sign => sign(solved)),
  );
  return row?.[0] ?? 1;
}

import {isInForm} from '../../check/forms';
import type {Line, Path} from '../../syntax/tree';
import {isExpr, nodeAt} from '../../syntax/walk';
import {polynomialOf} from '../../value';
import {isInteger} from '../../value/rational';
import {planTidying} from '../expressions';
import type {Goal, Move, Planner} from '../types';
import {helpfulMove, METHODS} from './rules';
import {sumsIn} from './sums';
import type {Method, Sum} from './types';

const isPattern = ({id}: Method) => id === 'use-pattern';

/** `x² - 1/4` is a pattern as it stands, so no fraction comes out first. */
const PATTERNS_FIRST = [
  ...METHODS.filter(isPattern),
  ...METHODS.filter(method => !isPattern(method)),
];

function* planSum(sum: Sum): Iterable<Move> {
  const hasFractions = sum.terms.some(term => !isInteger(term.coefficient));
  for (const method of hasFractions ? PATTERNS_FIRST : METHODS) {
    const move = helpfulMove(method, sum);
    if (move) yield move;
  }
}

/** The moves that factor the expression at `path` further, the usual one first. */
export function* planFactoring(line: Line, path: Path): Iterable<Move> {
  for (const sum of sumsIn(nodeAt(line, path), path)) yield* planSum(sum);
}

/** A sum that no method fits is simplified, which may open the way for one. */
function* plan(line: Line, goal: Goal): Iterable<Move> {
  for (const sum of sumsIn(line, [])) {
    let isStuck = true;
    for (const move of planSum(sum)) {
      isStuck = false;
      yield move;
    }
    if (isStuck && !isInForm(sum.expr, 'simplified'))
      yield* planTidying(line, sum.path, goal);
  }
}

export const FACTORING: Planner = {
  plan,
  answer: line =>
    isExpr(line) && polynomialOf(line) && isInForm(line, 'factored')
      ? line
      : undefined,
};

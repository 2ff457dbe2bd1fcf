import {judgeLine} from '../../algebra/check/judge';
import {statedExpr} from '../../algebra/mistakes/outcome';
import type {Rewrite} from '../../algebra/moves/types';
import {print} from '../../algebra/syntax/print';
import type {Line, Notation} from '../../algebra/syntax/tree';
import type {Problem} from '../../course/problem';
import {blankOut, blankRadicands} from './blanks';

export function isAccepted({expected}: Problem, line: Line): boolean {
  return (
    expected.kind === 'typed' && judgeLine(expected, line).kind === 'correct'
  );
}

/** Whether a line is the answer that was asked for, or names it. */
export function givesAnswerAway(problem: Problem, line: Line): boolean {
  if (problem.expected.kind !== 'typed') return false;
  const asked = {...problem, expected: {...problem.expected, exact: undefined}};
  const value = line.kind === 'relation' && statedExpr(line);
  return isAccepted(asked, line) || (!!value && isAccepted(asked, value));
}

/**
 * What to show in place of a result that Check would accept: the work undone,
 * or blanks where that would be accepted too. Any other result needs no veil.
 */
export function veil(
  problem: Problem,
  {work, result}: Pick<Rewrite, 'work' | 'result'>,
): Notation | undefined {
  if (!givesAnswerAway(problem, result)) {
    // An exact root on the way to a rounded answer.
    const isExact = isAccepted(problem, result);
    return isExact ? print(blankRadicands(result)) : undefined;
  }
  const canShowWork =
    work && !givesAnswerAway(problem, work) && !isAccepted(problem, work);
  return print(canShowWork ? work : blankOut(result));
}

import {isCorrectLine} from '../../algebra/check/judge';
import {statedExpr} from '../../algebra/mistakes/outcome';
import type {Step} from '../../algebra/moves/types';
import {BLANK, equation} from '../../algebra/syntax/build';
import {print} from '../../algebra/syntax/print';
import type {Line, Notation} from '../../algebra/syntax/tree';
import {isExpr, mapChildren} from '../../algebra/syntax/walk';
import {expandPlusMinus} from '../../algebra/value';
import type {Problem} from '../../course/problem';
import {blankOut, blankRadicands} from './blanks';

export function isAccepted({expected}: Problem, line: Line): boolean {
  return expected.kind === 'typed' && isCorrectLine(expected, line);
}

/** Whether a line is the answer that was asked for, or names it. */
export function statesAnswer({expected}: Problem, line: Line): boolean {
  if (expected.kind !== 'typed') return false;
  const asked = expected.exact ? {...expected, exact: undefined} : expected;
  const value = line.kind === 'relation' && statedExpr(line);
  return isCorrectLine(asked, line) || (!!value && isCorrectLine(asked, value));
}

/** Also where it is one case of several, as `x = 5 or x = -8` is for a width. */
export function givesAnswerAway(problem: Problem, line: Line): boolean {
  if (statesAnswer(problem, line)) return true;
  const cases =
    line.kind === 'joined' && line.by === 'or'
      ? line.parts
      : expandPlusMinus(line);
  return cases.length > 1 && cases.some(one => statesAnswer(problem, one));
}

/** The equation of a system that a move leaves alone stays in view. */
function blankWhatIsNew(result: Line, before?: Line): Line {
  if (
    result.kind !== 'joined' ||
    result.by !== 'system' ||
    before?.kind !== 'joined'
  )
    return blankOut(result);
  const old = before.parts.map(print);
  return mapChildren(result, part =>
    old.includes(print(part)) ? part : blankOut(part),
  );
}

/**
 * What to show in place of a result that Check would accept: the work undone,
 * or blanks where that would be accepted too. Any other result needs no veil.
 */
export function veil(
  problem: Problem,
  {before, work, result}: Partial<Step> & Pick<Step, 'result'>,
): Notation | undefined {
  if (!givesAnswerAway(problem, result)) {
    // An exact root on the way to a rounded answer.
    const isExact = isAccepted(problem, result);
    return isExact ? print(blankRadicands(result)) : undefined;
  }
  if (work && result.kind === 'phrase') return print(work);
  const canShowWork =
    work && !givesAnswerAway(problem, work) && !isAccepted(problem, work);
  if (!canShowWork) return print(blankWhatIsNew(result, before));
  // Bare arithmetic, written out, would only repeat the line above.
  const repeats = before && print(work) === print(before);
  return print(repeats && isExpr(work) ? equation(work, BLANK) : work);
}

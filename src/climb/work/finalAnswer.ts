import {statedExpr} from '../../algebra/mistakes/outcome';
import {withGivens} from '../../algebra/moves/expressions/givens';
import {parse} from '../../algebra/syntax/parse';
import {hasPlusMinus} from '../../algebra/syntax/plusMinus';
import {isInequality, isSystem} from '../../algebra/syntax/statements';
import type {Line} from '../../algebra/syntax/tree';
import {hasLetters, isExpr, letters, someNode} from '../../algebra/syntax/walk';
import type {Problem} from '../../course/problem';
import type {AtLine} from './place';
import {carryingFrom} from './tutor/carry';
import {endsAtAnswer} from './tutor/replayStages';
import {hasAnswerShape} from './typedLine';

const isRange = (line: Line) => someNode(line, isInequality);

const usesOnly = (names: string[], line: Line) =>
  letters(line).every(name => names.includes(name));

/** Whether the work at hand could end in a line like this one. */
function couldComeOf(place: AtLine, line: Line): boolean {
  const current = withGivens(place.line, place.goal);
  if (line.kind === 'pair') return isSystem(current);
  if (isRange(line) !== isRange(current)) return false;
  if (!isExpr(current)) return usesOnly(letters(current), line);
  if (hasLetters(current)) return isExpr(line) && hasLetters(line);
  // A number may be given any name, as in `m = 3`.
  const value = statedExpr(line);
  return value !== undefined && !hasLetters(value);
}

/**
 * Whether an own line is meant as the final answer. Its numbers play no part
 * in this, or else answers could be tried for free.
 */
export function isFinalAnswer(
  problem: Problem,
  place: AtLine,
  line: Line,
): boolean {
  const {expected, stages} = problem;
  const stage = stages[place.stage];
  if (!stage || expected.kind !== 'typed' || !hasAnswerShape(problem, line))
    return false;
  if (endsAtAnswer(problem, stage)) return true;

  // Where a story keeps one solution, listing them all is still a step.
  if (carryingFrom(problem, expected, place.stage).onlyPicks)
    return line.kind !== 'joined' && !hasPlusMinus(line) && !isRange(line);

  const asked = [...letters(parse(expected.answer)), expected.unknown ?? ''];
  return usesOnly(asked, line) && !couldComeOf(place, line);
}

import type {Message} from '../../i18n';
import {statedExpr} from '../mistakes/outcome';
import {isInequality} from '../syntax/statements';
import type {Line} from '../syntax/tree';
import {hasLetters, isExpr, letters, someNode} from '../syntax/walk';
import {solutionsOf} from '../value';
import {compareSizes, multiplyOut, tryInputs} from './expressions';
import {tryGraph, tryPoints, trySolutions, tryTestNumbers} from './statements';

export interface Comparison {
  /** The line that the climber's should agree with. */
  right: Line;
  typed: Line;
  /** Whether `right` is in view, so that it may be quoted and its sides named. */
  isShown: boolean;
  isFactoring: boolean;
  isOwnLine: boolean;
}

const hasInequality = (line: Line) => someNode(line, isInequality);

function* aboutOneLetter(
  {right, typed, isOwnLine}: Comparison,
  name: string,
): Iterable<Message> {
  if (letters(right, typed).length > 1 || !solutionsOf(typed)) return;
  const isRange =
    hasInequality(typed) || hasInequality(right) || typed.kind === 'phrase';
  yield* isRange
    ? tryTestNumbers(right, typed, name)
    : trySolutions(right, typed, name, isOwnLine);
}

function* aboutValues({
  right,
  typed,
  isFactoring,
  isShown,
}: Comparison): Iterable<Message> {
  const [due, found] = [statedExpr(right), statedExpr(typed)];
  if (!due || !found) return;
  if (isFactoring) yield* multiplyOut(found);
  if (hasLetters(due)) yield* tryInputs(due, found);
  else if (isShown) yield* compareSizes(due, found);
}

/** Facts that show a line to be wrong without guessing why, the plainest first. */
export function evidenceAgainst(comparison: Comparison): Iterable<Message> {
  const {right, typed, isShown} = comparison;
  const [name, ...others] = letters(right);
  if (isExpr(right) || !name) return aboutValues(comparison);
  if (others.length === 0)
    return isShown ? aboutOneLetter(comparison, name) : [];
  if (right.kind === 'joined') return isShown ? tryPoints(right, typed) : [];
  const areGraphs =
    letters(right, typed).join() === 'x,y' &&
    typed.kind === 'relation' &&
    !hasInequality(right);
  return areGraphs ? tryGraph(right, typed) : aboutValues(comparison);
}

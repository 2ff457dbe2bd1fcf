import type {Message} from '../../i18n';
import {hasLetters, statedExpr} from '../mistakes/outcome';
import {isInequality} from '../syntax/relations';
import type {Line} from '../syntax/tree';
import {isExpr, letters, someNode} from '../syntax/walk';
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

const hasInequality = (line: Line) => someNode(line, node => node.kind === 'relation' && isInequality(node));

function* aboutOneLetter({right, typed, isOwnLine}: Comparison, name: string): Iterable<Message> {
  if (letters(right, typed).length > 1 || !solutionsOf(typed)) return;
  if (!hasInequality(typed)) yield* trySolutions(right, typed, name, isOwnLine);
  yield* tryTestNumbers(right, typed, name);
}

function* aboutValues({right, typed, isFactoring}: Comparison): Iterable<Message> {
  const [due, found] = [statedExpr(right), statedExpr(typed)];
  if (!due || !found) return;
  if (isFactoring) yield* multiplyOut(found);
  yield* hasLetters(due) ? tryInputs(due, found) : compareSizes(due, found);
}

/** Facts that show a line to be wrong without guessing why, the plainest first. */
export function evidenceAgainst(comparison: Comparison): Iterable<Message> {
  const {right, typed, isShown} = comparison;
  const [name, ...others] = letters(right);
  if (isExpr(right) || !name) return aboutValues(comparison);
  if (others.length === 0) return isShown ? aboutOneLetter(comparison, name) : [];
  if (right.kind === 'joined') return isShown ? tryPoints(right, typed) : [];
  const areGraphs = letters(right, typed).join() === 'x,y' && typed.kind === 'relation' && !hasInequality(right);
  return areGraphs ? tryGraph(right, typed) : aboutValues(comparison);
}

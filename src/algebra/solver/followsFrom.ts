import {withGivens} from '../moves/expressions/givens';
import type {Goal} from '../moves/types';
import type {Line, Relation} from '../syntax/tree';
import {compareLines} from '../value';

/**
 * Whether a line says the same as the one before, given what is given.
 * Throws `Unreadable` where that cannot be told.
 */
export function followsFrom(
  before: Line,
  after: Line,
  givens: readonly Relation[],
): boolean {
  const goal: Goal = {task: 'evaluate', form: 'any', givens, moves: []};
  return compareLines(withGivens(before, goal), withGivens(after, goal));
}

import type {Line, Relation} from '../algebra/syntax/tree';
import {areEquivalent} from '../algebra/value';

/** Whether one line of work is a sound next line after another. */
export function followsFrom(
  before: Line,
  after: Line,
  _givens: readonly Relation[],
): boolean {
  return areEquivalent(before, after);
}

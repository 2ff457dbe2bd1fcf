import {without} from '../../utils/lists';
import type {Line} from '../syntax/tree';
import {hasKind, letters, someNode} from '../syntax/walk';

const SHORTEST_WORD = 4;
const FEWEST_STRANGE_LETTERS = 3;

const isLongRun = (node: Line) =>
  node.kind === 'product' && node.factors.length >= SHORTEST_WORD;

/** "Prime" reads as a product of five letters, and is not to be marked as one. */
export function isInWords(typed: Line, answer: Line): boolean {
  if (hasKind(typed, 'number') || !someNode(typed, isLongRun)) return false;
  const strange = without(letters(typed), ...letters(answer));
  return strange.length >= FEWEST_STRANGE_LETTERS;
}

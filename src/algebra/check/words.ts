import {without} from '../../utils/lists';
import type {Line} from '../syntax/tree';
import {letters, someNode} from '../syntax/walk';

const DIGIT = /\d/;
const FEWEST_STRANGE_LETTERS = 3;

const isLongRun = (node: Line) =>
  node.kind === 'product' && node.factors.length >= FEWEST_STRANGE_LETTERS;

/** "Prime" reads as a product of five letters, and is not to be marked as one. */
export function isInWords(text: string, line: Line, answer: Line): boolean {
  if (DIGIT.test(text)) return false;
  const strange = without(letters(line), ...letters(answer));
  return strange.length >= FEWEST_STRANGE_LETTERS && someNode(line, isLongRun);
}

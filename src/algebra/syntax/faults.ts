import type {Cursor} from './cursor';
import {Unreadable} from './unreadable';

export const CLOSERS = new Map([
  ['(', ')'],
  ['[', ']'],
  ['{', '}'],
]);

/** The signs that stand between two things, as a sentence shows them. */
const SHOWN_SIGNS = new Map([
  ...[...'+±×÷=<>≠≈%'].map(sign => [sign, sign] as const),
  ['-', '−'],
  ['*', '×'],
  ['<=', '≤'],
  ['>=', '≥'],
]);

export const isCloser = (text: string) =>
  text === ')' || text === ']' || text === '}';

function emptySlot(before: string, after: string): Unreadable | undefined {
  if (before === '^') return new Unreadable('missingExponent');
  if (before === '/') return new Unreadable('missingBottom');
  if (before === 'sqrt' || before === 'cbrt')
    return new Unreadable('emptyRoot');
  return after === '/' ? new Unreadable('missingTop') : undefined;
}

/** Why there is no number, letter or bracket where one has to be. */
export function missingOperand(cursor: Cursor): Unreadable {
  const before = cursor.peek(-1).kind;
  const after = cursor.ahead.kind;
  if (CLOSERS.has(before) && isCloser(after)) {
    const slot = emptySlot(cursor.peek(-2).kind, cursor.peek(1).kind);
    return slot ?? new Unreadable('emptyBrackets');
  }
  const slot = emptySlot(before, after);
  if (slot) return slot;

  const signBefore = SHOWN_SIGNS.get(before);
  if (signBefore) return new Unreadable('missingAfter', {symbol: signBefore});
  const signAfter = SHOWN_SIGNS.get(after);
  if (before === '|') return new Unreadable('emptyBars');
  if (signAfter) return new Unreadable('missingBefore', {symbol: signAfter});
  if (after === '^') return new Unreadable('misplaced');
  if (CLOSERS.has(before) && !after) return new Unreadable('unclosed');
  return new Unreadable(
    !before && isCloser(after) ? 'unopened' : 'missingPart',
  );
}

/** Why a bracket does not close where it has to. */
export function missingCloser(cursor: Cursor): Unreadable {
  const isComma = cursor.ahead.kind === ',';
  return new Unreadable(isComma ? 'misplacedComma' : 'unclosed');
}

import {moveToSlot, shapeBeingFinished, stepOut} from './caret';
import {isKey, PHRASE_KEYS, PHRASE_SYMBOLS, type Key} from './keys';
import {pressKey, type Edit} from './press';
import {
  aroundCaret,
  enclosure,
  hasOpenParenthesis,
  isDigit,
  isLetter,
  isShape,
  isSignedNumber,
  withAroundCaret,
  withoutOuterParentheses,
} from './rows';
import type {Entry} from './types';

export const ARROW_KEYS: Record<string, Key> = {
  ArrowLeft: 'left',
  ArrowRight: 'right',
  ArrowUp: 'up',
  ArrowDown: 'down',
};

const CHARACTER_KEYS: Record<string, Key> = {
  '/': 'fraction',
  '^': 'exponent',
  '√': 'root',
  '*': 'times',
  '×': 'times',
  '·': 'times',
  '−': '-',
  '–': '-',
  '≤': '<=',
  '≥': '>=',
  '[': '(',
  ']': ')',
};

const SUPERSCRIPTS: Record<string, string> = {'²': '^(2)', '³': '^(3)'};

/** Runs of characters that turn into one key as the last of them is typed. */
const SPELLINGS = new Map<string, Key>([
  ['sqrt', 'root'],
  ['or', 'or'],
  ['and', 'and'],
  ['<=', '<='],
  ['>=', '>='],
  ['norealsolution', 'no-solution'],
  ...PHRASE_KEYS.map(key => [key.replaceAll('-', ''), key] as const),
]);

/** In a line of text, `x^2+3` and `1/2x` leave their shape without an arrow. */
function endsShape(entry: Entry, character: string): boolean {
  const shape = shapeBeingFinished(entry);
  const awaitsOperand = shape?.slot.at(-1) === '-';
  if (!shape || awaitsOperand || hasOpenParenthesis(shape.slot)) {
    return false;
  }
  if (isLetter(character) || character === '(') {
    const isGroup = shape.slot.at(-1) === ')';
    return shape.kind !== 'root' && (isGroup || isSignedNumber(shape.slot));
  }
  return !/[\d.^]/.test(character);
}

/** The shape groups its slot, so parentheses typed around the slot go. */
function finishShape(entry: Entry): Entry {
  const slot = withoutOuterParentheses(aroundCaret(entry).before);
  return stepOut(withAroundCaret(entry, slot, []), 'end');
}

/** A denominator stays open, since `1/(x + 1)` may go on with `^2`. */
function finishClosedShape(entry: Entry): Entry {
  const shape = shapeBeingFinished(entry);
  const isClosed =
    shape &&
    shape.kind !== 'fraction' &&
    withoutOuterParentheses(shape.slot) !== shape.slot;
  return isClosed ? finishShape(entry) : entry;
}

function completeSpelling(entry: Entry, character: string): Edit | undefined {
  const {before, after} = aroundCaret(entry);
  const firstSymbol = before.map(isShape).lastIndexOf(true) + 1;
  for (let start = firstSymbol; start < before.length; start++) {
    const spelling = before.slice(start).join('') + character;
    const key = SPELLINGS.get(spelling.toLowerCase());
    if (key) {
      const unspelled = withAroundCaret(entry, before.slice(0, start), after);
      return pressKey(unspelled, key);
    }
  }
  return undefined;
}

function isAboveEmptyDenominator(entry: Entry): boolean {
  const inside = enclosure(entry);
  return inside?.slot === 0 && inside.shape.slots[1]?.length === 0;
}

function typeCharacter(entry: Entry, character: string, last: string): Edit {
  if (endsShape(entry, character)) {
    return typeCharacter(finishShape(entry), character, last);
  }
  const key = CHARACTER_KEYS[character] ?? character;
  const previous = aroundCaret(entry).before.at(-1);
  // "infinitely many solutions" is complete before its last word.
  const trailsPhrase =
    isLetter(key) && PHRASE_SYMBOLS.some(phrase => phrase === previous);
  if (!isKey(key) || trailsPhrase) {
    return {entry};
  }
  if (last === ' ' && isDigit(key) && isDigit(previous)) {
    const mixed = pressKey(entry, 'mixed');
    return mixed.refusal ? mixed : pressKey(mixed.entry, key);
  }
  if (key === 'fraction' && isAboveEmptyDenominator(entry)) {
    return {entry: moveToSlot(entry, 1, 'end')};
  }
  const edit = completeSpelling(entry, character) ?? pressKey(entry, key);
  return key === ')' ? {...edit, entry: finishClosedShape(edit.entry)} : edit;
}

/**
 * Enters what was typed or pasted on a hardware keyboard. `last` is the
 * character typed before it, since the space in `2 1/2` leaves no mark.
 */
export function typeText(entry: Entry, text: string, last = ''): Edit {
  const characters = [...text].flatMap(one => [...(SUPERSCRIPTS[one] ?? one)]);
  return characters.reduce<Edit>(
    (edit, character, index) =>
      edit.refusal
        ? edit
        : typeCharacter(edit.entry, character, characters[index - 1] ?? last),
    {entry},
  );
}

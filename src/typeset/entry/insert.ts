import {moveLeft, shapeBeingFinished, stepIn, stepOut} from './caret';
import {JOINING_WORDS, PHRASE_SYMBOLS, RELATION_SYMBOLS} from './keys';
import {
  aroundCaret,
  hasOpenParenthesis,
  isShape,
  isSignedNumber,
  withAroundCaret,
  withoutOuterParentheses,
} from './rows';
import type {Atom, Entry, Row, Shape} from './types';

/** These part whole expressions, so they never belong inside a shape. */
const SEPARATORS = new Set<Atom>([
  ...RELATION_SYMBOLS,
  ...JOINING_WORDS,
  ...PHRASE_SYMBOLS,
  ...',;',
]);

const TERM_BREAKS = new Set<Atom>([...SEPARATORS, ...'+-±×÷(']);

/** Whether the climber has plainly finished the shape and forgot the arrow. */
function belongsOutside(entry: Entry, symbol: string): boolean {
  if (SEPARATORS.has(symbol)) {
    return entry.caret.within.length > 0;
  }
  const shape = shapeBeingFinished(entry);
  if (!shape) {
    return false;
  }
  if (symbol === ')') {
    return !hasOpenParenthesis(shape.slot);
  }
  const startsTerm = symbol === '+' || symbol === '-';
  return startsTerm && shape.kind === 'exponent' && isSignedNumber(shape.slot);
}

export function insertSymbol(entry: Entry, symbol: string): Entry {
  if (belongsOutside(entry, symbol)) {
    return insertSymbol(stepOut(entry, 'end'), symbol);
  }
  const {before, after} = aroundCaret(entry);
  return withAroundCaret(entry, [...before, symbol], after);
}

export function insertEmptyShape(entry: Entry, kind: Shape['kind']): Entry {
  const {before, after} = aroundCaret(entry);
  const shape = {kind, slots: kind === 'fraction' ? [[], []] : [[]]};
  return stepIn(withAroundCaret(entry, before, [shape, ...after]), 0, 'start');
}

/** Right after an exponent it goes back in: two in a row would read as one. */
export function insertExponent(entry: Entry): Entry {
  const previous = aroundCaret(entry).before.at(-1);
  return isShape(previous) && previous.kind === 'exponent'
    ? moveLeft(entry)
    : insertEmptyShape(entry, 'exponent');
}

/** Where the last term of a row starts: in `1 + 2(x − 3)`, at the 2. */
function lastTermStart(row: Row): number {
  const openGroups: {opener: Atom; termStart: number}[] = [];
  let termStart = 0;
  row.forEach((atom, index) => {
    const closesBars =
      atom === '|' && openGroups.at(-1)?.opener === '|' && termStart < index;
    if (atom === ')' || closesBars) {
      termStart = openGroups.pop()?.termStart ?? 0;
    } else if (atom === '(' || atom === '|') {
      openGroups.push({opener: atom, termStart});
      termStart = index + 1;
    } else if (TERM_BREAKS.has(atom)) {
      termStart = index + 1;
    }
  });
  return termStart;
}

/** The term before the caret, if there is one, becomes the numerator. */
export function insertFraction(entry: Entry): Entry {
  const {before, after} = aroundCaret(entry);
  const start = lastTermStart(before);
  const top = withoutOuterParentheses(before.slice(start));
  const fraction: Shape = {kind: 'fraction', slots: [top, []]};
  const kept = before.slice(0, start);
  const placed = withAroundCaret(entry, kept, [fraction, ...after]);
  return stepIn(placed, top.length > 0 ? 1 : 0, 'start');
}

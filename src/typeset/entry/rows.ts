import type {Atom, Caret, Entry, Row, Shape} from './types';

export const EMPTY_ENTRY: Entry = {row: [], caret: {within: [], offset: 0}};

export function isShape(atom: Atom | undefined): atom is Shape {
  return typeof atom === 'object';
}

export function isDigit(atom: Atom | undefined): boolean {
  return typeof atom === 'string' && /^\d$/.test(atom);
}

export function isLetter(atom: Atom | undefined): boolean {
  return typeof atom === 'string' && /^[a-z]$/i.test(atom);
}

export function isWholeNumber(row: Row): boolean {
  return row.length > 0 && row.every(isDigit);
}

export function isSignedNumber(row: Row): boolean {
  return isWholeNumber(row[0] === '-' ? row.slice(1) : row);
}

export function hasOpenParenthesis(row: Row): boolean {
  const count = (symbol: string) => row.filter(atom => atom === symbol).length;
  return count('(') > count(')');
}

/** `(x + 1)` gives `x + 1`. `(x + 1)(x + 2)` is given back as it is. */
export function withoutOuterParentheses(row: Row): Row {
  const inner = row.slice(1, -1);
  const isOneGroup =
    row[0] === '(' &&
    row.at(-1) === ')' &&
    !hasOpenParenthesis(row) &&
    inner.every((_, index) => hasOpenParenthesis(row.slice(0, index + 2)));
  return isOneGroup ? inner : row;
}

export function atomCount(row: Row): number {
  const slots = row.filter(isShape).flatMap(shape => shape.slots);
  return slots.reduce((sum, slot) => sum + atomCount(slot), row.length);
}

export function shapeDepth(row: Row): number {
  const slots = row.filter(isShape).flatMap(shape => shape.slots);
  return Math.max(0, ...slots.map(slot => 1 + shapeDepth(slot)));
}

function rowAt(row: Row, within: Caret['within']): Row {
  return within.reduce((outer, {atom, slot}) => {
    const shape = outer[atom];
    return isShape(shape) ? (shape.slots[slot] ?? []) : [];
  }, row);
}

function withRowAt(row: Row, within: Caret['within'], inner: Row): Row {
  const [place, ...deeper] = within;
  if (!place) {
    return inner;
  }
  return row.map((atom, index) => {
    if (index !== place.atom || !isShape(atom)) {
      return atom;
    }
    const slots = atom.slots.map((slot, slotIndex) =>
      slotIndex === place.slot ? withRowAt(slot, deeper, inner) : slot,
    );
    return {...atom, slots};
  });
}

/** The caret's own row, cut at the caret. */
export function aroundCaret({row, caret}: Entry): {before: Row; after: Row} {
  const inner = rowAt(row, caret.within);
  return {
    before: inner.slice(0, caret.offset),
    after: inner.slice(caret.offset),
  };
}

/** Rewrites the caret's own row, with the caret between the two parts. */
export function withAroundCaret(entry: Entry, before: Row, after: Row): Entry {
  const {within} = entry.caret;
  return {
    row: withRowAt(entry.row, within, [...before, ...after]),
    caret: {within, offset: before.length},
  };
}

/** The innermost shape around the caret, and the slot that the caret is in. */
export function enclosure({row, caret}: Entry) {
  const place = caret.within.at(-1);
  const shape = place && rowAt(row, caret.within.slice(0, -1))[place.atom];
  return place && isShape(shape) ? {shape, slot: place.slot} : undefined;
}

/** A fraction has two slots, top first; an exponent or a root has one. */
export interface Shape {
  kind: 'fraction' | 'exponent' | 'root';
  slots: Row[];
}

/** A symbol is one key's notation: `7`, `x`, `<=`, `or`, `no solution`. */
export type Atom = string | Shape;

export type Row = Atom[];

export interface Caret {
  /** The shapes that the caret is inside, outermost first. */
  within: {atom: number; slot: number}[];
  /** How many atoms of that row stand before the caret. */
  offset: number;
}

/** Math being typed. Unlike a line, it may be unfinished. */
export interface Entry {
  row: Row;
  caret: Caret;
}

export const EXTRA_KEYS = [
  '<',
  '<=',
  '>',
  '>=',
  ',',
  '±',
  'or',
  'times',
  'times-ten',
  'no-solution',
  'all-real-numbers',
  'infinitely-many',
  'undefined',
] as const;

/** The keys that a skill can put on the keypad's amber row. */
export type ExtraKey = (typeof EXTRA_KEYS)[number];

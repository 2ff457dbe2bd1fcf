import type {Phrase} from '../../algebra/syntax/tree';

export type Word = Phrase['phrase'] | 'or' | 'and';

export type Fence = 'group' | 'abs' | 'argument' | 'pair';

/**
 * Math as it appears, from left to right. A finished line and a half-typed
 * entry both become marks, and layout, TeX, speech and plain text read those.
 */
export type Mark =
  | {kind: 'number'; text: string}
  | {kind: 'letter'; text: string}
  /** The printed character: `−`, `≤`, or a parenthesis without a partner. */
  | {kind: 'sign'; text: string}
  | {kind: 'word'; word: Word}
  | {kind: 'blank'}
  | {kind: 'fraction'; top: Mark[]; bottom: Mark[]; isMixedPart?: boolean}
  /** These two attach to the mark before them. */
  | {kind: 'exponent'; inner: Mark[]}
  | {kind: 'subscript'; inner: Mark[]}
  | {kind: 'root'; index: 2 | 3; inner: Mark[]}
  | {kind: 'fence'; fence: Fence; inner: Mark[]}
  | {kind: 'caret'}
  /** The slot that the caret is in. */
  | {kind: 'active'; inner: Mark[]};

export type MarkOf<Kind extends Mark['kind']> = Extract<Mark, {kind: Kind}>;

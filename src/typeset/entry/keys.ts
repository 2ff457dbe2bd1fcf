import {say, t, type Message} from '../../i18n';
import type keypadWords from '../../i18n/locales/en/keypad.json';

/** A digit, a letter, or one of the names in `NAMED_KEYS`. */
export type Key = string;

interface NamedKey {
  word: keyof typeof keypadWords.keys;
  /** What the key types, where that is not its own name. */
  symbol?: string;
  /** Its face is its words, which take the room of two keys. */
  isPhrase?: boolean;
}

const NAMED_KEYS: Record<Key, NamedKey> = {
  '+': {word: 'plus'},
  '-': {word: 'minus'},
  '±': {word: 'plusOrMinus'},
  times: {word: 'times', symbol: '×'},
  '÷': {word: 'dividedBy'},
  '.': {word: 'point'},
  '%': {word: 'percent'},
  '(': {word: 'open'},
  ')': {word: 'close'},
  '|': {word: 'bar'},
  '=': {word: 'equals'},
  '≠': {word: 'notEqual'},
  '<': {word: 'less'},
  '<=': {word: 'atMost'},
  '>': {word: 'greater'},
  '>=': {word: 'atLeast'},
  ',': {word: 'comma'},
  ';': {word: 'nextEquation'},
  or: {word: 'or'},
  and: {word: 'and'},
  'no-solution': {word: 'noSolution', symbol: 'no solution', isPhrase: true},
  'all-real-numbers': {
    word: 'allRealNumbers',
    symbol: 'all real numbers',
    isPhrase: true,
  },
  'infinitely-many': {
    word: 'infinitelyMany',
    symbol: 'infinitely many',
    isPhrase: true,
  },
  undefined: {word: 'undefined', isPhrase: true},
  fraction: {word: 'fraction'},
  mixed: {word: 'mixed'},
  exponent: {word: 'exponent'},
  root: {word: 'root'},
  'times-ten': {word: 'timesTen'},
  left: {word: 'left'},
  right: {word: 'right'},
  delete: {word: 'delete'},
};

export const RELATION_SYMBOLS = ['=', '≠', '<', '<=', '>', '>='];
export const JOINING_WORDS = ['or', 'and'];
export const PHRASE_KEYS = Object.keys(NAMED_KEYS).filter(isPhraseKey);
export const PHRASE_SYMBOLS = PHRASE_KEYS.map(symbolOf);

export function symbolOf(key: Key): string {
  return NAMED_KEYS[key]?.symbol ?? key;
}

export function isPhraseKey(key: Key): boolean {
  return NAMED_KEYS[key]?.isPhrase ?? false;
}

export function isKey(text: string): boolean {
  return /^[a-z\d]$/i.test(text) || Object.hasOwn(NAMED_KEYS, text);
}

/** What a screen reader calls the key. */
export function keyLabel(key: Key): string {
  const named = NAMED_KEYS[key];
  if (named) {
    return t(`keypad.keys.${named.word}`);
  }
  const capital: Message = {key: 'keypad.capital', values: {letter: key}};
  return /[A-Z]/.test(key) ? say(capital) : key;
}

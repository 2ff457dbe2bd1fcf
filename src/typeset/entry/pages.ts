import {KEYPAD_COLUMNS} from '../../config/entry';
import {t} from '../../i18n';
import {isPhraseKey, keyLabel, type Key} from './keys';

export type PageName = 'numbers' | 'symbols' | 'letters' | 'capitals';

/** A place on the keypad: a key that edits, or one that turns the page. */
export type Cell = Key | {turnTo: PageName};

/** What a problem adds to the keypad. */
export interface KeySet {
  letters: readonly string[];
  extraKeys: readonly Key[];
}

const TO_NUMBERS: Cell = {turnTo: 'numbers'};
const TO_SYMBOLS: Cell = {turnTo: 'symbols'};
const TO_LETTERS: Cell = {turnTo: 'letters'};
const TO_CAPITALS: Cell = {turnTo: 'capitals'};

/** They fill an amber row that has room, and serve a climber's own lines. */
const SPARE_KEYS = ['mixed', 'times', '÷'];

const SYMBOL_ROWS: Cell[][] = [
  ['no-solution', 'all-real-numbers', 'infinitely-many'],
  ['undefined', 'or', 'and', ',', 'delete'],
  ['<', '<=', '>', '>=', '≠', '±'],
  ['|', 'mixed', 'times-ten', '%', 'times', '÷'],
  ['left', 'right', TO_NUMBERS, TO_LETTERS, ';', '='],
];

function letterRows(alphabet: string, otherCase: Cell): Cell[][] {
  return [
    [...alphabet.slice(0, 6)],
    [...alphabet.slice(6, 11), 'delete'],
    [...alphabet.slice(11, 17)],
    [...alphabet.slice(17, 23)],
    [otherCase, TO_SYMBOLS, TO_NUMBERS, ...alphabet.slice(23)],
  ];
}

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

const FIXED_PAGES = {
  symbols: SYMBOL_ROWS,
  letters: letterRows(ALPHABET, TO_CAPITALS),
  capitals: letterRows(ALPHABET.toUpperCase(), TO_LETTERS),
};

/** How many columns a cell takes. */
export function cellSpan(cell: Cell): number {
  return typeof cell === 'string' && isPhraseKey(cell) ? 2 : 1;
}

export function cellLabel(cell: Cell): string {
  return typeof cell === 'string'
    ? keyLabel(cell)
    : t(`keypad.pages.${cell.turnTo}.label`);
}

function rowSpan(keys: readonly Key[]): number {
  return keys.reduce((sum, key) => sum + cellSpan(key), 0);
}

/**
 * The problem's own keys, above the numbers. The first row leaves a column
 * for the key that puts the keypad away; what does not fit starts a second.
 */
export function amberRows({letters, extraKeys}: KeySet): Key[][] {
  const own = [...new Set([...letters.slice(1), ...extraKeys])];
  const spare = SPARE_KEYS.filter(key => !own.includes(key));
  const room = Math.max(0, SPARE_KEYS.length - rowSpan(own));
  const rows: Key[][] = [];
  for (const key of [...own, ...spare.slice(0, room)]) {
    const row = rows.at(-1);
    const columns = rows.length === 1 ? KEYPAD_COLUMNS - 1 : KEYPAD_COLUMNS;
    if (row && rowSpan([...row, key]) <= columns) {
      row.push(key);
    } else {
      rows.push([key]);
    }
  }
  return rows;
}

/** The amber keys, if they are narrow and fill a column of this many places. */
export function amberColumn(keySet: KeySet, places: number): Key[] | undefined {
  const keys = amberRows(keySet).flat();
  const fits = keys.length === places && !keys.some(isPhraseKey);
  return fits ? keys : undefined;
}

/** A page's grid. That of the numbers stands below the amber rows. */
export function pageRows(page: PageName, {letters}: KeySet): Cell[][] {
  if (page !== 'numbers') {
    return FIXED_PAGES[page];
  }
  return [
    [letters[0] ?? 'x', 'fraction', '7', '8', '9', 'delete'],
    ['exponent', 'root', '4', '5', '6', '+'],
    ['(', ')', '1', '2', '3', '-'],
    ['left', 'right', TO_SYMBOLS, '0', '.', '='],
  ];
}

import {MAX_ENTRY_ATOMS, MAX_ENTRY_DEPTH} from '../../config/entry';
import type {Message} from '../../i18n';
import {moveLeft, moveRight, moveToSlot} from './caret';
import {eraseBackward} from './erase';
import {
  insertEmptyShape,
  insertExponent,
  insertFraction,
  insertSymbol,
} from './insert';
import {symbolOf, type Key} from './keys';
import {atomCount, shapeDepth} from './rows';
import type {Entry} from './types';

/** A key that would pass a limit leaves the entry as it was, and says why. */
export interface Edit {
  entry: Entry;
  refusal?: Message;
}

export type Editor = (entry: Entry) => Edit;

const COMMANDS: Record<Key, (entry: Entry) => Entry> = {
  left: moveLeft,
  right: moveRight,
  up: entry => moveToSlot(entry, 0, 'end'),
  down: entry => moveToSlot(entry, 1, 'end'),
  delete: eraseBackward,
  fraction: insertFraction,
  mixed: entry => insertEmptyShape(entry, 'fraction'),
  root: entry => insertEmptyShape(entry, 'root'),
  exponent: insertExponent,
  'times-ten': entry => insertExponent([...'×10'].reduce(insertSymbol, entry)),
};

function passedLimit({row}: Entry): Message | undefined {
  if (atomCount(row) > MAX_ENTRY_ATOMS) {
    return {key: 'keypad.tooLong', values: {limit: MAX_ENTRY_ATOMS}};
  }
  if (shapeDepth(row) > MAX_ENTRY_DEPTH) {
    return {key: 'keypad.tooDeep', values: {limit: MAX_ENTRY_DEPTH}};
  }
  return undefined;
}

export function pressKey(entry: Entry, key: Key): Edit {
  const edited = COMMANDS[key]?.(entry) ?? insertSymbol(entry, symbolOf(key));
  const refusal = passedLimit(edited);
  return refusal ? {entry, refusal} : {entry: edited};
}

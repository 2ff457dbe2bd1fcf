import {moveLeft, stepOut} from './caret';
import {aroundCaret, enclosure, isShape, withAroundCaret} from './rows';
import type {Entry} from './types';

/** Takes away the shape around the caret and keeps what was typed in it. */
function dissolveShape(entry: Entry): Entry {
  const inside = enclosure(entry);
  if (!inside) {
    return entry;
  }
  const {slots} = inside.shape;
  // Without its bar, one half would read as twelve.
  if (slots.filter(slot => slot.length > 0).length > 1) {
    return moveLeft(entry);
  }
  const outside = stepOut(entry, 'start');
  const {before, after} = aroundCaret(outside);
  return withAroundCaret(
    outside,
    [...before, ...slots.slice(0, inside.slot).flat()],
    [...slots.slice(inside.slot).flat(), ...after.slice(1)],
  );
}

export function eraseBackward(entry: Entry): Entry {
  const {before, after} = aroundCaret(entry);
  if (before.length === 0) {
    return dissolveShape(entry);
  }
  return isShape(before.at(-1))
    ? eraseBackward(moveLeft(entry))
    : withAroundCaret(entry, before.slice(0, -1), after);
}

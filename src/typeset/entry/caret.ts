import {aroundCaret, enclosure, isShape} from './rows';
import type {Entry} from './types';

type End = 'start' | 'end';

/** Puts the caret just outside the shape that it is in. */
export function stepOut(entry: Entry, side: End): Entry {
  const place = entry.caret.within.at(-1);
  if (!place) {
    return entry;
  }
  const within = entry.caret.within.slice(0, -1);
  const offset = side === 'start' ? place.atom : place.atom + 1;
  return {...entry, caret: {within, offset}};
}

/** Puts the caret into a slot of the shape that stands right after it. */
export function stepIn(entry: Entry, slot: number, end: End): Entry {
  const [shape] = aroundCaret(entry).after;
  if (!isShape(shape)) {
    return entry;
  }
  const within = [...entry.caret.within, {atom: entry.caret.offset, slot}];
  const offset = end === 'start' ? 0 : (shape.slots[slot]?.length ?? 0);
  return {...entry, caret: {within, offset}};
}

/** Goes to another slot of the same shape, if it has that slot. */
export function moveToSlot(entry: Entry, slot: number, end: End): Entry {
  const hasSlot = enclosure(entry)?.shape.slots[slot] !== undefined;
  return hasSlot ? stepIn(stepOut(entry, 'start'), slot, end) : entry;
}

function shift(entry: Entry, by: number): Entry {
  return {...entry, caret: {...entry.caret, offset: entry.caret.offset + by}};
}

export function moveLeft(entry: Entry): Entry {
  const previous = aroundCaret(entry).before.at(-1);
  if (isShape(previous)) {
    return stepIn(shift(entry, -1), previous.slots.length - 1, 'end');
  }
  if (previous) {
    return shift(entry, -1);
  }
  const slot = enclosure(entry)?.slot ?? 0;
  return slot > 0
    ? moveToSlot(entry, slot - 1, 'end')
    : stepOut(entry, 'start');
}

export function moveRight(entry: Entry): Entry {
  const [next] = aroundCaret(entry).after;
  if (next) {
    return isShape(next) ? stepIn(entry, 0, 'start') : shift(entry, 1);
  }
  const inside = enclosure(entry);
  return inside && inside.slot < inside.shape.slots.length - 1
    ? moveToSlot(entry, inside.slot + 1, 'start')
    : stepOut(entry, 'end');
}

/** The shape that the caret is at the very end of, with its last slot. */
export function shapeBeingFinished(entry: Entry) {
  const inside = enclosure(entry);
  const {before, after} = aroundCaret(entry);
  const isAtEnd =
    inside && inside.slot === inside.shape.slots.length - 1 && !after.length;
  return isAtEnd && before.length > 0
    ? {kind: inside.shape.kind, slot: before}
    : undefined;
}

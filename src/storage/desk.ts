import {FINAL_TEST} from '../climb/sets/tests';
import type {Climb} from '../climb/types';
import type {Mode} from '../climb/work/types';
import {LEGS} from '../course/route';
import {tableOf} from './climbs';
import {climberKeys} from './keys';
import type {Change, Records} from './records';
import {MODES} from './schemas/basics';
import {padCover, problemDraft} from './schemas/desk';
import {stroke as strokeSchema} from './schemas/drawing';
import type {Desk, DeskSlot, Pad, ProblemDraft} from './types';

/** Each climber has a draft and a scratchpad in each slot. */
export interface Seat {
  climberId: string;
  slot: DeskSlot;
}

const testSlot = (legIndex: number): DeskSlot => `test-${legIndex}`;

const SLOTS: DeskSlot[] = [
  ...MODES.filter(mode => mode !== 'test'),
  ...[FINAL_TEST, ...LEGS.map(leg => leg.index)].map(testSlot),
];

export function slotOf(climb: Climb | undefined, mode: Mode): DeskSlot {
  return mode === 'test' ? testSlot(climb?.test?.legIndex ?? FINAL_TEST) : mode;
}

function strokeKeys({climberId}: Seat, problemId: string, length: number) {
  const keys = climberKeys(climberId);
  return Array.from({length}, (_, index) => keys.stroke(problemId, index));
}

export function saveDraft(records: Records, seat: Seat, draft: ProblemDraft) {
  records.write([[climberKeys(seat.climberId).draft(seat.slot), draft]]);
}

/** Writes only the strokes that differ, so one more costs the same on any pad. */
export function savePad(records: Records, seat: Seat, pad: Pad, before?: Pad) {
  const keys = climberKeys(seat.climberId);
  const {problemId, strokes} = pad;
  const isSamePad = before?.problemId === problemId;
  const changes: Change[] = [];
  strokes.forEach((stroke, index) => {
    if (!isSamePad || stroke !== before.strokes[index]) {
      changes.push([keys.stroke(problemId, index), stroke]);
    }
  });
  changes.push([keys.pad(seat.slot), {problemId, strokeCount: strokes.length}]);
  records.write(changes);

  const keptCount = isSamePad ? strokes.length : 0;
  if (before && before.strokes.length > keptCount) {
    const used = strokeKeys(seat, before.problemId, before.strokes.length);
    records.remove(used.slice(keptCount));
  }
}

async function loadPad(
  records: Records,
  seat: Seat,
  {problemId, strokeCount}: {problemId: string; strokeCount: number},
): Promise<Pad> {
  const keys = strokeKeys(seat, problemId, strokeCount);
  const take = await records.read(keys);
  const strokes = keys.flatMap(key => take(key, strokeSchema) ?? []);
  if (strokes.length < strokeCount) {
    // Close the gap that a damaged stroke has left in the numbering.
    savePad(records, seat, {problemId, strokes});
    records.remove(keys.slice(strokes.length));
  }
  return {problemId, strokes};
}

export async function loadDesk(
  records: Records,
  climberId: string,
): Promise<Desk> {
  const keys = climberKeys(climberId);
  const take = await records.read([
    ...SLOTS.map(keys.draft),
    ...SLOTS.map(keys.pad),
  ]);
  const drafts = tableOf(SLOTS, slot => take(keys.draft(slot), problemDraft));
  const pads: Desk['pads'] = {};
  for (const slot of SLOTS) {
    const cover = take(keys.pad(slot), padCover);
    if (cover) {
      pads[slot] = await loadPad(records, {climberId, slot}, cover);
    }
  }
  return {drafts, pads};
}

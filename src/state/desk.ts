import type {Stroke} from '../drawing/types';
import {saveDraft, savePad, slotOf, type Seat} from '../storage/desk';
import type {Desk, Draft} from '../storage/types';
import {selectDraft, selectProblem} from './selectors';
import type {Kit} from './types';

/** These leave the climb as it is, so only their own subscribers render. */
export function deskActions(kit: Kit) {
  function changeDesk(
    change: (seat: Seat, problemId: string) => Partial<Desk>,
  ) {
    const state = kit.get();
    const problem = selectProblem(state);
    if (state.climb && problem) {
      const seat = {
        climberId: state.climb.climber.id,
        slot: slotOf(state.climb, state.mode),
      };
      kit.set(change(seat, problem.id));
    }
  }

  function readDraft(): Draft {
    return selectDraft(kit.get());
  }

  return {
    readDraft,

    readProblem: () => selectProblem(kit.get()),

    updateDraft: (change: Draft) =>
      changeDesk((seat, problemId) => {
        const saved = {problemId, draft: {...readDraft(), ...change}};
        saveDraft(kit.records, seat, saved);
        return {drafts: {...kit.get().drafts, [seat.slot]: saved}};
      }),

    /** A stroke that is the same object as before is not written again. */
    setStrokes: (strokes: Stroke[]) =>
      changeDesk((seat, problemId) => {
        const {pads} = kit.get();
        const pad = {problemId, strokes};
        savePad(kit.records, seat, pad, pads[seat.slot]);
        return {pads: {...pads, [seat.slot]: pad}};
      }),
  };
}

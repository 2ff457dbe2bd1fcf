import type {Stroke} from '../drawing/types';
import {saveDraft, savePad, slotOf, type Seat} from '../storage/desk';
import type {Desk, Draft} from '../storage/types';
import {selectDraft, selectProblem} from './selectors';
import type {StoreContext} from './types';

/** These leave the climb as it is, so only their own subscribers render. */
export function deskActions(context: StoreContext) {
  function changeDesk(
    change: (seat: Seat, problemId: string) => Partial<Desk>,
  ) {
    const state = context.get();
    const problem = selectProblem(state);
    if (state.climb && problem) {
      const seat = {
        climberId: state.climb.climber.id,
        slot: slotOf(state.climb, state.mode),
      };
      context.set(change(seat, problem.id));
    }
  }

  function readDraft(): Draft {
    return selectDraft(context.get());
  }

  return {
    readDraft,

    readProblem: () => selectProblem(context.get()),

    updateDraft: (change: Draft) =>
      changeDesk((seat, problemId) => {
        const saved = {problemId, draft: {...readDraft(), ...change}};
        saveDraft(context.records, seat, saved);
        return {drafts: {...context.get().drafts, [seat.slot]: saved}};
      }),

    /** A stroke that is the same object as before is not written again. */
    setStrokes: (strokes: Stroke[]) =>
      changeDesk((seat, problemId) => {
        const {pads} = context.get();
        const pad = {problemId, strokes};
        savePad(context.records, seat, pad, pads[seat.slot]);
        return {pads: {...pads, [seat.slot]: pad}};
      }),
  };
}

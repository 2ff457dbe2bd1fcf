import {problemIn} from '../climb/problems';
import type {OpenProblem} from '../climb/types';
import type {Stroke} from '../drawing/types';
import {slotOf} from '../storage/desk';
import type {Draft} from '../storage/types';
import type {AppState} from './types';

const NO_DRAFT: Draft = {};
const NO_STROKES: Stroke[] = [];

export function selectProblem(state: AppState): OpenProblem | undefined {
  return state.climb && problemIn(state.climb, state.mode, state.isUnlocked);
}

export function selectDraft(state: AppState): Draft {
  const saved = state.drafts[slotOf(state.climb, state.mode)];
  return saved && saved.problemId === selectProblem(state)?.id
    ? saved.draft
    : NO_DRAFT;
}

export function selectStrokes(state: AppState): Stroke[] {
  const pad = state.pads[slotOf(state.climb, state.mode)];
  return pad && pad.problemId === selectProblem(state)?.id
    ? pad.strokes
    : NO_STROKES;
}

import type {OpenProblem} from '../climb/types';
import type {Stroke} from '../drawing/types';
import {selectDraft, selectProblem, selectStrokes} from '../state/selectors';
import type {Draft} from '../storage/types';
import {useAppStore} from './useAppStore';

export function useProblem(): OpenProblem | undefined {
  return useAppStore(selectProblem);
}

export function useDraft<Slice>(selector: (draft: Draft) => Slice): Slice {
  return useAppStore(state => selector(selectDraft(state)));
}

export function useStrokes(): Stroke[] {
  return useAppStore(selectStrokes);
}

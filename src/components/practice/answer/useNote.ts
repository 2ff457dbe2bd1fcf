import {testAhead} from '../../../climb/sets/tests';
import type {OpenProblem} from '../../../climb/types';
import {useAppStore} from '../../../hooks/useAppStore';
import type {Sentence} from '../../../i18n';
import type {Mark, PracticeView} from '../controls/view';
import {noteFor} from './notes';

export interface Note {
  sentence: Sentence;
  /** For a choice or a drawing, which has no field to carry its verdict. */
  verdict?: Mark;
}

export function useNote(
  open: OpenProblem,
  view: PracticeView,
): Note | undefined {
  const nextTest = useAppStore(({climb, isUnlocked}) =>
    climb && !climb.certificate
      ? testAhead(climb.standing, isUnlocked)
      : undefined,
  );
  const {problem, status} = open.work;
  const sentence = noteFor(open, view, nextTest);
  const isGraded = status === 'correct' || status === 'wrong';
  if (isGraded && problem.expected.kind !== 'typed') {
    return {sentence, verdict: status};
  }
  return sentence ? {sentence} : undefined;
}

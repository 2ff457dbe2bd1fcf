import type {Work} from '../../../climb/work/types';
import type {Problem, Response} from '../../../course/problem';
import {isBlankDrawing} from '../../../drawing/drawings';
import type {SoundName} from '../../../services';
import type {Draft} from '../../../storage/types';
import {entryToNotation} from '../../../typeset/entry/notation';
import type {PracticeView} from './view';

/** What Check would hand in, if the climber has given anything yet. */
export function responseFrom(
  {expected: {kind}}: Problem,
  {answer, choiceIndex, drawing}: Draft,
): Response | undefined {
  switch (kind) {
    case 'typed':
      return answer?.row.length
        ? {kind, text: entryToNotation(answer)}
        : undefined;
    case 'choice':
      return choiceIndex === undefined ? undefined : {kind, index: choiceIndex};
    case 'drawn':
      return drawing && !isBlankDrawing(drawing) ? {kind, drawing} : undefined;
  }
}

/** A problem opens as it was left: a wrong answer marked, a half-written line in hand. */
export function restoredView(
  work: Work | undefined,
  draft: Draft,
): PracticeView {
  const isOpen = work?.status === 'open';
  const isWriting =
    isOpen && Boolean(draft.ownLine?.row.length) && !draft.answer?.row.length;
  const missed = isOpen ? work.grade?.response : undefined;
  return {
    field: isWriting ? 'ownLine' : 'answer',
    panel: isWriting ? 'input' : undefined,
    rejections:
      missed?.kind === 'typed'
        ? {answer: {text: missed.text, mark: 'wrong'}}
        : {},
    isScratching: false,
  };
}

export function soundOf(before: Work, after: Work): SoundName | undefined {
  if (after.steps.length > before.steps.length) {
    return 'move';
  }
  if (after.hintsUsed > before.hintsUsed) {
    return 'radio';
  }
  const verdict =
    after.feedback === before.feedback ? undefined : after.feedback?.kind;
  return verdict === 'correct' || verdict === 'wrong' ? verdict : undefined;
}

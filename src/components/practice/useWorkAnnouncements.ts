import {useMemo} from 'react';
import type {OpenProblem} from '../../climb/types';
import {shownLine} from '../../climb/work/help';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {say, type Sentence} from '../../i18n';
import {speakSentence} from '../../typeset/sentence';

function latestNews({work, gainM}: OpenProblem): (Sentence | undefined)[] {
  const {feedback, problem, status} = work;
  const step = work.steps.at(-1);
  if (status === 'given-up') {
    return [say({key: 'practice.result.shown'})];
  }
  if (feedback?.kind === 'correct' || feedback?.kind === 'wrong') {
    const gain = say({key: 'practice.sky.gainSpoken', values: {meters: gainM}});
    return [
      say({key: `practice.marks.${feedback.kind}`}),
      feedback.text,
      gainM > 0 ? gain : undefined,
    ];
  }
  if (feedback) {
    return [feedback.text];
  }
  if (step) {
    return [step.label, `\`${shownLine(work, step)}\``];
  }
  return [problem.title, problem.text, problem.math && `\`${problem.math}\``];
}

/** Has a screen reader say each new problem, line and verdict. */
export function useWorkAnnouncements(open: OpenProblem): void {
  const news = useMemo(
    () => speakSentence(latestNews(open).filter(Boolean).join('. ')),
    [open],
  );
  useAnnouncement(news);
}

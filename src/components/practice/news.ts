import type {OpenProblem} from '../../climb/types';
import {shownLine} from '../../climb/work/help';
import type {Work} from '../../climb/work/types';
import {t, type Sentence} from '../../i18n';
import {speakSentence} from '../../typeset/sentence';

type News = (Sentence | undefined)[];

function lastLine(work: Work): Sentence | undefined {
  const step = work.steps.at(-1);
  const line = step ? shownLine(work, step) : work.problem.math;
  return line && `\`${line}\``;
}

function verdict({work: {feedback}, gainM}: OpenProblem): News {
  if (feedback?.kind !== 'correct' && feedback?.kind !== 'wrong') {
    return [feedback?.text];
  }
  const gain = t('practice.sky.gainSpoken', {meters: gainM});
  return [
    t(`practice.marks.${feedback.kind}`),
    feedback.text,
    gainM > 0 ? gain : undefined,
  ];
}

function newsOf(open: OpenProblem, before?: OpenProblem): News {
  const {work} = open;
  const {problem, steps, status, feedback} = work;
  if (open.id !== before?.id) {
    return [problem.title, problem.text, lastLine(work), ...verdict(open)];
  }
  if (status === 'given-up' && before.work.status === 'open') {
    return [t('practice.result.shown')];
  }
  if (feedback && feedback !== before.work.feedback) {
    return verdict(open);
  }
  if (steps.length < before.work.steps.length) {
    return [t('practice.undone'), lastLine(work)];
  }
  return steps.length > before.work.steps.length
    ? [steps.at(-1)?.label, lastLine(work)]
    : [];
}

const withFullStop = (text: string) =>
  /[.?!]$/.test(text) ? text : `${text}.`;

/** What has changed in a problem, in spoken words; empty if nothing has. */
export function speakNews(open: OpenProblem, before?: OpenProblem): string {
  return newsOf(open, before)
    .flatMap(part => (part ? [withFullStop(speakSentence(part))] : []))
    .join(' ');
}

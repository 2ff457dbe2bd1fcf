import {FINAL_TEST} from '../../../climb/sets/tests';
import type {OpenProblem} from '../../../climb/types';
import type {Feedback, Work} from '../../../climb/work/types';
import {say, t, type Sentence} from '../../../i18n';
import type {Field, PracticeView} from '../controls/view';

/** The field that each kind of feedback is about. */
const FIELD_OF: Record<Feedback['kind'], Field> = {
  correct: 'answer',
  wrong: 'answer',
  fix: 'answer',
  'refused-line': 'ownLine',
  'refused-move': 'reply',
};

function praise({grade, hintsUsed, steps, mode}: Work): Sentence | undefined {
  if (mode === 'test') {
    return undefined;
  }
  if (!grade?.isCorrect) {
    return t('practice.result.corrected');
  }
  return hintsUsed > 0
    ? t('practice.result.aided')
    : t('practice.result.unaided', {count: steps.length});
}

/** At the leg's cap, a right answer names the test that leads on, if it is open. */
function wayUp(
  {work, gainM}: OpenProblem,
  testAhead?: number,
): Sentence | undefined {
  if (gainM > 0 || work.mode !== 'practice' || testAhead === undefined) {
    return undefined;
  }
  const isFinal = testAhead === FINAL_TEST;
  return t(
    isFinal ? 'practice.result.wayToCertificate' : 'practice.result.wayUp',
  );
}

/** What the tutor says under the field in hand. */
export function noteFor(
  open: OpenProblem,
  view: PracticeView,
  testAhead?: number,
): Sentence {
  const {feedback, status, mode} = open.work;
  if (status === 'correct') {
    // A drawing's own words are praise enough.
    const isDrawn = open.work.problem.expected.kind === 'drawn';
    const said = [
      feedback?.text,
      !isDrawn && praise(open.work),
      wayUp(open, testAhead),
    ];
    return said.filter(Boolean).join(' ');
  }
  if (status === 'given-up') {
    return mode === 'test' ? '' : t('practice.result.shown');
  }
  const isMissedChoice =
    status === 'wrong' && open.work.problem.expected.kind === 'choice';
  if (isMissedChoice && !feedback?.text) {
    return t('practice.result.rightIsMarked');
  }
  if (view.keyRefusal) {
    return say(view.keyRefusal);
  }
  const isAboutField = feedback && FIELD_OF[feedback.kind] === view.field;
  return isAboutField ? (feedback.text ?? '') : '';
}

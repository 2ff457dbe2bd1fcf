import type {AnswerKey} from '../../../algebra/check/types';
import {evidenceAgainst, type Comparison} from '../../../algebra/evidence';
import {checksOut} from '../../../algebra/evidence/checksOut';
import {parse, read} from '../../../algebra/syntax/parse';
import type {Line} from '../../../algebra/syntax/tree';
import {unlessUnreadable} from '../../../algebra/syntax/unreadable';
import {letters} from '../../../algebra/syntax/walk';
import type {Problem} from '../../../course/problem';
import {mathIn} from '../../../course/prompt';
import {say, t, type Sentence} from '../../../i18n';
import {endsAtAnswer} from './replayStages';
import {givesAnswerAway} from '../veil';

/** The line on the card, where working it out is the whole problem. */
function lineInView(problem: Problem): Line | undefined {
  const [stage] = problem.stages;
  if (!stage || stage.opening || stage.givens?.length) return undefined;
  const start = parse(stage.start);
  if (problem.math === undefined && start.kind !== 'joined') return undefined;
  const isRearranged = start.kind === 'relation' && letters(start).length > 1;
  return !isRearranged && endsAtAnswer(problem, stage) ? start : undefined;
}

function isSafeToSay(problem: Problem, sentence: Sentence): boolean {
  return mathIn(sentence).every(math => {
    const reading = read(math);
    return reading.ok && !givesAnswerAway(problem, reading.line);
  });
}

/** The first fact that does not happen to hold the answer. */
export function safeEvidence(
  problem: Problem,
  comparison: Comparison,
): Sentence | undefined {
  function search() {
    for (const message of evidenceAgainst(comparison)) {
      const sentence = say(message);
      if (isSafeToSay(problem, sentence)) return sentence;
    }
    return undefined;
  }
  return unlessUnreadable(search, () => undefined);
}

function encouragement({stages}: Problem): Sentence {
  if (stages.length === 0) return t('tutor.otherwise.reading');
  const isStory = stages.some(({opening}) => opening?.kind === 'write');
  return t(`tutor.otherwise.${isStory ? 'story' : 'steps'}`);
}

/** What a wrong answer does, for when no mistake explains it. */
export function whatItDoes(
  problem: Problem,
  key: AnswerKey,
  typed: Line,
): Sentence {
  const shown = lineInView(problem);
  const found = safeEvidence(problem, {
    right: shown ?? parse(key.answer),
    typed,
    isShown: shown !== undefined,
    isFactoring: key.form === 'factored',
    isOwnLine: false,
  });
  return found ?? encouragement(problem);
}

/** A right answer, written into its equation. */
export function howItChecksOut(
  problem: Problem,
  typed: Line,
): Sentence | undefined {
  const shown = lineInView(problem);
  const message =
    shown &&
    unlessUnreadable(
      () => checksOut(shown, typed),
      () => undefined,
    );
  return message && say(message);
}

import {asMeant} from '../../algebra/check/intent';
import {parse} from '../../algebra/syntax/parse';
import {print} from '../../algebra/syntax/print';
import type {Line} from '../../algebra/syntax/tree';
import {unlessUnreadable} from '../../algebra/syntax/unreadable';
import {isExpr} from '../../algebra/syntax/walk';
import {areEquivalent, compareLines} from '../../algebra/value';
import type {Problem} from '../../course/problem';
import {say, t, type Sentence} from '../../i18n';
import type {AtOpening} from './place';
import type {Attempt} from './steps';
import {hasAnswerShape, readTypedLine} from './typedLine';
import type {WorkStep} from './types';
import {veil} from './veil';

function firstStep(problem: Problem, place: AtOpening, line: Line): WorkStep {
  const {stage, opening} = place;
  return {
    stage,
    label: opening.label,
    why: opening.why,
    note: opening.kind === 'pick' ? opening.note : undefined,
    line: print(line),
    veiled: veil(problem, {result: line}),
  };
}

/** Brings up a stage's first line. A model stays as the climber wrote it. */
export function openStage(
  problem: Problem,
  place: AtOpening,
  reply: string,
): Attempt {
  const {opening} = place;
  const start = parse(place.start);
  if (opening.kind === 'pick') return firstStep(problem, place, start);

  const reading = readTypedLine(problem, reply);
  if (!reading.ok) return {reason: say(reading.fix)};
  // `A = x(x + 3)` is as good a model of an area as `x(x + 3)`.
  const model = isExpr(start)
    ? asMeant(reading.line, start, {isRule: true})
    : reading.line;
  // Judging `x = 7` here would let answers be tried for free.
  if (hasAnswerShape(problem, model)) {
    return {reason: t('radio.model.isAnAnswer')};
  }
  const outcome = unlessUnreadable<boolean | Sentence>(
    () => compareLines(start, model),
    say,
  );
  if (typeof outcome === 'string') return {reason: outcome};
  if (outcome) return firstStep(problem, place, model);

  const slip = opening.mistakes?.find(({answer}) =>
    areEquivalent(parse(answer), model),
  );
  return {
    reason: t(slip ? `mistakes.${slip.id}` : 'radio.model.differs'),
  };
}

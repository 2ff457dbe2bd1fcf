import type {Move} from '../../algebra/moves/types';
import {applyMove, describeMove} from '../../algebra/solver';
import {print} from '../../algebra/syntax/print';
import type {Problem} from '../../course/problem';
import {say} from '../../i18n';
import {openStage} from './openStage';
import {placeOf, type AtLine} from './place';
import {addStep, type Attempt} from './steps';
import {readTypedLine} from './typedLine';
import type {Offer, Work} from './types';
import {veil} from './veil';

function applyRule(problem: Problem, place: AtLine, move: Move): Attempt {
  const {line, goal, stage} = place;
  const outcome = applyMove(line, move, goal);
  if (outcome.kind === 'refusal') return {reason: say(outcome.reason)};
  const {label, why, operation} = describeMove(line, move, goal);
  return {
    stage,
    operation,
    label: say(label),
    why: say(why),
    note: outcome.note && print(outcome.note),
    line: print(outcome.result),
    veiled: veil(problem, outcome),
  };
}

function attempt(work: Work, offer: Offer, reply = ''): Attempt | undefined {
  const {problem} = work;
  const {source, question} = offer;
  const place = placeOf(work);
  if (source.kind === 'wrong-turn') return source;
  if (source.kind === 'opening') {
    return place.kind === 'opening'
      ? openStage(problem, place, reply)
      : undefined;
  }
  if (place.kind !== 'line') return undefined;
  if (!question) return applyRule(problem, place, source.move);
  if (question.kind === 'option') {
    return applyRule(problem, place, {...source.move, option: reply});
  }
  const reading = readTypedLine(problem, reply);
  if (!reading.ok) return {reason: say(reading.fix)};
  return applyRule(problem, place, {...source.move, operand: reading.line});
}

export function makeMove(work: Work, offer: Offer, reply?: string): Work {
  // The second half of a double tap holds an offer made for the line before.
  if (offer.afterSteps !== work.steps.length) return work;
  const outcome = attempt(work, offer, reply);
  if (!outcome) return work;
  if (!('reason' in outcome)) return addStep(work, outcome);
  const {label} = offer;
  return {
    ...work,
    feedback: {kind: 'refused-move', label, text: outcome.reason},
  };
}

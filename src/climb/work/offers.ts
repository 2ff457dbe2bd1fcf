import type {Question} from '../../algebra/moves/types';
import {offerMoves, type OfferedMove} from '../../algebra/solver';
import type {Opening, Problem} from '../../course/problem';
import {createRandom, hashText} from '../../course/random';
import {say, type Sentence} from '../../i18n';
import {placeOf, type Place} from './place';
import type {Offer, Work} from './types';
import {givesAnswerAway} from './veil';

type Chip = Omit<Offer, 'afterSteps'>;

function inWords(question: Question): Question<Sentence> {
  const ask = say(question.ask);
  if (question.kind === 'operand') return {kind: 'operand', ask};
  const options = question.options.map(({option, label}) => ({
    option,
    label: say(label),
  }));
  return {kind: 'option', ask, options};
}

function chipOf({move, words, label, verb}: OfferedMove): Chip {
  return {
    source: {kind: 'rule', move},
    label,
    verb,
    part: words.part && say(words.part),
    operation: words.operation,
    question: words.question && inWords(words.question),
  };
}

function openingOffers(opening: Opening): Chip[] {
  const right: Chip = {source: {kind: 'opening'}, label: opening.label};
  if (opening.kind === 'write') {
    return [{...right, question: {kind: 'operand', ask: opening.ask}}];
  }
  const wrongTurns = opening.wrongTurns.map(({label, reason}): Chip => ({
    source: {kind: 'wrong-turn', reason},
    label,
  }));
  return [right, ...wrongTurns];
}

function offersAt(problem: Problem, place: Place): Chip[] {
  if (place.kind === 'opening') return openingOffers(place.opening);
  if (place.kind !== 'line') return [];
  const chips = offerMoves(place.next, place.goal).map(chipOf);
  const hasChoice = chips.length > 1 || chips.some(chip => chip.question);
  // On `30 + 12`, all that is left is to type the answer.
  return hasChoice || !givesAnswerAway(problem, place.next.result) ? chips : [];
}

/** The row of moves, in an order that holds for as long as the line does. */
export function offersFor(work: Work): Offer[] {
  const {problem, steps, status} = work;
  if (status !== 'open') return [];
  const line = steps.at(-1)?.line ?? problem.stages[0]?.start;
  const random = createRandom(hashText(`${problem.origin?.seed} ${line}`));
  const chips = random.shuffle(offersAt(problem, placeOf(work)));
  return chips.map(chip => ({...chip, afterSteps: steps.length}));
}

import {startWork} from '../../src/climb/work/advance';
import {shownLine} from '../../src/climb/work/help';
import {offersFor} from '../../src/climb/work/offers';
import {hintsFor} from '../../src/climb/work/radio';
import {describeAnswer, workedSolution} from '../../src/climb/work/solution';
import type {Work} from '../../src/climb/work/types';
import type {LikelyMistake, Problem} from '../../src/course/problem';
import {promptOf} from '../../src/course/prompt';
import {followRadio} from '../../test/followRadio';

function momentOf(work: Work): string[] {
  const last = work.steps.at(-1);
  const moves = offersFor(work).map(offer => offer.label);
  const hints = hintsFor(work).map(({text, line = ''}) => `${text} ${line}`);
  return [
    ...(last ? [`> ${last.label}: ${shownLine(work, last)}`] : []),
    ...(moves.length > 0 ? [`    Moves: ${moves.join(' | ')}`] : []),
    `    Radio: ${hints.join('| ')}`,
  ];
}

function slipOf(mistake: LikelyMistake): string {
  return 'answer' in mistake ? `${mistake.id} (${mistake.answer})` : mistake.id;
}

/** All that a climber meets in one problem, to be read as a teacher would. */
export function transcriptOf(problem: Problem): string {
  const rest =
    problem.moves.length > 0 ? problem.ending : workedSolution(problem);
  return [
    promptOf(problem),
    ...followRadio(startWork(problem, 'practice')).flatMap(momentOf),
    ...rest.map(({label, line = ''}) => `Solution: ${label} ${line}`),
    `Answer: ${describeAnswer(problem)}`,
    ...problem.mistakes.map(mistake => `Mistake: ${slipOf(mistake)}`),
  ].join('\n');
}

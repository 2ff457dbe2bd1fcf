import type {Problem} from '../../course/problem';
import {checkResponse} from './check';
import {firstGrade} from './grade';
import {helpFor} from './help';
import {makeMove} from './makeMove';
import {writeOwnLine} from './ownLine';
import {withSteps} from './steps';
import type {Mode, Work, WorkAction} from './types';

const NEXT_HINT_LEVEL = [1, 2, 3] as const;

export function startWork(problem: Problem, mode: Mode): Work {
  return {problem, mode, steps: [], hintLevel: 0, hintsUsed: 0, status: 'open'};
}

function takeHint(work: Work): Work {
  const hintLevel = NEXT_HINT_LEVEL.at(work.hintLevel);
  if (!hintLevel || !helpFor(work).radio) return work;
  return {...work, hintLevel, hintsUsed: work.hintsUsed + 1};
}

function giveUp(work: Work): Work {
  const {showMeHow, skip} = helpFor(work);
  if (!showMeHow && !skip) return work;
  const grade = firstGrade(work, {isCorrect: false});
  return {...work, status: 'given-up', grade, feedback: undefined};
}

/** Applies what the climber did. An action that is not allowed changes nothing. */
export function advance(work: Work, action: WorkAction): Work {
  if (work.status !== 'open') return work;
  switch (action.type) {
    case 'move':
      return makeMove(work, action.offer, action.reply);
    case 'own-line':
      return helpFor(work).ownLines ? writeOwnLine(work, action.text) : work;
    case 'undo':
      return withSteps(work, work.steps.slice(0, -1));
    case 'hint':
      return takeHint(work);
    case 'check':
      return checkResponse(work, action.response);
    case 'give-up':
      return giveUp(work);
  }
}

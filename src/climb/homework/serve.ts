import type {Problem} from '../../course/problem';
import {isLegOpen} from '../legs';
import {serveProblem, waitingProblem} from '../problems';
import type {Climb, Moment, Served} from '../types';

/** `legIndex` is the leg that teaches the problem's topic. */
export function startHomework(
  climb: Climb,
  homework: {problem: Problem; legIndex: number},
  moment: Moment,
): Served {
  return isLegOpen(homework.legIndex, moment.isUnlocked)
    ? serveProblem(climb, {...homework, mode: 'homework'}, moment)
    : {climb, to: {screen: 'unlock'}};
}

/** The unfinished problem, else the screen where the next one is typed. */
export function serveHomework(climb: Climb, {isUnlocked}: Moment): Served {
  const waiting = waitingProblem(climb, 'homework', isUnlocked);
  return {climb, to: {screen: waiting ? 'practice' : 'homework'}};
}

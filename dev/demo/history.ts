import {workOn} from '../../src/climb/answer';
import {markPatchesSeen} from '../../src/climb/history/patches';
import {drawProblem, serveProblem} from '../../src/climb/problems';
import {serveFromSet} from '../../src/climb/sets/sets';
import {answersToMaster} from '../../src/climb/practice/skills';
import {startTest} from '../../src/climb/sets/tests';
import type {Climb, Moment, Served, SetMode} from '../../src/climb/types';
import {startWindow} from '../../src/climb/sets/window';
import type {Mode} from '../../src/climb/work/types';
import type {Problem, Response} from '../../src/course/problem';
import type {Random} from '../../src/course/random';
import type {Skill} from '../../src/course/route';
import {rightResponse, wrongResponse} from '../../test/responses';

/** A stretch of a demo climber's past, played by the app's own rules. */
export type Outing = (climb: Climb, moment: Moment, random: Random) => Climb;

const ACCURACY = 0.85;

/** A slip that the tutor can name, where the problem lists one. */
function slipIn(problem: Problem): Response {
  const slip = problem.mistakes.find(mistake => 'answer' in mistake);
  return slip ? {kind: 'typed', text: slip.answer} : wrongResponse(problem);
}

function answer(climb: Climb, mode: Mode, isRight: boolean, moment: Moment) {
  const problem = climb.problems[mode]?.work.problem;
  if (!problem) {
    throw new Error(`No ${mode} problem is open.`);
  }
  const tries = isRight ? [] : [slipIn(problem)];
  return [...tries, rightResponse(problem)].reduce(
    (before, response) =>
      workOn(before, mode, {type: 'check', response}, moment),
    climb,
  );
}

function practiceWhile(
  skill: Skill,
  goesOn: (climb: Climb, answers: number) => boolean,
): Outing {
  return (start, moment, random) => {
    // One problem serves for every answer, which keeps a long past quick to make.
    const {problem} = drawProblem(
      {skillId: skill.id, tier: 'medium'},
      random,
      [],
    );
    const next = {problem, mode: 'practice', legIndex: skill.legIndex} as const;
    let climb = start;
    for (let answers = 0; goesOn(climb, answers); answers++) {
      const served = serveProblem(climb, next, moment);
      climb = answer(served.climb, 'practice', random.chance(ACCURACY), moment);
    }
    return climb;
  };
}

export function study(skill: Skill, answersShort = 0): Outing {
  return practiceWhile(
    skill,
    climb => answersToMaster(climb, skill.id) > answersShort,
  );
}

export function review(skill: Skill, total: number): Outing {
  return practiceWhile(skill, (_, answers) => answers < total);
}

function playSet(start: Served, mode: SetMode, moment: Moment, random: Random) {
  const missedPlace = random.integer(0, 11);
  let served = start;
  for (let place = 0; served.to.screen === 'practice'; place++) {
    const climb = answer(served.climb, mode, place !== missedPlace, moment);
    served = serveFromSet(climb, mode, moment);
  }
  return served.climb;
}

export function passTest(legIndex: number): Outing {
  return (climb, moment, random) =>
    playSet(startTest(climb, legIndex, moment), 'test', moment, random);
}

export const takeWindow: Outing = (climb, moment, random) =>
  playSet(startWindow(climb, moment), 'window', moment, random);

/** With no problem open, and nothing left to celebrate. */
export function backAtHome(climb: Climb): Climb {
  return {
    ...markPatchesSeen(climb),
    guide: {...climb.guide, pause: undefined},
    problems: {},
  };
}

import {MISS_RUN} from '../config/climb';
import {nextGain} from './altitude';
import {logAltitude, logAnswer} from './history/log';
import {afterPractice} from './practice/mastery';
import {countAnswer, countCorrection, countWindow} from './history/habits';
import {awardPatches} from './history/patches';
import {problemIn, withProblem} from './problems';
import {isFinished} from './sets/sets';
import {nextInLeg, progressOf, withProgress} from './practice/skills';
import {extendStreak} from './history/streak';
import {finishTest} from './sets/tests';
import type {Climb, Guide, Moment, OpenProblem, SetMode} from './types';
import {advance} from './work/advance';
import type {Grade, Mode, WorkAction} from './work/types';

/** The guide once an answer has changed a skill that is, or was, unmastered. */
function guideAfter(climb: Climb, skillId: string): Guide {
  const {isMastered, missRun} = progressOf(climb, skillId);
  const guide = {turn: climb.guide.turn, reviewsBeforeOffer: 0};
  if (isMastered) {
    const nextSkillId = nextInLeg(climb, skillId);
    return {...guide, pause: {kind: 'mastered', skillId, nextSkillId}};
  }
  const isStruggling = missRun > 0 && missRun % MISS_RUN === 0;
  return isStruggling
    ? {...guide, skillId, pause: {kind: 'lesson-offer', skillId}}
    : {...guide, skillId};
}

function enterMastery(
  climb: Climb,
  skillId: string,
  grade: Grade,
  {now}: Moment,
): Climb {
  const before = progressOf(climb, skillId);
  const after = {...afterPractice(before, grade), lastSeenAt: now};
  const practiced = withProgress(climb, skillId, after);
  return before.isMastered && after.isMastered
    ? practiced
    : {...practiced, guide: guideAfter(practiced, skillId)};
}

function enterSet(
  climb: Climb,
  mode: SetMode,
  {work, gainM}: OpenProblem,
  moment: Moment,
): Climb {
  const before = climb[mode];
  if (!before) {
    return climb;
  }
  const results = [...before.results, work];
  const set = {...before, results, gainM: before.gainM + gainM};
  const entered = {...climb, [mode]: set};
  if (!isFinished(set)) {
    return entered;
  }
  return mode === 'test'
    ? finishTest(entered, set, moment)
    : {...entered, habits: countWindow(climb.habits, set)};
}

/** Everything that a problem's first graded Check counts toward. */
function enterGrade(climb: Climb, open: OpenProblem, moment: Moment): Climb {
  const {problem, mode, grade} = open.work;
  const {origin} = problem;
  if (!grade || mode === 'homework') {
    return climb;
  }
  const counted = {
    ...logAnswer(climb, problem, grade, moment.today),
    streak: extendStreak(climb.streak, moment.today),
    habits: countAnswer(climb.habits, grade),
  };
  if (mode !== 'practice') {
    return enterSet(counted, mode, open, moment);
  }
  return origin
    ? enterMastery(counted, origin.skillId, grade, moment)
    : counted;
}

function rise(climb: Climb, gainM: number): Climb {
  const altitudeM = climb.standing.altitudeM + gainM;
  return gainM > 0
    ? {...climb, standing: {...climb.standing, altitudeM}}
    : climb;
}

/** Does one thing to the open problem, with all that follows for the climb. */
export function workOn(
  climb: Climb,
  mode: Mode,
  action: WorkAction,
  moment: Moment,
): Climb {
  const before = problemIn(climb, mode, moment.isUnlocked);
  if (before?.work.status !== 'open') {
    return climb;
  }
  const work = advance(before.work, action);
  const isFirstGrade = !before.work.grade && work.grade !== undefined;
  const isSolved = work.status === 'correct';
  if (mode === 'homework' || !(isFirstGrade || isSolved)) {
    return withProblem(climb, mode, {...before, work});
  }
  const gainM = isSolved ? nextGain(climb.standing, moment.isUnlocked) : 0;
  const open = {...before, work, gainM};
  const risen = rise(withProblem(climb, mode, open), gainM);
  const counted = isFirstGrade
    ? enterGrade(risen, open, moment)
    : {...risen, habits: countCorrection(risen.habits)};
  return awardPatches(logAltitude(counted, moment.today), moment.today);
}

import {MIX, REVIEWS_BETWEEN_TEST_OFFERS} from '../../config/climb';
import {buildProblem} from '../../course/build';
import {TIERS, type Problem} from '../../course/problem';
import {promptOf} from '../../course/prompt';
import {skillById} from '../../course/route';
import {isSkillOpen} from '../legs';
import {tierFor} from './mastery';
import {
  drawProblem,
  randomFrom,
  serveProblem,
  skillIdOf,
  waitingProblem,
  type Topic,
} from '../problems';
import {progressOf} from './skills';
import {skillToLearn, skillToReview, testToOffer} from './syllabus';
import type {Climb, Guide, Miss, Moment, Pause, Served} from '../types';

function withGuide(climb: Climb, change: Partial<Guide>): Climb {
  return {...climb, guide: {...climb.guide, ...change}};
}

function pauseWith(climb: Climb, pause: Pause): Served {
  return {climb, to: {screen: 'practice'}, pause};
}

function serveTopic(
  climb: Climb,
  topic: Topic,
  moment: Moment,
  avoided: Problem[] = [],
): Served {
  const last = climb.problems.practice?.work.problem;
  const seen = (last ? [last, ...avoided] : avoided).map(promptOf);
  const {problem} = drawProblem(topic, randomFrom(moment.id), seen);
  const {legIndex} = skillById(topic.skillId);
  const {turn, reviewsBeforeOffer} = climb.guide;
  const turned = withGuide(climb, {
    turn: (turn + 1) % MIX.length,
    reviewsBeforeOffer: Math.max(0, reviewsBeforeOffer - 1),
  });
  return serveProblem(turned, {problem, mode: 'practice', legIndex}, moment);
}

function serveSkill(climb: Climb, skillId: string, moment: Moment): Served {
  const progress = progressOf(climb, skillId);
  const tier = progress.isMastered
    ? randomFrom(`${moment.id}/tier`).pick(TIERS)
    : tierFor(progress);
  return serveTopic(climb, {skillId, tier}, moment);
}

function serveByRoute(climb: Climb, moment: Moment): Served {
  const {guide} = climb;
  const current = skillToLearn(climb, moment.isUnlocked);
  if (current && current !== guide.skillId) {
    return {climb, to: {screen: 'lesson', skillId: current}};
  }
  const legIndex = current ? undefined : testToOffer(climb, moment.isUnlocked);
  if (legIndex !== undefined && guide.reviewsBeforeOffer === 0) {
    return pauseWith(climb, {kind: 'test-offer', legIndex});
  }
  const isReview = !current || MIX[guide.turn] === 'review';
  const review = isReview ? skillToReview(climb, moment) : undefined;
  const skillId = review ?? current;
  if (!skillId) {
    throw new Error('An open skill is either mastered or still to learn.');
  }
  return serveSkill(climb, skillId, moment);
}

/** What follows in practice. An unfinished problem always comes first. */
export function servePractice(climb: Climb, moment: Moment): Served {
  const {pause, pickedSkillId} = climb.guide;
  const {isUnlocked} = moment;
  if (waitingProblem(climb, 'practice', isUnlocked)) {
    return {climb, to: {screen: 'practice'}};
  }
  if (pause && isSkillOpen(pause.skillId, isUnlocked)) {
    return pauseWith(climb, pause);
  }
  return pickedSkillId && isSkillOpen(pickedSkillId, isUnlocked)
    ? serveSkill(climb, pickedSkillId, moment)
    : serveByRoute(climb, moment);
}

export function continueClimb(climb: Climb, moment: Moment): Served {
  const change = {pickedSkillId: undefined, reviewsBeforeOffer: 0};
  return servePractice(withGuide(climb, change), moment);
}

export function dismissPause(
  climb: Climb,
  pause: Pause | undefined,
  moment: Moment,
): Served {
  const change =
    pause?.kind === 'test-offer'
      ? {reviewsBeforeOffer: REVIEWS_BETWEEN_TEST_OFFERS}
      : {pause: undefined};
  return servePractice(withGuide(climb, change), moment);
}

/** A mastered skill is gone over by itself; any other takes over as current. */
function pickSkill(climb: Climb, skillId: string): Climb {
  const change = progressOf(climb, skillId).isMastered
    ? {pickedSkillId: skillId}
    : {pickedSkillId: undefined, skillId};
  return withGuide(climb, {...change, turn: 0, pause: undefined});
}

function isWaitingOn(climb: Climb, skillId: string, moment: Moment): boolean {
  const waiting = waitingProblem(climb, 'practice', moment.isUnlocked);
  return skillIdOf(waiting) === skillId;
}

/** "Start practice", from any lesson. */
export function practiceSkill(
  climb: Climb,
  skillId: string,
  moment: Moment,
): Served {
  if (!isSkillOpen(skillId, moment.isUnlocked)) {
    return {climb, to: {screen: 'unlock'}};
  }
  const picked = pickSkill(climb, skillId);
  return isWaitingOn(climb, skillId, moment)
    ? {climb: withGuide(picked, {turn: 1}), to: {screen: 'practice'}}
    : serveSkill(picked, skillId, moment);
}

/** Looking up the open problem's lesson picks nothing: the mix goes on. */
export function returnFromLesson(
  climb: Climb,
  skillId: string,
  moment: Moment,
): Served {
  return isWaitingOn(climb, skillId, moment)
    ? servePractice(climb, moment)
    : practiceSkill(climb, skillId, moment);
}

/** The missed problem's skill and tier again, with new numbers. */
export function retryMiss(climb: Climb, miss: Miss, moment: Moment): Served {
  const {origin} = miss;
  if (!isSkillOpen(origin.skillId, moment.isUnlocked)) {
    return {climb, to: {screen: 'unlock'}};
  }
  const misses = climb.misses.filter(other => other !== miss);
  const picked = pickSkill({...climb, misses}, origin.skillId);
  return serveTopic(picked, origin, moment, [buildProblem(origin)]);
}

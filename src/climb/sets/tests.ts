import {CAMP_TEST_RULES, FINAL_TEST_RULES} from '../../config/climb';
import {promptOf} from '../../course/prompt';
import type {Random} from '../../course/random';
import {LEGS, legAt} from '../../course/route';
import {reachCamp} from '../altitude';
import {isLegOpen, nextCamp} from '../legs';
import {randomFrom, skillIdOf, withProblem, type Topic} from '../problems';
import {
  beginSet,
  dealSkills,
  drawOrigins,
  isFinished,
  scoreOf,
  serveFromSet,
} from './sets';
import type {Climb, Moment, ProblemSet, Served, Standing} from '../types';

/** Stands where a camp test has its leg's index. */
export const FINAL_TEST = 0;

export function testRules(legIndex: number) {
  return legIndex === FINAL_TEST ? FINAL_TEST_RULES : CAMP_TEST_RULES;
}

export function isPassed(test: ProblemSet): boolean {
  return isFinished(test) && scoreOf(test) >= testRules(test.legIndex).passMark;
}

/** The test that leads on up, unless it is locked. */
export function testAhead(
  standing: Standing,
  isUnlocked: boolean,
): number | undefined {
  const camp = nextCamp(standing);
  const isOpen = isLegOpen(camp?.index ?? LEGS.length, isUnlocked);
  return isOpen ? (camp?.index ?? FINAL_TEST) : undefined;
}

function testTopics(legIndex: number, random: Random): Topic[] {
  const legs = legIndex === FINAL_TEST ? LEGS : [legAt(legIndex)];
  const perLeg = testRules(legIndex).total / legs.length;
  return legs
    .flatMap(leg => dealSkills(leg.skills, perLeg, random))
    .map((skill, place) => ({
      skillId: skill.id,
      tier: place % 2 === 0 ? 'medium' : 'hard',
    }));
}

/** Parks another leg's unfinished test, and brings back this leg's if it has one. */
function turnToTest(climb: Climb, legIndex: number): Climb {
  const {test, problems} = climb;
  if (test?.legIndex === legIndex) {
    return climb;
  }
  const all =
    test && !isFinished(test)
      ? [...climb.parkedTests, {test, open: problems.test}]
      : climb.parkedTests;
  const wanted = all.find(parked => parked.test.legIndex === legIndex);
  return {
    ...withProblem(climb, 'test', wanted?.open),
    test: wanted?.test,
    parkedTests: all.filter(parked => parked !== wanted),
  };
}

/** Takes up the unfinished test of this leg, or begins a new one. */
export function startTest(
  climb: Climb,
  legIndex: number,
  moment: Moment,
): Served {
  const isFinal = legIndex === FINAL_TEST;
  if (!isLegOpen(isFinal ? LEGS.length : legIndex, moment.isUnlocked)) {
    return {climb, to: {screen: 'unlock'}};
  }
  if (isFinal && nextCamp(climb.standing)) {
    return {climb, to: {screen: 'home'}};
  }
  const turned = turnToTest(climb, legIndex);
  const {test} = turned;
  if (test && !isFinished(test)) {
    return serveFromSet(turned, 'test', moment);
  }
  const random = randomFrom(moment.id);
  const seen = test?.results.map(work => promptOf(work.problem));
  const origins = drawOrigins(testTopics(legIndex, random), random, seen);
  return beginSet(turned, {mode: 'test', legIndex, origins}, moment);
}

/** The leg's learning skill goes back to new, so that the guide moves on. */
function leaveLeg(climb: Climb, legIndex: number): Climb {
  const isInLeg = (skillId?: string) =>
    legAt(legIndex).skills.some(skill => skill.id === skillId);
  const {skillId, turn} = climb.guide;
  const guide = {
    skillId: isInLeg(skillId) ? undefined : skillId,
    turn,
    reviewsBeforeOffer: 0,
  };
  return isInLeg(skillIdOf(climb.problems.practice))
    ? withProblem({...climb, guide}, 'practice', undefined)
    : {...climb, guide};
}

export function finishTest(
  climb: Climb,
  test: ProblemSet,
  {today}: Moment,
): Climb {
  const {legIndex} = test;
  const score = scoreOf(test);
  const best = Math.max(score, climb.scores[legIndex] ?? 0);
  const scored = {...climb, scores: {...climb.scores, [legIndex]: best}};
  if (!isPassed(test)) {
    return scored;
  }
  if (legIndex === FINAL_TEST) {
    return {...scored, certificate: climb.certificate ?? {date: today, score}};
  }
  const standing = reachCamp(climb.standing, legIndex);
  return leaveLeg({...scored, standing}, legIndex);
}

/** Where the scores and the latest day put a climber whose standing is lost. */
export function standingFromScores(climb: Climb): Standing {
  const passed = LEGS.map(leg => leg.index).filter(
    legIndex => (climb.scores[legIndex] ?? 0) >= CAMP_TEST_RULES.passMark,
  );
  const altitudeM = climb.latestDay?.altitudeM ?? 0;
  return passed.reduce(reachCamp, {altitudeM, camps: []});
}

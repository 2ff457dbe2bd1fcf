import {isLegOpen, playingLeg} from '../../climb/legs';
import {skillState, type SkillState} from '../../climb/practice/skills';
import {FINAL_TEST, testAhead} from '../../climb/sets/tests';
import type {Climb} from '../../climb/types';
import {LEGS, type Leg} from '../../course/route';

/** A place on the route map: a leg with its camp, or the final test. */
export interface Stop {
  /** From 1, at the bottom. */
  place: number;
  leg?: Leg;
  testIndex: number;
  bestScore?: number;
  skills: SkillState[];
  isPassed: boolean;
  isLocked: boolean;
}

export function stopsOf(climb: Climb, isUnlocked: boolean): Stop[] {
  const camps = LEGS.map(leg => ({
    place: leg.index,
    leg,
    testIndex: leg.index,
    bestScore: climb.scores[leg.index],
    skills: leg.skills.map(skill => skillState(climb, skill.id)),
    isPassed: climb.standing.camps.includes(leg.index),
    isLocked: !isLegOpen(leg.index, isUnlocked),
  }));
  const finalTest = {
    place: LEGS.length + 1,
    testIndex: FINAL_TEST,
    bestScore: climb.scores[FINAL_TEST],
    skills: [],
    isPassed: climb.certificate !== undefined,
    isLocked: testAhead(climb.standing, isUnlocked) !== FINAL_TEST,
  };
  return [...camps, finalTest];
}

export function currentPlace({standing}: Climb, isUnlocked: boolean): number {
  return testAhead(standing, isUnlocked) === FINAL_TEST
    ? LEGS.length + 1
    : playingLeg(standing, isUnlocked).index;
}

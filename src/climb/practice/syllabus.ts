import type {Skill} from '../../course/route';
import {isSkillOpen, openLegs, playingLeg} from '../legs';
import {randomFrom} from '../problems';
import {progressOf, unmastered} from './skills';
import {FINAL_TEST, testAhead} from '../sets/tests';
import type {Climb, Moment} from '../types';

function openSkills(isUnlocked: boolean): Skill[] {
  return openLegs(isUnlocked).flatMap(leg => leg.skills);
}

/** The test ahead, unless the climber has passed every one. */
export function testToOffer(
  climb: Climb,
  isUnlocked: boolean,
): number | undefined {
  const legIndex = testAhead(climb.standing, isUnlocked);
  return legIndex === FINAL_TEST && climb.certificate ? undefined : legIndex;
}

/** Nothing where a test is due, or where only review is left. */
export function skillToLearn(
  climb: Climb,
  isUnlocked: boolean,
): string | undefined {
  const {skillId} = climb.guide;
  if (skillId && isSkillOpen(skillId, isUnlocked)) {
    return skillId;
  }
  const leg = playingLeg(climb.standing, isUnlocked);
  const [next] = unmastered(climb, leg.skills);
  if (next || testToOffer(climb, isUnlocked) !== undefined) {
    return next?.id;
  }
  return unmastered(climb, openSkills(isUnlocked))[0]?.id;
}

/** A mastered skill. The longer one has gone unseen, the likelier it is. */
export function skillToReview(
  climb: Climb,
  moment: Moment,
): string | undefined {
  const seenAt = (skill: Skill) => progressOf(climb, skill.id).lastSeenAt;
  const newestFirst = openSkills(moment.isUnlocked)
    .filter(skill => progressOf(climb, skill.id).isMastered)
    .sort((one, other) => seenAt(other) - seenAt(one));
  if (newestFirst.length === 0) {
    return undefined;
  }
  const random = randomFrom(`${moment.id}/review`);
  return random.weighted(newestFirst, skill => newestFirst.indexOf(skill) + 1)
    .id;
}

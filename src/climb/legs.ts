import {LEGS, legAt, skillById, type Leg} from '../course/route';
import type {Climb, Standing} from './types';

export function isLegOpen(legIndex: number, isUnlocked: boolean): boolean {
  return isUnlocked || legAt(legIndex).free;
}

export function isSkillOpen(skillId: string, isUnlocked: boolean): boolean {
  return isLegOpen(skillById(skillId).legIndex, isUnlocked);
}

export function openLegs(isUnlocked: boolean): Leg[] {
  return LEGS.filter(leg => isLegOpen(leg.index, isUnlocked));
}

/** The lowest leg whose camp is not reached, locked or not. */
export function nextCamp(standing: Standing): Leg | undefined {
  return LEGS.find(leg => !standing.camps.includes(leg.index));
}

/** The leg that the guide, the gain and the Weather Window go by. */
export function playingLeg(standing: Standing, isUnlocked: boolean): Leg {
  const highestOpen = openLegs(isUnlocked).length;
  const ahead = nextCamp(standing)?.index ?? highestOpen;
  return legAt(Math.min(ahead, highestOpen));
}

export type LegAccess = 'open' | 'read-only' | 'locked';

/** After a refund, a leg that holds progress can still be looked at. */
export function legAccess(
  climb: Climb,
  leg: Leg,
  isUnlocked: boolean,
): LegAccess {
  if (isLegOpen(leg.index, isUnlocked)) {
    return 'open';
  }
  const holdsProgress =
    climb.standing.camps.includes(leg.index) ||
    leg.skills.some(skill => climb.skills[skill.id]);
  return holdsProgress ? 'read-only' : 'locked';
}

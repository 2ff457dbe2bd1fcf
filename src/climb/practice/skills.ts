import {MASTERY} from '../../config/climb';
import {legAt, skillById, type Leg, type Skill} from '../../course/route';
import {answersLeft} from './mastery';
import type {Climb, SkillProgress} from '../types';

/** A `later` skill waits its turn, though its lesson can be picked. */
export type SkillState = 'later' | 'new' | 'learning' | 'mastered';

export interface LegRemainder {
  skills: number;
  /** The fewest right answers that would master them. */
  problems: number;
  /** How much of the leg is mastered, from 0 to 1. */
  fraction: number;
}

const UNTOUCHED: SkillProgress = {
  answered: 0,
  correct: 0,
  mistakes: {},
  isMastered: false,
  recent: [],
  missRun: 0,
  lastSeenAt: 0,
};

export function progressOf(climb: Climb, skillId: string): SkillProgress {
  return climb.skills[skillId] ?? UNTOUCHED;
}

export function withProgress(
  climb: Climb,
  skillId: string,
  progress: SkillProgress,
): Climb {
  return {...climb, skills: {...climb.skills, [skillId]: progress}};
}

export function unmastered(climb: Climb, skills: Skill[]): Skill[] {
  return skills.filter(skill => !progressOf(climb, skill.id).isMastered);
}

/** The first unmastered skill in the same leg as this one. */
export function nextInLeg(climb: Climb, skillId: string): string | undefined {
  const leg = legAt(skillById(skillId).legIndex);
  return unmastered(climb, leg.skills)[0]?.id;
}

export function skillState(climb: Climb, skillId: string): SkillState {
  const {isMastered, recent} = progressOf(climb, skillId);
  const isCurrent = climb.guide.skillId === skillId;
  if (isMastered) {
    return 'mastered';
  }
  if (recent.length > 0) {
    return isCurrent ? 'learning' : 'new';
  }
  return isCurrent || nextInLeg(climb, skillId) === skillId ? 'new' : 'later';
}

export function answersToMaster(climb: Climb, skillId: string): number {
  return answersLeft(progressOf(climb, skillId));
}

export function legRemainder(climb: Climb, leg: Leg): LegRemainder {
  const skills = unmastered(climb, leg.skills);
  const problems = skills.reduce(
    (sum, skill) => sum + answersToMaster(climb, skill.id),
    0,
  );
  const fraction = 1 - problems / (leg.skills.length * MASTERY.right);
  return {skills: skills.length, problems, fraction};
}

/** A skill that the climber has neither practiced nor tested out of. */
export function isLookAhead(climb: Climb, skillId: string): boolean {
  return (
    progressOf(climb, skillId).recent.length === 0 &&
    climb.guide.skillId !== skillId &&
    !climb.standing.camps.includes(skillById(skillId).legIndex)
  );
}

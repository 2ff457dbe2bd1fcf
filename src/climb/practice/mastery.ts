import {MASTERY, MISS_RUN, TIER_FROM} from '../../config/climb';
import {TIERS, type Tier} from '../../course/problem';
import type {Result, SkillProgress} from '../types';

const CLEAN_ANSWER: Result = {isCorrect: true, isHintFree: true};

function rightCount(recent: Result[]): number {
  return recent.filter(result => result.isCorrect).length;
}

function withResult(recent: Result[], {isCorrect, isHintFree}: Result) {
  return [...recent, {isCorrect, isHintFree}].slice(-MASTERY.ofLast);
}

function meetsMastery(recent: Result[]): boolean {
  const latest = recent.slice(-MASTERY.hintFreeOfLast);
  const hintFree = latest.filter(result => result.isHintFree).length;
  return rightCount(recent) >= MASTERY.right && hintFree >= MASTERY.hintFree;
}

/** The fewest right answers that would master the skill. */
export function answersLeft(progress: SkillProgress): number {
  if (progress.isMastered) {
    return 0;
  }
  return 1 + answersLeft(afterPractice(progress, CLEAN_ANSWER));
}

export function afterPractice(
  progress: SkillProgress,
  result: Result,
): SkillProgress {
  const recent = withResult(progress.recent, result);
  const missRun = result.isCorrect ? 0 : progress.missRun + 1;
  if (progress.isMastered) {
    return {...progress, recent, missRun, isMastered: missRun < MISS_RUN};
  }
  // Only misses in review may count toward losing the skill again.
  return meetsMastery(recent)
    ? {...progress, recent, missRun: 0, isMastered: true}
    : {...progress, recent, missRun};
}

export function tierFor({recent, missRun}: SkillProgress): Tier {
  const right = rightCount(recent);
  const earned = Object.values(TIER_FROM).filter(from => right >= from).length;
  return TIERS[missRun > 0 ? earned - 1 : earned] ?? 'easy';
}

import {playingLeg} from '../../../climb/legs';
import {progressOf} from '../../../climb/practice/skills';
import type {Climb, OpenProblem} from '../../../climb/types';
import type {Problem} from '../../../course/problem';
import {legAt, skillById, type Leg} from '../../../course/route';
import {useAppStore} from '../../../hooks/useAppStore';

/** The skill that this practice is about, whatever is being reviewed on the way. */
function skillInHand(climb: Climb, {origin}: Problem): string | undefined {
  const {skillId, pickedSkillId, pause} = climb.guide;
  const isLearning = origin && !progressOf(climb, origin.skillId).isMastered;
  return isLearning
    ? origin.skillId
    : (pickedSkillId ?? skillId ?? pause?.skillId);
}

/** The leg whose scenery and trail show. */
export function useSceneLeg({work, legIndex}: OpenProblem): Leg {
  return useAppStore(({climb, isUnlocked}) => {
    if (!climb || work.mode === 'test') {
      return legAt(legIndex);
    }
    const skillId =
      work.mode === 'practice' && skillInHand(climb, work.problem);
    return skillId
      ? legAt(skillById(skillId).legIndex)
      : playingLeg(climb.standing, isUnlocked);
  });
}

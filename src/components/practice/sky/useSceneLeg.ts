import {playingLeg} from '../../../climb/legs';
import type {OpenProblem} from '../../../climb/types';
import {legAt, skillById, type Leg} from '../../../course/route';
import {useAppStore} from '../../../hooks/useAppStore';

/** The leg whose scenery and trail show. Review does not change it from problem to problem. */
export function useSceneLeg({work, legIndex}: OpenProblem): Leg {
  return useAppStore(({climb, isUnlocked}) => {
    if (!climb || work.mode === 'test') {
      return legAt(legIndex);
    }
    const learning = work.mode === 'practice' ? climb.guide.skillId : undefined;
    return learning ? legAt(skillById(learning).legIndex) : playingLeg(climb.standing, isUnlocked);
  });
}

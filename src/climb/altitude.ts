import {GAINS_PER_SKILL} from '../config/climb';
import {LEGS, legAt} from '../course/route';
import {nextCamp, playingLeg} from './legs';
import type {Standing} from './types';

/** What a right answer earns now: the playing leg's gain, up to its cap. */
export function nextGain(standing: Standing, isUnlocked: boolean): number {
  const leg = playingLeg(standing, isUnlocked);
  const rise = leg.endAltitudeM - leg.startAltitudeM;
  const gain = Math.round(rise / (leg.skills.length * GAINS_PER_SKILL));
  const headroom = Math.max(0, leg.endAltitudeM - standing.altitudeM);
  return Math.min(gain, headroom);
}

/** The climber moves up to the end of the unbroken run of reached camps. */
export function reachCamp(standing: Standing, legIndex: number): Standing {
  if (standing.camps.includes(legIndex)) {
    return standing;
  }
  const camps = [...standing.camps, legIndex];
  const ahead = nextCamp({...standing, camps});
  const floorM = ahead?.startAltitudeM ?? legAt(LEGS.length).endAltitudeM;
  return {camps, altitudeM: Math.max(standing.altitudeM, floorM)};
}

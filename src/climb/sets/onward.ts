import type {Leg} from '../../course/route';
import {isLegOpen, nextCamp} from '../legs';
import {FINAL_TEST, isPassed} from './tests';
import type {Climb, ProblemSet} from '../types';

/** Where a test's result points the climber. */
export interface Onward {
  kind: 'camp' | 'locked-camp' | 'final-test' | 'certificate' | 'climb';
  camp?: Leg;
}

export function onwardFrom(
  test: ProblemSet,
  climb: Climb,
  isUnlocked: boolean,
): Onward {
  if (!isPassed(test)) {
    return {kind: 'climb'};
  }
  if (test.legIndex === FINAL_TEST) {
    return {kind: 'certificate'};
  }
  const camp = nextCamp(climb.standing);
  if (!camp) {
    return {kind: climb.certificate ? 'climb' : 'final-test'};
  }
  // After testing out of a higher leg, the next camp lies behind.
  if (camp.index < test.legIndex) {
    return {kind: 'climb'};
  }
  return {
    kind: isLegOpen(camp.index, isUnlocked) ? 'camp' : 'locked-camp',
    camp,
  };
}

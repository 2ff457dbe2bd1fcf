import {CAMP_TEST_RULES, WINDOW} from '../../config/climb';
import {LEGS} from '../../course/route';
import {streakOn} from './streak';
import type {Climb, LocalDate, PatchId} from '../types';

export interface Patch {
  id: PatchId;
  /** For a camp's patch. */
  legIndex?: number;
  /** How far along the climber is. It never passes the goal. */
  count: number;
  goal: number;
  earnedOn?: LocalDate;
}

interface PatchRule extends Pick<Patch, 'id' | 'legIndex' | 'goal'> {
  measure(climb: Climb, today: LocalDate): number;
}

function streakDays(climb: Climb, today: LocalDate): number {
  return streakOn(climb.streak, today);
}

function skillsMastered(climb: Climb): number {
  return Object.values(climb.skills).filter(skill => skill?.isMastered).length;
}

function bestCampScore(climb: Climb): number {
  return Math.max(...LEGS.map(leg => climb.scores[leg.index] ?? 0));
}

const CAMP_RULES = LEGS.map(({index}): PatchRule => ({
  id: `camp-${index}` as PatchId,
  legIndex: index,
  goal: 1,
  measure: climb => (climb.standing.camps.includes(index) ? 1 : 0),
}));

const RULES: PatchRule[] = [
  ...CAMP_RULES,
  {id: 'streak-3', goal: 3, measure: streakDays},
  {id: 'streak-7', goal: 7, measure: streakDays},
  {id: 'streak-30', goal: 30, measure: streakDays},
  {id: 'first-skill', goal: 1, measure: skillsMastered},
  {id: 'many-skills', goal: 20, measure: skillsMastered},
  {id: 'radio-silence', goal: 20, measure: ({habits}) => habits.hintFreeRun},
  {id: 'second-wind', goal: 10, measure: ({habits}) => habits.corrections},
  {id: 'steady-hand', goal: 10, measure: ({habits}) => habits.drawings},
  {
    id: 'clear-skies',
    goal: WINDOW.fromBelow + WINDOW.fromPlayingLeg,
    measure: ({habits}) => habits.bestWindow,
  },
  {id: 'weather-watcher', goal: 10, measure: ({habits}) => habits.windows},
  {id: 'clean-test', goal: CAMP_TEST_RULES.total, measure: bestCampScore},
  {id: 'whole-route', goal: 1, measure: climb => (climb.certificate ? 1 : 0)},
];

/** Every patch, earned or not, in the order of the patch board. */
export function patchesOf(climb: Climb, today: LocalDate): Patch[] {
  return RULES.map(({measure, ...patch}) => {
    const earnedOn = climb.patches[patch.id]?.date;
    const count = earnedOn ? patch.goal : measure(climb, today);
    return {...patch, earnedOn, count: Math.min(count, patch.goal)};
  });
}

/** The patches that were earned but have not been shown yet. */
export function newPatchesOf(climb: Climb): Patch[] {
  return RULES.flatMap(({measure, ...patch}) => {
    const earned = climb.patches[patch.id];
    return earned && !earned.isSeen
      ? [{...patch, count: patch.goal, earnedOn: earned.date}]
      : [];
  });
}

function sewOn(climb: Climb, sewn: Patch[], isSeen: boolean): Climb {
  if (sewn.length === 0) {
    return climb;
  }
  const entries = sewn.map(({id, earnedOn}) => [id, {date: earnedOn, isSeen}]);
  return {
    ...climb,
    patches: {...climb.patches, ...Object.fromEntries(entries)},
  };
}

export function awardPatches(climb: Climb, today: LocalDate): Climb {
  const due = patchesOf(climb, today)
    .filter(patch => !patch.earnedOn && patch.count === patch.goal)
    .map(patch => ({...patch, earnedOn: today}));
  return sewOn(climb, due, false);
}

export function markPatchesSeen(climb: Climb): Climb {
  return sewOn(climb, newPatchesOf(climb), true);
}

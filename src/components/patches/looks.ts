import type {Patch} from '../../climb/history/patches';
import type {PatchId} from '../../climb/types';
import {sceneColors} from '../../config/scenery';
import {legAt, LEGS} from '../../course/route';
import {t} from '../../i18n';
import type {IconName} from '../common/Icon';

/** An outline's box, with room for its border and its shadow. */
export const PATCH_BOX = {x: -4, y: -3, width: 108, height: 108};

export const PATCH_VIEW_BOX = Object.values(PATCH_BOX).join(' ');

/** Outlines in a box of 100 by 100, and how wide the words on the ribbon may run. */
export const SHAPES = {
  arch: {
    outline: 'M10 44A40 40 0 0 1 90 44V86Q90 95 81 95H19Q10 95 10 86Z',
    ribbonWidth: 68,
  },
  round: {outline: 'M50 3A47 47 0 1 1 49.9 3Z', ribbonWidth: 64},
  hex: {outline: 'M50 2L92 26V74L50 98L8 74V26Z', ribbonWidth: 64},
  shield: {
    outline: 'M50 3Q70 11 90 11V52Q90 82 50 98Q10 82 10 52V11Q30 11 50 3Z',
    ribbonWidth: 54,
  },
};

const THREADS = {
  cream: '#F7E7C4',
  mint: '#9BE0BC',
  gold: '#FFC24A',
  lilac: '#D2C6FF',
  ice: '#BFE8FA',
};

const CLOTHS = {
  ember: {cloth: '#E2573B', ribbon: '#6E1830'},
  violet: {cloth: '#5B3DE0', ribbon: '#2A2178'},
  sky: {cloth: '#2F8FDC', ribbon: '#143572'},
  pine: {cloth: '#1F9A78', ribbon: '#0A3D3A'},
  rose: {cloth: '#C4427E', ribbon: '#4A1450'},
};

export interface PatchLook {
  shape: keyof typeof SHAPES;
  emblem: IconName;
  /** The leg whose scenery takes the emblem's place once the patch is earned. */
  scene?: number;
  cloth: string;
  ribbon: string;
  thread: string;
  words: string;
}

type HabitId = Exclude<PatchId, `camp-${number}`>;

function sceneCloth(scene: number) {
  const {top, near} = sceneColors(scene);
  return {scene, cloth: top, ribbon: near};
}

// prettier-ignore
const HABIT_LOOKS: Record<HabitId, Omit<PatchLook, 'words'>> = {
  'streak-3': {shape: 'round', emblem: 'footprints', thread: THREADS.cream, ...CLOTHS.pine},
  'streak-7': {shape: 'round', emblem: 'flame', thread: THREADS.gold, ...CLOTHS.ember},
  'streak-30': {shape: 'round', emblem: 'moon', thread: THREADS.gold, ...CLOTHS.violet},
  'first-skill': {shape: 'hex', emblem: 'flag', thread: THREADS.mint, ...CLOTHS.pine},
  'many-skills': {shape: 'hex', emblem: 'backpack', thread: THREADS.cream, ...CLOTHS.ember},
  'radio-silence': {shape: 'hex', emblem: 'radio', thread: THREADS.lilac, ...CLOTHS.violet},
  'second-wind': {shape: 'hex', emblem: 'wind', thread: THREADS.ice, ...CLOTHS.sky},
  'steady-hand': {shape: 'hex', emblem: 'spline', thread: THREADS.cream, ...CLOTHS.rose},
  'clear-skies': {shape: 'shield', emblem: 'sun', thread: THREADS.cream, ...CLOTHS.sky},
  'weather-watcher': {shape: 'shield', emblem: 'cloudSun', thread: THREADS.ice, ...CLOTHS.violet},
  'clean-test': {shape: 'shield', emblem: 'mountain', thread: THREADS.gold, ...CLOTHS.rose},
  'whole-route': {shape: 'round', emblem: 'award', thread: THREADS.gold, ...sceneCloth(LEGS.length)},
};

/** Camps take these in turn, so that the summit's is gold. */
const CAMP_THREADS = [
  THREADS.gold,
  THREADS.cream,
  THREADS.mint,
  THREADS.gold,
  THREADS.lilac,
  THREADS.ice,
];

export function lookOf({
  id,
  legIndex,
}: Pick<Patch, 'id' | 'legIndex'>): PatchLook {
  if (legIndex === undefined) {
    const habit = id as HabitId;
    return {
      ...HABIT_LOOKS[habit],
      words: t(`patches.ribbons.${habit}`),
    };
  }
  return {
    shape: 'arch',
    emblem: 'tent',
    thread: CAMP_THREADS[legIndex % CAMP_THREADS.length] ?? THREADS.gold,
    words: legAt(legIndex).campShortName,
    ...sceneCloth(legIndex),
  };
}

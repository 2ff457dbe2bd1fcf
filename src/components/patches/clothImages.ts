import type {ImageSourcePropType} from 'react-native';
import camp1 from '../../../assets/patches/camp-1.webp';
import camp2 from '../../../assets/patches/camp-2.webp';
import camp3 from '../../../assets/patches/camp-3.webp';
import camp4 from '../../../assets/patches/camp-4.webp';
import camp5 from '../../../assets/patches/camp-5.webp';
import camp6 from '../../../assets/patches/camp-6.webp';
import camp7 from '../../../assets/patches/camp-7.webp';
import camp8 from '../../../assets/patches/camp-8.webp';
import camp9 from '../../../assets/patches/camp-9.webp';
import camp10 from '../../../assets/patches/camp-10.webp';
import camp11 from '../../../assets/patches/camp-11.webp';
import camp12 from '../../../assets/patches/camp-12.webp';
import cleanTest from '../../../assets/patches/clean-test.webp';
import clearSkies from '../../../assets/patches/clear-skies.webp';
import firstSkill from '../../../assets/patches/first-skill.webp';
import manySkills from '../../../assets/patches/many-skills.webp';
import radioSilence from '../../../assets/patches/radio-silence.webp';
import secondWind from '../../../assets/patches/second-wind.webp';
import steadyHand from '../../../assets/patches/steady-hand.webp';
import streak3 from '../../../assets/patches/streak-3.webp';
import streak30 from '../../../assets/patches/streak-30.webp';
import streak7 from '../../../assets/patches/streak-7.webp';
import weatherWatcher from '../../../assets/patches/weather-watcher.webp';
import wholeRoute from '../../../assets/patches/whole-route.webp';
import type {PatchId} from '../../climb/types';

/** `npm run assets:patches` renders these from `looks.ts`. */
export const CLOTH_IMAGES: Record<PatchId, ImageSourcePropType> = {
  'camp-1': camp1,
  'camp-2': camp2,
  'camp-3': camp3,
  'camp-4': camp4,
  'camp-5': camp5,
  'camp-6': camp6,
  'camp-7': camp7,
  'camp-8': camp8,
  'camp-9': camp9,
  'camp-10': camp10,
  'camp-11': camp11,
  'camp-12': camp12,
  'clean-test': cleanTest,
  'clear-skies': clearSkies,
  'first-skill': firstSkill,
  'many-skills': manySkills,
  'radio-silence': radioSilence,
  'second-wind': secondWind,
  'steady-hand': steadyHand,
  'streak-3': streak3,
  'streak-30': streak30,
  'streak-7': streak7,
  'weather-watcher': weatherWatcher,
  'whole-route': wholeRoute,
};

import type {ImageSourcePropType} from 'react-native';
import small01 from '../../../assets/scenery/scene-01-small.webp';
import wide01 from '../../../assets/scenery/scene-01-wide.webp';
import phone01 from '../../../assets/scenery/scene-01.webp';
import small02 from '../../../assets/scenery/scene-02-small.webp';
import wide02 from '../../../assets/scenery/scene-02-wide.webp';
import phone02 from '../../../assets/scenery/scene-02.webp';
import small03 from '../../../assets/scenery/scene-03-small.webp';
import wide03 from '../../../assets/scenery/scene-03-wide.webp';
import phone03 from '../../../assets/scenery/scene-03.webp';
import small04 from '../../../assets/scenery/scene-04-small.webp';
import wide04 from '../../../assets/scenery/scene-04-wide.webp';
import phone04 from '../../../assets/scenery/scene-04.webp';
import small05 from '../../../assets/scenery/scene-05-small.webp';
import wide05 from '../../../assets/scenery/scene-05-wide.webp';
import phone05 from '../../../assets/scenery/scene-05.webp';
import small06 from '../../../assets/scenery/scene-06-small.webp';
import wide06 from '../../../assets/scenery/scene-06-wide.webp';
import phone06 from '../../../assets/scenery/scene-06.webp';
import small07 from '../../../assets/scenery/scene-07-small.webp';
import wide07 from '../../../assets/scenery/scene-07-wide.webp';
import phone07 from '../../../assets/scenery/scene-07.webp';
import small08 from '../../../assets/scenery/scene-08-small.webp';
import wide08 from '../../../assets/scenery/scene-08-wide.webp';
import phone08 from '../../../assets/scenery/scene-08.webp';
import small09 from '../../../assets/scenery/scene-09-small.webp';
import wide09 from '../../../assets/scenery/scene-09-wide.webp';
import phone09 from '../../../assets/scenery/scene-09.webp';
import small10 from '../../../assets/scenery/scene-10-small.webp';
import wide10 from '../../../assets/scenery/scene-10-wide.webp';
import phone10 from '../../../assets/scenery/scene-10.webp';
import small11 from '../../../assets/scenery/scene-11-small.webp';
import wide11 from '../../../assets/scenery/scene-11-wide.webp';
import phone11 from '../../../assets/scenery/scene-11.webp';
import small12 from '../../../assets/scenery/scene-12-small.webp';
import wide12 from '../../../assets/scenery/scene-12-wide.webp';
import phone12 from '../../../assets/scenery/scene-12.webp';

type SceneImages = Record<'phone' | 'wide' | 'small', ImageSourcePropType>;

const SCENES = [
  {phone: phone01, wide: wide01, small: small01},
  {phone: phone02, wide: wide02, small: small02},
  {phone: phone03, wide: wide03, small: small03},
  {phone: phone04, wide: wide04, small: small04},
  {phone: phone05, wide: wide05, small: small05},
  {phone: phone06, wide: wide06, small: small06},
  {phone: phone07, wide: wide07, small: small07},
  {phone: phone08, wide: wide08, small: small08},
  {phone: phone09, wide: wide09, small: small09},
  {phone: phone10, wide: wide10, small: small10},
  {phone: phone11, wide: wide11, small: small11},
  {phone: phone12, wide: wide12, small: small12},
] as const;

export function sceneImages(legIndex: number): SceneImages {
  return SCENES[legIndex - 1] ?? SCENES[0];
}

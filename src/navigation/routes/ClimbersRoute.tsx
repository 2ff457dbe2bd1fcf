import {ScreenFrame} from '../../components/scenery/ScreenFrame';
import {BRAND_SCENE} from '../../config/scenery';

export function ClimbersRoute() {
  return <ScreenFrame legIndex={BRAND_SCENE}>{null}</ScreenFrame>;
}

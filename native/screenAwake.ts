import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import type {ScreenAwake} from '../src/services';

export const screenAwake: ScreenAwake = {
  setAwake: isAwake => (isAwake ? activateKeepAwake() : deactivateKeepAwake()),
};

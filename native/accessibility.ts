import {AccessibilityInfo, Dimensions} from 'react-native';
import type {Accessibility} from '../src/services/accessibility';

export const accessibility: Accessibility = {
  announce: text => AccessibilityInfo.announceForAccessibility(text),
  textScale: () => Dimensions.get('window').fontScale,
  onTextScaleChange(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

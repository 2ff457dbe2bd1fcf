import {AccessibilityInfo, Dimensions} from 'react-native';
import type {Accessibility} from '../src/services/accessibility';

export const accessibility: Accessibility = {
  // Unqueued, VoiceOver would cut a verdict short to name the patch that it earned.
  announce: text =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true}),
  textScale: () => Dimensions.get('window').fontScale,
  onTextScaleChange(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};

import type {Accessibility} from '../../src/services/accessibility';
import {conditions} from '../conditions';

export const accessibility: Accessibility = {
  announce: text =>
    document.getElementById('announcements')?.replaceChildren(text),
  textScale: () => conditions.getState().textScale,
  onTextScaleChange: conditions.subscribe,
};

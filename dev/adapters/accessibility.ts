import type {Accessibility} from '../../src/services/accessibility';
import {conditions} from '../conditions';

const LINE_LIFE_MS = 7000;

export const accessibility: Accessibility = {
  // A line each, so that two at once are both said, and so is a repeat.
  announce(text) {
    const line = document.createElement('p');
    line.textContent = text;
    document.getElementById('announcements')?.append(line);
    setTimeout(() => line.remove(), LINE_LIFE_MS);
  },
  textScale: () => conditions.getState().textScale,
  onTextScaleChange: conditions.subscribe,
};

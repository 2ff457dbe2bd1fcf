import type {Accessibility} from '../../src/services/accessibility';
import {conditions} from '../conditions';

const KEPT_LINES = 4;

export const accessibility: Accessibility = {
  // A line each, so that two at once are both said, and so is a repeat.
  announce(text) {
    const line = document.createElement('p');
    line.textContent = text;
    const region = document.getElementById('announcements');
    region?.querySelector(`:nth-last-child(${KEPT_LINES})`)?.remove();
    region?.append(line);
  },
  textScale: () => conditions.getState().textScale,
  onTextScaleChange: conditions.subscribe,
};

import type sentences from '../../i18n/locales/en/mistakes.json';

/** The catalogue of mistakes is the list of what the tutor says about them. */
export type MistakeId = keyof typeof sentences;

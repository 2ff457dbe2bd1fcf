import {createInstance, type ParseKeys} from 'i18next';
import {en} from './locales/en';
import {FORMATS} from './locales/en/formats';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

/**
 * Text with math between backticks: "Subtract `2x` from both sides".
 * A climber's name is never put into one.
 */
export type Sentence = string;

export type WordKey = ParseKeys;

/** What the engine has to say, before it is put into words. */
export interface Message {
  key: WordKey;
  values?: Record<string, string | number>;
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // Unless it is stated, each lookup first tests whether its key is a sentence.
  keySeparator: '.',
  // Nothing here becomes markup: the lesson page does its own escaping.
  interpolation: {escapeValue: false},
});

for (const [name, format] of Object.entries(FORMATS)) {
  i18n.services.formatter?.add(name, format);
}

const translate = i18n.t as (key: WordKey, options: object) => Sentence;

/** One row of moves asks for the same few words many times, and a lookup is slow. */
const FIXED_SENTENCES = new Map<WordKey, Sentence>();
i18n.on('languageChanged', () => FIXED_SENTENCES.clear());

export function say({key, values}: Message): Sentence {
  if (values) return translate(key, {replace: values, count: values.count});
  const sentence =
    FIXED_SENTENCES.get(key) ?? translate(key, {skipInterpolation: true});
  FIXED_SENTENCES.set(key, sentence);
  return sentence;
}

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

const LANGUAGE = 'en';

const i18n = createInstance();

i18n.init({
  lng: LANGUAGE,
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

const lookUp = i18n.t as (key: WordKey, options: object) => string;

/** A screen asks for the same few words many times, and a lookup is slow. */
const templates = new Map<string, string>();

function templateFor(key: WordKey, count: unknown): string {
  const name = `${key} ${count}`;
  const template =
    templates.get(name) ?? lookUp(key, {count, skipInterpolation: true});
  templates.set(name, template);
  return template;
}

/** The words for a key. No hook is needed, since the language never changes while the app runs. */
export function t(key: WordKey, values?: object): Sentence {
  const count = values && 'count' in values ? values.count : undefined;
  const template = templateFor(key, count);
  return values
    ? i18n.services.interpolator.interpolate(template, values, LANGUAGE, {})
    : template;
}

export const say = ({key, values}: Message) => t(key, values);

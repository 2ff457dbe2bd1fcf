import type {Notation} from '../algebra/syntax/tree';
import type {Sentence} from '../i18n';
import {plainMath} from './plain';
import {speakMath} from './speech';

export type Run = {kind: 'text'; text: string} | {kind: 'math'; math: Notation};

export function hasMath(sentence: Sentence): boolean {
  return sentence.includes('`');
}

export function runsOf(sentence: Sentence): Run[] {
  return sentence.split('`').flatMap((part, index): Run[] => {
    if (part === '') {
      return [];
    }
    return [
      index % 2 === 0 ? {kind: 'text', text: part} : {kind: 'math', math: part},
    ];
  });
}

function spell(
  sentence: Sentence,
  spellMath: (math: Notation) => string,
): string {
  return runsOf(sentence)
    .map(run => (run.kind === 'text' ? run.text : spellMath(run.math)))
    .join('');
}

export function speakSentence(sentence: Sentence): string {
  return spell(sentence, speakMath);
}

export function plainSentence(sentence: Sentence): string {
  return spell(sentence, plainMath);
}

import assert from 'node:assert/strict';
import {parse} from '../../src/algebra/syntax/parse';
import {runsOf, speakSentence} from '../../src/typeset/sentence';

const BROKEN = /NaN|Infinity|\[object|\{\{|\}\}|\d\.\d{11}/;
const UNTIDY_MATH = /(?<![\d.,^/_])1[a-z]\b|[+-] -\d/;
const UNTIDY_PROSE = [
  /\^|sqrt|\*|<=|>=/,
  /(^|[\s(])-[\d.a-z(]| - /,
  /\d\/\d/,
  /(?<![\d.,])1 (dollar|hour|day|week|month|year|minute|second|meter|unit|time|point|step|place)s\b/,
  /\b[Aa] (8\d*|11|18)\b/,
  / {2}| [,.?](\s|$)/,
  /^[a-z]+(\.[a-zA-Z-]+)+$/,
];

// These run on every sentence of every problem, where `expect` is too slow.

/** No raw notation, hyphen for a minus, "1 days" or missing translation. */
export function expectTidySentence(sentence) {
  assert.doesNotMatch(sentence, BROKEN);
  assert.equal(sentence.split('`').length % 2, 1, `Open math in "${sentence}"`);
  const prose = runsOf(sentence)
    .map(run => (run.kind === 'text' ? run.text : 'MATH'))
    .join('');
  UNTIDY_PROSE.forEach(pattern => assert.doesNotMatch(prose, pattern));
  assert.notEqual(speakSentence(sentence), '');
}

/** No `1x` and no `+ -3`. */
export function expectTidyMath(notation) {
  parse(notation);
  assert.doesNotMatch(notation, BROKEN);
  assert.doesNotMatch(notation, UNTIDY_MATH);
}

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

/** No raw notation, hyphen for a minus, "1 days" or missing translation. */
export function expectTidySentence(sentence) {
  expect(sentence).not.toMatch(BROKEN);
  expect(sentence.split('`').length % 2).toBe(1);
  const prose = runsOf(sentence)
    .map(run => (run.kind === 'text' ? run.text : 'MATH'))
    .join('');
  const fault = UNTIDY_PROSE.find(pattern => pattern.test(prose));
  if (fault) throw new Error(`"${sentence}" matches ${fault}`);
  expect(speakSentence(sentence)).not.toBe('');
}

/** No `1x` and no `+ -3`. */
export function expectTidyMath(notation) {
  parse(notation);
  expect(notation).not.toMatch(BROKEN);
  expect(notation).not.toMatch(UNTIDY_MATH);
}

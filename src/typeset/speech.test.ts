import {speakSentence} from './sentence';
import {speakEntry, speakMath, speakTyping} from './speech';

const entryOf = row => ({row, caret: {within: [], offset: 0}});

test.each([
  ['2x + 3 = 11', '2 x plus 3 equals 11'],
  ['-3 - x <= -4', 'negative 3 minus x is less than or equal to negative 4'],
  ['x + 1/2', 'x plus 1 over 2'],
  ['(x + 1)/2', 'the fraction x plus 1, over 2, end fraction'],
  ['2 1/2', '2 and 1 over 2'],
  ['(3/4)x', '3 over 4 times x'],
  ['x^2 - y^3', 'x squared minus y cubed'],
  ['2^(n - 1)', '2 to the power n minus 1, end power'],
  ['3sqrt(2)', '3 times the square root of 2, end root'],
  ['f{4} ≈ 25%', 'f of 4, is about 25 percent'],
  ['(2, -3)', 'the point 2 comma negative 3'],
  ['x = 2 or x = -3', 'x equals 2 or x equals negative 3'],
  ['x = 1; y = 2', 'x equals 1 and y equals 2'],
  ['A = 5m + a', 'capital A equals 5 “m” plus “a”'],
  ['no solution', 'no solution'],
  ['>=', 'is greater than or equal to'],
])('says %s', (math, words) => {
  expect(speakMath(math)).toBe(words);
});

test.each([
  ['(x + 1)/2', 'x + 1/2'],
  ['1/(2x)', '(1/2)x'],
  ['1/(x + 2)', '1/x + 2'],
  ['2^(x + 1)', '2^x + 1'],
  ['x^(2y)', 'x^2y'],
  ['(-3)^2', '-3^2'],
  ['(1/2)^2', '1/2^2'],
  ['sqrt(x + 9)', 'sqrt(x) + 9'],
  ['|x - 1|', '|x| - 1'],
  ['2(x + 1)', '2x + 1'],
  ['a_(n-1)', 'a_n - 1'],
  ['2 1/2', '2(1/2)'],
  ['f{x}', 'f(x)'],
])('%s and %s differ by more than a pause', (one, other) => {
  const heard = math => speakMath(math).replaceAll(',', '');
  expect(heard(one)).not.toBe(heard(other));
});

test('says an entry, finished or not', () => {
  const halfTyped = {kind: 'fraction', slots: [['1', '2'], []]};
  expect(speakEntry(entryOf(['-', halfTyped]))).toBe('negative 12 over blank');
  expect(speakEntry(entryOf(['(', 'x', '+']))).toBe('open parenthesis x plus');
  expect(speakEntry(entryOf([]))).toBe('empty');
});

test('says where the caret is, unless it is at the end', () => {
  const row = [{kind: 'fraction', slots: [['1'], ['2']]}];
  const inBottom = {within: [{atom: 0, slot: 1}], offset: 1};
  expect(speakTyping({row, caret: inBottom})).toBe(
    'the fraction 1, over 2 cursor, end fraction',
  );
  expect(speakTyping({row, caret: {within: [], offset: 1}})).toBe('1 over 2');
});

test('says the math in a sentence', () => {
  expect(speakSentence('Divide by `-2`.')).toBe('Divide by negative 2.');
});

import {readHomework} from './read';

test.each([
  ['3 + 4 × 5', 1, '23'],
  ['sqrt(81) + (-3)^2', 1, '18'],
  ['3x + 2, x = 4', 2, '14'],
  ['2(3x - 1) + 5x', 2, '11x - 2'],
  ['(x + 1)/3 = (x - 2)/2', 3, 'x = 8'],
  ['4 - 3x < 19', 4, 'x > -5'],
  ['x + y = 10, x - y = 4', 7, '(7, 3)'],
  ['(x^3)^5', 8, 'x^15'],
  ['(x + 2)(x + 5)', 9, 'x^2 + 7x + 10'],
  ['x^2 - 49', 10, expect.stringContaining('(x - 7)')],
  ['x^2 + 3x - 2 = 0', 11, expect.stringContaining('sqrt(17)')],
  ['sqrt(12)', 12, '2sqrt(3)'],
])('%s belongs to leg %i', (text, legIndex, answer) => {
  expect(readHomework(text)).toMatchObject({
    legIndex,
    problem: {expected: {answer}},
  });
});

test('asks what to do only where that is not obvious', () => {
  const {choices} = readHomework('d = rt');
  expect(choices.map(({label}) => label)).toEqual([
    'Solve for `r`',
    'Solve for `t`',
  ]);
  const {problem} = readHomework('d = rt', choices[1].choice);
  expect(problem.expected.answer).toBe('t = d/r');
});

test.each([
  ['2^x = 5', 'cannot work this one'],
  ['7', 'no step to take'],
  ['(2, 3)', 'cannot work this one'],
])('%s is declined in plain words', (text, reason) => {
  expect(readHomework(text).reason).toContain(reason);
});

test('parentheses that only mark out a denominator cost no step', () => {
  const {problem} = readHomework('((8x + 12)/((4)))', {
    task: 'simplify',
    form: 'simplified',
  });
  expect(problem.math).toBe('(8x + 12)/4');
});

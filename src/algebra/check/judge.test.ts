import {createRandom} from '../../course/random';
import {say} from '../../i18n';
import {judge} from './judge';

const verdictOf = (key, typed) =>
  judge({form: 'lowest-terms', ...key}, typed).kind;

describe.each([
  [
    {answer: '4', unknown: 'x'},
    ['4', 'x = 4', '4 = x', '+4', '4.0', ' X=4 ', '= 4', 'f(2) = 4'],
  ],
  [{answer: '1/2'}, ['.5', '0.50', '½', '((1)/(2))']],
  [{answer: '-3/2'}, ['−1.5', '- 3 / 2', '(-3)/2', '3/-2', '-1 1/2']],
  [{answer: '5/2'}, ['2 1/2']],
  [{answer: '1200'}, ['1,200', '$1,200.00']],
  [{answer: '1, 200'}, ['1,200', '200,1']],
  [{answer: '(1, 200)'}, ['(1,200)', 'y = 200, x = 1', '(x, y) = (1, 200)']],
  [
    {answer: '2, 3', unknown: 'x'},
    [
      '3,2',
      'x = 2 or x = 3',
      'x = 3, 2',
      '2 and 3',
      'x = 2 and x = 3',
      '{2, 3}',
    ],
  ],
  [{answer: '-5, 5'}, ['±5', 'x = +-5', '+/-5']],
  [{answer: 'x < 3', form: 'simplified'}, ['3 > x', 'X<3']],
  [{answer: '6x', form: 'simplified'}, ['6×x', '6·x', '6*X', 'x*6']],
  [{answer: 't = d/r', form: 'solved-for'}, ['d/r = t', 'd/r', 't = (1/r)d']],
  [{answer: 'y = 2x', form: 'slope-intercept'}, ['f(x) = 2x', 'Y=2X']],
  [{answer: '3 < x < 7', anyEndpoints: true}, ['3 ≤ x ≤ 7', '7 > x ≥ 3']],
  [
    {answer: '-2.83, 2.83', form: 'rounded-2', exact: '±2sqrt(2)'},
    ['±2.83', '±√8', '2√2, -2√2'],
  ],
  [
    {answer: '4n + 11', form: 'any', isRule: true},
    ['a_n = 4n + 11', 'an = 15 + 4(n - 1)', 'a(n) = 4n + 11', 'y = 11 + 4n'],
  ],
  [
    {answer: 'x^2 + 3x', form: 'standard', isRule: true},
    ['A = x^2 + 3x', 'A(x) = x^2 + 3x'],
  ],
  [
    {answer: 'y = x - 9', form: 'solved-for'},
    ['f^-1(x) = x - 9', 'f⁻¹(x) = x - 9'],
  ],
  [{answer: '19', question: '4m - 9'}, ['4m - 9 = 19']],
  [{answer: '2'}, ['f(3) - f(1) = 2', '7 + (-5) = 2', '7 + (-5) = 7 - 5 = 2']],
  [
    {answer: 'x <= 5', form: 'simplified', alsoRight: ['0 <= x <= 5']},
    ['x ≤ 5', '5 ≥ x ≥ 0'],
  ],
  [
    {answer: '0, 3, -3'},
    ['x = 0; x = 3; x = -3', 'x = 0, x = 3, and x = -3', 'x = 0 & x = ±3'],
  ],
  [
    {answer: '(1, 2), (-3, 6)'},
    ['x = 1, y = 2 or x = -3, y = 6', 'y = 6, x = -3; x = 1, y = 2'],
  ],
  [{answer: 'y = 1; y + 2 = 5', form: 'any'}, ['y = 1; y = 3']],
  [{answer: '3/4'}, ['m = 6/8 = 3/4']],
  [
    {answer: '2.65', form: 'rounded-2'},
    ['x = √7 ≈ 2.65', '√7 ≈ 2.65', '~2.65'],
  ],
  [
    {answer: '4.07 × 10^(-5)', form: 'scientific'},
    ['4.07 x 10^-5', '4.07X10⁻⁵'],
  ],
  [{answer: 'r = C/(2π)', form: 'solved-for'}, ['r = C/(2pi)']],
  [{answer: 'no solution'}, ['x = no solution', 'There is no solution.', 'Ø']],
  [{answer: 'all real numbers'}, ['any real number', 'x = all reals']],
  [{answer: '2.50', form: 'rounded-2'}, ['2.5', '2.50']],
])('the answer %j', (key, spellings) => {
  test.each(spellings)('may be typed as %s', typed => {
    expect(verdictOf(key, typed)).toBe('correct');
  });
});

test.each([
  [{answer: '1/3'}, '0.3333333333333333'],
  [{answer: '1'}, '2 1/2'],
  [{answer: '2, 3'}, '2'],
  [{answer: '0'}, '1/0'],
  [{answer: 'x'}, 'sqrt x'],
  [{answer: '0'}, 'no solution'],
  [{answer: '(1, 2), (-3, 6)'}, 'x = 1, y = 6 or x = -3, y = 2'],
  [{answer: '(1, 2)'}, 'x = 1 or y = 2'],
  [{answer: 'no solution'}, 'x = 1; x = 2'],
  [{answer: '4'}, 'x = 9/2 = 4'],
  [{answer: '18'}, '19 hours'],
  [{answer: '3', question: '3m^0'}, '3m'],
  [{answer: '2'}, '7 + (-5) = 12'],
  [{answer: '2'}, '7 + 5 = 2'],
  [{answer: '7x', form: 'any'}, 'y = 7x'],
  [{answer: '4n + 11', form: 'any', isRule: true}, 'n = 4n + 11'],
  [{answer: '4n + 11', form: 'any', isRule: true}, 'a_n = 4n + 15'],
  [{answer: 'x >= 8'}, '9'],
  [{answer: 'x <= 5', alsoRight: ['0 <= x <= 5']}, '1 <= x <= 5'],
  [{answer: 'no solution'}, '0'],
  [{answer: '3 < x < 7'}, '3 ≤ x ≤ 7'],
  [{answer: 'A = ab', form: 'any'}, 'a = Ab'],
  [{answer: '2.65', form: 'rounded-2'}, '2.64'],
  [{answer: '(3x - 2)(3x + 2)', form: 'factored'}, '(3x + 2)(3x + 2)'],
])('for %j, %s is wrong', (key, typed) => {
  expect(verdictOf(key, typed)).toBe('wrong');
});

test.each([
  [{answer: '4', unknown: 'n'}, 'x = 4', '`n`'],
  [{answer: '12'}, '12%', 'percent sign'],
  [{answer: '-3/2'}, '-1,5', 'not a comma'],
  [{answer: '7', unknown: 'x'}, 'x <= 7', 'one number'],
  [{answer: 'x >= 8', unknown: 'x'}, '8', 'as an inequality'],
  [{answer: '2 < x < 5'}, '(2, 5)', 'as an inequality'],
  [{answer: '2 < x < 5'}, 'x > 2, x < 5', 'one chain'],
  [{answer: '18'}, '18 cm^2', 'without a unit'],
  [{answer: '1', unknown: 'x'}, 'x = 1 hour', 'without a unit'],
  [{answer: '18'}, '18 m', 'without a unit'],
  [{answer: '18'}, '18 m/s', 'without a unit'],
  [{answer: '18'}, '18 km', 'without a unit'],
  [{answer: '7', unknown: 'x'}, '7 days', 'without a unit'],
  [{answer: '3.7 × 10^(-6)', form: 'scientific'}, '3.7e-6', 'power of ten'],
  [{answer: '4n + 11', form: 'any', isRule: true}, 'y = 4x + 11', '`n`'],
  [{answer: '(3, 5)'}, '3, 5', 'in parentheses'],
  [{answer: '3, 5'}, '(3, 5)', 'without them'],
  [{answer: 'no solution'}, '0 = 5', 'in words'],
  [{answer: 'undefined'}, '7/0', 'in words'],
  [{answer: 'all real numbers'}, 'infinitely many', 'which numbers'],
  [{answer: '2.65', form: 'rounded-2'}, '2.6458', 'to 2 places'],
  [{answer: '3', form: 'rounded-0'}, '2.6', 'whole number'],
  [{answer: '1.2', form: 'rounded-1', exact: '1.1^2'}, '1.1^2', 'one place'],
  [
    {answer: '2x + 2', form: 'any', question: '2(x + 1)'},
    '2×(x+1)',
    'question itself',
  ],
])('for %j, %s is told what to fix', (key, typed, words) => {
  const verdict = judge({form: 'lowest-terms', ...key}, typed);
  expect(verdict.kind).toBe('wrong-form');
  expect(say(verdict.fix)).toContain(words);
});

test('a polynomial scores only once it is fully factored', () => {
  const key = {
    answer: '2(x + 2)(x + 3)',
    form: 'factored',
    question: '2x^2 + 10x + 12',
  };
  expect(verdictOf(key, '2x² + 10x + 12')).toBe('wrong-form');
  expect(verdictOf(key, '(2x + 4)(x + 3)')).toBe('wrong-form');
  expect(verdictOf(key, '2(x + 3)(x + 2)')).toBe('correct');
});

test.each(['prime', 'no slope'])('"%s" is not marked as algebra', typed => {
  expect(verdictOf({answer: 'x^2 + 9'}, typed)).toBe('unreadable');
});

test('a prime polynomial is its own answer', () => {
  const key = {answer: 'x^2 + 9', form: 'factored', question: 'x^2 + 9'};
  expect(verdictOf(key, 'x^2 + 9')).toBe('correct');
});

test.each([
  '5 +',
  'x = ▢',
  '9^9^9^9',
  '(x+1)^9999',
  '(x+y+z)^60',
  '9'.repeat(500),
  '2^x = x + 27',
])('input %# is refused at no cost', typed =>
  expect(verdictOf({answer: '5'}, typed)).toBe('unreadable'),
);

test('random key presses always get a verdict, with its words in place', () => {
  const random = createRandom(7);
  const keys = [...'xy0129.+-×/÷^()|=<,;±% ', 'sqrt(', ' or '];
  const forms = [
    'simplified',
    'factored',
    'standard',
    'vertex',
    'scientific',
    'rounded-1',
  ];
  for (let round = 0; round < 3000; round++) {
    const typed = Array.from({length: 1 + (round % 7)}, () =>
      random.pick(keys),
    ).join('');
    const {kind, fix} = judge({answer: '2', form: random.pick(forms)}, typed);
    expect(fix ? say(fix) : kind).not.toMatch(/answers\.|\{\{/);
  }
});

test.each([
  [{answer: '-2 <= y <= 5'}, '-2 <= f(x) <= 5', 'correct'],
  [{answer: '-2 <= x <= 5'}, '-2 <= f(x) <= 5', 'wrong'],
  [{answer: '-7, 7', unknown: 'x'}, 'x_1 = 7, x_2 = -7', 'correct'],
])('another name for the unknown: %j typed as %s is %s', (key, typed, kind) => {
  expect(judge({form: 'simplified', ...key}, typed).kind).toBe(kind);
});

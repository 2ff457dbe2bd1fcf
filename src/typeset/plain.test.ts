import {plainMath} from './plain';
import {plainSentence} from './sentence';

test.each([
  ['x^2 - x - 6', 'x² − x − 6'],
  ['-x^2 + 4', '−x² + 4'],
  ['x^-12 >= 5^(n - 1)', 'x⁻¹² ≥ 5ⁿ⁻¹'],
  ['(x + 1)/(2a)', '(x + 1)/(2a)'],
  ['(3/4)x', '(3/4)x'],
  ['6 ÷ (1/2)', '6 ÷ (1/2)'],
  ['2 1/2', '2 1/2'],
  ['3 ± sqrt(5)', '3 ± √5'],
  ['sqrt(2x)', '√(2x)'],
  ['sqrt(2)x', '√(2)x'],
  ['a_(n-1) + a_1', 'aₙ₋₁ + a₁'],
  ['f{-3}', 'f(−3)'],
  ['1200 + 45000.12345', '1200 + 45,000.12345'],
  ['+3', '+3'],
  ['2, -3', '2, −3'],
])('writes %s', (math, text) => {
  expect(plainMath(math)).toBe(text);
});

test('leaves the hyphens of words alone', () => {
  expect(plainSentence('The `y`-intercept is `-3`.')).toBe(
    'The y-intercept is −3.',
  );
});

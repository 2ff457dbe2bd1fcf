import Fraction from 'fraction.js';
import {fill} from './fill';
import {math, numeral, operand} from './notation';

test.each([
  [[1, -1, -6], 'x^2 - x - 6'],
  [[-1, 0, 4], '-x^2 + 4'],
  [[0, 1, 0], 'x'],
  [[0, 0, 0], '0'],
  [[2, new Fraction(-3, 4), 1], '2x^2 - (3/4)x + 1'],
])('coefficients print tidily, case %#', ([a, b, c], printed) => {
  expect(math`${a}x^2 + ${b}x + ${c}`).toBe(printed);
});

test('signs fold in groups, fractions and on both sides', () => {
  expect(math`y - ${-1} = ${-2}(x - ${-6})`).toBe('y + 1 = -2(x + 6)');
  expect(math`y = ${1}(x - ${0})^2 + ${-4}`).toBe('y = x^2 - 4');
  expect(math`${-1}x/${3} ${'>='} ${-2}`).toBe('-x/3 >= -2');
  expect(math`(${-2}, ${0})`).toBe('(-2, 0)');
});

test('a negative factor or base keeps its parentheses', () => {
  expect(math`${-3}^2 + 2 × ${-4} + x^${1}`).toBe('(-3)^2 + 2 × (-4) + x');
});

test('numbers lose their float noise', () => {
  expect(numeral(0.1 * 3)).toBe('0.3');
  expect(operand(-7)).toBe('(-7)');
});

test('words get prose numbers, and math gets notation', () => {
  const words = {text: 'At {{h}} m, {{t}} °C: `{{h}}x`', line: '{{h}} + x'};
  expect(fill(words, {h: 2800, t: -6})).toEqual({
    text: 'At 2,800 m, −6 °C: `2800x`',
    line: '2800 + x',
  });
  expect(() => fill('{{missing}}', {})).toThrow('missing');
});

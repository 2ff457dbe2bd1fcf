import {parse} from '../../src/algebra/syntax/parse';
import {disprove, falsePoint} from './disprove';

test.each([
  ['(x + 1)^2', 'x^2 + 1'],
  ['1/3', '0.333333'],
  ['|x|', 'x'],
  ['x^2 = 2', 'x = sqrt(2)'],
  ['7x < 3', 'x <= 3/7'],
  ['x/(x - 2) = 2/(x - 2)', 'x = 2'],
  ['y = 2x + 1', 'x = y/2 - 1'],
  ['3x = 1', 'no solution'],
])('numbers tell %s from %s', (a, b) => {
  expect(disprove(parse(a), parse(b))).toBeDefined();
});

test('a point that misses one equation is found out', () => {
  const system = parse('x + y = 3; x - y = 1');
  expect(falsePoint(system, parse('(1, 2)'))).toEqual({x: 1, y: 2});
});

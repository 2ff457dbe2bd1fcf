import {parse} from '../../syntax/parse';
import {print} from '../../syntax/print';
import {areEquivalent, solutionsOf, toExpr} from '..';

const bothWays = (a, b) => [
  areEquivalent(parse(a), parse(b)),
  areEquivalent(parse(b), parse(a)),
];

test.each([
  ['3(x - 1) = x + 9', '6'],
  ['5 - 2x > 11', '-3 > x'],
  ['|2x - 1| <= 7', 'x >= -3 and x <= 4'],
  ['|x + 1| > 2', 'x > 1 or x < -3'],
  ['|x| = -x', 'x <= 0'],
  ['x^2 - 4x = 1', 'x = 2 ± sqrt(5)'],
  ['x^4 - 13x^2 + 36 = 0', '±2, ±3'],
  ['x^3 = 9x', '0, 3, -3'],
  ['x^3 + x = 1', '2x^3 = 2 - 2x'],
  ['sqrt(x^2) = 5', 'x = ±5'],
  ['sqrt(x + 6) = x', '3'],
  ['2/x >= 1', '0 < x <= 2'],
  ['x ≠ 1', 'x < 1 or x > 1'],
  ['x^2/x = 0', 'no solution'],
  ['x < 5 or x > 2', 'all real numbers'],
  ['V = lwh', 'h = V/(lw)'],
  ['(y - 3)/(x - 1) = 2', 'y = 2x + 1'],
  ['|x - a| = 3', 'x = a ± 3'],
  ['3x - y > 2', 'y < 3x - 2'],
  ['a + b = 9; a - b = 1', '(5, 4)'],
  ['y = 4, x = 5', '(5, 4)'],
  ['y = x^2 - 3; y = 2x', '(3, 6), (-1, -2)'],
  ['x + y = 2; 3x + 3y = 6', 'infinitely many solutions'],
  ['x + y = 2; 0 = 4', 'no solution'],
  ['7/0', 'undefined'],
])('%s is equivalent to %s', (a, b) => {
  expect(bothWays(a, b)).toEqual([true, true]);
});

test.each([
  ['x^2 = 6x', 'x = 6'],
  ['x < 3', 'x <= 3'],
  ['-x < 3', 'x < -3'],
  ['x = 3', 'y = 3'],
  ['y = 2x', '2x'],
  ['x = 1 and x = 2', '1, 2'],
  ['(x^2 - 4)/(x - 2) = 4', '2'],
  ['y = sqrt(x)', 'y^2 = x'],
  ['xy = 0', 'x = 0'],
  ['x + y = 9', '(5, 4)'],
  ['x + y = 9; x - y = 1', '(4, 5)'],
  ['x + y = 9; x - y = 1', 'infinitely many solutions'],
  ['y = x^2 - 3; y = 2x', '(3, 6)'],
  ['7/0', 'no solution'],
  ['▢', 'undefined'],
])('%s is not equivalent to %s', (a, b) => {
  expect(bothWays(a, b)).toEqual([false, false]);
});

test('solutions come as intervals from left to right', () => {
  const shown = end => end && [print(toExpr(end.value)), end.isIncluded];
  const intervals = solutionsOf(parse('x >= 4 or x^2 < 2 or x = 3'));
  expect(intervals.map(({from, to}) => [shown(from), shown(to)])).toEqual([
    [
      ['-sqrt(2)', false],
      ['sqrt(2)', false],
    ],
    [
      ['3', true],
      ['3', true],
    ],
    [['4', true], undefined],
  ]);
});

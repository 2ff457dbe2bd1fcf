import {parse} from '../../syntax/parse';
import {print} from '../../syntax/print';
import {unlessUnreadable} from '../../syntax/unreadable';
import {areEquivalent, compareLines, solutionsOf, toExpr} from '..';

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
  ['y = (x - 1)^2', 'y = x^2 - 2x + 1'],
  ['x = 2x - 3', 'x = 3'],
  ['2|x + 1/2|', '|2x + 1|'],
  ['|x^2 - x + 3|', 'x^2 - x + 3'],
  ['|(x + 2)^5|', '|x + 2|^5'],
  ['9^x = 27', 'x = 3/2'],
  ['5(10^n) < 500', 'n < 2'],
  ['p^3 = 8q^3', 'p = 2q'],
  ['m^5 < n^5', 'n > m'],
  ['p^4 = q^4', '|p| = |q|'],
  ['m/n < 0', 'mn < 0'],
  ['|t - c| <= 5', 'c - 5 <= t <= c + 5'],
  ['|t - c| > 1', 't < c - 1 or t > c + 1'],
  ['p^2 + 4q^2 = 0', 'p = 0 and q = 0'],
  ['y >= 3x', 'y > 3x or y = 3x'],
  ['y > x; y > x - 2', 'y > x'],
])('%s is equivalent to %s', (a, b) => {
  expect(bothWays(a, b)).toEqual([true, true]);
});

test.each([
  ['x^2 = 6x', 'x = 6'],
  ['x < 3', 'x <= 3'],
  ['-x < 3', 'x < -3'],
  ['x = 3', 'y = 3'],
  ['y = (x - 1)^2', 'y = x^2 - 1'],
  ['y < x^2', 'y <= x^2'],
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
  ['|x + 40|', 'x + 40'],
  ['x^3 + x < 1', '(x^4 + x^2)/x < 1'],
  ['p^2 = q^2', 'p = q'],
  ['m/n <= 0', 'mn <= 0'],
  ['m/n > 1', 'm > n'],
  ['|t - c| < 5', 't - c < 5'],
  ['y = 3(2^x)', 'y = 2(3^x)'],
  ['f{x} = x^2', 'f{x} = x^2 + 1'],
  ['3^x = 27', 'x = 9'],
])('%s is not equivalent to %s', (a, b) => {
  expect(bothWays(a, b)).toEqual([false, false]);
  expect(compareLines(parse(a), parse(b))).toBe(false);
});

test.each([
  ['(x^2 - 4)^n', '(x - 2)^n(x + 2)^n'],
  ['y = x^3', 'x = cbrt(y)'],
  ['y = 5(3^x)', 'y/3^x = 5'],
  ['x^2 + y^2 = 13; xy = 6', '(x - y)^2 = 1; xy = 6'],
])('%s against %s is declined, and not called wrong', (a, b) => {
  const outcome = unlessUnreadable<unknown>(
    () => compareLines(parse(a), parse(b)),
    fix => fix.key,
  );
  expect(outcome).toBe('answers.unreadable.undecided');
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

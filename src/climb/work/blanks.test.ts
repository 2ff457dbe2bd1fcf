import {parse} from '../../algebra/syntax/parse';
import {print} from '../../algebra/syntax/print';
import {blankOut} from './blanks';

test.each([
  ['y - (-1) = (-4/3)(x - (-8))', 'y - ▢ = ▢(x - ▢)'],
  ['25 + (-8)(n - 1)', '▢ + ▢(n - ▢)'],
  ['(x + 2)(x - 5)', '(x + ▢)(x - ▢)'],
])('%s has one blank for each number', (line, shape) => {
  expect(print(blankOut(parse(line)))).toBe(shape);
});

import {interpolate} from './interpolate';

const ROOF = [
  [0, 0],
  [10, 100],
  [30, 60],
];

test.each([
  [-1, -10],
  [5, 50],
  [10, 100],
  [20, 80],
  [31, 58],
])('at %d, a roof is %d high', (input, output) => {
  expect(interpolate(input, ROOF)).toBeCloseTo(output);
});

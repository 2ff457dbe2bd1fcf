import {SCRATCHPAD} from '../config/drawing';
import {endsOf, fillIn} from './geometry';
import {horizontal, vertical} from './layout/paths';
import {erase, isPadFull, scaleToShow, thinStroke} from './scratch';

const across = y => ({points: horizontal(y, 0, 200)});

test('thinning drops crowded points and keeps both ends', () => {
  const {points} = thinStroke(fillIn(across(10).points, 0.1));
  expect(points.length).toBeLessThanOrEqual(101);
  expect(endsOf(points)).toEqual(across(10).points);
});

test('the eraser cuts a gap in one stroke and leaves the others alone', () => {
  const far = across(150);
  const [left, other, right] = erase(
    [across(50), far],
    vertical(100, 0, 100),
    10,
  );
  expect(endsOf(left.points)).toEqual(horizontal(50, 0, 88));
  expect(endsOf(right.points)).toEqual(horizontal(50, 112, 200));
  expect(other).toBe(far);
});

test('the last stroke takes the place of one that is rubbed out', () => {
  const [first, second, third, last] = [0, 50, 100, 150].map(across);
  expect(erase([first, second, third, last], first.points, 10)).toEqual([
    last,
    second,
    third,
  ]);
});

test('a tap of the eraser removes a dot', () => {
  expect(erase([{points: [[5, 5]]}], [[8, 8]], 10)).toEqual([]);
});

test('a pad is full at its limit of strokes or of points', () => {
  const strokes = Array(SCRATCHPAD.mostStrokes).fill(across(0));
  expect(isPadFull(strokes.slice(1))).toBe(false);
  expect(isPadFull(strokes)).toBe(true);
  expect(isPadFull([{points: Array(SCRATCHPAD.mostPoints).fill([0, 0])}])).toBe(
    true,
  );
});

test('the page shrinks only as far as its ink needs', () => {
  expect(scaleToShow([across(400)], 300, 500)).toBe(1);
  expect(scaleToShow([across(400)], 700, 200)).toBe(0.5);
});

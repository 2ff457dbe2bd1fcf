import fc from 'fast-check';
import {grade} from '../../dev/workbench/grade';
import {
  SAMPLE_KEYS,
  closed,
  intervalsKey,
  line,
  onGrid,
  open,
} from '../../test/drawing/keys';
import {say} from '../i18n';
import {emptyDrawing, idealDrawing} from './drawings';
import {drawingFeedback} from './feedback';
import {fillIn} from './geometry';
import {gradeDrawing} from './grade';

const through = (...corners) => fillIn(corners, 0.2);
const trace = pointAt =>
  Array.from({length: 41}, (_, index) => pointAt(index / 20 - 1));
const sayAbout = (key, drawing) =>
  say(drawingFeedback(key, drawing, gradeDrawing(key, drawing)));

test.each(Object.entries(SAMPLE_KEYS))(
  '%s: only its own ideal drawing passes a key',
  (_kind, keys) => {
    for (const key of keys) {
      const passing = keys.filter(
        other => gradeDrawing(key, idealDrawing(other)) === 'correct',
      );
      expect(passing).toEqual([key]);
      expect(gradeDrawing(key, emptyDrawing(key))).toBe('unfinished');
    }
  },
);

describe('a stroke for a line', () => {
  // prettier-ignore
  test.each([
    ['y = 2x - 3', 'through two of its points', through([0, -3], [2, 1]), 'correct'],
    ['y = 2x - 3', 'that settles onto them', through([0.25, -3.2], [1.8, 1.2]), 'correct'],
    ['y = 2x - 3', 'that doubles back', through([0, -3], [3, 3], [0, -3]), 'correct'],
    ['y = 2x - 3', 'that is flat', through([-4, 1], [4, 1]), 'wrong'],
    ['y = 2x - 3', 'that is upright', through([1, -4], [1, 4]), 'wrong'],
    ['y = 2x - 3', 'one square too high', through([0, -2], [3, 4]), 'wrong'],
    ['y = 2x - 3', 'under 30% of the grid', through([0, -3], [1.7, 0.4]), 'too-short'],
    ['y = 2x - 3', 'of nine points', fillIn([[0, -3], [4, 5]], 1.2), 'too-short'],
    ['y = 2x - 3', 'like a V', through([-3, 3], [0, 0], [3, 3]), 'not-straight'],
    ['y = 0', 'like a circle', trace(t => [3 * Math.cos(3 * t), 3 * Math.sin(3 * t)]), 'not-straight'],
    ['y = 0', 'like a zigzag', trace(t => [5 * t, Math.sin(20 * t)]), 'not-straight'],
    ['y = x/2', 'off by 0.14 in slope', through([-4.5, -2.88], [4.5, 2.88]), 'correct'],
    ['y = x/2', 'off by 0.2 in slope', through([-4.5, -3.15], [4.5, 3.15]), 'wrong'],
    ['-2x = 6', 'that leans a little', through([-3.3, -4.5], [-2.8, 4.5]), 'correct'],
    ['x = -3', 'along y = -3', through([-4, -3], [4, -3]), 'wrong'],
  ])('%s, %s', (equation, _how, points, verdict) => {
    expect(grade({line: equation, points})).toBe(verdict);
  });

  test('passes whenever it is within the tolerances, wherever it ends', () => {
    const share = fc.integer({min: -99, max: 99}).map(value => value / 100);
    const slopes = fc.constantFrom(-3, -2, -1, -0.5, 0, 0.25, 1, 1.5, 3);
    fc.assert(
      fc.property(slopes, share, share, share, (slope, tilt, lift, slide) => {
        const slack = Math.abs(slope) < 1 ? 0.15 : 0.1 * slope;
        const reach = 4 / Math.max(1, Math.abs(slope));
        const points = trace(t => {
          const x = t * reach + slide / 3;
          return [x, (slope + tilt * slack) * x + lift / 2];
        });
        expect(grade({line: `y = ${slope}x`, points})).toBe('correct');
      }),
      {seed: 1, numRuns: 300},
    );
  });
});

test.each([
  ['close to it', t => [1.3 + 2 * t, 4.6 * t * t - 4.3], 'correct'],
  ['too wide', t => [1 + 4 * t, 8 * t * t - 4], 'wrong'],
  ['upside down', t => [1 + 3 * t, 5 - 9 * t * t], 'wrong'],
  ['straight', t => [4 * t, 3 * t], 'not-a-parabola'],
  ['upright', t => [1, 4 * t], 'not-a-parabola'],
  [
    'a circle',
    t => [3 * Math.sin(3 * t), 3 * Math.cos(3 * t)],
    'not-a-parabola',
  ],
])('a stroke for a parabola that is %s', (_how, pointAt, verdict) => {
  const drawing = [{kind: 'curve', stroke: trace(pointAt)}];
  expect(gradeDrawing(SAMPLE_KEYS.parabola[0], drawing)).toBe(verdict);
});

test('a ray needs its endpoint, its circle and its direction', () => {
  const key = intervalsKey({from: open(2)});
  for (const slip of [{from: closed(2)}, {to: open(2)}, {from: open(2.5)}]) {
    expect(gradeDrawing(key, idealDrawing(intervalsKey(slip)))).toBe('wrong');
  }
});

test('a half-plane needs its line, its style and its side', () => {
  const [key] = SAMPLE_KEYS.halfPlane;
  const [ideal] = idealDrawing(key);
  expect(gradeDrawing(key, [{...ideal, inside: [-5, 5]}])).toBe('correct');
  expect(gradeDrawing(key, [{...ideal, inside: [5, -5]}])).toBe('wrong');
  expect(gradeDrawing(key, [{...ideal, isDashed: true}])).toBe('wrong');
  expect(gradeDrawing(key, [{...ideal, inside: undefined}])).toBe('unfinished');
});

test('two lines, or two half-planes, pass in either order but not twice over', () => {
  for (const key of [SAMPLE_KEYS.system[0], SAMPLE_KEYS.halfPlane[2]]) {
    const [first, second, ...rest] = idealDrawing(key);
    expect(gradeDrawing(key, [second, first, ...rest])).toBe('correct');
    expect(gradeDrawing(key, [first, first, ...rest])).toBe('wrong');
  }
});

test('feedback reads a line out, or says what to fix', () => {
  const key = onGrid([line([0, 1], [3, -1])]);
  const curve = {kind: 'curve', stroke: []};
  const loose = {...curve, handles: line([0, -2.8], [2, 1.02]).through};
  expect(sayAbout(key, idealDrawing(key))).toBe(
    'Your slope is `-2/3`, your intercept `1`.',
  );
  expect(sayAbout(key, [loose])).toBe(
    'Your slope is about `1.9`, your intercept about `-2.8`.',
  );
  expect(sayAbout(key, [{...curve, stroke: [[0, 0]]}])).toBe(
    'Draw a longer line.',
  );
});

test('feedback names what is still missing', () => {
  const [key] = SAMPLE_KEYS.system;
  const [first, second] = idealDrawing(key);
  expect(sayAbout(key, [])).toBe('Draw a line first.');
  expect(sayAbout(key, [first])).toBe('Draw the other line too.');
  expect(sayAbout(key, [first, second])).toBe(
    'There is still a point to plot.',
  );
});

test('a line is read out exactly, whatever floating point makes of it', () => {
  const key = onGrid([line([-5, -4], [1, 4])]);
  expect(sayAbout(key, idealDrawing(key))).toMatch(/`4\/3`.*`8\/3`/);
});

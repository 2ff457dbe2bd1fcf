import fc from 'fast-check';
import {SAMPLE_KEYS, marksKey, closed, open} from '../../../test/drawing/keys';
import {pressesFor} from '../../../test/drawing/presses';
import {say} from '../../i18n';
import {speakSentence} from '../../typeset/sentence';
import {describeBoard} from '../describe';
import {emptyDrawing} from '../drawings';
import {drawingFeedback} from '../feedback';
import {gradeDrawing} from '../grade';
import {addPiece, nudge} from './editor';
import {nextInstruction} from './instruction';
import {applyTouch} from './touch';

const ALL_KEYS = Object.values(SAMPLE_KEYS).flat();
const blank = key => ({drawing: emptyDrawing(key), index: 0, grip: 0});
const touch = (...path) => path;
const slide = (...values) => values.map(value => [value, 0]);
const draw = (key, ...paths) =>
  paths.reduce((sketch, path) => applyTouch(key, sketch, path), blank(key))
    .drawing;

test('every answer can be given by the buttons alone', () => {
  for (const key of ALL_KEYS) {
    expect(gradeDrawing(key, pressesFor(key).drawing)).toBe('correct');
  }
});

test('a tap plots a point, a drag moves it and a second tap removes it', () => {
  const key = SAMPLE_KEYS.points[1];
  const plot = touch([1.2, 1.8]);
  expect(draw(key, plot)[0].points).toEqual([[1, 2]]);
  expect(draw(key, plot, touch([1, 2], [9, 3]))[0].points).toEqual([[6, 3]]);
  expect(draw(key, plot, plot)[0].points).toEqual([]);
});

test('marks snap to half steps, and one too many replaces the nearest', () => {
  const [part] = draw(SAMPLE_KEYS.marks[0], slide(-1.4), slide(3), slide(4.1));
  expect(part.values).toEqual([-1.5, 4]);
});

test('a touch lands in the same place whatever the answer is', () => {
  for (const key of [marksKey(2), marksKey(2.5), marksKey(-1)]) {
    expect(draw(key, slide(2.2))[0].values).toEqual([2]);
    expect(draw(key, slide(2.3))[0].values).toEqual([2.5]);
  }
});

test('a saved number line from -6 to 6 keeps its half steps', () => {
  const board = {kind: 'number-line', axis: {min: -6, max: 6, step: 1}};
  const key = {...marksKey(-4.5), board};
  expect(gradeDrawing(key, draw(key, slide(-4.4)))).toBe('correct');
});

test.each([
  ['a long one has whole steps', [slide(1.4, 7)], {from: closed(1)}],
  ['a drag makes a segment', [slide(3, -2)], {from: closed(-2), to: closed(3)}],
  ['a drag off the end makes a ray', [slide(1, 7)], {from: closed(1)}],
  ['a tap opens an endpoint', [slide(1, -7), slide(1)], {to: open(1)}],
  ['a ray can be turned around', [slide(1, 7), slide(1, -7)], {to: closed(1)}],
  ['a ray drawn twice stays', [slide(1, 7), slide(1, 7)], {from: closed(1)}],
  [
    'endpoints may come first',
    [slide(-2), slide(3), slide(3), slide(-2, 3)],
    {from: closed(-2), to: open(3)},
  ],
])('on a number line, %s', (_name, paths, interval) => {
  const [part] = draw(SAMPLE_KEYS.intervals[0], ...paths);
  expect(part.intervals).toEqual([interval]);
});

describe('a line', () => {
  const [key] = SAMPLE_KEYS.line;
  const swipe = touch([0, -3], [2, 1]);

  test('can be a swipe of two touch events', () => {
    expect(gradeDrawing(key, draw(key, swipe))).toBe('correct');
  });

  test('has handles that snap to grid points', () => {
    const [part] = draw(key, swipe, touch([2.2, 1], [3.3, 0.6]));
    expect(part.handles[1]).toEqual([3, 1]);
  });

  test('keeps its handles in reach when the finger runs off the board', () => {
    const drawing = draw(key, touch([0, -3], [7.5, 12]));
    expect(drawing[0].handles[1][1]).toBeLessThan(6.5);
    expect(gradeDrawing(key, drawing)).toBe('correct');
  });

  test('outlasts a stray tap or a slip of the finger', () => {
    const slips = [touch([-4, 4]), touch([-4, 4], [-3, 4])];
    expect(draw(key, swipe, ...slips)).toEqual(draw(key, swipe));
  });
});

test('any run of touches and presses can be saved, graded and spoken', () => {
  const coordinate = fc.integer({min: -14, max: 14}).map(value => value / 2);
  const path = fc.array(fc.tuple(coordinate, coordinate), {
    minLength: 1,
    maxLength: 3,
  });
  const direction = fc.constantFrom([1, 0], [-1, 0], [0, 1], [0, -1]);
  const action = fc.oneof(
    path.map(points => (key, sketch) => applyTouch(key, sketch, points)),
    direction.map(step => (key, sketch) => nudge(key, sketch, step)),
    fc.constant((key, sketch) => addPiece(key, sketch) ?? sketch),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...ALL_KEYS),
      fc.array(action),
      (key, actions) => {
        const sketch = actions.reduce(
          (last, act) => act(key, last),
          blank(key),
        );
        const {drawing} = sketch;
        const words = [
          say(drawingFeedback(key, drawing, gradeDrawing(key, drawing))),
          say(nextInstruction(key, sketch)),
          describeBoard(key, drawing, true),
        ].join(' ');
        expect(JSON.stringify(drawing)).not.toContain('null');
        expect(words).not.toMatch(/NaN|Infinity|{{|drawing\.\w|figures\./);
        expect(speakSentence(words)).not.toContain('`');
      },
    ),
    {seed: 1, numRuns: 500},
  );
});

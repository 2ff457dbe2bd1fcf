import {
  SAMPLE_KEYS,
  closed,
  intervalsKey,
  line,
  marksKey,
  onGrid,
  points,
} from '../../test/drawing/keys';
import {fitsItsAxes} from './fits';
import {STANDARD_AXIS as axis, STANDARD_GRID as grid} from './grid';

test('drawable keys fit their axes', () => {
  const keys = Object.values(SAMPLE_KEYS).flat();
  expect(keys.filter(key => !fitsItsAxes(key))).toEqual([]);
});

test.each([
  [
    'y = 3x + 14, whose intercept is off the grid',
    onGrid([line([-6, -4], [-3, 5])]),
  ],
  ['a slope of 4', onGrid([line([0, 0], [1, 4])])],
  ['a line with one grid point', onGrid([line([0, 0], [7, 1])])],
  [
    'a line that only clips a corner',
    onGrid([line([0, 6], [1, 8])], {x: {...axis, min: 0}, y: axis}),
  ],
  ['a point between grid lines', onGrid([points([0.5, 1])])],
  ['a mark between half steps', marksKey(0.25)],
  ['an endpoint on the last tick', intervalsKey({to: closed(7)})],
  [
    'a parabola with no arms in view',
    onGrid([{kind: 'parabola', vertex: [0, 5], leading: 2}]),
  ],
  [
    'a dot off the graph',
    {kind: 'graph', grid, plots: [{kind: 'dots', points: [[7, 0]]}]},
  ],
  [
    'a whisker off the axis',
    {kind: 'box-plot', axis, sets: [{five: [0, 1, 2, 3, 7]}]},
  ],
  [
    'too few bars',
    {kind: 'histogram', axis, counts: [1], countTitle: 'Hikers'},
  ],
])('%s does not fit', (_name, subject) => {
  expect(fitsItsAxes(subject)).toBe(false);
});

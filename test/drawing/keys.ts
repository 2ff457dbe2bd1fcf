import {
  HALF_STEP_AXIS,
  STANDARD_GRID,
  WHOLE_STEP_AXIS,
} from '../../src/drawing/grid';
import type {DrawingKey, Target} from '../../src/drawing/types';

const axis = (min, max, step = 1) => ({min, max, step});

export const onGrid = (
  targets,
  grid = STANDARD_GRID,
  plots = [],
): DrawingKey => ({
  board: {kind: 'graph', grid, plots},
  targets,
});

const onNumberLine = (target, numbers): DrawingKey => ({
  board: {kind: 'number-line', axis: numbers},
  targets: [target],
});

export const points = (...list): Target => ({kind: 'points', points: list});
export const line = (...through) => ({kind: 'line', through});
export const open = at => ({at, isClosed: false});
export const closed = at => ({at, isClosed: true});
export const marksKey = (...values) =>
  onNumberLine({kind: 'marks', values}, HALF_STEP_AXIS);
export const intervalsKey = (...intervals) =>
  onNumberLine({kind: 'intervals', intervals}, WHOLE_STEP_AXIS);

const shaded = ({through}, style, inside) => ({
  kind: 'half-plane',
  through,
  isDashed: style === 'dashed',
  inside,
});
const parabolaKey = (vertex, leading) =>
  onGrid([{kind: 'parabola', vertex, leading}]);
const fitKey = (x, y, ...scatter) =>
  onGrid([{kind: 'fit', scatter}], {x, y}, [{kind: 'dots', points: scatter}]);

/** A few keys of each kind of drawn answer. */
export const SAMPLE_KEYS = {
  marks: [marksKey(-3, 3), marksKey(-2.5, 4), marksKey(-1.5, 2)],
  intervals: [
    intervalsKey({from: open(2)}),
    onNumberLine(
      {kind: 'intervals', intervals: [{to: closed(-1.5)}]},
      HALF_STEP_AXIS,
    ),
    intervalsKey({from: open(-2), to: closed(3)}),
    intervalsKey({to: open(-3)}, {from: closed(2)}),
  ],
  points: [
    onGrid([points([3, 2])]),
    onGrid([points([-4, 0], [-3, -1], [-2, 0])]),
    onGrid([points([-10, -10])], {x: axis(-30, 30, 5), y: axis(-30, 30, 5)}),
  ],
  line: [
    onGrid([line([0, -3], [2, 1])]),
    onGrid([line([0, 1], [3, -1])]),
    onGrid([line([-3, 0], [-3, 4])]),
    onGrid([line([0, 2], [4, 2])]),
    onGrid([line([0, 5], [1, 2])]),
    onGrid([line([0, 100], [4, 500])], {x: axis(0, 8), y: axis(0, 800, 100)}),
  ],
  system: [
    onGrid([line([0, 1], [2, 3]), line([0, 5], [2, 3]), points([2, 3])]),
    onGrid([line([0, -4], [2, -3]), line([0, 0], [2, -3]), points([2, -3])]),
  ],
  halfPlane: [
    onGrid([shaded(line([0, -2], [2, 0]), 'solid', [0, 0])]),
    onGrid([shaded(line([0, 3], [1, 1]), 'dashed', [0, 0])]),
    onGrid([
      shaded(line([0, 4], [4, 0]), 'solid', [0, 0]),
      shaded(line([0, -1], [1, 1]), 'dashed', [0, 0]),
    ]),
  ],
  fit: [
    fitKey(
      axis(0, 8),
      axis(0, 10),
      [1, 2],
      [2, 4],
      [3, 3],
      [4, 4],
      [5, 7],
      [6, 7],
    ),
    fitKey(axis(0, 10), axis(0, 10), [0, 9], [2, 6], [4, 6], [6, 4], [8, 5]),
  ],
  parabola: [
    parabolaKey([1, -4], 1),
    parabolaKey([1, 4], -1),
    parabolaKey([-2, -5], 2),
    parabolaKey([0, 3], -0.5),
  ],
};

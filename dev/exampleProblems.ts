import {completeSketch} from '../src/course/complete';
import {solveFor, type Sketch} from '../src/course/kit';
import type {Problem} from '../src/course/problem';
import {skillById} from '../src/course/route';
import {STANDARD_GRID} from '../src/drawing/grid';

function asProblemOf(skillId: string, sketch: Sketch): Problem {
  const origin = {skillId, tier: 'easy', seed: 0} as const;
  return {origin, ...completeSketch(sketch, skillById(skillId))};
}

export const EXAMPLE_EQUATION = asProblemOf(
  'two-step-equations',
  solveFor('x', '2x + 3 = 11', '4'),
);

export const EXAMPLE_LINE = asProblemOf('graph-from-table', {
  title: 'Draw the line',
  math: 'y = 2x - 3',
  expected: {
    kind: 'drawn',
    board: {kind: 'graph', grid: STANDARD_GRID, plots: []},
    targets: [
      {
        kind: 'line',
        through: [
          [0, -3],
          [2, 1],
        ],
      },
    ],
  },
  hints: {
    aim: 'Two points are enough to fix a line.',
    advice: 'Choose two easy values of `x`, and work out `y` for each.',
    next: 'Start with `x = 0`.',
    line: 'y = 2(0) - 3',
  },
  ending: [{label: 'Draw the line through `(0, -3)` and `(2, 1)`'}],
});

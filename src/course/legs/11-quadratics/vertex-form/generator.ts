import type {Point} from '../../../../drawing/figure';
import {
  exercise,
  fill,
  graphOf,
  math,
  pairOf,
  writeQuadratic,
} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import {
  findingStage,
  multipliedOut,
  parabolaAt,
  writeVertexForm,
} from '../vertex';
import words from './words.json';

/** The vertex and one more point, both marked on the graph. */
const fromGraph: Draw = random => {
  const h = random.signed(1, 3);
  const a = random.signed(1, 3);
  // The arms get most of the grid's height.
  const k = Math.sign(a) * random.pick([-4, -3, -2, -1, 1]);
  const run = random.signed(1, 2);
  const point: Point = [h + run, k + a * run * run];
  const [x, y] = point;
  const crowdsLabels = x === 0 || Math.abs(y - k) < 2;
  if (crowdsLabels || Math.abs(y) > 5) return undefined;
  const parabola = parabolaAt(h, k, a);
  const answer = writeVertexForm(parabola);
  const {opening, ...shown} = fill(words.fromGraph, {
    h,
    k,
    answer,
    point: pairOf(point),
  });
  return {
    ...shown,
    figure: graphOf([
      parabola,
      {kind: 'dots', points: [parabola.vertex, point], showsPairs: true},
    ]),
    lead: 'y',
    stages: [findingStage('a', opening, math`${y} = a(${x} - ${h})^2 + ${k}`)],
    expected: {kind: 'typed', answer, form: 'vertex', unknown: 'y'},
    mistakes: [
      {id: 'shift-direction', answer: writeVertexForm(parabolaAt(-h, k, a))},
      {id: 'opens-wrong-way', answer: writeVertexForm(parabolaAt(h, k, -a))},
    ],
  };
};

/** y = x² + 8x + 11, or y = −3x² + 12x − 5. */
const fromStandardForm =
  (leads: number[], farthestAxis: number): Draw =>
  random => {
    const parabola = parabolaAt(
      random.signed(1, farthestAxis),
      random.signed(1, 15),
      random.pick(leads),
    );
    const quadratic = multipliedOut(parabola);
    if (Math.abs(quadratic.c) > 40) return undefined;
    const start = `y = ${writeQuadratic(quadratic)}`;
    const answer = writeVertexForm(parabola);
    return {
      ...exercise({task: 'solve', form: 'vertex', unknown: 'y', start, answer}),
      title: words.rewrite,
    };
  };

export const vertexForm: SkillGenerator = {
  easy: fromGraph,
  medium: fromStandardForm([1], 7),
  hard: fromStandardForm([2, 3, 4, -1, -2, -3], 4),
};

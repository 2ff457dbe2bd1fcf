import type {MistakeId} from '../../../../algebra/mistakes/ids';
import type {Grid, Plot, Point} from '../../../../drawing/figure';
import {isOnGrid, STANDARD_AXIS} from '../../../../drawing/grid';
import {drawOffAxes, fill, graphOf, math, oneOf, pairOf} from '../../../kit';
import type {Draw, Sketch, SkillGenerator} from '../../../kit';
import words from './words.json';

const SCALES = [2, 5, 10];

function gridIn(step: number): Grid {
  const axis = {
    min: STANDARD_AXIS.min * step,
    max: STANDARD_AXIS.max * step,
    step,
  };
  return {x: axis, y: axis};
}

function plotting(
  points: Point[],
  step = 1,
  plots: Plot[] = [],
): Pick<Sketch, 'expected' | 'mistakes'> {
  const grid = gridIn(step);
  const slips: [MistakeId, Point[]][] = [
    ['xy-swap', points.map(([x, y]) => [y, x])],
  ];
  if (points.flat().some(value => value < 0)) {
    slips.push([
      'sign-dropped',
      points.map(([x, y]) => [Math.abs(x), Math.abs(y)]),
    ]);
  }
  if (step > 1) {
    slips.push(['scale-misread', points.map(([x, y]) => [x * step, y * step])]);
  }
  return {
    expected: {
      kind: 'drawn',
      board: graphOf(plots, grid),
      targets: [{kind: 'points', points}],
    },
    mistakes: slips
      .filter(([, wrong]) => wrong.every(point => isOnGrid(grid, point)))
      .map(([id, wrong]) => ({id, targets: [{kind: 'points', points: wrong}]})),
  };
}

/** "4 left and 1 up" */
function walkBy([x, y]: Point): string {
  const {left, right, down, up} = words.directions;
  const stretches = [
    {size: Math.abs(x), way: x < 0 ? left : right},
    {size: Math.abs(y), way: y < 0 ? down : up},
  ];
  return stretches
    .filter(({size}) => size > 0)
    .map(({size, way}) => fill(way, {size}))
    .join(words.and);
}

const stepTo = (point: Point) =>
  fill(words.fromOrigin, {walk: walkBy(point), pair: pairOf(point)});

function plotOne(point: Point, step = 1): Sketch {
  const [x, y] = point;
  const hints =
    step === 1 ? words.one.hints : {...words.one.hints, aim: words.readScale};
  return {
    ...fill({...words.one, hints}, {x, y, pair: pairOf(point)}),
    ...plotting([point], step),
    ending: [stepTo(point)],
  };
}

/** (3, 2) */
const positivePoint: Draw = random =>
  plotOne([random.integer(1, 5), random.integer(1, 5)]);

/** (−3, 2) */
const signedPoint: Draw = random => plotOne(drawOffAxes(random, 5));

/** (−4, 6), on a grid in twos. */
const scaledPoint: Draw = random => plotOne(drawOffAxes(random, 3, 2), 2);

/** (−4, 1) and (0, −3) */
const twoPoints: Draw = random => {
  const first = drawOffAxes(random, 5);
  if (first.every(value => value > 0)) return undefined;
  const along = random.signed(1, 5);
  const second: Point = random.chance(0.5) ? [along, 0] : [0, along];
  return {
    ...fill(words.two, {first: pairOf(first), second: pairOf(second)}),
    ...plotting([first, second]),
    ending: [stepTo(first), stepTo(second)],
  };
};

/** 15 left and 20 down from (5, 10) */
const moved: Draw = random => {
  const step = random.pick(SCALES);
  const from = drawOffAxes(random, 4, step);
  const by: Point = [step * random.signed(2, 5), step * random.signed(2, 5)];
  const to: Point = [from[0] + by[0], from[1] + by[1]];
  const sums = math`(${from[0]} + ${by[0]}, ${from[1]} + ${by[1]})`;
  return {
    ...fill(words.moved, {
      from: pairOf(from),
      to: pairOf(to),
      walk: walkBy(by),
      sums,
    }),
    ...plotting([to], step, [{kind: 'dots', points: [from]}]),
  };
};

/** (−10, 25), reflected across an axis. */
const reflected: Draw = random => {
  const step = random.pick(SCALES);
  const [x, y] = drawOffAxes(random, 5, step);
  const {to, ...letters} = random.pick<{
    axis: string;
    other: string;
    to: Point;
  }>([
    {axis: 'x', other: 'y', to: [x, -y]},
    {axis: 'y', other: 'x', to: [-x, y]},
  ]);
  return {
    ...fill(words.reflected, {
      ...letters,
      from: pairOf([x, y]),
      to: pairOf(to),
    }),
    ...plotting([to], step),
  };
};

export const plotPoints: SkillGenerator = {
  easy: oneOf(positivePoint, signedPoint),
  medium: twoPoints,
  hard: oneOf(moved, moved, reflected, scaledPoint),
};

import type Fraction from 'fraction.js';
import type {Point} from '../../../../drawing/figure';
import {plus, times, transpose, type Pair} from '../../../../drawing/geometry';
import {math, numeral, pickOpening} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import type {LikelyMistake, Stage} from '../../../problem';
import {
  drawFractionSlope,
  drawWholeSlope,
  findingSlope,
  saySlopeAndPoint,
  sayTwoPoints,
} from '../lines';
import words from './words.json';

const inPointSlope = (slope: Fraction, [x, y]: Point) =>
  math`y - ${y} = ${slope}(x - ${x})`;

const drawSlope = (random: Random) =>
  random.pick([drawFractionSlope, drawWholeSlope])(random);

function fillingTheForm(slope: Fraction, [x, y]: Point): Stage {
  return {
    opening: pickOpening(words.formula),
    start: 'y - y_1 = m(x - x_1)',
    givens: [`m = ${numeral(slope)}`, `x_1 = ${x}`, `y_1 = ${y}`],
    task: 'solve',
    form: 'point-slope',
  };
}

const misplaced = (slope: Fraction, point: Point): LikelyMistake[] => [
  {id: 'shift-direction', answer: inPointSlope(slope, times(point, -1))},
  {id: 'shift-direction', answer: inPointSlope(slope, [-point[0], point[1]])},
  {id: 'xy-swap', answer: inPointSlope(slope, transpose(point))},
];

function throughPoint(
  slope: Fraction,
  point: Point,
  given = saySlopeAndPoint(slope, point),
): Sketch {
  return {
    title: words.title,
    text: `${given} ${words.letters}`,
    stages: [fillingTheForm(slope, point)],
    expected: {
      kind: 'typed',
      answer: inPointSlope(slope, point),
      form: 'point-slope',
    },
    mistakes: misplaced(slope, point),
  };
}

const positivePoint: Draw = random =>
  throughPoint(drawWholeSlope(random, 7), [
    random.integer(1, 9),
    random.integer(1, 9),
  ]);

const signedPoint: Draw = random => {
  const point: Point = [random.integer(-9, -1), random.signed(1, 9)];
  return throughPoint(
    drawSlope(random),
    random.pick([point, transpose(point)]),
  );
};

const twoPoints: Draw = random => {
  const slope = drawSlope(random);
  const first: Point = [random.integer(-6, -1), random.signed(1, 7)];
  const run = Number(slope.d) * random.integer(2, 3);
  const second = plus(first, [run, slope.mul(run).valueOf()]);
  const through: Pair = [first, second];
  return {
    ...throughPoint(slope, first, sayTwoPoints(through)),
    stages: [findingSlope(through), fillingTheForm(slope, first)],
    mistakes: through.flatMap((point): LikelyMistake[] => [
      {id: 'mixed-order', answer: inPointSlope(slope.neg(), point)},
      ...misplaced(slope, point),
    ]),
  };
};

export const pointSlopeForm: SkillGenerator = {
  easy: positivePoint,
  medium: signedPoint,
  hard: twoPoints,
};

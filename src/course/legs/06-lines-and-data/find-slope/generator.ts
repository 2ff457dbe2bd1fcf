import type Fraction from 'fraction.js';
import {isInteger} from '../../../../algebra/value/rational';
import type {Point} from '../../../../drawing/figure';
import {
  endsOf,
  isVertical,
  mapPair,
  minus,
  plus,
  type Pair,
} from '../../../../drawing/geometry';
import {fromSquares, STANDARD_AXIS} from '../../../../drawing/grid';
import {
  calculationStage,
  changeFrom,
  expectNumber,
  fill,
  numeral,
  oneOf,
  operand,
  slopeBetween,
  slopeSlips,
  tableOfValues,
} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import {
  drawFractionSlope,
  drawPointsOn,
  drawWholeSlope,
  findingSlope,
  markedLine,
  sayTwoPoints,
} from '../lines';
import lineWords from '../lineWords.json';
import words from './words.json';

type Shown = Pick<Sketch, 'text' | 'figure'>;

const drawPoint = (random: Random, reach: number): Point => [
  random.integer(-reach, 1),
  random.signed(0, reach),
];

function pairWithSlope(random: Random, slope: Fraction, reach: number): Pair {
  const start = drawPoint(random, reach);
  const run = isInteger(slope)
    ? random.integer(2, 4)
    : Number(slope.d) * random.integer(1, 2);
  return [start, plus(start, [run, slope.mul(run).valueOf()])];
}

function byFormula(through: Pair, shown: Shown) {
  const slope = slopeBetween(through);
  return {
    title: words.title,
    ...shown,
    stages: [findingSlope(through)],
    expected: expectNumber(slope),
    mistakes: slopeSlips(slope),
  };
}

/** Rise and run are found apart, so that the moves do not betray a run of 0. */
function byParts(through: Pair, shown: Shown): Sketch {
  const [from, to] = through;
  const [run, rise] = minus(to, from);
  const quotient = `${rise} ÷ ${operand(run)}`;
  const work = {
    title: words.title,
    ...shown,
    stages: [
      calculationStage(words.rise, changeFrom(from[1], to[1])),
      calculationStage(words.run, changeFrom(from[0], to[0])),
    ],
    hints: fill(words.hints, {quotient}),
  };
  if (isVertical(through)) {
    return {
      ...work,
      ending: [fill(words.vertical, {quotient})],
      expected: {kind: 'typed', answer: 'undefined', form: 'lowest-terms'},
      mistakes: [{id: 'zero-undefined', answer: '0'}],
    };
  }
  const slope = slopeBetween(through);
  return {
    ...work,
    ending: [fill(words.divide, {quotient, slope})],
    expected: expectNumber(slope),
    mistakes:
      rise === 0
        ? [{id: 'zero-undefined', answer: 'undefined'}]
        : slopeSlips(slope),
  };
}

const fromGraph: Draw = random => {
  const slope = random.chance(0.6)
    ? drawWholeSlope(random, 3)
    : drawFractionSlope(random).abs();
  const through = pairWithSlope(random, slope, 4);
  return byFormula(through, {figure: markedLine(through)});
};

const fromTwoPoints: Draw = random => {
  const slope = random.pick([
    drawFractionSlope,
    drawFractionSlope,
    drawWholeSlope,
  ])(random);
  const through = pairWithSlope(random, slope, 6);
  return byFormula(through, {text: sayTwoPoints(through)});
};

const fromTable: Draw = random => {
  const slope = random.pick([drawFractionSlope, drawWholeSlope])(random);
  const points = drawPointsOn(
    random,
    {slope, intercept: random.signed(1, 8)},
    4,
  );
  return byFormula(endsOf(points.slice(-2)), {
    text: lineWords.table,
    figure: tableOfValues(points),
  });
};

const fromScaledGraph: Draw = random => {
  const step = random.pick([2, 5, 10]);
  const grid = {
    x: STANDARD_AXIS,
    y: {min: STANDARD_AXIS.min * step, max: STANDARD_AXIS.max * step, step},
  };
  const perSquare = drawFractionSlope(random);
  const through = mapPair(pairWithSlope(random, perSquare, 4), point =>
    fromSquares(grid, point),
  );
  const sketch = byFormula(through, {
    text: words.scaled,
    figure: markedLine(through, grid),
  });
  return {
    ...sketch,
    mistakes: [
      ...sketch.mistakes,
      {id: 'scale-misread', answer: numeral(perSquare)},
    ],
  };
};

/** The points come in either order, and may share an x or a y. */
const fromAnyTwoPoints: Draw = random => {
  const [start, slanted] = pairWithSlope(random, drawFractionSlope(random), 12);
  const gap = random.integer(2, 9);
  const end = random.pick([
    slanted,
    slanted,
    plus(start, [gap, 0]),
    plus(start, [0, gap]),
  ]);
  const through = endsOf(random.shuffle([start, end]));
  return byParts(through, {text: sayTwoPoints(through)});
};

export const findSlope: SkillGenerator = {
  easy: fromGraph,
  medium: oneOf(fromTwoPoints, fromTwoPoints, fromTable),
  hard: oneOf(fromAnyTwoPoints, fromAnyTwoPoints, fromScaledGraph),
};

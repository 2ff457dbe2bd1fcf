import type {Point} from '../../../../drawing/figure';
import {endsOf, type Pair} from '../../../../drawing/geometry';
import {fill, oneOf, tableOfValues} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import {
  askForEquation,
  drawFractionSlope,
  drawPointsOn,
  drawWholeSlope,
  findingIntercept,
  findingSlope,
  markedLine,
  pointOn,
  saySlopeAndPoint,
  sayTwoPoints,
  wrongEquation,
  type SlopedLine,
} from '../lines';
import lineWords from '../lineWords.json';
import words from './words.json';

function drawLine(random: Random, shareOfFractions: number): SlopedLine {
  const drawSlope = random.chance(shareOfFractions)
    ? drawFractionSlope
    : drawWholeSlope;
  return {slope: drawSlope(random), intercept: random.signed(1, 9)};
}

const fromGraph: Draw = random => {
  const slope = random.chance(0.3)
    ? drawFractionSlope(random)
    : drawWholeSlope(random, 4);
  const intercept = random.signed(1, 5);
  const line = {slope, intercept};
  const through: Pair = [pointOn(line, 0), pointOn(line, 1)];
  const asked = askForEquation(line);
  const {hints, ending} = fill(words.fromGraph, {intercept});
  return {
    ...asked,
    title: words.title,
    text: words.letters,
    figure: markedLine(through),
    stages: [findingSlope(through)],
    hints,
    ending: [...ending, ...asked.ending],
    mistakes: [
      wrongEquation('rate-start-swap', intercept, slope),
      wrongEquation('run-over-rise', slope.inverse(), intercept),
    ],
  };
};

function throughPoint(line: SlopedLine, point: Point, given: string) {
  const {slope, intercept} = line;
  return {
    ...askForEquation(line),
    title: words.title,
    text: `${given} ${words.letters}`,
    stages: [findingIntercept(slope, point)],
    mistakes: [
      wrongEquation('point-as-intercept', slope, point[1]),
      wrongEquation('rate-start-swap', intercept, slope),
    ],
  };
}

function throughPair(line: SlopedLine, through: Pair, given: string): Sketch {
  const {stages, mistakes, ...sketch} = throughPoint(line, through[0], given);
  const upsideDown = line.slope.inverse();
  const slips = through.map(([x, y]) =>
    wrongEquation('run-over-rise', upsideDown, upsideDown.mul(-x).add(y)),
  );
  return {
    ...sketch,
    stages: [findingSlope(through), ...stages],
    mistakes: [...mistakes, ...slips],
  };
}

const fromSlopeAndPoint: Draw = random => {
  const line = drawLine(random, 0.3);
  const point = random.pick(drawPointsOn(random, line, 1));
  return throughPoint(line, point, saySlopeAndPoint(line.slope, point));
};

const fromTwoPoints: Draw = random => {
  const line = drawLine(random, 0.5);
  const through = endsOf(drawPointsOn(random, line, 2));
  return throughPair(line, through, sayTwoPoints(through));
};

const fromTable: Draw = random => {
  const line = drawLine(random, 0.6);
  const points = drawPointsOn(random, line, 3);
  return {
    ...throughPair(line, endsOf(points.slice(1)), lineWords.table),
    figure: tableOfValues(points),
  };
};

export const writeSlopeIntercept: SkillGenerator = {
  easy: fromGraph,
  medium: fromSlopeAndPoint,
  hard: oneOf(fromTwoPoints, fromTable),
};

import Fraction from 'fraction.js';
import type {Grid, Point} from '../../../drawing/figure';
import type {Pair} from '../../../drawing/geometry';
import {
  calculationStage,
  drawInOrder,
  fill,
  graphOf,
  math,
  pairOf,
  pickOpening,
  riseOverRun,
  slopeIntercept,
} from '../../kit';
import type {Amount, Random, Sketch} from '../../kit';
import type {LikelyMistake, Stage} from '../../problem';
import words from './lineWords.json';

/** y = slope · x + intercept */
export interface SlopedLine {
  slope: Fraction;
  intercept: number;
}

const FRACTION_SLOPES = [
  '1/2',
  '1/3',
  '2/3',
  '3/2',
  '1/4',
  '3/4',
  '4/3',
  '5/2',
  '2/5',
];

export const drawFractionSlope = (random: Random) =>
  new Fraction(random.pick(FRACTION_SLOPES)).mul(random.signed(1, 1));

export const drawWholeSlope = (random: Random, steepest = 5) =>
  new Fraction(random.signed(2, steepest));

/** The grid point that lies some whole runs to the right of the intercept. */
export function pointOn({slope, intercept}: SlopedLine, runs: number): Point {
  const x = runs * Number(slope.d);
  return [x, slope.mul(x).add(intercept).valueOf()];
}

/** Some grid points of a line, from left to right, none of them its intercept. */
export function drawPointsOn(
  random: Random,
  line: SlopedLine,
  count: number,
): Point[] {
  const runs = line.slope.d > 2n ? [-2, -1, 1, 2] : [-3, -2, -1, 1, 2, 3, 4];
  return drawInOrder(random, count, runs).map(run => pointOn(line, run));
}

export const markedLine = (through: Pair, grid?: Grid) =>
  graphOf(
    [
      {kind: 'line', through},
      {kind: 'dots', points: [...through]},
    ],
    grid,
  );

export const sayTwoPoints = ([first, second]: Pair) =>
  fill(words.twoPoints, {first: pairOf(first), second: pairOf(second)});

export const saySlopeAndPoint = (slope: Fraction, point: Point) =>
  fill(words.slopeAndPoint, {slope, point: pairOf(point)});

export const findingSlope = (through: Pair) =>
  calculationStage(words.slope, riseOverRun(through));

export function findingIntercept(slope: Fraction, [x, y]: Point): Stage {
  return {
    opening: pickOpening(words.intercept),
    start: math`y = ${slope}x + b`,
    givens: [`x = ${x}`, `y = ${y}`],
    task: 'solve',
    form: 'lowest-terms',
    unknown: 'b',
  };
}

export const wrongEquation = (
  id: LikelyMistake['id'],
  slope: Amount,
  intercept: Amount,
): LikelyMistake => ({
  id,
  answer: slopeIntercept(slope, intercept),
});

/** The answer y = mx + b, and the last step to it once m and b are known. */
export function askForEquation({slope, intercept}: SlopedLine) {
  const answer = slopeIntercept(slope, intercept);
  return {
    lead: 'y',
    expected: {kind: 'typed', answer, form: 'slope-intercept', unknown: 'y'},
    ...fill(words.equation, {answer}),
  } satisfies Partial<Sketch>;
}

import Fraction from 'fraction.js';
import type {StraightLine} from '../../../../drawing/figure';
import {fill, graphOf, math, oneOf, pairOf, slopeIntercept} from '../../../kit';
import type {Draw, Sketch, SkillGenerator} from '../../../kit';
import type {LikelyMistake} from '../../../problem';
import {isOnGrid, STANDARD_GRID} from '../../../../drawing/grid';
import {drawFractionSlope, pointOn, type SlopedLine} from '../lines';
import words from './words.json';

const targetOf = (line: SlopedLine): StraightLine => ({
  kind: 'line',
  through: [pointOn(line, 0), pointOn(line, 1)],
});

function misreadings({slope, intercept}: SlopedLine): LikelyMistake[] {
  const start = slope.valueOf();
  const slips: LikelyMistake[] = [
    {id: 'slope-sign', targets: [targetOf({slope: slope.neg(), intercept})]},
    {
      id: 'rate-start-swap',
      targets: [
        {
          kind: 'line',
          through: [
            [0, start],
            [1, start + intercept],
          ],
        },
      ],
    },
  ];
  if (slope.abs().equals(1)) return slips;
  return [
    ...slips,
    {
      id: 'run-over-rise',
      targets: [targetOf({slope: slope.inverse(), intercept})],
    },
  ];
}

function graphLine(
  line: SlopedLine,
  equation = slopeIntercept(line.slope, line.intercept),
): Sketch | undefined {
  const {slope} = line;
  const target = targetOf(line);
  const [first, second] = target.through;
  if (!isOnGrid(STANDARD_GRID, second)) return undefined;
  const {up, down, ...said} = words;
  return {
    ...fill(said, {
      ...line,
      run: Number(slope.d),
      rise: Number(slope.n),
      way: slope.gt(0) ? up : down,
      first: pairOf(first),
      second: pairOf(second),
    }),
    math: equation,
    expected: {kind: 'drawn', board: graphOf([]), targets: [target]},
    mistakes: misreadings(line),
  };
}

/** y = 2x − 3 */
const rising: Draw = random =>
  graphLine({
    slope: new Fraction(random.integer(1, 3)),
    intercept: random.integer(-5, 4),
  });

/** y = −x + 4 */
const falling: Draw = random =>
  graphLine({
    slope: new Fraction(random.integer(-3, -1)),
    intercept: random.integer(-4, 5),
  });

/** y = (3/4)x − 2 */
const risingByFraction: Draw = random =>
  graphLine({
    slope: drawFractionSlope(random).abs(),
    intercept: random.integer(-4, 3),
  });

/** y = −(2/3)x + 1 */
const fallingByFraction: Draw = random =>
  graphLine({
    slope: drawFractionSlope(random).abs().neg(),
    intercept: random.integer(-3, 5),
  });

/** y = 1 − (2/3)x */
const interceptFirst: Draw = random => {
  const slope = drawFractionSlope(random);
  const intercept = random.signed(1, 5);
  return graphLine({slope, intercept}, math`y = ${intercept} + ${slope}x`);
};

export const graphSlopeIntercept: SkillGenerator = {
  easy: rising,
  medium: oneOf(falling, risingByFraction),
  hard: oneOf(fallingByFraction, interceptFirst, interceptFirst),
};

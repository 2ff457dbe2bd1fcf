import Fraction from 'fraction.js';
import type {MistakeId} from '../../../../algebra/mistakes/ids';
import type {Notation} from '../../../../algebra/syntax/tree';
import type {Grid, Point} from '../../../../drawing/figure';
import {
  isGridPoint,
  STANDARD_AXIS,
  STANDARD_GRID,
} from '../../../../drawing/grid';
import {inOrderOnce} from '../../../../utils/lists';
import {
  calculationStage,
  drawInOrder,
  fill,
  graphOf,
  integersFrom,
  oneOf,
  operand,
  pairOf,
} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import type {LikelyMistake} from '../../../problem';
import {exponential} from '../powers';
import words from './words.json';

const tallGrid = (step: number): Grid => ({
  x: STANDARD_AXIS,
  y: {min: -2 * step, max: 10 * step, step},
});

/** The finest one that holds three points is used. */
const TALL_GRIDS = [1, 2, 3, 5, 10].map(tallGrid);

/** y = scale · baseˣ + shift */
interface Rule {
  scale: number;
  base: Fraction;
  shift: number;
}

function written({scale, base, shift}: Rule, input: Notation): Notation {
  const power = `y = ${exponential(scale, base, input)}`;
  if (shift === 0) return power;
  return `${power} ${shift < 0 ? '-' : '+'} ${Math.abs(shift)}`;
}

/** `power` may stand in for the true value of baseˣ. */
function pointAt(
  {scale, base, shift}: Rule,
  x: number,
  power = base.pow(x),
): Point {
  return [x, power.mul(scale).add(shift).valueOf()];
}

/** Only the slips that move a point, and leave all of them on the grid. */
function mistakesOf(rule: Rule, inputs: number[], grid: Grid): LikelyMistake[] {
  const {scale, base} = rule;
  const slips: [MistakeId, (x: number) => Fraction][] = [
    ['zero-exponent', x => (x === 0 ? new Fraction(0) : base.pow(x))],
    ['negative-exponent', x => (x < 0 ? base.pow(-x).neg() : base.pow(x))],
    ['base-merged', x => base.mul(scale).pow(x).div(scale)],
  ];
  return slips.flatMap(([id, powerAt]): LikelyMistake[] => {
    const points = inputs.map(x => pointAt(rule, x, powerAt(x)));
    const isWrong = inputs.some(x => !powerAt(x).equals(base.pow(x)));
    const canBePlotted = points.every(point => isGridPoint(grid, point));
    return isWrong && canBePlotted
      ? [{id, targets: [{kind: 'points', points}]}]
      : [];
  });
}

/** Asks for the intercept and two more points. If `lowest` is negative, so is an input. */
function plotting(
  random: Random,
  rule: Rule,
  lowest: number,
  grids: Grid[],
): Sketch | undefined {
  const inputsOn = (grid: Grid) =>
    integersFrom(lowest, 3).filter(x => isGridPoint(grid, pointAt(rule, x)));
  const grid = grids.find(
    one => inputsOn(one).includes(0) && inputsOn(one).length >= 3,
  );
  if (!grid) return undefined;
  const others = drawInOrder(
    random,
    2,
    inputsOn(grid).filter(x => x !== 0),
  );
  if (lowest < 0 && others.every(x => x > 0)) return undefined;
  const inputs = inOrderOnce([0, ...others]);
  const points = inputs.map(x => pointAt(rule, x));
  const curve = {
    kind: 'exponential',
    ...rule,
    base: rule.base.valueOf(),
  } as const;
  const values = {
    rule: written(rule, 'x'),
    inputs: inputs.map(x => `\`${x}\``).join(', '),
    pairs: points.map(point => `\`${pairOf(point)}\``).join(', '),
    step: grid.y.step,
  };
  return {
    ...fill(words.problem, values),
    stages: inputs.map(x =>
      calculationStage(fill(words.substitute, {x}), written(rule, operand(x))),
    ),
    expected: {
      kind: 'drawn',
      board: graphOf([], grid),
      targets: [{kind: 'points', points, curve}],
    },
    mistakes: mistakesOf(rule, inputs, grid),
  };
}

/** y = 2ˣ or y = 3ˣ + 1 */
const plainGrowth: Draw = random => {
  const rule = {
    scale: 1,
    base: new Fraction(random.pick([2, 2, 3])),
    shift: random.pick([0, 0, 0, 1, 2, 3, 4, 5, -1, -2]),
  };
  return plotting(random, rule, 0, TALL_GRIDS);
};

/** y = 2 · 3ˣ */
const scaledGrowth: Draw = random => {
  const rule = {
    scale: random.pick([2, 3, 4, 5, 6, 10, 20]),
    base: new Fraction(random.pick([2, 2, 3])),
    shift: 0,
  };
  return plotting(random, rule, 0, TALL_GRIDS);
};

/** A scale that the base divides, so that negative powers land on the grid. */
function drawPower(random: Random) {
  const [step, scale] = random.pick([
    [2, 1],
    [2, 2],
    [2, 4],
    [2, 4],
    [2, 8],
    [3, 1],
    [3, 3],
    [3, 6],
    [3, 9],
  ] as const);
  const isDecay = scale === 1 || random.chance(0.5);
  return {scale, base: new Fraction(step).pow(isDecay ? -1 : 1)};
}

/** y = 4(1/2)ˣ */
const eitherSide: Draw = random => {
  const {scale, base} = drawPower(random);
  const step = random.pick([1, 1, 1, 2, 3, 5, 10]);
  return plotting(
    random,
    {scale: scale * step, base, shift: 0},
    -3,
    TALL_GRIDS,
  );
};

/** y = 2 · 2ˣ − 5 or y = −3(1/3)ˣ + 4 */
const shifted: Draw = random => {
  const {scale, base} = drawPower(random);
  const sign = scale > 1 && random.chance(0.3) ? -1 : 1;
  const rule = {scale: sign * scale, base, shift: -sign * random.integer(1, 5)};
  return plotting(random, rule, -3, [STANDARD_GRID]);
};

export const graphExponentials: SkillGenerator = {
  easy: oneOf(plainGrowth, scaledGrowth),
  medium: eitherSide,
  hard: shifted,
};

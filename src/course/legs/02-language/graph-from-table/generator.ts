import type {MistakeId} from '../../../../algebra/mistakes/ids';
import type {Notation} from '../../../../algebra/syntax/tree';
import type {
  Figure,
  Grid,
  Point,
  StraightLine,
} from '../../../../drawing/figure';
import {isOnGrid, STANDARD_AXIS, STANDARD_GRID} from '../../../../drawing/grid';
import {
  calculationStage,
  fill,
  graphOf,
  math,
  oneOf,
  pairOf,
  slopeIntercept,
} from '../../../kit';
import type {Draw, Sketch, SkillGenerator} from '../../../kit';
import words from './words.json';

const GRID_IN_TWOS: Grid = {x: STANDARD_AXIS, y: {min: -12, max: 12, step: 2}};

type Output = (x: number) => number;

interface Rule {
  shown: Notation;
  output: Output;
  /** The output when the operations are done in the wrong order. */
  outOfOrder?: Output;
  /** The table holds `first` and two more inputs, each `gap` above the last. */
  first: number;
  gap: number;
  grid?: Grid;
}

const inputsOf = ({first, gap}: Rule) => [first, first + gap, first + 2 * gap];

function lineOf(
  {first, gap}: Rule,
  pointAt: (x: number) => Point,
): StraightLine {
  return {kind: 'line', through: [pointAt(first), pointAt(first + 2 * gap)]};
}

function mistakesOf(rule: Rule): Sketch['mistakes'] {
  const {output, outOfOrder, grid} = rule;
  const slips: [MistakeId, (x: number) => Point][] = [
    ['xy-swap', x => [output(x), x]],
  ];
  if (outOfOrder) slips.push(['operation-order', x => [x, outOfOrder(x)]]);
  if (grid) slips.push(['scale-misread', x => [x, output(x) * grid.y.step]]);
  return slips.map(([id, pointAt]) => ({id, targets: [lineOf(rule, pointAt)]}));
}

function tableOf(rule: Rule, isFilled: boolean): Figure {
  const inputs = inputsOf(rule);
  const outputs = inputs.map(x => (isFilled ? rule.output(x) : '▢'));
  const rows = [
    ['x', ...inputs],
    ['y', ...outputs],
  ].map(row => row.map(cell => `\`${cell}\``));
  return {kind: 'table', headings: 'left', rows};
}

function substitution({shown}: Rule, x: number) {
  return calculationStage(
    fill(words.substitute, {x}),
    shown.replace('x', `(${x})`),
  );
}

function graphing(rule: Rule, table: 'filled' | 'empty'): Sketch | undefined {
  const {shown, output, grid = STANDARD_GRID} = rule;
  const points = inputsOf(rule).map((x): Point => [x, output(x)]);
  if (!points.every(point => isOnGrid(grid, point))) return undefined;
  const isFilled = table === 'filled';
  const pairs = points.map(point => `\`${pairOf(point)}\``).join(', ');
  return {
    title: fill(words.title, {rule: shown}),
    figure: tableOf(rule, isFilled),
    stages: isFilled ? [] : inputsOf(rule).map(x => substitution(rule, x)),
    expected: {
      kind: 'drawn',
      board: graphOf([], grid),
      targets: [lineOf(rule, x => [x, output(x)])],
    },
    hints: rule.grid
      ? {...words.hints, advice: words.adviceInTwos}
      : words.hints,
    ending: fill(words.ending, {pairs}),
    mistakes: mistakesOf(rule),
  };
}

/** y = x + 1 */
const plusNumber: Draw = random => {
  const b = random.signed(1, 4);
  const inputs = {first: random.integer(-3, 0), gap: random.integer(2, 3)};
  return graphing(
    {shown: math`y = x + ${b}`, output: x => x + b, ...inputs},
    'filled',
  );
};

/** Never 3: there, the line one square higher is only a finger's width away. */
const SLOPES = [2, -1, -2];

/** y = −2x */
const timesNumber: Draw = random => {
  const m = random.pick(SLOPES);
  const gap = random.integer(1, 2);
  return graphing(
    {shown: math`y = ${m}x`, output: x => m * x, first: -gap, gap},
    'filled',
  );
};

function timesThenPlus(m: number, b: number) {
  return {
    shown: slopeIntercept(m, b),
    output: (x: number) => m * x + b,
    outOfOrder: (x: number) => m * x + m * b,
  };
}

/** y = 2x − 3 */
const twoOperations: Draw = random => {
  const rule = timesThenPlus(random.pick(SLOPES), random.signed(1, 4));
  const inputs = {first: random.integer(-2, 0), gap: random.integer(1, 2)};
  return graphing({...rule, ...inputs}, 'empty');
};

/** y = 2 − x/2 or y = x/3 − 1 */
const divided: Draw = random => {
  const divisor = random.integer(2, 4);
  const b = random.signed(2, 4);
  const sign = b > 0 && random.chance(0.7) ? -1 : 1;
  const rule: Rule = {
    shown: sign < 0 ? `y = ${b} - x/${divisor}` : math`y = x/${divisor} + ${b}`,
    output: x => b + (sign * x) / divisor,
    outOfOrder: x => (b + sign * x) / divisor,
    first: random.pick([-divisor, -divisor, 0]),
    gap: divisor,
  };
  return graphing(rule, 'empty');
};

/** y = 4x − 2, on a y-axis that counts by twos. */
const steep: Draw = random => {
  const rule = timesThenPlus(random.pick([4, -4, -2]), 2 * random.signed(1, 4));
  const gap = random.integer(1, 2);
  return graphing({...rule, first: -gap, gap, grid: GRID_IN_TWOS}, 'empty');
};

export const graphFromTable: SkillGenerator = {
  easy: oneOf(plusNumber, plusNumber, timesNumber),
  medium: twoOperations,
  hard: oneOf(divided, divided, steep),
};

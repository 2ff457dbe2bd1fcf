import type {Notation} from '../../../../algebra/syntax/tree';
import type {Point} from '../../../../drawing/figure';
import {inOrderOnce} from '../../../../utils/lists';
import {
  exercise,
  fill,
  graphOf,
  math,
  pairOf,
  slopeIntercept,
  withZeros,
  writeQuadratic,
} from '../../../kit';
import type {
  Draw,
  Quadratic,
  Random,
  Sketch,
  SkillGenerator,
} from '../../../kit';
import type {LikelyMistake} from '../../../problem';
import {multipliedOut, parabolaAt} from '../vertex';
import words from './words.json';

const TOUCHING_SHARE = 0.25;
const MISSING_SHARE = 0.12;

interface Straight {
  slope: number;
  intercept: number;
}

const pointsOn = ({slope, intercept}: Straight, inputs: number[]) =>
  inputs.map(x => pairOf([x, slope * x + intercept])).join(', ');

const solvedForY = ({slope, intercept}: Straight) =>
  slopeIntercept(slope, intercept);

const inStandardForm = ({slope, intercept}: Straight) =>
  slope > 0
    ? math`${slope}x - y = ${-intercept}`
    : math`${-slope}x + y = ${intercept}`;

function anyLine(random: Random): Straight {
  return {slope: random.signed(1, 3), intercept: random.signed(1, 6)};
}

/** The parabola that stands `gap` above a line. */
function above({slope, intercept}: Straight, gap: Quadratic): Quadratic {
  return {a: gap.a, b: gap.b + slope, c: gap.c + intercept};
}

/** One point of the two, or points that lie on the line alone. */
function slipsFor(line: Straight, inputs: number[]): LikelyMistake[] {
  const slips: LikelyMistake[] = [];
  if (inputs.length > 1) {
    for (const x of inputs)
      slips.push({id: 'lost-solution', answer: pointsOn(line, [x])});
  }
  const opposites = inputs.map(x => -x);
  if (opposites.some(x => !inputs.includes(x))) {
    slips.push({id: 'one-equation-only', answer: pointsOn(line, opposites)});
  }
  return slips;
}

/** `crossings` are the values of x at which the two graphs meet. */
function systemOf(
  parabola: Quadratic,
  line: Straight,
  crossings: number[],
  writeLine: (line: Straight) => Notation = solvedForY,
): Sketch {
  const inputs = inOrderOnce(crossings);
  const start = `y = ${writeQuadratic(parabola)}; ${writeLine(line)}`;
  const answer = pointsOn(line, inputs) || 'no solution';
  return {
    ...exercise({task: 'solve', form: 'lowest-terms', start, answer}),
    title: words.title,
    mistakes: slipsFor(line, inputs),
  };
}

/** y = x² and y = x + 2, beside their graphs. */
const graphed: Draw = random => {
  const a = random.pick([1, 1, -1]);
  const k = random.integer(-5, 5);
  const left = random.integer(-3, 0);
  const right = random.integer(1, 3);
  const parabola = parabolaAt(0, k, a);
  const pointAt = (x: number): Point => [x, a * x * x + k];
  const through = [pointAt(left), pointAt(right)] as const;
  if (right - left < 2 || through.some(([, y]) => Math.abs(y) > 5))
    return undefined;
  const line = {slope: a * (left + right), intercept: k - a * left * right};
  const quadratic = multipliedOut(parabola);
  return {
    ...systemOf(quadratic, line, [left, right]),
    text: fill(words.graphed, {
      rule: writeQuadratic(quadratic),
      straight: solvedForY(line),
    }),
    figure: graphOf([parabola, {kind: 'line', through}]),
  };
};

/** y = x² − 4x + 1 and y = x − 3. */
const bothSolvedForY: Draw = random => {
  const line = anyLine(random);
  const first = random.integer(-5, 5);
  const second = random.signed(1, 4);
  if (first === second) return undefined;
  return systemOf(above(line, withZeros(first, second)), line, [first, second]);
};

/** y = x² − 2x + 5 and 2x − y = −1. The line may cross, touch or miss. */
const lineInStandardForm: Draw = random => {
  const line = anyLine(random);
  const first = random.signed(1, 4);
  if (random.chance(MISSING_SHARE)) {
    const gap = multipliedOut(parabolaAt(first, random.integer(1, 4), 1));
    return systemOf(above(line, gap), line, [], inStandardForm);
  }
  const second = random.chance(TOUCHING_SHARE) ? first : random.integer(-5, 5);
  return systemOf(
    above(line, withZeros(first, second)),
    line,
    [first, second],
    inStandardForm,
  );
};

export const linearQuadraticSystems: SkillGenerator = {
  easy: graphed,
  medium: bothSolvedForY,
  hard: lineInStandardForm,
};

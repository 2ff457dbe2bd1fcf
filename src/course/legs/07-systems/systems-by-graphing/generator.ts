import Fraction from 'fraction.js';
import type {Point} from '../../../../drawing/figure';
import {
  distinctPoints,
  isSamePoint,
  minus,
  plus,
  transpose,
} from '../../../../drawing/geometry';
import {
  isGridPoint,
  nearestGridPoint,
  STANDARD_GRID,
} from '../../../../drawing/grid';
import type {Target} from '../../../../drawing/types';
import {fill, leastCommonMultiple, pairOf} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import type {LikelyMistake} from '../../../problem';
import {
  crossClearly,
  onGrid,
  plotOf,
  solvingForY,
  strideOf,
  yInterceptOf,
} from '../graphing';
import {
  anySlope,
  fractionSlope,
  inSolvedForm,
  inStandardForm,
  slopedThrough,
  slopeOfLinear,
  wholeSlope,
  type Linear,
} from '../lines';
import {crossingOf} from '../system';
import words from './words.json';

interface Crossing {
  first: Linear;
  second: Linear;
  point: Point;
}

const FARTHEST = 4;

function targetsOf({first, second, point}: Crossing): Target[] {
  return [plotOf(first), plotOf(second), {kind: 'points', points: [point]}];
}

/** One line leans the wrong way, and the point is where the lines then cross. */
function wrongLeans(crossing: Crossing): Crossing[] {
  const mirrored = (line: Linear) => ({...line, a: -line.a});
  return (['first', 'second'] as const)
    .filter(which => crossing[which].a !== 0)
    .map(which => {
      const drawn = {...crossing, [which]: mirrored(crossing[which])};
      const [x, y] = crossingOf(drawn.first, drawn.second) ?? crossing.point;
      return {
        ...drawn,
        point: nearestGridPoint(STANDARD_GRID, [x.valueOf(), y.valueOf()]),
      };
    });
}

function mistakesOf(crossing: Crossing): LikelyMistake[] {
  const {first, second, point} = crossing;
  const onOneLine = [first, second].flatMap(line => [
    yInterceptOf(line),
    plus(point, strideOf(line)),
    minus(point, strideOf(line)),
  ]);
  const marking = (id: LikelyMistake['id'], points: Point[]) =>
    distinctPoints(points)
      .filter(other => !isSamePoint(other, point))
      .map(other => ({id, targets: targetsOf({...crossing, point: other})}));
  return [
    ...marking('xy-swap', [transpose(point)]),
    ...marking('one-equation-only', onOneLine),
    ...wrongLeans(crossing).map(drawn => ({
      id: 'slope-sign' as const,
      targets: targetsOf(drawn),
    })),
  ];
}

/** Two lines with these slopes, whose intercepts and crossing are grid points. */
function drawCrossing(
  random: Random,
  one: Fraction,
  other: Fraction,
): Crossing | undefined {
  const run = leastCommonMultiple(one.d, other.d);
  if (run > FARTHEST) return undefined;
  const point: Point = [
    run * random.signed(1, Math.floor(FARTHEST / run)),
    random.signed(0, FARTHEST),
  ];
  const first = slopedThrough(point, one);
  const second = slopedThrough(point, other);
  const isInView = [first, second].every(line =>
    isGridPoint(STANDARD_GRID, yInterceptOf(line)),
  );
  return isInView && crossClearly(first, second)
    ? {first, second, point}
    : undefined;
}

function factsOf(line: Linear) {
  return {
    equation: inSolvedForm(line),
    intercept: pairOf(yInterceptOf(line)),
    slope: slopeOfLinear(line),
  };
}

function graphSystem(
  crossing: Crossing,
  write: (line: Linear) => string,
): Sketch & {math: string} {
  const {first, second, point} = crossing;
  return {
    title: words.title,
    math: `${write(first)}; ${write(second)}`,
    expected: onGrid(targetsOf(crossing), words.names),
    hints: fill(words.hints, factsOf(first)),
    ending: [
      fill(words.drawLine, factsOf(first)),
      fill(words.drawLine, factsOf(second)),
      fill(words.markPoint, {point: pairOf(point)}),
    ],
    mistakes: mistakesOf(crossing),
  };
}

/** y = x + 1 and y = −x + 5 */
const wholeSlopes: Draw = random => {
  const crossing = drawCrossing(
    random,
    wholeSlope(random, 2),
    new Fraction(random.integer(-2, 2)),
  );
  return crossing && graphSystem(crossing, inSolvedForm);
};

/** y = 2x + 4 and y = −(1/2)x − 1 */
const withFractionSlope: Draw = random => {
  const crossing = drawCrossing(
    random,
    anySlope(random),
    fractionSlope(random),
  );
  return crossing && graphSystem(crossing, inSolvedForm);
};

/** x − 2y = 8 and 3x + 2y = 0 */
const fromStandardForm: Draw = random => {
  const crossing = drawCrossing(
    random,
    fractionSlope(random),
    anySlope(random),
  );
  if (!crossing) return undefined;
  const sketch = graphSystem(crossing, inStandardForm);
  return {...sketch, stages: [solvingForY(sketch.math)]};
};

export const systemsByGraphing: SkillGenerator = {
  easy: wholeSlopes,
  medium: withFractionSlope,
  hard: fromStandardForm,
};

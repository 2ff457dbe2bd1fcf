import Fraction from 'fraction.js';
import type {Point} from '../../../../drawing/figure';
import {transpose} from '../../../../drawing/geometry';
import {drawOffAxes, math, oneOf, pairOf} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import {
  inSolvedForm,
  inStandardForm,
  linearThrough,
  type Linear,
} from '../lines';
import {determinantOf, solveSystem} from '../system';

/** y = 2x and x + y = 12, or x = y + 3 and 2x + y = 9 */
const letterAlone: Draw = random => {
  const isY = random.chance(0.7);
  const [alone, other] = isY ? ['y', 'x'] : ['x', 'y'];
  const rate = random.integer(1, 4);
  const extra = rate > 1 && random.chance(0.5) ? 0 : random.signed(1, 5);
  const input = random.integer(2, 6);
  const values: Point = [input, rate * input + extra];
  const point = isY ? values : transpose(values);
  const second = linearThrough(
    point,
    random.integer(1, 4),
    random.pick([1, 1, 2, 3]),
  );
  return solveSystem(
    [math`${alone} = ${rate}${other} + ${extra}`, inStandardForm(second)],
    pairOf(point),
  );
};

/** y = 3x − 1 and y = −x + 7 */
const bothAlone: Draw = random => {
  const point = drawOffAxes(random, 5);
  const first = linearThrough(point, random.signed(1, 5), 1);
  const second = linearThrough(point, random.signed(1, 4), 1);
  if (determinantOf(first, second) === 0) return undefined;
  return solveSystem(
    [inSolvedForm(first), inSolvedForm(second)],
    pairOf(point),
  );
};

function bothStandard(
  random: Random,
  first: Linear,
  second: Linear,
  answer: string,
): Sketch | undefined {
  if (determinantOf(first, second) === 0) return undefined;
  return solveSystem(
    random.shuffle([inStandardForm(first), inStandardForm(second)]),
    answer,
  );
}

/** x − 3y = 1 and 2x − y = −8 */
const isolateFirst: Draw = random => {
  const point = drawOffAxes(random, 6);
  const first = random.chance(0.5)
    ? linearThrough(point, 1, random.signed(1, 4))
    : linearThrough(point, random.integer(2, 4), 1);
  const second = linearThrough(
    point,
    random.integer(2, 5),
    random.signed(1, 4),
  );
  return bothStandard(random, first, second, pairOf(point));
};

/** 3x − y = 7 and 5x − 4y = 0 */
const isolateNegative: Draw = random => {
  const point = drawOffAxes(random, 5);
  const first = linearThrough(point, random.signed(2, 5), -1);
  const second = linearThrough(
    point,
    random.integer(2, 7),
    random.signed(2, 4),
  );
  return bothStandard(random, first, second, pairOf(point));
};

/** 4x + y = 5 and 2x − 3y = −8, which meet at (1/2, 3). */
const fractionSolution: Draw = random => {
  const x = new Fraction(2 * random.integer(-3, 2) + 1, 2);
  const y = random.signed(1, 5);
  const point: Point = [x.valueOf(), y];
  const first = linearThrough(point, 2 * random.integer(1, 3), 1);
  const second = linearThrough(
    point,
    2 * random.integer(1, 4),
    random.pick([-3, 3, -5, 5]),
  );
  return bothStandard(random, first, second, math`(${x}, ${y})`);
};

/** 2x + y = 3 and 4x + 2y = 6: one line twice, or two that never meet. */
const sameSlope: Draw = random => {
  const first = {
    a: random.integer(1, 4),
    b: random.signed(1, 1),
    c: random.signed(1, 7),
  };
  const multiple = random.pick([2, 3, 4, -2, -3]);
  const gap = random.chance(0.5) ? 0 : random.signed(1, 5);
  const second = {
    a: multiple * first.a,
    b: multiple * first.b,
    c: multiple * first.c + gap,
  };
  const write = random.pick([inStandardForm, inSolvedForm]);
  return solveSystem(
    [write(first), inStandardForm(second)],
    gap === 0 ? 'infinitely many solutions' : 'no solution',
  );
};

export const systemsBySubstitution: SkillGenerator = {
  easy: letterAlone,
  medium: oneOf(isolateFirst, isolateFirst, isolateFirst, bothAlone),
  hard: oneOf(isolateNegative, fractionSolution, sameSlope),
};

import {drawOffAxes, greatestCommonFactor, oneOf, pairOf} from '../../../kit';
import type {Draw, Random, SkillGenerator} from '../../../kit';
import {inStandardForm, linearThrough, type Linear} from '../lines';
import {determinantOf, solveSystem} from '../system';

/** One letter's coefficients, in the first equation and in the second. */
type Column = readonly [number, number];

type DrawColumn = (random: Random) => Column;

const canBeReduced = ({a, b}: Linear) => greatestCommonFactor(a, b) > 1;

function eliminate(drawEasier: DrawColumn, drawOther: DrawColumn): Draw {
  return random => {
    const easier = drawEasier(random);
    const other = drawOther(random);
    const [xs, ys] = random.chance(0.6) ? [other, easier] : [easier, other];
    const point = drawOffAxes(random, 6);
    const direction = random.signed(1, 1);
    const first = linearThrough(point, xs[0], direction * ys[0]);
    const second = linearThrough(point, xs[1], direction * ys[1]);
    if (
      determinantOf(first, second) === 0 ||
      [first, second].some(canBeReduced)
    )
      return undefined;
    return solveSystem(
      [inStandardForm(first), inStandardForm(second)],
      pairOf(point),
    );
  };
}

const opposites: DrawColumn = random => {
  const size = random.pick([1, 1, 2, 3, 4, 5]);
  return [size, -size];
};

const small: DrawColumn = random => [
  random.integer(1, 4),
  random.integer(1, 5),
];

const twins: DrawColumn = random => {
  const size = random.integer(1, 5);
  return [size, size];
};

const multiples: DrawColumn = random => {
  const size = random.pick([1, 1, 2, 3]);
  const larger = size * random.integer(2, 3);
  const [top, bottom] = random.chance(0.5) ? [size, larger] : [larger, size];
  return [top, random.signed(bottom, bottom)];
};

/** Neither divides the other, so both equations would have to be scaled. */
const unrelated: DrawColumn = random => {
  const top = random.integer(2, 5);
  const bottom = random.pick(
    [2, 3, 4, 5].filter(size => size % top !== 0 && top % size !== 0),
  );
  return [top, random.chance(0.7) ? bottom : -bottom];
};

/** x + y = 10 and x − y = 4 */
const justAdd = eliminate(opposites, small);

/** 2x + 3y = 1 and 5x + 3y = 7 */
const subtract = eliminate(twins, unrelated);

/** 3x + 2y = 4 and 5x − y = 11 */
const scaleOne = eliminate(multiples, unrelated);

/** 4x + 3y = −6 and 3x + 5y = 1 */
const scaleBoth = eliminate(unrelated, unrelated);

export const systemsByElimination: SkillGenerator = {
  easy: justAdd,
  medium: oneOf(scaleOne, scaleOne, scaleOne, subtract),
  hard: scaleBoth,
};

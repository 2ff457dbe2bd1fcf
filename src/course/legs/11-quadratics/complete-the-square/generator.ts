import {listZeros, solveFor, withTermsMoved, withZeros} from '../../../kit';
import type {Draw, Quadratic, SkillGenerator} from '../../../kit';
import {estimateRoots} from '../roots';
import words from './words.json';

/** x² + 6x = 16, or x² − 10x + 21 = 0. The middle coefficient is even. */
const wholeRoots =
  (moved: (keyof Quadratic)[]): Draw =>
  random => {
    const axis = random.signed(1, 8);
    const reach = random.integer(1, 9);
    const [low, high] = [axis - reach, axis + reach];
    if (low * high === 0) return undefined;
    const start = withTermsMoved(withZeros(low, high), moved);
    return {
      ...solveFor('x', start, listZeros([1, -low], [1, -high])),
      ...words,
    };
  };

/** 2x² + 8x − 6 = 0 */
const estimated: Draw = random => {
  const a = random.pick([1, 2, 2, 3, 4]);
  const quadratic = {
    a,
    b: 2 * a * random.signed(1, 5),
    c: a * random.signed(1, 9),
  };
  const sketch = estimateRoots(
    withTermsMoved(quadratic, random.pick([[], ['c']])),
    quadratic,
  );
  return sketch && {...sketch, ...words};
};

export const completeTheSquare: SkillGenerator = {
  easy: wholeRoots(['c']),
  medium: wholeRoots([]),
  hard: estimated,
};

import {
  discriminantOf,
  drawFactor,
  listZeros,
  solveFor,
  withFactors,
  withTermsMoved,
} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import {estimateRoots} from '../roots';
import words from './words.json';

/** 15², the last square that a student knows by heart. */
const LARGEST_DISCRIMINANT = 225;

/** x² + 5x + 4 = 0, or 3x² − 2x − 8 = 0. */
const rationalRoots =
  (leads: number[]): Draw =>
  random => {
    const first = drawFactor(random, random.pick(leads));
    const second = drawFactor(random, 1);
    const quadratic = withFactors(first, second);
    if (
      quadratic.b === 0 ||
      Math.abs(quadratic.b) > 13 ||
      discriminantOf(quadratic) > LARGEST_DISCRIMINANT
    )
      return undefined;
    return {
      ...solveFor('x', withTermsMoved(quadratic, []), listZeros(first, second)),
      ...words,
    };
  };

/** 2x² = 3x + 4 */
const estimated: Draw = random => {
  const quadratic = {
    a: random.integer(1, 5),
    b: random.signed(1, 9),
    c: random.signed(1, 8),
  };
  const start = withTermsMoved(
    quadratic,
    random.pick([['c'], ['b'], ['b', 'c']]),
  );
  const sketch = estimateRoots(start, quadratic);
  return sketch && {...sketch, ...words};
};

export const quadraticFormula: SkillGenerator = {
  easy: rationalRoots([1]),
  medium: rationalRoots([2, 2, 3, 3, 4, 5]),
  hard: estimated,
};

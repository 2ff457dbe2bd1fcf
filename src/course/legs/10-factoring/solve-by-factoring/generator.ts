import {
  drawFactor,
  listZeros,
  math,
  oneOf,
  pickUnknown,
  solveFor,
  withFactors,
  withTermsMoved,
  writeFactors,
} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';

/** (x − 2)(x + 5) = 0 */
const alreadyFactored: Draw = random => {
  const x = pickUnknown(random);
  const first = drawFactor(random, random.pick([1, 1, 1, 2, 3]), 9);
  const second = drawFactor(random, 1, 9);
  if (first.join() === second.join()) return undefined;
  return solveFor(
    x,
    `${writeFactors(first, second, x)} = 0`,
    listZeros(first, second),
  );
};

/** 3x(x − 4) = 0 */
const letterAsFactor: Draw = random => {
  const x = pickUnknown(random);
  const a = random.integer(1, 5);
  const p = random.signed(1, 9);
  return solveFor(
    x,
    math`${a}${x}(${x} + ${p}) = 0`,
    listZeros([a, 0], [1, p]),
  );
};

/** x² = 7x */
const noConstant: Draw = random => {
  const x = pickUnknown(random);
  const a = random.pick([1, 1, 2, 3, 4]);
  const b = a * random.signed(2, 9);
  const start = withTermsMoved(
    {a, b, c: 0},
    random.chance(0.7) ? ['b'] : [],
    x,
  );
  return solveFor(x, start, listZeros([1, 0], [a, b]));
};

/** x² + 3x = 10 */
const simpleTrinomial: Draw = random => {
  const x = pickUnknown(random);
  const first = drawFactor(random, 1, 9);
  const second = drawFactor(random, 1, 9);
  const start = withTermsMoved(
    withFactors(first, second),
    random.pick([[], ['c']]),
    x,
  );
  return solveFor(x, start, listZeros(first, second));
};

/** 2x² + 5x = 12 */
const leadingCoefficient: Draw = random => {
  const x = pickUnknown(random);
  const first = drawFactor(random, random.pick([2, 2, 3, 3, 4, 5]), 5);
  const second = drawFactor(random, 1, 5);
  const start = withTermsMoved(
    withFactors(first, second),
    random.pick([['c'], ['b'], ['b', 'c']]),
    x,
  );
  return solveFor(x, start, listZeros(first, second));
};

/** (x + 1)(x − 2) = 10, which looks ready to split and is not. */
const productNotZero: Draw = random => {
  const x = pickUnknown(random);
  const p = random.signed(0, 4);
  const q = random.signed(1, 5);
  const solution = random.integer(1, 7);
  const product = (solution + p) * (solution + q);
  if (product <= 0 || product > 60 || Math.abs(p) === Math.abs(q))
    return undefined;
  const start = `${writeFactors([1, p], [1, q], x)} = ${product}`;
  return solveFor(x, start, listZeros([1, -solution], [1, solution + p + q]));
};

export const solveByFactoring: SkillGenerator = {
  easy: oneOf(alreadyFactored, alreadyFactored, letterAsFactor),
  medium: oneOf(noConstant, simpleTrinomial),
  hard: oneOf(leadingCoefficient, leadingCoefficient, productNotZero),
};

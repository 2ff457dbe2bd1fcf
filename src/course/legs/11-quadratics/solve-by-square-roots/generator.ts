import {
  drawFactor,
  listZeros,
  math,
  oneOf,
  pickUnknown,
  solveFor,
} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import {estimateRoots, solveToHundredths} from '../roots';
import {multipliedOut, parabolaAt} from '../vertex';

const NO_SOLUTION_SHARE = 0.12;

/** x² = 64, 3x² = 75 or x² + 7 = 43. */
const plainSquare: Draw = random => {
  const x = pickUnknown(random);
  const root = random.integer(2, 13);
  const a = root < 9 ? random.pick([1, 1, 1, 2, 3, 5]) : 1;
  const c = a === 1 && random.chance(0.5) ? random.signed(1, 12) : 0;
  const start = math`${a}${x}^2 + ${c} = ${a * root * root + c}`;
  return solveFor(x, start, listZeros([1, root], [1, -root]));
};

/** 9x² − 25 = 0 */
const fractionSquare: Draw = random => {
  const x = pickUnknown(random);
  const [a, b] = drawFactor(random, random.integer(2, 7), 9);
  return solveFor(
    x,
    math`${a * a}${x}^2 - ${b * b} = 0`,
    listZeros([a, b], [a, -b]),
  );
};

/** 2(x − 3)² = 50 */
const squaredGroup: Draw = random => {
  const x = pickUnknown(random);
  const a = random.pick([1, 1, 2, 3, 4]);
  const p = random.signed(1, 8);
  const root = random.integer(2, a === 1 ? 9 : 5);
  const c = random.chance(0.4) ? random.signed(1, 9) : 0;
  const start = math`${a}(${x} + ${p})^2 + ${c} = ${a * root * root + c}`;
  return solveFor(x, start, listZeros([1, p + root], [1, p - root]));
};

/** 3x² − 4 = 17, or 2(x + 1)² = 14. */
const estimated: Draw = random => {
  const h = random.chance(0.5) ? random.signed(1, 6) : 0;
  const a = h === 0 ? random.integer(2, 5) : random.integer(1, 3);
  const c = h === 0 || a === 1 ? random.signed(1, 12) : 0;
  const square = random.chance(NO_SOLUTION_SHARE)
    ? -random.integer(2, 9)
    : random.integer(2, 20);
  const start = math`${a}(x - ${h})^2 + ${c} = ${a * square + c}`;
  return square < 0
    ? solveToHundredths(start, 'no solution')
    : estimateRoots(start, multipliedOut(parabolaAt(h, -square, 1)));
};

export const solveBySquareRoots: SkillGenerator = {
  easy: plainSquare,
  medium: oneOf(squaredGroup, squaredGroup, squaredGroup, fractionSquare),
  hard: estimated,
};

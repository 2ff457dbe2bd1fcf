import {pickUnknown} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import {
  descending,
  drawTerms,
  minus,
  monomial,
  polynomialExercise,
  times,
  written,
  type Terms,
} from '../polynomials';

const productOf = (outside: Terms, inside: Terms, x: string) =>
  `${written(outside, x)}(${written(inside, x)})`;

function multiplying(outside: Terms, inside: Terms, x: string) {
  return polynomialExercise(
    'expand',
    productOf(outside, inside, x),
    times(outside, inside),
    x,
  );
}

/** x(x + 6) */
const timesBinomial: Draw = random => {
  const outside = monomial(random.pick([1, 1, 2, 3, 4, 5]), 1);
  const inside = descending(random.pick([1, 1, 2, 3]), random.signed(1, 9));
  return multiplying(outside, inside, pickUnknown(random));
};

/** −3x²(2x² − x + 4) */
const timesTrinomial: Draw = random => {
  const outside = monomial(random.signed(2, 6), random.integer(1, 3));
  const degrees = random.pick([
    [2, 1, 0],
    [2, 1, 0],
    [3, 1, 0],
    [3, 2, 1],
    [4, 2],
  ]);
  return multiplying(
    outside,
    drawTerms(random, degrees, 7),
    pickUnknown(random),
  );
};

/** 2x(x² − 5) − x²(3x − 1) */
const twoProducts: Draw = random => {
  const x = pickUnknown(random);
  const degree = random.integer(1, 2);
  const a = monomial(random.integer(2, 5), 1);
  const b = drawTerms(random, [degree, random.integer(0, degree - 1)], 6);
  const c = monomial(random.integer(1, 4), degree);
  const d = drawTerms(random, [1, 0], 6);
  const isSubtracted = random.chance(0.75);
  const start = `${productOf(a, b, x)} ${isSubtracted ? '-' : '+'} ${productOf(c, d, x)}`;
  const result = isSubtracted
    ? minus(times(a, b), times(c, d))
    : [...times(a, b), ...times(c, d)];
  return polynomialExercise('simplify', start, result, x);
};

export const multiplyByMonomial: SkillGenerator = {
  easy: timesBinomial,
  medium: timesTrinomial,
  hard: twoProducts,
};

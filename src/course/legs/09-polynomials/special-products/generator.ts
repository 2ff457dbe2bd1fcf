import {drawFactor, math, oneOf} from '../../../kit';
import type {Draw, Random, SkillGenerator} from '../../../kit';
import {
  descending,
  minus,
  monomial,
  polynomialExercise,
  times,
  written,
  type Terms,
} from '../polynomials';

/** Never a or b, which the patterns themselves use. */
const LETTERS = ['x', 'x', 'x', 'y', 'n', 'm', 't'];

/** (a + b)(a − b) */
function sumTimesDifference(random: Random, a: Terms, b: Terms) {
  const x = random.pick(LETTERS);
  const [left, right] = [[...a, ...b], minus(a, b)];
  const start = `(${written(left, x)})(${written(right, x)})`;
  return polynomialExercise('expand', start, times(left, right), x);
}

function square(random: Random, binomial: Terms, factor = 1) {
  const x = random.pick(LETTERS);
  const start = math`${factor}(${written(binomial, x)})^2`;
  return polynomialExercise(
    'expand',
    start,
    times(descending(factor), times(binomial, binomial)),
    x,
  );
}

/** (x + 6)(x − 6) */
const plainDifference: Draw = random =>
  sumTimesDifference(random, monomial(1, 1), descending(random.signed(1, 12)));

/** (3x − 4)(3x + 4) */
const scaledDifference: Draw = random => {
  const [a, b] = drawFactor(random, random.integer(2, 7), 9);
  return sumTimesDifference(random, monomial(a, 1), descending(b));
};

/** (x − 7)² */
const plainSquare: Draw = random =>
  square(random, descending(1, random.signed(1, 12)));

/** (4x − 3)² */
const scaledSquare: Draw = random =>
  square(random, descending(...drawFactor(random, random.integer(2, 6))));

/** 2(3x + 5)² */
const multipleOfSquare: Draw = random =>
  square(
    random,
    descending(...drawFactor(random, random.integer(2, 3), 5)),
    random.pick([2, 3, 4, -2, -3]),
  );

/** (2x³ + 5)(2x³ − 5) or (x² − 4)² */
const higherPower: Draw = random => {
  const a = monomial(random.integer(1, 4), random.integer(2, 3));
  const b = descending(random.signed(1, 7));
  return random.chance(0.5)
    ? sumTimesDifference(random, a, b)
    : square(random, [...a, ...b]);
};

export const specialProducts: SkillGenerator = {
  easy: oneOf(plainDifference, plainDifference, scaledDifference),
  medium: oneOf(plainSquare, plainSquare, scaledSquare),
  hard: oneOf(multipleOfSquare, multipleOfSquare, higherPower),
};

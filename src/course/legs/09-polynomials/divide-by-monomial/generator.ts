import {math, oneOf, pickUnknown} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import {
  descending,
  drawTerms,
  monomial,
  polynomialExercise,
  times,
  written,
  type Terms,
} from '../polynomials';
import words from './words.json';

function dividing(quotient: Terms, divisor: Terms, x: string) {
  const start = math`(${written(times(divisor, quotient), x)})/(${written(divisor, x)})`;
  const sketch = polynomialExercise('simplify', start, quotient, x);
  return sketch && {...sketch, title: words.title};
}

/** (8x + 12)/4 */
const byNumber: Draw = random => {
  const degrees = random.pick([
    [1, 0],
    [1, 0],
    [2, 0],
    [2, 1],
    [2, 1, 0],
  ]);
  return dividing(
    drawTerms(random, degrees, 7),
    descending(random.integer(2, 9)),
    pickUnknown(random),
  );
};

/** (10x³ − 15x²)/(5x) */
const binomialByTerm: Draw = random => {
  const degrees = random.pick([
    [2, 1],
    [1, 0],
    [3, 1],
    [2, 0],
    [4, 2],
  ]);
  const divisor = monomial(random.integer(2, 8), random.pick([1, 1, 2]));
  return dividing(drawTerms(random, degrees, 7), divisor, pickUnknown(random));
};

/** (12x⁴ − 9x³ + 3x²)/(−3x²), whose last term leaves a 1 behind. */
const leavingOne: Draw = random => {
  const quotient = descending(
    -random.integer(2, 6),
    random.signed(2, 7),
    random.signed(1, 1),
  );
  const divisor = monomial(-random.integer(2, 6), random.integer(1, 3));
  return dividing(quotient, divisor, pickUnknown(random));
};

/** (18x⁶ + 12x⁴ − 30x³)/(6x²) */
const trinomialByTerm: Draw = random => {
  const degrees = random.pick([
    [4, 2, 1],
    [4, 2, 0],
    [3, 2, 1],
    [3, 1, 0],
  ]);
  const divisor = monomial(random.signed(2, 7), random.integer(2, 3));
  return dividing(drawTerms(random, degrees, 6), divisor, pickUnknown(random));
};

export const divideByMonomial: SkillGenerator = {
  easy: byNumber,
  medium: binomialByTerm,
  hard: oneOf(leavingOne, trinomialByTerm),
};

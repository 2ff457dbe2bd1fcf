import {drawFactor, math, oneOf, pickUnknown, writeFactors} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import {factorInto} from '../factoring';

/** 3x² − 12 */
const numberThenDifference: Draw = random => {
  const b = random.integer(1, 6);
  const factors = writeFactors([1, -b], [1, b], pickUnknown(random));
  return factorInto(math`${random.integer(2, 6)}${factors}`);
};

/** 2x² + 10x + 12, which may also hide a perfect square. */
const numberThenTrinomial: Draw = random => {
  const x = pickUnknown(random);
  const p = random.integer(1, 5);
  const q = random.integer(1, 5);
  const factors =
    p === q ? math`(${x} + ${p})^2` : writeFactors([1, p], [1, q], x);
  return factorInto(math`${random.integer(2, 5)}${factors}`);
};

/** 2x³ − 2x² − 24x */
const letterThenTrinomial: Draw = random => {
  const x = pickUnknown(random);
  const p = random.signed(1, 6);
  const q = random.signed(1, 6);
  if (p === q) return undefined;
  return factorInto(
    math`${random.integer(2, 4)}${x}${writeFactors([1, p], [1, q], x)}`,
  );
};

/** 6x² + 15x − 9 */
const numberThenGrouping: Draw = random => {
  const first = drawFactor(random, random.integer(2, 3), 5);
  const factors = writeFactors(
    first,
    drawFactor(random, 1, 4),
    pickUnknown(random),
  );
  return factorInto(math`${random.integer(2, 4)}${factors}`);
};

/** 18x³ − 8x */
const letterThenDifference: Draw = random => {
  const x = pickUnknown(random);
  const a = random.integer(2, 4);
  const b = random.integer(1, 5);
  return factorInto(
    math`${random.pick([2, 3, 5])}${x}${writeFactors([a, -b], [a, b], x)}`,
  );
};

/** x⁴ − 81 */
const differenceTwice: Draw = random => {
  const x = pickUnknown(random);
  const a = random.pick([1, 1, 2, 3]);
  const b = random.integer(1, 3);
  const common = a === 1 ? random.integer(1, 3) : 1;
  return factorInto(
    math`${common}(${a * a}${x}^2 + ${b * b})${writeFactors([a, -b], [a, b], x)}`,
  );
};

/** x³ + 3x² − 4x − 12 */
const groupingThenDifference: Draw = random => {
  const x = pickUnknown(random);
  const [a, p] = drawFactor(random, random.integer(1, 3), 5);
  const b = random.integer(1, 5);
  if (a === 1 && Math.abs(p) === b) return undefined;
  return factorInto(math`(${a}${x} + ${p})${writeFactors([1, -b], [1, b], x)}`);
};

/** x⁴ − x² − 12 */
const trinomialThenDifference: Draw = random => {
  const x = pickUnknown(random);
  const b = random.integer(1, 3);
  return factorInto(
    math`(${x}^2 + ${random.integer(1, 7)})${writeFactors([1, -b], [1, b], x)}`,
  );
};

export const factorCompletely: SkillGenerator = {
  easy: oneOf(numberThenDifference, numberThenTrinomial),
  medium: oneOf(letterThenTrinomial, numberThenGrouping, letterThenDifference),
  hard: oneOf(differenceTwice, groupingThenDifference, trinomialThenDifference),
};

import {
  drawFactor,
  math,
  oneOf,
  pickTwoLetters,
  pickUnknown,
  writeFactors,
} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import {factorInto} from '../factoring';

/** x² − 49 */
const squareMinusNumber: Draw = random => {
  const b = random.integer(1, 13);
  return factorInto(writeFactors([1, -b], [1, b], pickUnknown(random)));
};

/** 49 − x² */
const numberMinusSquare: Draw = random => {
  const x = pickUnknown(random);
  const a = random.integer(2, 12);
  return factorInto(math`(${a} - ${x})(${a} + ${x})`, math`${a * a} - ${x}^2`);
};

/** x² − 12x + 36 */
const perfectSquare: Draw = random =>
  factorInto(math`(${pickUnknown(random)} + ${random.signed(1, 12)})^2`);

/** 9x² − 4 */
const scaledDifference: Draw = random => {
  const a = random.integer(2, 7);
  const b = random.integer(1, 9);
  return factorInto(writeFactors([a, -b], [a, b], pickUnknown(random)));
};

/** 25x² − 16y² */
const twoLetterDifference: Draw = random => {
  const [x, y] = pickTwoLetters(random);
  const a = random.integer(2, 10);
  const b = random.integer(2, 11);
  return factorInto(math`(${a}${x} - ${b}${y})(${a}${x} + ${b}${y})`);
};

/** 4x² + 20x + 25, or 4x² + 20xy + 25y². */
const scaledSquare: Draw = random => {
  const [x, y] = pickTwoLetters(random);
  const [a, b] = drawFactor(random, random.integer(2, 5));
  return factorInto(math`(${a}${x} + ${b}${random.pick(['', y])})^2`);
};

export const factorSpecialForms: SkillGenerator = {
  easy: oneOf(squareMinusNumber, squareMinusNumber, numberMinusSquare),
  medium: oneOf(perfectSquare, perfectSquare, scaledDifference),
  hard: oneOf(twoLetterDifference, scaledSquare),
};

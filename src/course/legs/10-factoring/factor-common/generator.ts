import {
  drawFactor,
  math,
  oneOf,
  pickTwoLetters,
  pickUnknown,
} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import {factorInto} from '../factoring';

/** 6x + 15 */
const numberFromTwoTerms: Draw = random => {
  const x = pickUnknown(random);
  const [a, b] = drawFactor(random, random.integer(1, 5), 9);
  return factorInto(math`${random.integer(2, 9)}(${a}${x} + ${b})`);
};

/** 8x − 20y */
const numberFromTwoLetters: Draw = random => {
  const [x, y] = pickTwoLetters(random);
  const [a, b] = drawFactor(random, random.integer(1, 5));
  return factorInto(math`${random.integer(2, 9)}(${a}${x} + ${b}${y})`);
};

/** 12x³ − 8x² */
const powerFromTwoTerms: Draw = random => {
  const x = pickUnknown(random);
  const common = math`${random.integer(2, 8)}${x}^${random.integer(1, 3)}`;
  const [a, b] = drawFactor(random, random.integer(1, 5));
  return factorInto(math`${common}(${a}${x}^${random.pick([1, 1, 2])} + ${b})`);
};

/** 6x³ + 9x² − 21x, or −6x³ − 9x² + 21x. */
const powerFromThreeTerms =
  (sign: number): Draw =>
  random => {
    const x = pickUnknown(random);
    const common = math`${sign * random.integer(2, 6)}${x}^${random.integer(1, 2)}`;
    const a = random.integer(1, 4);
    const b = random.signed(1, 6);
    const c = random.signed(1, 7);
    return factorInto(math`${common}(${a}${x}^2 + ${b}${x} + ${c})`);
  };

/** 18x³y² − 12x²y³ */
const twoLetterPowers: Draw = random => {
  const [x, y] = pickTwoLetters(random);
  const common = math`${random.integer(2, 9)}${x}^${random.integer(1, 3)}${y}^${random.integer(1, 3)}`;
  const [a, b] = drawFactor(random, random.integer(2, 5));
  return factorInto(
    math`${common}(${a}${x}^${random.integer(1, 2)} + ${b}${y})`,
  );
};

/** 10x³y − 15x²y² + 5xy, whose last term is the common factor itself. */
const leavesAOne: Draw = random => {
  const [x, y] = pickTwoLetters(random);
  const common = math`${random.integer(2, 7)}${x}${y}`;
  const a = random.integer(2, 5);
  const b = random.signed(2, 5);
  const middle = random.pick([y, `${x}${y}`]);
  return factorInto(
    math`${common}(${a}${x}^2 + ${b}${middle} + ${random.signed(1, 1)})`,
  );
};

export const factorCommon: SkillGenerator = {
  easy: oneOf(numberFromTwoTerms, numberFromTwoTerms, numberFromTwoLetters),
  medium: oneOf(powerFromTwoTerms, powerFromTwoTerms, powerFromThreeTerms(1)),
  hard: oneOf(leavesAOne, twoLetterPowers, powerFromThreeTerms(-1)),
};

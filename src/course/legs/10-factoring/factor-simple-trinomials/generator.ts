import {
  math,
  oneOf,
  pickTwoLetters,
  pickUnknown,
  writeFactors,
} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import {factorInto} from '../factoring';

const LARGEST_CONSTANT = 90;

/** A trinomial whose two numbers have these signs and differ in size. */
const withSigns =
  (firstSign: number, secondSign: number, largest: number): Draw =>
  random => {
    const p = random.integer(1, largest);
    const q = random.integer(1, largest);
    if (p === q || p * q > LARGEST_CONSTANT) return undefined;
    return factorInto(
      writeFactors(
        [1, firstSign * p],
        [1, secondSign * q],
        pickUnknown(random),
      ),
    );
  };

/** x² − 2xy − 15y² */
const twoLetters: Draw = random => {
  const [x, y] = pickTwoLetters(random);
  const p = random.integer(1, 8);
  const q = random.integer(1, 8);
  if (p === q) return undefined;
  return factorInto(math`(${x} - ${p}${y})(${x} + ${q}${y})`);
};

const oppositeSigns = withSigns(-1, 1, 12);

export const factorSimpleTrinomials: SkillGenerator = {
  easy: withSigns(1, 1, 9),
  medium: withSigns(-1, -1, 12),
  hard: oneOf(oppositeSigns, oppositeSigns, oppositeSigns, twoLetters),
};

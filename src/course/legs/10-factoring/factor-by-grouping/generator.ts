import {
  drawFactor,
  math,
  oneOf,
  pickUnknown,
  withFactors,
  writeFactors,
} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import {factorInto} from '../factoring';

/** Past this, the hunt for the pair is only arithmetic. */
const LARGEST_PRODUCT = 120;

/** 2x² + 6x + 5x + 15 */
const alreadySplit: Draw = random => {
  const x = pickUnknown(random);
  const [a, p] = drawFactor(random, random.integer(2, 5));
  const q = random.integer(1, 6);
  return factorInto(
    writeFactors([a, p], [1, q], x),
    math`${a}${x}^2 + ${a * q}${x} + ${p}${x} + ${p * q}`,
  );
};

/** x³ + 4x² + 3x + 12 */
const fourTermCubic: Draw = random => {
  const x = pickUnknown(random);
  const a = random.integer(1, 3);
  const p = random.integer(2, 7);
  const q = random.signed(1, 6);
  return factorInto(math`(${a}${x}^2 + ${p})(${x} + ${q})`);
};

/** 3x² + 10x + 8, whose pair has one sign. */
const primeLead: Draw = random => {
  const a = random.pick([2, 2, 3, 3, 5, 7]);
  const sign = random.pick([1, 1, -1]);
  const p = sign * random.integer(1, 7);
  const q = sign * random.integer(1, 6);
  if (a * p * q > LARGEST_PRODUCT / 2) return undefined;
  return factorInto(writeFactors([a, p], [1, q], pickUnknown(random)));
};

/** 6x² − 7x − 20 */
const compositeLead: Draw = random => {
  const first = drawFactor(random, random.integer(2, 3));
  const second = drawFactor(random, random.integer(2, 5));
  const {a, b, c} = withFactors(first, second);
  const isSquarePattern = b === 0 || first.join() === second.join();
  const hasMinus = b < 0 || c < 0;
  if (isSquarePattern || !hasMinus || Math.abs(a * c) > LARGEST_PRODUCT)
    return undefined;
  return factorInto(writeFactors(first, second, pickUnknown(random)));
};

export const factorByGrouping: SkillGenerator = {
  easy: oneOf(alreadySplit, alreadySplit, fourTermCubic),
  medium: primeLead,
  hard: compositeLead,
};

import {math, pickUnknown, simplification} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import {RADICANDS, simplificationIn} from '../radicals';

/** With nothing else to do, a larger number may stay under the root. */
const ALL_RADICANDS = [...RADICANDS, 13, 14, 15, 17, 19, 21, 22, 23];

const radicandsUpTo = (largest: number, outside: number, among = RADICANDS) =>
  among.filter(inside => outside * outside * inside <= largest);

/** √12 */
const oneSquare: Draw = random => {
  const outside = random.pick([2, 2, 2, 3, 3, 3, 4, 4, 5, 5, 6, 7, 8, 9, 10]);
  const inside = random.pick(radicandsUpTo(200, outside, ALL_RADICANDS));
  return simplification(
    `sqrt(${outside * outside * inside})`,
    `${outside}sqrt(${inside})`,
  );
};

/** 3√72 */
const withMultiple: Draw = random => {
  const multiple = random.pick([2, 2, 3, 3, 4, 5, 6, -2, -3]);
  const outside = random.integer(3, 10);
  const inside = random.pick(radicandsUpTo(300, outside));
  return simplification(
    math`${multiple}sqrt(${outside * outside * inside})`,
    math`${multiple * outside}sqrt(${inside})`,
  );
};

/** √(50x³) */
const withLetter: Draw = random => {
  const x = pickUnknown(random);
  const multiple = random.pick([1, 1, 1, 2, 3]);
  const outside = random.integer(2, 7);
  const inside = random.pick(radicandsUpTo(200, outside));
  const pairs = random.integer(1, 4);
  const hasOneOver = random.chance(0.7);
  const exponent = hasOneOver ? 2 * pairs + 1 : 2 * pairs;
  return simplificationIn(
    x,
    math`${multiple}sqrt(${outside * outside * inside}${x}^${exponent})`,
    math`${multiple * outside}${x}^${pairs} sqrt(${inside}${hasOneOver ? x : ''})`,
  );
};

export const simplifyRadicals: SkillGenerator = {
  easy: oneSquare,
  medium: withMultiple,
  hard: withLetter,
};

import Fraction from 'fraction.js';
import type {Notation} from '../../../../algebra/syntax/tree';
import {
  math,
  oneOf,
  pickSign,
  pickUnknown,
  signAfterScaling,
  solveInequality,
} from '../../../kit';
import type {Amount, Draw, Random, SkillGenerator} from '../../../kit';

/** Two sides that are equal at the boundary. */
interface Sides {
  left: Notation;
  right: Notation | number;
  /** The letter's coefficient once it is gathered on the left. */
  gathered: number;
  boundary: Amount;
}

function compare(
  drawSides: (random: Random, x: string) => Sides | undefined,
): Draw {
  return random => {
    const x = pickUnknown(random);
    const sides = drawSides(random, x);
    if (!sides) return undefined;
    const {left, right, gathered, boundary} = sides;
    const sign = pickSign(random);
    const answer = math`${x} ${signAfterScaling(sign, gathered)} ${boundary}`;
    return solveInequality(x, math`${left} ${sign} ${right}`, answer);
  };
}

/** 2x + 5 ≤ 17 */
const timesThenPlus = compare((random, x) => {
  const a = random.integer(2, 9);
  const b = random.signed(1, 12);
  const boundary = random.integer(1, 10);
  return {
    left: math`${a}${x} + ${b}`,
    right: a * boundary + b,
    gathered: a,
    boundary,
  };
});

/** x/3 − 1 > 4 */
const dividedThenPlus = compare((random, x) => {
  const divisor = random.integer(2, 5);
  const b = random.signed(1, 8);
  const share = random.integer(2, 8);
  return {
    left: math`${x}/${divisor} + ${b}`,
    right: share + b,
    gathered: 1 / divisor,
    boundary: share * divisor,
  };
});

/** 4 − 3x < 19 */
const negativeCoefficient = compare((random, x) => {
  const a = -random.integer(1, 8);
  const b = random.signed(1, 12);
  const boundary = random.signed(1, 8);
  const left = b > 0 ? math`${b} + ${a}${x}` : math`${a}${x} + ${b}`;
  return {left, right: a * boundary + b, gathered: a, boundary};
});

/** −2(x + 3) ≥ 10 */
const oneGroup = compare((random, x) => {
  const a = random.signed(2, 5);
  const b = random.signed(1, 6);
  const boundary = random.signed(1, 7);
  return {
    left: math`${a}(${x} + ${b})`,
    right: a * (boundary + b),
    gathered: a,
    boundary,
  };
});

/** 2x + 7 − 5x > 1 */
const likeTerms = compare((random, x) => {
  const a = random.integer(2, 7);
  const c = random.integer(2, 9);
  if (Math.abs(a - c) < 2) return undefined;
  const b = random.signed(1, 10);
  const boundary = random.signed(1, 7);
  const left = math`${a}${x} + ${b} - ${c}${x}`;
  return {left, right: (a - c) * boundary + b, gathered: a - c, boundary};
});

/** 2(x − 3) ≥ 5x − (x − 1) */
const subtractedGroup = compare((random, x) => {
  const a = random.integer(2, 5);
  const b = random.signed(1, 4);
  const c = random.integer(3, 8);
  const d = random.signed(1, 7);
  const gathered = a - c + 1;
  if (gathered === 0) return undefined;
  return {
    left: math`${a}(${x} + ${b})`,
    right: math`${c}${x} - (${x} + ${d})`,
    gathered,
    boundary: new Fraction(-d - a * b, gathered),
  };
});

/** 7 − 2(x − 1) < 3x − 6 */
const subtractedMultiple = compare((random, x) => {
  const lead = random.integer(3, 12);
  const a = random.integer(2, 4);
  const b = random.signed(1, 5);
  const c = random.integer(1, 4);
  const boundary = random.signed(1, 4);
  return {
    left: math`${lead} - ${a}(${x} + ${b})`,
    right: math`${c}${x} + ${lead - a * (boundary + b) - c * boundary}`,
    gathered: -a - c,
    boundary,
  };
});

/** 3(x + 2) > 5(x − 1) */
const twoGroups = compare((random, x) => {
  const a = random.signed(2, 4);
  const b = random.signed(1, 5);
  const c = random.integer(2, 6);
  const d = random.signed(1, 4);
  if (a === c || b === d) return undefined;
  const boundary = new Fraction(c * d - a * b, a - c);
  if (boundary.d > 4n) return undefined;
  return {
    left: math`${a}(${x} + ${b})`,
    right: math`${c}(${x} + ${d})`,
    gathered: a - c,
    boundary,
  };
});

export const multiStepInequalities: SkillGenerator = {
  easy: oneOf(timesThenPlus, timesThenPlus, dividedThenPlus),
  medium: oneOf(negativeCoefficient, negativeCoefficient, oneGroup, likeTerms),
  hard: oneOf(subtractedGroup, subtractedMultiple, twoGroups),
};

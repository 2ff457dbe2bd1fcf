import Fraction from 'fraction.js';
import {mirror} from '../../../../algebra/syntax/relations';
import type {Notation} from '../../../../algebra/syntax/tree';
import {
  math,
  oneOf,
  pickSign,
  pickUnknown,
  signAfterScaling,
  solveInequality,
} from '../../../kit';
import type {Draw, Random, SkillGenerator} from '../../../kit';

/** One operation on the letter, and what it makes of the boundary. */
interface Operation {
  side: Notation;
  boundary: number;
  result: number;
  /** Negative where the operation reverses order. */
  factor: number;
}

type DrawOperation = (random: Random, x: string) => Operation;

const LETTER_ON_THE_RIGHT = 0.2;

function undo(drawOperation: DrawOperation): Draw {
  return random => {
    const x = pickUnknown(random);
    const {side, boundary, result, factor} = drawOperation(random, x);
    const sign = pickSign(random);
    const start = random.chance(LETTER_ON_THE_RIGHT)
      ? math`${result} ${mirror(sign)} ${side}`
      : math`${side} ${sign} ${result}`;
    return solveInequality(
      x,
      start,
      math`${x} ${signAfterScaling(sign, factor)} ${boundary}`,
    );
  };
}

/** x − 4, or 6 + x */
const shifted: DrawOperation = (random, x) => {
  const b = random.signed(2, 12);
  const boundary = random.integer(-4, 15);
  const side =
    b > 0 && random.chance(0.3) ? math`${b} + ${x}` : math`${x} + ${b}`;
  return {side, boundary, result: boundary + b, factor: 1};
};

/** 5x, or −5x */
function multiplied(direction: number): DrawOperation {
  return (random, x) => {
    const factor = direction * random.integer(2, 9);
    const boundary = random.signed(2, 12);
    return {
      side: math`${factor}${x}`,
      boundary,
      result: factor * boundary,
      factor,
    };
  };
}

/** x/3, or −x/3 */
function divided(factor: number): DrawOperation {
  return (random, x) => {
    const divisor = random.integer(2, 8);
    const result = random.signed(2, 9);
    const side = math`${factor}${x}/${divisor}`;
    return {side, boundary: factor * divisor * result, result, factor};
  };
}

/** −(2/3)x, and at times (2/3)x, so that flipping stays a decision. */
const byFraction: DrawOperation = (random, x) => {
  const [top, bottom] = random.pick([
    [2, 3],
    [3, 4],
    [2, 5],
    [3, 5],
    [3, 2],
    [4, 3],
    [5, 6],
  ] as const);
  const factor = random.signed(top, top);
  const parts = random.signed(2, 6);
  const side = math`${new Fraction(factor, bottom)}${x}`;
  return {side, boundary: bottom * parts, result: factor * parts, factor};
};

export const oneStepInequalities: SkillGenerator = {
  easy: undo(shifted),
  medium: oneOf(undo(multiplied(1)), undo(divided(1))),
  hard: oneOf(undo(multiplied(-1)), undo(divided(-1)), undo(byFraction)),
};

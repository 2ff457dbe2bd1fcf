import Fraction from 'fraction.js';
import {math, numeral, oneOf, pickUnknown, solveFor} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';

/** 2x + 3 = 11 */
const timesThenPlus: Draw = random => {
  const x = pickUnknown(random);
  const a = random.integer(2, 9);
  const b = random.signed(1, 12);
  const solution = random.integer(2, 12);
  const total = a * solution + b;
  if (total <= 0) return undefined;
  const isNumberFirst = b > 0 && random.chance(0.3);
  const side = isNumberFirst ? math`${b} + ${a}${x}` : math`${a}${x} + ${b}`;
  return solveFor(x, `${side} = ${total}`, numeral(solution));
};

/** x/4 − 5 = −2 */
const dividedThenPlus: Draw = random => {
  const x = pickUnknown(random);
  const divisor = random.integer(2, 8);
  const b = random.signed(1, 10);
  const share = random.signed(2, 9);
  const start = math`${x}/${divisor} + ${b} = ${share + b}`;
  return solveFor(x, start, numeral(share * divisor));
};

/** −3x + 5 = 26 */
const negativeCoefficient: Draw = random => {
  const x = pickUnknown(random);
  const a = -random.integer(2, 9);
  const b = random.signed(1, 15);
  const solution = random.signed(2, 9);
  const start = math`${a}${x} + ${b} = ${a * solution + b}`;
  return solveFor(x, start, numeral(solution));
};

/** 7 − 4x = 13, whose solution is a fraction. */
const constantFirst: Draw = random => {
  const x = pickUnknown(random);
  const a = random.pick([2, 3, 4, 5, 6, 8, 9, 10]);
  const b = random.integer(2, 15);
  const total = random.signed(1, 20);
  if ((b - total) % a === 0) return undefined;
  const solution = new Fraction(b - total, a);
  return solveFor(x, math`${b} - ${a}${x} = ${total}`, numeral(solution));
};

/** (x − 3)/4 = −2, where the dividing is undone first. */
const plusThenDivided: Draw = random => {
  const x = pickUnknown(random);
  const b = random.signed(1, 12);
  const divisor = random.integer(2, 7);
  const share = -random.integer(2, 7);
  const start = math`(${x} + ${b})/${divisor} = ${share}`;
  return solveFor(x, start, numeral(share * divisor - b));
};

export const twoStepEquations: SkillGenerator = {
  easy: timesThenPlus,
  medium: oneOf(dividedThenPlus, negativeCoefficient),
  hard: oneOf(constantFirst, constantFirst, plusThenDivided),
};

import Fraction from 'fraction.js';
import {math, numeral, oneOf, pickUnknown, solveFor} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';

/** x + 7 = 12 */
const plus: Draw = random => {
  const x = pickUnknown(random);
  const b = random.signed(2, 15);
  const solution = random.integer(2, 20);
  if (solution + b <= 0) return undefined;
  const sides = [math`${x} + ${b}`, numeral(solution + b)];
  if (random.chance(0.2)) sides.reverse();
  return solveFor(x, sides.join(' = '), numeral(solution));
};

/** x + 9 = −4 */
const plusBelowZero: Draw = random => {
  const x = pickUnknown(random);
  const b = random.signed(2, 15);
  const solution = -random.integer(2, 15);
  return solveFor(x, math`${x} + ${b} = ${solution + b}`, numeral(solution));
};

/** −6x = 42 */
const times: Draw = random => {
  const x = pickUnknown(random);
  const a = random.signed(2, 9);
  const solution = random.signed(2, 12);
  return solveFor(x, math`${a}${x} = ${a * solution}`, numeral(solution));
};

/** x/4 = −3 */
const divided: Draw = random => {
  const x = pickUnknown(random);
  const divisor = random.integer(2, 9);
  const share = random.signed(2, 12);
  return solveFor(
    x,
    math`${x}/${divisor} = ${share}`,
    numeral(share * divisor),
  );
};

/** (2/3)x = −8 */
const timesFraction: Draw = random => {
  const x = pickUnknown(random);
  const top = random.signed(2, 7);
  const bottom = random.integer(2, 9);
  const coefficient = new Fraction(top, bottom);
  if (Number(coefficient.d) !== bottom) return undefined;
  const parts = random.signed(2, 7);
  const start = math`${coefficient}${x} = ${top * parts}`;
  return solveFor(x, start, numeral(bottom * parts));
};

/** 0.5x = −4 */
const timesDecimal: Draw = random => {
  const x = pickUnknown(random);
  const a = random.pick([0.2, 0.4, 0.5, 1.2, 1.5, 2.5, -0.3, -0.5, -1.5]);
  const solution = random.signed(2, 10);
  return solveFor(x, math`${a}${x} = ${a * solution}`, numeral(solution));
};

export const oneStepEquations: SkillGenerator = {
  easy: plus,
  medium: oneOf(times, times, divided, plusBelowZero),
  hard: oneOf(timesFraction, timesFraction, timesFraction, timesDecimal),
};

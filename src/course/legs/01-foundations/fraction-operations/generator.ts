import type Fraction from 'fraction.js';
import {calculation, numeral, oneOf, operand} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import {properFraction} from '../properFraction';

const BOTTOMS = [2, 3, 4, 5, 6, 8, 9, 10, 12];
const LARGEST_PART = 30;

function signedFraction(random: Random, chanceOfMinus: number): Fraction {
  const size = properFraction(random, BOTTOMS);
  return random.chance(chanceOfMinus) ? size.neg() : size;
}

function withTidyAnswer(start: string, value: Fraction): Sketch | undefined {
  const isTidy = value.n <= LARGEST_PART && value.d <= LARGEST_PART;
  if (!isTidy || value.abs().equals(1)) return undefined;
  return calculation(start, value);
}

/** 2/3 × 3/8, where something cancels. */
const product: Draw = random => {
  const a = signedFraction(random, 0.35);
  const b = signedFraction(random, 0.2);
  const value = a.mul(b);
  if (value.d === a.d * b.d) return undefined;
  return withTidyAnswer(`${numeral(a)} × ${operand(b)}`, value);
};

/** 1/4 − 5/6 */
const unlikeSum: Draw = random => {
  const a = signedFraction(random, 0.4);
  const b = signedFraction(random, 0.25);
  const isAdded = random.chance(0.4);
  const value = isAdded ? a.add(b) : a.sub(b);
  const hasMinus = [a, b, value].some(fraction => fraction.lt(0));
  if (a.d === b.d || !hasMinus) return undefined;
  return withTidyAnswer(
    `${numeral(a)} ${isAdded ? '+' : '-'} ${operand(b)}`,
    value,
  );
};

/** −9/10 ÷ 3/5 */
const quotient: Draw = random => {
  const a = signedFraction(random, 0.6);
  const b = signedFraction(random, a.lt(0) ? 0.4 : 1);
  return withTidyAnswer(`${numeral(a)} ÷ ${operand(b)}`, a.div(b));
};

/** −6 ÷ 3/4 or 8/9 ÷ (−4) */
const quotientWithInteger: Draw = random => {
  const fraction = signedFraction(random, 0.4);
  const integer = -Number(fraction.n) * random.integer(1, 3);
  if (integer === -1 || integer < -15) return undefined;
  return random.chance(0.5)
    ? withTidyAnswer(
        `${integer} ÷ ${operand(fraction)}`,
        fraction.inverse().mul(integer),
      )
    : withTidyAnswer(
        `${numeral(fraction)} ÷ (${integer})`,
        fraction.div(integer),
      );
};

/** 1 1/2 ÷ (−3/4) */
const mixedQuotient: Draw = random => {
  const mixed = properFraction(random, [2, 3, 4, 5]).add(random.integer(1, 3));
  const divisor = signedFraction(random, 1);
  return withTidyAnswer(
    `${mixed.toFraction(true)} ÷ ${operand(divisor)}`,
    mixed.div(divisor),
  );
};

export const fractionOperations: SkillGenerator = {
  easy: product,
  medium: unlikeSum,
  hard: oneOf(quotient, quotient, quotientWithInteger, mixedQuotient),
};

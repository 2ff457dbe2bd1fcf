import Fraction from 'fraction.js';
import type {Notation} from '../../../../algebra/syntax/tree';
import {isInteger} from '../../../../algebra/value/rational';
import {greatestCommonFactor, math, oneOf, pickOpening} from '../../../kit';
import type {Draw, Sketch, SkillGenerator} from '../../../kit';
import words from './words.json';

/** Every way of writing the inverse passes, but the unsolved swap does not. */
const Y_ALONE = {form: 'solved-for', unknown: 'y'} as const;

function undo(rule: Notation, inverse: Notation): Sketch {
  const start = `x = ${rule.replace('x', 'y')}`;
  return {
    title: words.title,
    text: words.text,
    math: `f{x} = ${rule}`,
    lead: 'y',
    stages: [
      {...Y_ALONE, task: 'solve', opening: pickOpening(words.swap), start},
    ],
    expected: {...Y_ALONE, kind: 'typed', answer: `y = ${inverse}`},
    mistakes: [{id: 'inverse-as-reciprocal', answer: `y = 1/(${rule})`}],
  };
}

/** x + 9 */
const shift: Draw = random => {
  const b = random.signed(2, 20);
  return undo(math`x + ${b}`, math`x - ${b}`);
};

/** 4x, or x/4 */
const scale: Draw = random => {
  const a = random.integer(2, 12);
  return random.chance(0.5) ? undo(`${a}x`, `x/${a}`) : undo(`x/${a}`, `${a}x`);
};

/** 2x − 6 */
const timesThenPlus: Draw = random => {
  const a = random.integer(2, 6);
  const b = random.chance(0.6) ? a * random.signed(1, 5) : random.signed(1, 9);
  return undo(math`${a}x + ${b}`, math`(x - ${b})/${a}`);
};

/** x/3 + 2 */
const overThenPlus: Draw = random => {
  const a = random.integer(2, 6);
  const b = random.signed(1, 8);
  return undo(math`x/${a} + ${b}`, math`${a}x - ${a * b}`);
};

/** (x − 5)/4 */
const plusThenOver: Draw = random => {
  const a = random.integer(2, 8);
  const b = random.signed(1, 9);
  return undo(math`(x + ${b})/${a}`, math`${a}x - ${b}`);
};

/** 4 − (2/3)x */
const fractionRate: Draw = random => {
  const top = random.signed(2, 5);
  const rate = new Fraction(top, random.integer(2, 5));
  if (isInteger(rate)) return undefined;
  const b = top * random.signed(1, 4);
  const rule = top < 0 && b > 0 ? math`${b} + ${rate}x` : math`${rate}x + ${b}`;
  return undo(rule, math`${rate.inverse()}x - ${rate.inverse().mul(b)}`);
};

/** (2x − 1)/5 */
const threeOperations: Draw = random => {
  const a = random.integer(2, 5);
  const b = random.signed(1, 9);
  const c = random.integer(2, 7);
  if (greatestCommonFactor(a, c) !== 1) return undefined;
  return undo(math`(${a}x + ${b})/${c}`, math`(${c}x - ${b})/${a}`);
};

/** 3(x − 2) + 1 */
const withGroup: Draw = random => {
  const a = random.integer(2, 5);
  const b = random.signed(1, 5);
  const c = random.signed(1, 9);
  return undo(math`${a}(x + ${b}) + ${c}`, math`(x - ${a * b + c})/${a}`);
};

export const inverseFunctions: SkillGenerator = {
  easy: oneOf(shift, shift, scale),
  medium: oneOf(timesThenPlus, timesThenPlus, overThenPlus, plusThenOver),
  hard: oneOf(fractionRate, fractionRate, threeOperations, withGroup),
};

import type {MistakeId} from '../../../../algebra/mistakes/ids';
import type {Notation} from '../../../../algebra/syntax/tree';
import {HALF_STEP_AXIS} from '../../../../drawing/grid';
import type {Sentence} from '../../../../i18n';
import {fill} from '../../../kit';
import type {Random} from '../../../kit';
import type {WorkedStep} from '../../../problem';
import words from './words.json';

/** One number to mark, as it is written, and where a slip would put it. */
export interface Mark {
  shown: Notation;
  value: number;
  slip: {id: MistakeId; value: number};
  advice: Sentence;
  step: WorkedStep;
}

export type DrawMark = (random: Random) => Mark;

const REACH = HALF_STEP_AXIS.max;

/** −2.5 */
export const negativeDecimal: DrawMark = random => {
  const whole = random.integer(1, REACH - 1);
  const value = -whole - 0.5;
  return {
    shown: String(value),
    value,
    slip: {id: 'negative-order', value: value + 1},
    ...fill(words.negativeDecimal, {value, near: -whole, far: -whole - 1}),
  };
};

/** |−4| or |4| */
export const absoluteValue: DrawMark = random => {
  const value = random.integer(1, REACH);
  const inside = random.chance(0.7) ? -value : value;
  return {
    shown: `|${inside}|`,
    value,
    slip: {id: 'abs-as-opposite', value: -value},
    ...fill(words.absoluteValue, {inside, value}),
  };
};

/** −(−3) */
export const oppositeOfNegative: DrawMark = random => {
  const value = random.integer(1, REACH);
  return {
    shown: `-(${-value})`,
    value,
    slip: {id: 'sign-dropped', value: -value},
    ...fill(words.oppositeOfNegative, {inside: -value, value}),
  };
};

/** −|−3/2| */
export const negatedFraction: DrawMark = random => {
  const halves = 2 * random.integer(1, REACH) - 1;
  return {
    shown: `-|-${halves}/2|`,
    value: -halves / 2,
    slip: {id: 'abs-as-opposite', value: halves / 2},
    ...fill(words.negatedBars, {inside: `-${halves}/2`, value: -halves / 2}),
  };
};

/** −|−8| */
export const negatedInteger: DrawMark = random => {
  const value = -random.integer(2, REACH);
  return {
    shown: `-|${value}|`,
    value,
    slip: {id: 'abs-as-opposite', value: -value},
    ...fill(words.negatedBars, {inside: value, value}),
  };
};

/** |2 − 7| */
export const distanceBetween: DrawMark = random => {
  const value = random.integer(2, REACH);
  const from = random.integer(1, 9);
  const inside = `${from} - ${from + value}`;
  return {
    shown: `|${inside}|`,
    value,
    slip: {id: 'abs-as-opposite', value: -value},
    ...fill(words.distanceBetween, {inside, value}),
  };
};

import Fraction from 'fraction.js';
import type {Notation} from '../../algebra/syntax/tree';
import {minus, type Pair} from '../../drawing/geometry';
import type {LikelyMistake} from '../problem';
import {math, numeral, operand, type Amount} from './notation';

/** `5 - (-3)`, kept whole even where a number is zero. */
export const changeFrom = (first: number, second: number): Notation =>
  `${numeral(second)} - ${operand(first)}`;

/** The slope formula with two points put in. */
export const riseOverRun = ([[x1, y1], [x2, y2]]: Pair): Notation =>
  `(${changeFrom(y1, y2)})/(${changeFrom(x1, x2)})`;

export function slopeBetween([from, to]: Pair): Fraction {
  const [run, rise] = minus(to, from);
  return new Fraction(rise, run);
}

export const slopeIntercept = (slope: Amount, intercept: Amount): Notation =>
  math`y = ${slope}x + ${intercept}`;

/** What the slope formula gives when it is misused, for a slope other than 0. */
export function slopeSlips(slope: Fraction): LikelyMistake[] {
  return [
    {id: 'run-over-rise', answer: numeral(slope.inverse())},
    {id: 'mixed-order', answer: numeral(slope.neg())},
  ];
}

import Fraction from 'fraction.js';
import {num} from '../../../algebra/syntax/build';
import {parse} from '../../../algebra/syntax/parse';
import {print} from '../../../algebra/syntax/print';
import type {Notation, RelationSign} from '../../../algebra/syntax/tree';
import {substitute} from '../../../algebra/syntax/walk';
import type {Point} from '../../../drawing/figure';
import {math, signAfterScaling} from '../../kit';
import type {Random} from '../../kit';

/** ax + by = c */
export interface Linear {
  a: number;
  b: number;
  c: number;
}

export function linearThrough([x, y]: Point, a: number, b: number): Linear {
  return {a, b, c: a * x + b * y};
}

/** In lowest terms, with a positive first coefficient. */
export function slopedThrough(point: Point, slope: Fraction): Linear {
  const run = Number(slope.d);
  return linearThrough(point, Number(slope.n), slope.gt(0) ? -run : run);
}

export const slopeOfLinear = ({a, b}: Linear) => new Fraction(-a, b);

export function inStandardForm(
  {a, b, c}: Linear,
  sign: RelationSign = '=',
): Notation {
  return math`${a}x + ${b}y ${sign} ${c}`;
}

/** With y alone, or x where there is no y. `sign` is that of standard form. */
export function inSolvedForm(line: Linear, sign: RelationSign = '='): Notation {
  const {a, b, c} = line;
  if (b === 0)
    return math`x ${signAfterScaling(sign, a)} ${new Fraction(c, a)}`;
  const side = math`${slopeOfLinear(line)}x + ${new Fraction(c, b)}`;
  return `y ${signAfterScaling(sign, b)} ${side}`;
}

/** A statement with a number in place of a letter, and nothing worked out. */
export function withValue(
  statement: Notation,
  name: string,
  value: number,
): Notation {
  return print(substitute(parse(statement), {[name]: num(value)}));
}

export const wholeSlope = (random: Random, steepest = 3) =>
  new Fraction(random.signed(1, steepest));

export const fractionSlope = (random: Random) =>
  new Fraction(
    random.pick(['1/2', '1/2', '1/3', '2/3', '3/2', '1/4', '3/4', '4/3']),
  ).mul(random.signed(1, 1));

export const anySlope = (random: Random) =>
  random.chance(0.5) ? wholeSlope(random) : fractionSlope(random);

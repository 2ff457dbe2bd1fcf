import Fraction from 'fraction.js';
import {sum} from 'simple-statistics';
import {ascending} from '../../../../utils/lists';

export function meanOf(values: number[]): Fraction {
  return new Fraction(sum(values), values.length);
}

/** The middle value, or the middle two. */
export function middleOf(values: number[]): number[] {
  const outer = Math.floor((values.length - 1) / 2);
  return ascending(values).slice(outer, values.length - outer);
}

export const medianOf = (values: number[]) => meanOf(middleOf(values));

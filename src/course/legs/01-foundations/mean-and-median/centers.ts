import Fraction from 'fraction.js';

export const ascending = (values: number[]) =>
  [...values].sort((a, b) => a - b);

export function meanOf(values: number[]): Fraction {
  return new Fraction(
    values.reduce((total, value) => total + value),
    values.length,
  );
}

/** The middle value, or the middle two. */
export function middleOf(values: number[]): number[] {
  const outer = Math.floor((values.length - 1) / 2);
  return ascending(values).slice(outer, values.length - outer);
}

export const medianOf = (values: number[]) => meanOf(middleOf(values));

export const isWhole = (amount: Fraction) => amount.d === 1n;

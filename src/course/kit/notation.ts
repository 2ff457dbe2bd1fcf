import type Fraction from 'fraction.js';
import {parse} from '../../algebra/syntax/parse';
import {print} from '../../algebra/syntax/print';
import type {Notation} from '../../algebra/syntax/tree';
import {neaten} from './neaten';

export type Amount = number | Fraction;

/** Enough for any textbook number, and too few for float noise to show. */
const SIGNIFICANT_DIGITS = 12;

/** `-3`, `0.3` or `-3/2`. */
export function numeral(amount: Amount): Notation {
  return typeof amount === 'number'
    ? String(Number(amount.toPrecision(SIGNIFICANT_DIGITS)))
    : amount.toFraction();
}

/** A number as it stands after an operation: `3`, but `(-3)`. */
export function operand(amount: Amount): Notation {
  const text = numeral(amount);
  return text.startsWith('-') ? `(${text})` : text;
}

function asPart(value: Amount | Notation): Notation {
  if (typeof value === 'string') return value;
  const text = numeral(value);
  return text.includes('/') ? `(${text})` : operand(value);
}

/**
 * Writes math as a textbook prints it. With a = 1, b = -1 and c = 0,
 * math`${a}x^2 + ${b}x + ${c}` is `x^2 - x`. Strings go in as they are.
 */
export function math(
  pieces: TemplateStringsArray,
  ...values: (Amount | Notation)[]
): Notation {
  return print(neaten(parse(String.raw(pieces, ...values.map(asPart)))));
}

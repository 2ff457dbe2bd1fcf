import Fraction from 'fraction.js';
import {BOUNDS} from '../../config/bounds';
import {Unreadable} from '../syntax/unreadable';

export const ZERO = new Fraction(0);
export const ONE = new Fraction(1);
export const MINUS_ONE = new Fraction(-1);
export const HALF = new Fraction(1, 2);

/** Most numbers in algebra are small, and making a fraction is slow on Hermes. */
const SMALL = 128;
const SMALL_INTEGERS = Array.from({length: 2 * SMALL + 1}, (_, index) =>
  index === SMALL + 1 ? ONE : new Fraction(index - SMALL),
);

function smallInteger(value: number): Fraction | undefined {
  return Math.abs(value) <= SMALL ? SMALL_INTEGERS[value + SMALL] : undefined;
}

const BY_DIGITS = new Map(
  SMALL_INTEGERS.slice(SMALL).map((small, value) => [String(value), small]),
);

/** A small integer as a plain number. Anything else is NaN, which no sum or product makes small. */
function plainInteger({s, n, d}: Fraction): number {
  const size = d === 1n ? Number(n) : NaN;
  if (size > SMALL) return NaN;
  return s === 1n ? size : -size;
}

const TOO_BIG = BigInt(`1${'0'.repeat(BOUNDS.digits)}`);

export const tenTo = (places: number) => BigInt(`1${'0'.repeat(places)}`);

export const isNegative = (rational: Fraction) => rational.s < 0n;

export const isInteger = (rational: Fraction) => rational.d === 1n;

export const isOne = (rational: Fraction) =>
  rational.n === rational.d && rational.s > 0n;

/** Fractions are kept in lowest terms, so there is no need to cross-multiply. */
export const sameRational = (a: Fraction, b: Fraction) =>
  a === b || (a.n === b.n && a.d === b.d && a.s === b.s);

export function bounded(rational: Fraction): Fraction {
  if (rational.n < TOO_BIG && rational.d < TOO_BIG) return rational;
  throw new Unreadable('tooBig');
}

export function fromDigits(digits: string): Fraction {
  const small = BY_DIGITS.get(digits);
  if (small) return small;
  if (digits.length > BOUNDS.digits) throw new Unreadable('tooBig');
  const point = digits.indexOf('.');
  if (point < 0) return new Fraction(BigInt(digits));
  const places = digits.length - point - 1;
  return new Fraction(BigInt(digits.replace('.', '')), tenTo(places));
}

export function times(a: Fraction, b: Fraction): Fraction {
  if (a === ONE) return b;
  if (b === ONE) return a;
  return smallInteger(plainInteger(a) * plainInteger(b)) ?? bounded(a.mul(b));
}

export function added(a: Fraction, b: Fraction): Fraction {
  return smallInteger(plainInteger(a) + plainInteger(b)) ?? bounded(a.add(b));
}

export function negated(rational: Fraction): Fraction {
  return smallInteger(-plainInteger(rational)) ?? rational.neg();
}

export function wholePower(base: Fraction, exponent: number): Fraction {
  if (base === ONE || exponent === 1) return base;
  const digits = String(base.n > base.d ? base.n : base.d).length - 1;
  if (digits * Math.abs(exponent) > BOUNDS.digits)
    throw new Unreadable('tooBig');
  return bounded(base.pow(exponent));
}

/** A count of tenths, hundredths and so on, as a decimal: -265 and 2 give `-2.65`. */
export function withPoint(count: bigint, places: number): string {
  if (count < 0n) return `-${withPoint(-count, places)}`;
  if (places === 0) return String(count);
  const digits = String(count).padStart(places + 1, '0');
  return `${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

/** The exact decimal, if it ends. */
export function decimalDigits({s, n, d}: Fraction): string | undefined {
  const mostPlaces = d.toString(2).length;
  for (
    let places = 0, scale = 1n;
    places < mostPlaces;
    places++, scale *= 10n
  ) {
    if (scale % d === 0n) return withPoint((s * n * scale) / d, places);
  }
  return undefined;
}

import Fraction from 'fraction.js';
import {Unreadable} from '../syntax/unreadable';
import {
  asRational,
  fromRational,
  isZero,
  multiply,
  negate,
  subtract,
} from './arithmetic';
import {isNumeric} from './coefficients';
import {normOf, splitAtRoot} from './conjugate';
import {integerRoot} from './integers';
import {samePolynomial, UNIT} from './polynomial';
import {isNegative, tenTo, withPoint, ZERO} from './rational';
import type {Monomial, Polynomial, Power, Value} from './types';

/** Whole numbers that a value lies between, once it is multiplied by a scale. */
type Bracket = [low: bigint, high: bigint];

const BRACKET_SCALE = tenTo(60);
const HIGHEST_BRACKETED_ROOT = 60n;

function bracketRoot({base, part}: Power): Bracket {
  if (!part || part.d > HIGHEST_BRACKETED_ROOT) throw new Unreadable('tooBig');
  const rootOf = (scaled: bigint) =>
    integerRoot(
      scaled ** part.n * BRACKET_SCALE ** (part.d - part.n),
      Number(part.d),
    );
  const exactly = base.kind === 'prime' ? base.prime.n * BRACKET_SCALE : 0n;
  const [low, high] =
    base.kind === 'radicand' ? bracket(base.inner) : [exactly, exactly];
  return [low > 0n ? rootOf(low) : 0n, rootOf(high) + 1n];
}

function bracketTerm({coefficient, powers}: Monomial): Bracket {
  let low = coefficient.n * BRACKET_SCALE;
  let high = low;
  for (const [rootLow, rootHigh] of powers.map(bracketRoot)) {
    low = (low * rootLow) / BRACKET_SCALE;
    high = (high * rootHigh) / BRACKET_SCALE + 1n;
  }
  low /= coefficient.d;
  high = high / coefficient.d + 1n;
  return isNegative(coefficient) ? [-high, -low] : [low, high];
}

function bracket(polynomial: Polynomial): Bracket {
  return polynomial
    .map(bracketTerm)
    .reduce(([low, high], term) => [low + term[0], high + term[1]], [0n, 0n]);
}

/** The sign that every coefficient has, if they agree. */
export function sharedSign(polynomial: Polynomial): number | undefined {
  const sign = polynomial[0]?.coefficient.s ?? 0n;
  return polynomial.every(term => term.coefficient.s === sign)
    ? Number(sign)
    : undefined;
}

function signOfNumber(polynomial: Polynomial): number {
  const shared = sharedSign(polynomial);
  if (shared !== undefined) return shared;
  const split = splitAtRoot(polynomial);
  if (split) {
    const plain = signOfNumber(split.plain);
    const rooted = signOfNumber(split.factor);
    if (plain * rooted >= 0) return plain || rooted;
    // The two parts pull against each other, and the larger square wins.
    return plain * signOfNumber(normOf(split));
  }
  const [low, high] = bracket(polynomial);
  if (low > 0n || high < 0n) return low > 0n ? 1 : -1;
  throw new Unreadable('unsupported');
}

/** -1, 0 or 1, exactly. Nothing, where the value has letters. */
export function signOf({top, bottom}: Value): number | undefined {
  if (!isNumeric(top) || !isNumeric(bottom)) return undefined;
  return signOfNumber(top) * signOfNumber(bottom) || 0;
}

export const compareValues = (a: Value, b: Value) => signOf(subtract(a, b));

function hasRadicand(terms: Polynomial): boolean {
  for (const {powers} of terms) {
    for (const {base} of powers) if (base.kind === 'radicand') return true;
  }
  return false;
}

/** Only roots of sums can write one value in two ways. */
const hasRootOfSum = ({top, bottom}: Value) =>
  hasRadicand(top) || (bottom !== UNIT && hasRadicand(bottom));

/** `√(3 + 2√2) - √2 - 1` is zero without looking it, and must not be divided by. */
export function revealZero(value: Value): Value {
  return hasRootOfSum(value) && signOf(value) === 0
    ? fromRational(ZERO)
    : value;
}

/** `√a·√b` and `√(ab)` have different bases, but the same sign and square. */
function haveSameSquare(a: Value, b: Value): boolean {
  const signs = [a.top, a.bottom, b.top, b.bottom].map(
    terms => sharedSign(terms) ?? 0,
  );
  const agreeInSign = signs.reduce((product, sign) => product * sign) > 0;
  return agreeInSign && isZero(subtract(multiply(a, a), multiply(b, b)));
}

export function sameValue(a: Value, b: Value): boolean {
  const isSame =
    a.bottom === b.bottom
      ? samePolynomial(a.top, b.top)
      : isZero(subtract(a, b));
  if (isSame || !(hasRootOfSum(a) || hasRootOfSum(b))) return isSame;
  const order = compareValues(a, b);
  return order === undefined ? haveSameSquare(a, b) : order === 0;
}

/** The nearest count of `1/scale`, halves up, for a positive fraction. */
const roundedCount = (top: bigint, bottom: bigint, scale: bigint) =>
  (2n * top * scale + bottom) / (2n * bottom);

/** The same for a positive irrational value. */
function nearestCount(value: Value, scale: bigint): bigint {
  const [topLow, topHigh] = bracket(value.top);
  const [bottomLow, bottomHigh] = bracket(value.bottom);
  // The brackets settle it, unless the value lies very near a half.
  if (topLow > 0n && bottomLow > 0n) {
    const least = roundedCount(topLow, bottomHigh, scale);
    if (least === roundedCount(topHigh, bottomLow, scale)) return least;
  }
  const below = bottomHigh === 0n ? 0n : (topLow * scale) / bottomHigh;
  const isPast = (count: bigint) =>
    compareValues(
      value,
      fromRational(new Fraction(2n * count + 1n, 2n * scale)),
    ) !== -1;
  const count = isPast(below) ? below + 1n : below;
  if (isPast(count) || !isPast(count - 1n)) throw new Unreadable('tooBig');
  return count;
}

/** School rounding, with halves away from zero and every place shown: `-2.50`. */
export function roundedDigits(
  value: Value,
  places: number,
): string | undefined {
  const scale = tenTo(places);
  const rational = asRational(value);
  if (rational) {
    const {s, n, d} = rational;
    return withPoint(s * roundedCount(n, d, scale), places);
  }
  const sign = signOf(value);
  if (sign === undefined) return undefined;
  const count =
    sign < 0 ? -nearestCount(negate(value), scale) : nearestCount(value, scale);
  return withPoint(count, places);
}

import {BOUNDS} from '../../config/bounds';
import {Unreadable} from '../syntax/unreadable';

/** Up to this, plain numbers are exact, and on Hermes far quicker than BigInt. */
const PLAIN_LIMIT = 2 ** 32;

/** Far more than a float's error, so that a guess cannot fall short. */
const MARGIN = 1 + 1e-9;

function guessAboveRoot(whole: bigint, index: number): bigint {
  const estimate = Number(whole) ** (1 / index) * MARGIN;
  return Number.isFinite(estimate)
    ? BigInt(Math.ceil(estimate))
    : 1n << BigInt(Math.ceil(whole.toString(2).length / index));
}

/** The root of a whole number, rounded down. */
export function integerRoot(whole: bigint, index: number): bigint {
  if (whole < 2n) return whole;
  const k = BigInt(index);
  // Newton's method falls steadily to the root from any start above it.
  let guess = guessAboveRoot(whole, index);
  for (;;) {
    const next = ((k - 1n) * guess + whole / guess ** (k - 1n)) / k;
    if (next >= guess) return guess;
    guess = next;
  }
}

export function exactRoot(whole: bigint, index: number): bigint | undefined {
  const plain = Number(whole);
  if (plain >= 0 && plain <= PLAIN_LIMIT) {
    const nearest = Math.round(plain ** (1 / index));
    return Math.round(nearest ** index) === plain ? BigInt(nearest) : undefined;
  }
  const root = integerRoot(whole, index);
  return root ** BigInt(index) === whole ? root : undefined;
}

type PrimePower = [prime: bigint, count: number];

/** What is left once every divisor within the bound has been tried. */
function largeFactor(rest: bigint): PrimePower {
  for (const index of [2, 3]) {
    const root = exactRoot(rest, index);
    if (root) return [root, index];
  }
  // Below this it has two primes at most, so no square hides in it.
  if (rest < BigInt(BOUNDS.divisor) ** 3n) return [rest, 1];
  throw new Unreadable('tooBig');
}

export function primeFactors(whole: bigint): PrimePower[] {
  const found: PrimePower[] = [];
  let rest = whole;
  for (let prime = 2n; prime * prime <= rest; prime += prime === 2n ? 1n : 2n) {
    if (prime > BOUNDS.divisor) return [...found, largeFactor(rest)];
    let count = 0;
    for (; rest % prime === 0n; count++) rest /= prime;
    if (count > 0) found.push([prime, count]);
  }
  return rest > 1n ? [...found, [rest, 1]] : found;
}

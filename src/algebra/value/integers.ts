import {BOUNDS} from '../../config/bounds';
import {Unreadable} from '../syntax/unreadable';

/** The root of a whole number, rounded down. */
export function integerRoot(whole: bigint, index: number): bigint {
  if (whole < 2n) return whole;
  const k = BigInt(index);
  // Newton's method falls steadily to the root from any start above it.
  let guess = 1n << BigInt(Math.ceil(whole.toString(2).length / index));
  for (;;) {
    const next = ((k - 1n) * guess + whole / guess ** (k - 1n)) / k;
    if (next >= guess) return guess;
    guess = next;
  }
}

export function exactRoot(whole: bigint, index: number): bigint | undefined {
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

import {collect} from '../coefficients';
import type {Polynomial} from '../types';

/** Coefficients modulo a prime, from the constant up, with no zeros on top. */
type Residues = number[];

const PRIMES = [3, 5, 7, 11, 13, 17, 19, 23, 29, 31, 37, 41];

function trimmed(residues: Residues): Residues {
  while (residues.at(-1) === 0) residues.pop();
  return residues;
}

function powerOfNumber(base: number, exponent: number, prime: number): number {
  let result = 1;
  for (let left = exponent; left > 0; left--) result = (result * base) % prime;
  return result;
}

function divided(
  top: Residues,
  bottom: Residues,
  prime: number,
): {whole: Residues; rest: Residues} {
  const inverse = powerOfNumber(bottom.at(-1) ?? 0, prime - 2, prime);
  const rest = [...top];
  const whole: Residues = [];
  for (let shift = top.length - bottom.length; shift >= 0; shift--) {
    const times = ((rest[shift + bottom.length - 1] ?? 0) * inverse) % prime;
    whole.unshift(times);
    bottom.forEach((residue, index) => {
      rest[shift + index] =
        ((rest[shift + index] ?? 0) + (prime - times) * residue) % prime;
    });
  }
  return {whole, rest: trimmed(rest)};
}

function commonDivisor(a: Residues, b: Residues, prime: number): Residues {
  return b.length === 0
    ? a
    : commonDivisor(b, divided(a, b, prime).rest, prime);
}

/** Modulo a prime, raising a sum to that prime raises each of its terms. */
function toThePrime(residues: Residues, prime: number): Residues {
  const gap = Array<number>(prime - 1).fill(0);
  return trimmed(residues.flatMap(residue => [residue, ...gap]));
}

/** The prime factors of degree `d` are those shared with `x^(prime^d) - x`. */
function degreesOfFactors(residues: Residues, prime: number): number[] {
  const degrees: number[] = [];
  let rest = residues;
  let power = [0, 1];
  for (let degree = 1; 2 * degree < rest.length; degree++) {
    power = divided(toThePrime(power, prime), rest, prime).rest;
    const [ones = 0, xs = 0, ...higher] = power;
    let shared = commonDivisor(
      rest,
      trimmed([ones, (xs + prime - 1) % prime, ...higher]),
      prime,
    );
    while (shared.length > 1) {
      degrees.push(...Array<number>((shared.length - 1) / degree).fill(degree));
      rest = divided(rest, shared, prime).whole;
      shared = commonDivisor(rest, shared, prime);
    }
  }
  return [...degrees, rest.length - 1];
}

/** Any other letter is given a value: a factor stays a factor whatever that is. */
function residueOf(column: Polynomial, prime: number): number {
  let total = 0;
  for (const {coefficient, powers} of column) {
    let term = Number((coefficient.s * coefficient.n) % BigInt(prime)) + prime;
    for (const {base, whole} of powers) {
      term =
        (term * powerOfNumber(base.id.charCodeAt(0), whole, prime)) % prime;
    }
    total += term;
  }
  return total % prime;
}

/**
 * The highest degree in a letter that the smaller of two factors could have: 0
 * proves the polynomial prime. A factor over the integers is one modulo every
 * prime too, where degrees are quick to find.
 */
export function highestFactorDegree(
  polynomial: Polynomial,
  name: string,
): number {
  const columns = collect(polynomial, name);
  let possible = columns
    .map((_, degree) => degree)
    .filter(degree => 2 * degree < columns.length);
  for (const prime of PRIMES) {
    const residues = columns.map(column => residueOf(column, prime));
    if (residues.at(-1) === 0) continue;
    const totals = new Set([0]);
    for (const degree of degreesOfFactors(residues, prime)) {
      for (const total of [...totals]) totals.add(total + degree);
    }
    possible = possible.filter(degree => totals.has(degree));
    if (possible.length === 1) break;
  }
  return Math.max(...possible);
}

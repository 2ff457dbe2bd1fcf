import Fraction from 'fraction.js';
import {BOUNDS} from '../../config/bounds';
import {Unreadable} from '../syntax/unreadable';
import type {Base, Monomial, Power} from './types';

export function exponentOf({whole, part}: Power): Fraction {
  return part ? part.add(whole) : new Fraction(whole);
}

export function boundedExponent(exponent: number): number {
  if (Math.abs(exponent) <= BOUNDS.exponent) return exponent;
  throw new Unreadable('tooBig');
}

export function powerOf(base: Base, exponent: Fraction): Power {
  boundedExponent(Number(exponent.d));
  const whole = boundedExponent(exponent.floor().valueOf());
  return {
    base,
    whole,
    part: exponent.d === 1n ? undefined : exponent.sub(whole),
  };
}

/** The sum of the exponents on a term's letters. */
export function degreeOfTerm({powers}: Monomial): number {
  let degree = 0;
  for (const {base, whole, part} of powers) {
    if (base.kind === 'letter') degree += whole + (part?.valueOf() ?? 0);
  }
  return degree;
}

/** The whole exponent on one base of a term. */
export function exponentIn({powers}: Monomial, id: string): number {
  return powers.find(power => power.base.id === id)?.whole ?? 0;
}

const directionOf = (power: Power) => (power.whole < 0 ? -1 : 1);

function compareExponents(a: Power, b: Power): number {
  if (a.whole !== b.whole) return a.whole - b.whole;
  if (a.part && b.part) return a.part.compare(b.part);
  return Number(a.part !== undefined) - Number(b.part !== undefined);
}

/** Negative where `a` comes first in a polynomial, and 0 for like terms. */
export function compareTerms(a: Monomial, b: Monomial): number {
  for (let index = 0; ; index++) {
    const mine = a.powers[index];
    const theirs = b.powers[index];
    if (!mine) return theirs ? directionOf(theirs) : 0;
    if (!theirs || mine.base.id < theirs.base.id) return -directionOf(mine);
    if (mine.base.id !== theirs.base.id) return directionOf(theirs);
    const order = compareExponents(theirs, mine);
    if (order !== 0) return order;
  }
}

function addExponents(a: Power, b: Power): Power {
  if (a.part && b.part)
    return powerOf(a.base, exponentOf(a).add(exponentOf(b)));
  return {base: a.base, whole: a.whole + b.whole, part: a.part ?? b.part};
}

/** The powers of a product: the exponents of each base add. */
export function mergePowers(
  a: readonly Power[],
  b: readonly Power[],
): readonly Power[] {
  if (a.length === 0) return b;
  if (b.length === 0) return a;
  const merged: Power[] = [];
  let index = 0;
  for (const mine of a) {
    let theirs = b[index];
    for (; theirs && theirs.base.id < mine.base.id; theirs = b[++index]) {
      merged.push(theirs);
    }
    if (theirs?.base.id === mine.base.id) {
      const both = addExponents(mine, theirs);
      if (both.whole !== 0 || both.part) merged.push(both);
      index++;
    } else {
      merged.push(mine);
    }
  }
  return index < b.length ? merged.concat(b.slice(index)) : merged;
}

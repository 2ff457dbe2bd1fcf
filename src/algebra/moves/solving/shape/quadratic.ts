import type Fraction from 'fraction.js';
import {soleItem} from '../../../../utils/lists';
import type {Expr} from '../../../syntax/tree';
import {exactRoot, signOf, valueOf} from '../../../value';
import {isNegative, isOne, ZERO} from '../../../value/rational';
import type {MoveId} from '../../ids';
import {
  areAlike,
  factorsWith,
  multiplierOf,
  opposite,
  type Addend,
  type Factor,
  type Side,
} from '../side/addend';
import {sideAt, type Spot} from './spot';

export interface Quadratic {
  a: Fraction;
  b: Fraction;
  c: Fraction;
}

export type Method = 'roots' | 'factoring' | 'completing' | 'formula';

/** From the constant up, where every term is a number times a power of the letter. */
export function coefficientsOn(
  side: Side,
  name: string,
): Fraction[] | undefined {
  const found: Fraction[] = [];
  for (const {coefficient, factors, isEitherSign} of side) {
    const isPlain = factors.every(factor => factor.name === name);
    const degree = factors[0]?.exponent ?? 0;
    if (!isPlain || isEitherSign || degree < 0) return undefined;
    found[degree] = found[degree]?.add(coefficient) ?? coefficient;
  }
  while (found.length > 0 && !found.at(-1)?.n) found.pop();
  return Array.from(found, coefficient => coefficient ?? ZERO);
}

export function quadraticOn(side: Side, name: string): Quadratic | undefined {
  const [c, b, a, higher] = coefficientsOn(side, name) ?? [];
  return a && b && c && !higher ? {a, b, c} : undefined;
}

/** The left side minus the right. */
export const differenceOf = (spot: Spot): Side => [
  ...sideAt(spot, 0),
  ...sideAt(spot, 1).map(opposite),
];

/** What `x² + bx` lacks to be a square. */
export const missingCorner = ({b}: Quadratic) => b.mul(b).div(4);

export const isCompleted = (quadratic: Quadratic) =>
  isOne(quadratic.a) &&
  quadratic.b.n !== 0n &&
  quadratic.c.equals(missingCorner(quadratic));

export const discriminantOf = ({a, b, c}: Quadratic) =>
  b.mul(b).sub(a.mul(c).mul(4));

function hasRationalRoots(quadratic: Quadratic): boolean {
  const discriminant = discriminantOf(quadratic);
  if (isNegative(discriminant)) return false;
  return exactRoot(discriminant.n * discriminant.d, 2) !== undefined;
}

/** The one factor through which the unknown appears, however many times. */
export function soleCore({unknowns, unknown}: Spot): Factor | undefined {
  const [first] = unknowns;
  if (!first || !unknowns.every(addend => areAlike(addend, first))) {
    return undefined;
  }
  return soleItem(factorsWith(first, unknown));
}

/** The index of the side across from a 0. */
export function sideFacingZero({sides}: Spot): number | undefined {
  const zero = sides.findIndex(side => side.length === 0);
  return zero < 0 ? undefined : 1 - zero;
}

/** `(3 - 3)x² = 0` says nothing about x. A formula's letters are taken not to be zero. */
function mayVanish({coefficient, factors}: Addend): boolean {
  const isNonzero = ({base}: Factor) => {
    const value = valueOf(base);
    return base.kind === 'letter' || (value && signOf(value));
  };
  return coefficient.n === 0n || !factors.every(isNonzero);
}

/** The factors with the unknown, where a side is a product of several or a power. */
export function factorsOn(side: Side, name: string): Expr[] | undefined {
  const addend = soleItem(side);
  const factors =
    addend && !mayVanish(multiplierOf(addend, name))
      ? factorsWith(addend, name)
      : [];
  const count = factors.reduce((total, {exponent}) => total + exponent, 0);
  const isProduct = count > 1 && factors.every(({exponent}) => exponent > 0);
  return isProduct ? factors.map(({base}) => base) : undefined;
}

/** The method that the skill teaches or, given a choice, the least laborious. */
export function methodFor(spot: Spot): Method {
  const allows = (id: MoveId) => spot.goal.moves.includes(id);
  const canFactor = allows('zero-product');
  const canUseFormula = allows('use-formula');
  const canComplete = allows('complete-square');
  const isUntaught = !canFactor && !canUseFormula && !canComplete;
  const canRoot = allows('root-both') || canComplete || isUntaught;
  if (canRoot && soleCore(spot)?.exponent === 2) return 'roots';

  const quadratic = quadraticOn(differenceOf(spot), spot.unknown);
  if (!quadratic) return 'factoring';
  if ((canFactor || isUntaught) && hasRationalRoots(quadratic)) {
    return 'factoring';
  }
  const {a, b} = quadratic;
  const halvesNeatly = isOne(a.abs()) && b.divisible(2);
  return canComplete && (halvesNeatly || !canUseFormula)
    ? 'completing'
    : 'formula';
}

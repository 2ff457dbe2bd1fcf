import type Fraction from 'fraction.js';
import memoizeOne from 'memoize-one';
import type {MoveId} from '../../moves/ids';
import {
  coefficientsOn,
  differenceOf,
  discriminantOf,
  quadraticOn,
  type Quadratic,
} from '../../moves/solving/shape/quadratic';
import {
  eitherSign,
  equation,
  letter,
  plus,
  quotient,
  root,
} from '../../syntax/build';
import {isEquation} from '../../syntax/statements';
import type {Expr} from '../../syntax/tree';
import {fractionExpr} from '../../value';
import {isNegative, isOne, ZERO} from '../../value/rational';
import type {FaultyRule, Replay} from '../types';
import {scaled} from './terms';

/** The first line that reads `ax² + bx + c` once its terms are on one side. */
const firstQuadratic = memoizeOne(({spots}: Replay) => {
  for (const spot of spots) {
    const quadratic =
      isEquation(spot.relation) &&
      quadraticOn(differenceOf(spot), spot.unknown);
    if (quadratic) return {spot, quadratic};
  }
  return undefined;
});

/** It gives the values that the unknown is found to have. */
type Slip = (quadratic: Quadratic) => Expr[];

function inMethod(method: MoveId, slip: Slip): FaultyRule {
  return replay => {
    const found = replay.mayUse(method) && firstQuadratic(replay);
    if (!found || found.quadratic.b.n === 0n) return [];
    return slip(found.quadratic).map(values =>
      equation(letter(found.spot.unknown), values),
    );
  };
}

const inFormula = (slip: Slip) => inMethod('use-formula', slip);

const inCompleting = (slip: Slip) => inMethod('complete-square', slip);

const spread = (square: Fraction) => eitherSign(root(fractionExpr(square)));

const around = (center: Fraction, offset: Expr) =>
  plus(fractionExpr(center), offset);

function byFormula(
  quadratic: Quadratic,
  discriminant = discriminantOf(quadratic),
): Expr {
  const {a, b} = quadratic;
  return quotient(
    around(b.neg(), spread(discriminant)),
    fractionExpr(a.mul(2)),
  );
}

/** `-b` as `b`, `-4ac` as `+4ac`, or the square of a negative `b` as negative. */
export const misSignFormula = inFormula(quadratic => {
  const {b, c} = quadratic;
  const ways = [
    byFormula({...quadratic, b: b.neg()}),
    byFormula({...quadratic, c: c.neg()}),
  ];
  const withMinusKept = discriminantOf(quadratic).sub(b.mul(b).mul(2));
  return isNegative(b) ? [...ways, byFormula(quadratic, withMinusKept)] : ways;
});

/** `-b ± √D/(2a)`. */
export const shortenBar = inFormula(quadratic => {
  const {a, b} = quadratic;
  const offset = spread(discriminantOf(quadratic));
  return [around(b.neg(), quotient(offset, fractionExpr(a.mul(2))))];
});

/** Over `2` for `2a`, or solved as if `a` were 1. */
export const solveWithoutLead = inFormula(quadratic => {
  const {a} = quadratic;
  if (isOne(a.abs())) return [];
  return [
    scaled(a, byFormula(quadratic)),
    byFormula({...quadratic, a: a.div(a)}),
  ];
});

/** `√-24` as `√24`. */
export const rootNegativeDiscriminant = inFormula(quadratic => [
  byFormula(quadratic, discriminantOf(quadratic).abs()),
]);

/** The roots of `(x + shift)² = -c/a + added`. */
function byCompleting(
  {a, c}: Quadratic,
  shift: Fraction,
  added: Fraction,
): Expr {
  return around(shift.neg(), spread(added.sub(c.div(a))));
}

/** `x² + 6x` completed with `36`, `3` or `18`. */
export const completeWrongly = inCompleting(quadratic => {
  const whole = quadratic.b.div(quadratic.a);
  const half = whole.div(2);
  return [
    ...[whole.mul(whole), half, half.abs(), whole.mul(half)].map(added =>
      byCompleting(quadratic, half, added),
    ),
    ...[whole.mul(whole), half.mul(half)].map(added =>
      byCompleting(quadratic, whole, added),
    ),
  ];
});

/** `x² + 6x = 16` as `(x + 3)² = 16`. */
export const completeOneSide = inCompleting(quadratic => [
  byCompleting(quadratic, quadratic.b.div(quadratic.a.mul(2)), ZERO),
]);

/** `2x² = 3x + 4` read as `b = 3` and `c = 4`. */
export const readAcrossEquals: FaultyRule = replay => {
  const spot = replay.mayUse('use-formula') && firstQuadratic(replay)?.spot;
  if (!spot) return [];
  const [squaredSide = [], far = []] = spot.sides
    .map(side => coefficientsOn(side, spot.unknown) ?? [])
    .sort((one, other) => other.length - one.length);
  const [c = ZERO, b = ZERO, a] = squaredSide;
  const [farC = ZERO, farB = ZERO, farA] = far;
  if (!a || farA || far.length === 0 || b.equals(farB)) return [];
  const readings = [
    {a, b: b.add(farB), c: c.add(farC)},
    {a, b: b.sub(farB), c: c.add(farC)},
    {a, b: b.add(farB), c: c.sub(farC)},
  ];
  return readings.map(reading =>
    equation(letter(spot.unknown), byFormula(reading)),
  );
};

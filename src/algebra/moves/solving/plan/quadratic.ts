import {soleItem} from '../../../../utils/lists';
import {fractionExpr} from '../../../value';
import {isInteger, isNegative, isOne} from '../../../value/rational';
import {isRounding, planOrdering} from '../../expressions';
import {planFactoring} from '../../factoring';
import {writtenDegree} from '../shape/degree';
import {
  coefficientsOn,
  differenceOf,
  factorsOn,
  isCompleted,
  methodFor,
  missingCorner,
  quadraticOn,
  sideFacingZero,
  soleCore,
} from '../shape/quadratic';
import {
  addendsAcross,
  sideAt,
  sidesWithUnknown,
  type Spot,
} from '../shape/spot';
import {hasFraction, isMonomial, numberAddend} from '../side/addend';
import {
  clearing,
  firstOf,
  OPENING,
  planTidySides,
  scaling,
  undoing,
  without,
  type Plan,
} from './basics';
import {planIsolating, planRemoving, planRemovingTwins} from './linear';

/** The side to gather on: the only one with the unknown, or where it leads positive. */
function homeOf(spot: Spot): number {
  const only = soleItem(sidesWithUnknown(spot));
  if (only !== undefined) return only;
  const lead = coefficientsOn(differenceOf(spot), spot.unknown)?.at(-1);
  return lead && isNegative(lead) ? 1 : 0;
}

/** Brings an equation to `ax² + bx + c = 0`, and no further. */
export function planGathering(spot: Spot): Plan {
  const home = homeOf(spot);
  return firstOf(
    planTidySides(spot),
    planRemoving(spot, addendsAcross(spot, home)),
    planOrdering(spot.line, [...spot.path, home]),
  );
}

function planByRoots(spot: Spot): Plan {
  const isScattered = spot.unknowns.length > sidesWithUnknown(spot).length;
  return firstOf(
    without(isScattered ? [] : OPENING, planTidySides(spot)),
    planIsolating(spot),
    [{id: 'root-both', target: spot.path}],
  );
}

export function* planByFactoring(spot: Spot, home: number): Plan {
  const coefficients = coefficientsOn(sideAt(spot, home), spot.unknown) ?? [];
  const lead = coefficients.at(-1);
  if (!lead) return;
  const shared = coefficients.reduce((a, b) => a.gcd(b)).mul(lead.s);
  if (!isOne(shared)) yield scaling(spot, 'divide-both', numberAddend(shared));
  yield* planFactoring(spot.line, [...spot.path, home]);
}

function* planByCompleting(spot: Spot, home: number): Plan {
  const {unknowns, path} = spot;
  const side = sideAt(spot, home);
  const quadratic = quadraticOn(side, spot.unknown);
  const strays = unknowns.filter(addend => !side.includes(addend));
  if (!quadratic || strays.length > 0) return yield* planRemoving(spot, strays);

  const constants = side.filter(addend => !unknowns.includes(addend));
  const isMonic = isOne(quadratic.a);
  if (!isMonic) yield undoing(spot, numberAddend(quadratic.a));
  yield* planRemoving(spot, constants);
  if (isMonic && constants.length === 0) {
    const operand = fractionExpr(missingCorner(quadratic));
    yield {id: 'complete-square', target: path, operand};
  }
}

/** A square that is already complete is used, whichever method led to it. */
function* planFoldingSquare(spot: Spot): Plan {
  const home = soleItem(sidesWithUnknown(spot));
  if (home === undefined || !spot.goal.moves.includes('root-both')) return;
  const quadratic = quadraticOn(sideAt(spot, home), spot.unknown);
  if (quadratic && isCompleted(quadratic)) {
    const target = [...spot.path, home];
    yield {id: 'use-pattern', option: 'perfect-square', target};
  }
}

function* planMultipliedOut(spot: Spot): Plan {
  const coefficients = coefficientsOn(differenceOf(spot), spot.unknown);
  if (!coefficients) {
    // As in `(x² + 3x)/2 = 20`, where a bar holds the terms together.
    if (spot.unknowns.some(hasFraction)) yield clearing(spot);
    return;
  }
  const squaresCancel = coefficients.length < 3;
  if (squaresCancel) return yield* planRemovingTwins(spot);

  const home = homeOf(spot);
  const method = methodFor(spot);
  if (method === 'completing') return yield* planByCompleting(spot, home);

  const keepsDecimals = method === 'formula' && isRounding(spot.goal);
  const needsClearing = spot.sides
    .flat()
    .some(addend =>
      keepsDecimals ? hasFraction(addend) : !isInteger(addend.coefficient),
    );
  const across = addendsAcross(spot, home);
  if (needsClearing) yield clearing(spot);
  yield* planRemoving(spot, across);
  if (needsClearing || across.length > 0) return;

  yield* firstOf(
    planOrdering(spot.line, [...spot.path, home]),
    method === 'formula'
      ? [{id: 'use-formula', target: spot.path}]
      : planByFactoring(spot, home),
  );
}

/** A product that equals 0 is never multiplied out again. */
function* planFactored(spot: Spot): Plan {
  const {line, path, unknown, goal} = spot;
  const home = sideFacingZero(spot);
  if (home === undefined) return;
  const factors = factorsOn(sideAt(spot, home), unknown);
  if (!factors) {
    const isOneBracket = sideAt(spot, home).length === 1 && soleCore(spot);
    if (!isOneBracket) return;
    yield* planIsolating(spot);
    return yield* planFactoring(line, [...path, home]);
  }
  const isTaught = goal.moves.includes('zero-product');
  if (!isTaught && methodFor(spot) === 'roots') return;
  const canGoFurther = writtenDegree(factors, unknown) > 1;
  yield* firstOf(canGoFurther ? planFactoring(line, [...path, home]) : [], [
    {id: 'zero-product', target: path},
  ]);
}

/** Tidying would undo a middle term that was just split, or pairs just grouped. */
export function* planGrouping(spot: Spot): Plan {
  const home = sideFacingZero(spot);
  if (home === undefined) return;
  const side = sideAt(spot, home);
  const mayBeMidway = side.length === 4 || !side.every(isMonomial);
  if (!mayBeMidway || methodFor(spot) !== 'factoring') return;
  for (const move of planFactoring(spot.line, [...spot.path, home])) {
    if (move.id === 'group-pairs' || move.option === 'common-group') yield move;
  }
}

function* planUnfactored(spot: Spot): Plan {
  if (soleCore(spot) && methodFor(spot) === 'roots') {
    return yield* planByRoots(spot);
  }
  yield* firstOf(
    planGrouping(spot),
    planTidySides(spot),
    planFoldingSquare(spot),
    planMultipliedOut(spot),
  );
}

/** An equation of degree two, or of a higher degree if it factors. */
export const planQuadratic = (spot: Spot) =>
  firstOf(planFactored(spot), planUnfactored(spot));

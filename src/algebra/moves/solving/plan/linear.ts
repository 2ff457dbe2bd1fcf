import {soleItem} from '../../../../utils/lists';
import {letter} from '../../../syntax/build';
import {ZERO} from '../../../value/rational';
import {isInequality} from '../../../syntax/statements';
import {
  addendsAcross,
  isFormula,
  sideAt,
  sidesWithUnknown,
  type Spot,
} from '../shape/spot';
import {
  areAlike,
  commonDenominator,
  hasFraction,
  isMonomial,
  isUnit,
  multiplierOf,
  type Side,
} from '../side/addend';
import {
  clearing,
  firstOf,
  OPENING,
  planTidySides,
  removing,
  undoing,
  type Plan,
} from './basics';

const bystandersOn = (spot: Spot, index: number) =>
  sideAt(spot, index).filter(addend => !spot.unknowns.includes(addend));

/** The side to gather the unknown on: where it saves a step, or stays positive. */
function homeOf(spot: Spot): number {
  const only = soleItem(sidesWithUnknown(spot));
  if (only !== undefined) return only;
  if (isInequality(spot.relation)) return 0;
  if (spot.unknowns.length > 2) {
    const onTheLeft = sideAt(spot, 0).length - bystandersOn(spot, 0).length;
    return 2 * onTheLeft >= spot.unknowns.length ? 0 : 1;
  }
  const clear = [0, 1].filter(index => bystandersOn(spot, index).length === 0);
  const [left = ZERO, right = ZERO] = spot.unknowns.map(
    ({coefficient}) => coefficient,
  );
  return soleItem(clear) ?? (left.gte(right) ? 0 : 1);
}

export function* planRemoving(spot: Spot, addends: Side): Plan {
  for (const addend of addends) yield removing(spot, addend);
}

/** Takes away the terms that both sides have. */
export function* planRemovingTwins(spot: Spot): Plan {
  for (const addend of sideAt(spot, 0)) {
    const like = sideAt(spot, 1).find(other => areAlike(addend, other));
    if (like?.coefficient.equals(addend.coefficient))
      yield removing(spot, addend);
  }
}

function* planLifting(spot: Spot): Plan {
  const isLone = spot.unknowns.length === 1;
  const beside = isLone ? bystandersOn(spot, homeOf(spot)) : [];
  // A bar inside a bracket is out of reach until the bracket stands alone.
  const isInReach = !isUnit(commonDenominator(spot.sides.flat()));
  if (isInReach) yield* firstOf(planRemoving(spot, beside), [clearing(spot)]);
  else if (isLone) yield* planIsolating(spot);
}

/** An equation with the unknown in a denominator, such as the proportion `6/x = 3/4`. */
export const planBelowBar = (spot: Spot) =>
  firstOf(planRemovingTwins(spot), planLifting(spot));

/** Gets the unknown alone, or the bracket, the bars or the square around it. */
export function* planIsolating(spot: Spot): Plan {
  const {unknown, unknowns, path} = spot;
  const home = homeOf(spot);
  const inTheWay = [
    ...addendsAcross(spot, home).filter(addend => unknowns.includes(addend)),
    ...bystandersOn(spot, home),
  ];
  if (inTheWay.length > 0) return yield* planRemoving(spot, inTheWay);

  const addend = soleItem(unknowns);
  if (!addend) {
    const target = [...path, home];
    const operand = letter(unknown);
    return yield {id: 'factor-gcf', option: 'from-unknowns', target, operand};
  }
  const multiplier = multiplierOf(addend, unknown);
  if (!isUnit(multiplier)) yield undoing(spot, multiplier);
}

/** One fraction is simply undone in its turn. Several are better cleared first. */
function isWorthClearing(spot: Spot): boolean {
  const {unknowns, sides} = spot;
  if (!unknowns.some(hasFraction)) return false;
  if (unknowns.length > 1 || !unknowns.every(isMonomial)) return true;
  const hasCompany = bystandersOn(spot, homeOf(spot)).length > 0;
  return hasCompany && sides.flat().filter(hasFraction).length > 1;
}

function* planSimplifying(spot: Spot): Plan {
  if (isWorthClearing(spot)) yield clearing(spot);
  const tidying = [...planTidySides(spot)];
  yield* tidying;
  // A single bracket need not be opened: it can be got alone instead.
  const canSkipTidying =
    spot.unknowns.length === 1 && tidying.every(({id}) => OPENING.includes(id));
  if (tidying.length === 0 || canSkipTidying) yield* planIsolating(spot);
}

export function planLinear(spot: Spot): Plan {
  // In `A = h(a + b)`, opening the bracket would only scatter the unknown.
  const unwrapsDirectly = spot.unknowns.length === 1 && isFormula(spot);
  return unwrapsDirectly
    ? firstOf(planIsolating(spot), planTidySides(spot))
    : planSimplifying(spot);
}

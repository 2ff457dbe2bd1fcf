import {soleItem, without} from '../../../utils/lists';
import {sidesWithUnknown, type Spot} from '../../moves/solving/shape/spot';
import {
  commonDenominator,
  hasFraction,
  holds,
  isMonomial,
  isUnit,
  multiplierOf,
  numberAddend,
  opposite,
  reciprocal,
  type Addend,
  type Side,
} from '../../moves/solving/side/addend';
import {multiplyAddends} from '../../moves/solving/side/arithmetic';
import {writeSide} from '../../moves/solving/side/write';
import {equation, negative, plus} from '../../syntax/build';
import {mirror} from '../../syntax/relations';
import {isEquation, isInequality} from '../../syntax/statements';
import type {Relation} from '../../syntax/tree';
import {isInteger, isNegative, ONE} from '../../value/rational';
import {atRelations} from '../where';

const withSides = ({relation}: Spot, sides: readonly Side[]): Relation => ({
  ...relation,
  sides: sides.map(writeSide),
});

export const mirrored = (relation: Relation): Relation => ({
  ...relation,
  signs: relation.signs.map(mirror),
});

/** The relation with some of its terms changed. */
function changing(
  spot: Spot,
  chosen: Side,
  change: (addend: Addend) => Addend | [],
): Relation {
  return withSides(
    spot,
    spot.sides.map(side =>
      side.flatMap(addend =>
        chosen.includes(addend) ? change(addend) : addend,
      ),
    ),
  );
}

/** Every term but some is multiplied. */
export function scalingAllBut(spot: Spot, missed: Side, by: Addend): Relation {
  const scaled = changing(spot, without(spot.sides.flat(), ...missed), addend =>
    multiplyAddends(addend, by),
  );
  return isNegative(by.coefficient) ? mirrored(scaled) : scaled;
}

/** The terms that one usual route or another takes to the other side. */
function movableTerms(spot: Spot): Addend[] {
  const homes = sidesWithUnknown(spot);
  const terms = spot.sides.filter((_, at) => homes.includes(at)).flat();
  const staysPut = (addend: Addend) =>
    holds(addend, spot.unknown) && (homes.length === 1 || !isMonomial(addend));
  return terms.filter(addend => !staysPut(addend));
}

/** `x + 7 = 12` as `x = 12 + 7`. */
export const moveWithSameSign = atRelations(spot => {
  const movable = movableTerms(spot);
  const choices = movable.map(addend => [addend]);
  if (movable.length > 1) {
    // Every move made the same way, with the letters gathered left and then right.
    const gathering = (home: number) =>
      movable.filter(
        addend =>
          holds(addend, spot.unknown) !== spot.sides[home]?.includes(addend),
      );
    choices.push(gathering(0), gathering(1));
  }
  return choices.map(moved => changing(spot, moved, opposite));
});

/** The outer sides of `1 < x + 2 < 5`. */
const CHAIN_ENDS = [0, 2];

/** `2x + 3 = 11` as `2x = 11`. */
export const takeFromOneSide = atRelations(spot => {
  const dropped = movableTerms(spot).map(addend =>
    changing(spot, [addend], () => []),
  );
  if (spot.sides.length < 3) return dropped;
  const takenFromAllBut = (missed: number, addend: Addend) =>
    withSides(
      spot,
      spot.sides.map((side, at) =>
        at === missed ? side : [...side, opposite(addend)],
      ),
    );
  const endsMissed = movableTerms(spot).flatMap(addend =>
    CHAIN_ENDS.map(end => takenFromAllBut(end, addend)),
  );
  return [...dropped, ...endsMissed];
});

/** What multiplies the unknown, unless that is only a sign. */
function multipliersIn({unknowns, unknown}: Spot): Addend[] {
  const multiplier = soleItem(
    unknowns.map(addend => multiplierOf(addend, unknown)),
  );
  if (!multiplier || multiplier.coefficient.n === 0n) return [];
  return isUnit(multiplier) || isUnit(opposite(multiplier)) ? [] : [multiplier];
}

/** `4x = 20` as `x = 20 × 4`, `x = 20 - 4` or `x = 4/20`. */
export const undoProductWrongly = atRelations(spot => {
  const home = spot.sides.findIndex(
    side => soleItem(side) === spot.unknowns[0],
  );
  const [by] = multipliersIn(spot);
  if (!by || home < 0) return [];
  const freed = spot.unknowns.map(addend =>
    multiplyAddends(addend, reciprocal(by)),
  );
  const isDivision =
    by.coefficient.n === 1n &&
    by.factors.every(({exponent}) => exponent < 0) &&
    !by.isDecimal;
  const shown = isDivision ? reciprocal(by) : by;
  const undoings = [
    (side: Side) => side.map(addend => multiplyAddends(addend, by)),
    (side: Side) => [...side, opposite(shown)],
    (side: Side) =>
      side.length === 1 && !isDivision
        ? side.map(addend => multiplyAddends(by, reciprocal(addend)))
        : [...side, shown],
  ];
  const lines = undoings.map(undo =>
    withSides(
      spot,
      spot.sides.map((side, at) => (at === home ? freed : undo(side))),
    ),
  );
  const mayFlip = isInequality(spot.relation) && isNegative(by.coefficient);
  return mayFlip ? [...lines, ...lines.map(mirrored)] : lines;
});

/** What someone might multiply through by: to free the unknown, or to clear fractions. */
function scalesFor(spot: Spot): Addend[] {
  const terms = spot.sides.flat();
  const scales = multipliersIn(spot).map(reciprocal);
  if (terms.some(hasFraction)) scales.push(commonDenominator(terms));
  else if (terms.some(({isDecimal}) => isDecimal)) {
    const inTenths = terms.every(({coefficient}) =>
      isInteger(coefficient.mul(10)),
    );
    scales.push(numberAddend(ONE.mul(inTenths ? 10 : 100)));
  }
  return scales;
}

/** `4x = 20` as `x = 20`. */
export const scaleOneSide = atRelations(spot => {
  const lacksAnUnknown = (side: Side) =>
    spot.unknowns.some(addend => !side.includes(addend));
  const missable = spot.sides.filter(lacksAnUnknown);
  return scalesFor(spot).flatMap(by =>
    missable.map(side => scalingAllBut(spot, side, by)),
  );
});

/** `2x + 6 = 10` as `x + 6 = 5`, and `x/2 + 3 = x/3` as `3x + 3 = 2x`. */
export const scaleSomeTerms = atRelations(spot => {
  const inCompany = spot.sides.filter(side => side.length > 1).flat();
  if (inCompany.length === 0) return [];
  const missable = inCompany.filter(
    addend => addend !== soleItem(spot.unknowns),
  );
  const choices = missable.map(addend => [addend]);
  const terms = spot.sides.flat();
  if (terms.some(hasFraction))
    choices.push(terms.filter(addend => !hasFraction(addend)));
  return scalesFor(spot).flatMap(by =>
    choices.map(missed => scalingAllBut(spot, missed, by)),
  );
});

/** `x/6 = 10/4` as `x - 6 = 10 - 4`. */
export const matchDifferences = atRelations(({relation}) => {
  const [left, right] = relation.sides;
  if (
    !isEquation(relation) ||
    left?.kind !== 'quotient' ||
    right?.kind !== 'quotient'
  )
    return [];
  return [
    equation(
      plus(left.top, negative(left.bottom)),
      plus(right.top, negative(right.bottom)),
    ),
  ];
});

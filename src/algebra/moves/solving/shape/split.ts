import {soleItem} from '../../../../utils/lists';
import {joined, negative, num, relation as relate} from '../../../syntax/build';
import {mirror} from '../../../syntax/relations';
import type {Expr, Line, Relation, RelationSign} from '../../../syntax/tree';
import {letters} from '../../../syntax/walk';
import {isNegative} from '../../../value/rational';
import {
  factorsWith,
  isUnit,
  multiplierOf,
  numberOn,
  opposite,
  type Addend,
} from '../side/addend';
import {readSide} from '../side/read';
import {writeAddend} from '../side/write';
import {isEquation} from '../../../syntax/statements';
import type {Spot} from './spot';

/** The same statement read from right to left. */
export function turnAround({sides, signs}: Relation): Relation {
  return {
    kind: 'relation',
    sides: [...sides].reverse(),
    signs: signs.map(mirror).reverse(),
  };
}

/** What is between the bars, where a term is a multiple of one absolute value. */
export function barsIn(addend: Addend, name: string): Expr | undefined {
  const core = soleItem(factorsWith(addend, name));
  return core?.base.kind === 'abs' && core.exponent === 1
    ? core.base.inner
    : undefined;
}

function oppositeOf(expr: Expr): Expr {
  if (readSide(expr).length === 0) return expr;
  const addend = soleItem(readSide(expr));
  return addend ? writeAddend(opposite(addend)) : negative(expr);
}

function bothSigns(inside: Expr, distance: Expr): Relation[] {
  return [distance, oppositeOf(distance)].map(end => relate(inside, '=', end));
}

function splitDistance(
  inside: Expr,
  sign: RelationSign,
  distance: Expr,
): Line | undefined {
  const near = relate(inside, sign, distance);
  if (readSide(distance).length === 0) {
    if (sign !== '>') return relate(inside, '=', distance);
    return joined('or', [relate(inside, '<', distance), near]);
  }
  const far = oppositeOf(distance);
  if (sign.startsWith('>')) {
    return joined('or', [relate(inside, mirror(sign), far), near]);
  }
  if (sign.startsWith('<')) {
    return {
      kind: 'relation',
      sides: [far, inside, distance],
      signs: [sign, sign],
    };
  }
  if (sign !== '=') return undefined;
  // A distance that has a letter in it counts only where it is not negative.
  const guards =
    letters(distance).length > 0 ? [relate(distance, '>=', num(0))] : [];
  const cases = bothSigns(inside, distance);
  return joined(
    'or',
    cases.map(each => joined('and', [each, ...guards])),
  );
}

/** `2|a| = |b|` says that `2a` and `b` are equal or opposite. */
function splitTwoDistances({sides, relation, unknown}: Spot): Line | undefined {
  const [left, right] = sides.map(side => {
    const addend = soleItem(side);
    const base = addend && barsIn(addend, unknown);
    const factor = addend && soleItem(addend.factors);
    if (!base || !factor) return undefined;
    return {...addend, factors: [{...factor, base}], written: undefined};
  });
  if (!left || !right || !isEquation(relation)) return undefined;
  if (isNegative(left.coefficient) !== isNegative(right.coefficient)) {
    return undefined;
  }
  return joined('or', bothSigns(writeAddend(left), writeAddend(right)));
}

/** `1 < |x| < 3` holds on one stretch to each side of zero. */
function splitBand({sides, relation, unknown}: Spot): Line | undefined {
  const [first, , last] = relation.sides;
  const addend = soleItem(sides[1] ?? []);
  const inside =
    addend && isUnit(multiplierOf(addend, unknown)) && barsIn(addend, unknown);
  const distances = sides.map(numberOn).filter(end => end && !isNegative(end));
  const runsOneWay = /^(<=?<=?|>=?>=?)$/.test(relation.signs.join(''));
  if (!first || !last || !inside || distances.length < 2 || !runsOneWay)
    return undefined;
  const mirrored = [oppositeOf(last), inside, oppositeOf(first)];
  return joined('or', [
    {...relation, sides: mirrored, signs: [...relation.signs].reverse()},
    {...relation, sides: [first, inside, last]},
  ]);
}

/**
 * The cases of a relation whose absolute value stands alone. It takes for
 * granted that a negative or zero distance has not settled the matter.
 */
export function splitBars(spot: Spot): Line | undefined {
  const {sides, unknown} = spot;
  const barred = spot.unknowns.filter(addend => barsIn(addend, unknown));
  if (sides.length !== 2) return splitBand(spot);
  const addend = soleItem(barred);
  if (!addend) return splitTwoDistances(spot);

  const home = sides.findIndex(side => soleItem(side) === addend);
  if (home < 0 || !isUnit(multiplierOf(addend, unknown))) return undefined;
  const facing = home === 0 ? spot.relation : turnAround(spot.relation);
  const inside = barsIn(addend, unknown);
  const [sign] = facing.signs;
  const [, distance] = facing.sides;
  return inside && sign && distance && splitDistance(inside, sign, distance);
}

/** How the cases of an absolute value inequality are joined, where it has two. */
export function joinerFor(spot: Spot): 'and' | 'or' | undefined {
  const cases = isEquation(spot.relation) ? undefined : splitBars(spot);
  if (cases?.kind === 'joined') return 'or';
  return cases?.kind === 'relation' && !isEquation(cases) ? 'and' : undefined;
}

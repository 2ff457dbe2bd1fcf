import {soleItem} from '../../../../utils/lists';
import {fitsOrder, linksOf} from '../../../syntax/relations';
import type {Line} from '../../../syntax/tree';
import {letters, someNode} from '../../../syntax/walk';
import {compareValues, signOf, valueOf} from '../../../value';
import {isNegative, isOne} from '../../../value/rational';
import {numberOn} from '../side/addend';
import {readSide} from '../side/read';
import {writtenDegree} from './degree';
import {sideAt, sidesWithUnknown, type Spot} from './spot';

/** A relation that is true whatever the unknown is, or false whatever it is. */
export interface Verdict {
  isTrue: boolean;
  ground: 'numbers' | 'distance' | 'square' | 'negativeRoot' | 'emptyChain';
}

function compareNumbers({relation}: Spot): Verdict | undefined {
  if (letters(relation).length > 0) return undefined;
  let isTrue = true;
  for (const link of linksOf(relation)) {
    const [left, right] = [valueOf(link.left), valueOf(link.right)];
    const order = left && right && compareValues(left, right);
    if (order === undefined) return undefined;
    isTrue &&= fitsOrder(link.sign, order);
  }
  return {isTrue, ground: 'numbers'};
}

/** Bars and squares are never negative, which can settle a relation at once. */
function compareWithZero(spot: Spot): Verdict | undefined {
  const {relation, unknown} = spot;
  const home = soleItem(sidesWithUnknown(spot));
  if (home === undefined) return undefined;
  const addend = soleItem(sideAt(spot, home));
  const core = addend && soleItem(addend.factors);
  if (!core || !isOne(addend.coefficient) || addend.isEitherSign) {
    return undefined;
  }
  const {base, exponent} = core;
  const inside = base.kind === 'abs' ? base.inner : base;
  const ground = base.kind === 'abs' ? 'distance' : 'square';
  if (exponent !== (ground === 'distance' ? 1 : 2)) return undefined;
  if (writtenDegree([inside], unknown) === Infinity) return undefined;

  const across = relation.sides[1 - home];
  const value = across && valueOf(across);
  const bound = value && signOf(value);
  const [sign] = relation.signs;
  if (!sign || bound === undefined || bound > 0) return undefined;
  const isTrue = fitsOrder(sign, home === 0 ? 1 : -1);
  return bound < 0 || isTrue === fitsOrder(sign, 0)
    ? {isTrue, ground}
    : undefined;
}

function isRootOfNegative(node: Line): boolean {
  if (node.kind !== 'root' || node.index !== 2) return false;
  const radicand = numberOn(readSide(node.inner));
  return radicand !== undefined && isNegative(radicand);
}

/** `5 < x < 2` leaves no room for the unknown. */
function compareEnds({relation, sides}: Spot): Verdict | undefined {
  const [low, , high] = sides.map(numberOn);
  const [first, second] = relation.signs;
  if (!low || !high || first?.[0] !== second?.[0]) return undefined;
  const hasRoom = relation.signs.every(sign =>
    fitsOrder(sign, low.compare(high)),
  );
  return hasRoom ? undefined : {isTrue: false, ground: 'emptyChain'};
}

export function verdictOn(spot: Spot): Verdict | undefined {
  if (spot.unknowns.length === 0) return compareNumbers(spot);
  if (spot.unknowns.length > 1) return undefined;
  if (spot.sides.length > 2) return compareEnds(spot);
  return someNode(spot.relation, isRootOfNegative)
    ? {isTrue: false, ground: 'negativeRoot'}
    : compareWithZero(spot);
}

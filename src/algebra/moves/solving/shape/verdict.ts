import type {Line, RelationSign} from '../../../syntax/tree';
import {letters, someNode} from '../../../syntax/walk';
import {compareValues, signOf, valueOf} from '../../../value';
import {isNegative, isOne} from '../../../value/rational';
import {numberOn, soleItem} from '../side/addend';
import {readSide} from '../side/read';
import {writtenDegree} from './degree';
import {sideAt, sidesWithUnknown, type Spot} from './spot';

/** A relation that is true whatever the unknown is, or false whatever it is. */
export interface Verdict {
  isTrue: boolean;
  ground: 'numbers' | 'distance' | 'square' | 'negativeRoot' | 'emptyChain';
}

/** Whether a sign fits sides whose difference is negative, zero or positive. */
export function fits(sign: RelationSign | undefined, order: number): boolean {
  if (sign === '≠') return order !== 0;
  if (order === 0) return sign !== '<' && sign !== '>';
  return sign?.startsWith(order < 0 ? '<' : '>') ?? false;
}

function compareNumbers({relation}: Spot): Verdict | undefined {
  if (letters(relation).length > 0) return undefined;
  const values = relation.sides.map(side => valueOf(side));
  let isTrue = true;
  for (const [index, sign] of relation.signs.entries()) {
    const [left, right] = values.slice(index);
    const order = left && right && compareValues(left, right);
    if (order === undefined) return undefined;
    isTrue &&= fits(sign, order);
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
  if (bound === undefined || bound > 0) return undefined;
  const [sign] = relation.signs;
  const isTrue = fits(sign, home === 0 ? 1 : -1);
  return bound < 0 || isTrue === fits(sign, 0) ? {isTrue, ground} : undefined;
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
  const hasRoom = relation.signs.every(sign => fits(sign, low.compare(high)));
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

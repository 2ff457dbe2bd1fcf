import {barsIn} from '../../moves/solving/shape/split';
import {
  sideAt,
  sidesWithUnknown,
  type Spot,
} from '../../moves/solving/shape/spot';
import {isMonomial, opposite} from '../../moves/solving/side/addend';
import {joined, relation} from '../../syntax/build';
import {linksOf, mirror, withOtherEndpoint} from '../../syntax/relations';
import {isInequality} from '../../syntax/statements';
import type {Line} from '../../syntax/tree';
import {isNegative} from '../../value/rational';
import type {FaultyRule} from '../types';
import {atRelations, replaced} from '../where';
import {mirrored} from './balance';
import {totalOf} from './terms';

const isLinearInequality = (spot: Spot) =>
  isInequality(spot.relation) &&
  spot.unknowns.length > 0 &&
  spot.unknowns.every(isMonomial);

/** With the unknown gathered where it first shows, as most people gather it. */
function needsFlip(spot: Spot): boolean {
  const home = sideAt(spot, sidesWithUnknown(spot)[0] ?? 0);
  const gathered = spot.unknowns.map(addend =>
    home.includes(addend) ? addend : opposite(addend),
  );
  return isNegative(totalOf(gathered.map(({coefficient}) => coefficient)));
}

/** `-2x < 6` as `x < -3`. A chain is then often put in order with its signs left behind. */
export const keepSign = atRelations(spot => {
  if (!isLinearInequality(spot) || !needsFlip(spot)) return [];
  const signs = [...spot.relation.signs].reverse();
  return [mirrored(spot.relation), {...spot.relation, signs}];
});

/** `5x ≥ -20` as `x ≤ -4`. */
export const flipSign = atRelations(spot =>
  isLinearInequality(spot) && spot.sides.length === 2 && !needsFlip(spot)
    ? [mirrored(spot.relation)]
    : [],
);

/** `<` as `≤`. */
export const changeEndpoint = atRelations(spot => {
  if (!isInequality(spot.relation)) return [];
  const {signs} = spot.relation;
  const singly =
    signs.length > 1
      ? signs.map((sign, at) => replaced(signs, at, withOtherEndpoint(sign)))
      : [];
  return [signs.map(withOtherEndpoint), ...singly].map(changed => ({
    ...spot.relation,
    signs: changed,
  }));
});

/** `|x| > 4` as `-4 < x < 4`. */
export const swapNearAndFar = atRelations(spot => {
  const hasBars = spot.unknowns.some(addend => barsIn(addend, spot.unknown));
  return hasBars && isInequality(spot.relation)
    ? [mirrored(spot.relation)]
    : [];
});

function withOtherJoiner(line: Line): Line[] {
  const links =
    line.kind === 'joined' ? line.parts.flatMap(linksOf) : linksOf(line);
  if (links.length !== 2 || links.some(({sign}) => sign === mirror(sign)))
    return [];
  const parts = links.map(({left, sign, right}) => relation(left, sign, right));
  const other = line.kind === 'joined' && line.by === 'or' ? 'and' : 'or';
  return [joined(other, parts), joined(other, parts.map(mirrored))];
}

/** `x < 1 or x > 4` as `x < 1 and x > 4`, or as `1 < x < 4`. */
export const swapJoiner: FaultyRule = ({start, answer}) =>
  [start, answer].flatMap(withOtherJoiner);

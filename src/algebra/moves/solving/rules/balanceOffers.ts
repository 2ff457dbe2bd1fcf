import {letter} from '../../../syntax/build';
import type {Move} from '../../types';
import {scaling} from '../plan/basics';
import {writtenDegree} from '../shape/degree';
import {isIsolated, sidesWithUnknown, type Spot} from '../shape/spot';
import {asPlanned} from '../shape/system';
import {
  commonDenominator,
  hasFraction,
  isNumber,
  isUnit,
  multiplierOf,
  reciprocal,
  type Addend,
} from '../side/addend';
import {writeUnsigned} from '../side/write';

/** What is written beside the unknown: the 2 of `2x`, and the 4 of `x/4`. */
function companionsOf({unknowns, unknown}: Spot): Addend[] {
  return unknowns
    .map(addend => multiplierOf(addend, unknown))
    .filter(
      multiplier => !isUnit(multiplier) && multiplier.coefficient.n !== 0n,
    )
    .map(multiplier => {
      const {coefficient, factors, isDecimal} = multiplier;
      const isAllBelow = factors.every(({exponent}) => exponent < 0);
      const isDivisor = coefficient.n === 1n && isAllBelow && !isDecimal;
      return isDivisor ? reciprocal(multiplier) : multiplier;
    });
}

/** The terms that a climber might want out of the way, the likeliest first. */
function termsInTheWay(spot: Spot): Addend[] {
  const {sides, unknowns} = spot;
  const homes = sidesWithUnknown(spot);
  const beside = homes
    .flatMap(index => sides[index] ?? [])
    .filter(addend => !unknowns.includes(addend));
  return homes.length > 1 ? [...unknowns, ...beside] : beside;
}

const hasNothingToUndo = (spot: Spot) =>
  spot.unknowns.length === 0 || isIsolated(spot);

export function shiftingOffers(
  focus: Spot,
  id: 'add-both' | 'subtract-both',
): Move[] {
  const spot = asPlanned(focus);
  const isLiningUp = spot.goal.form === 'standard';
  if (hasNothingToUndo(spot) && !isLiningUp) return [];
  const terms = isLiningUp ? spot.sides.flat().reverse() : termsInTheWay(spot);
  const tempting = terms.length > 0 ? terms : companionsOf(spot);
  const across = spot.sides.flat().filter(isNumber);
  return (tempting.length > 0 ? tempting : across)
    .filter(addend => !addend.isEitherSign && addend.coefficient.n !== 0n)
    .map(addend => ({id, target: spot.path, operand: writeUnsigned(addend)}));
}

export function scalingOffers(
  focus: Spot,
  id: 'multiply-both' | 'divide-both',
): Move[] {
  const spot = asPlanned(focus);
  if (hasNothingToUndo(spot)) return [];
  const {sides, unknowns, unknown, relation, path} = spot;
  const companions = companionsOf(spot);
  const bottoms = companions
    .filter(hasFraction)
    .map(each => commonDenominator([each]));
  const tempting =
    companions.length > 0
      ? [...companions, ...bottoms]
      : termsInTheWay(spot).filter(isNumber);
  const offers = tempting
    .filter(by => !isUnit(by))
    .map(by => scaling(spot, id, by));

  const isInEveryTerm = sides.flat().length === unknowns.length;
  const invitesCanceling =
    isInEveryTerm && writtenDegree(relation.sides, unknown) === 2;
  return id === 'divide-both' && invitesCanceling && unknowns.length > 1
    ? [{id, target: path, operand: letter(unknown)}, ...offers]
    : offers;
}

import {letter} from '../../../syntax/build';
import {factorsOf} from '../../../syntax/walk';
import {numberOf} from '../../expressions/terms/numbers';
import type {Move} from '../../types';
import {wholePlan} from '../../wholePlan';
import {SOLVING_PLANNER} from '../plan';
import {scaling} from '../plan/basics';
import {writtenDegree} from '../shape/degree';
import {isIsolated, sidesWithUnknown, type Spot} from '../shape/spot';
import {asPlanned} from '../shape/system';
import {
  isMonomial,
  isNumber,
  isUnit,
  multiplierOf,
  reciprocal,
  type Addend,
} from '../side/addend';
import {readAddend, readSide} from '../side/read';
import {writeUnsigned} from '../side/write';
import {operandOf} from './shared';

/** `(1/2)(8)` comes to 4, but a chip may not name a number that is not on the line. */
function isWorkedOut({written}: Addend): boolean {
  return !written || factorsOf(written.expr).filter(numberOf).length < 2;
}

/** What is written beside the unknown: the 2 of `2x`, and the 4 of `x/4`. */
function companionsOf({unknowns, unknown}: Spot): Addend[] {
  return unknowns
    .filter(isWorkedOut)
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
    .filter(addend => !unknowns.includes(addend) && isWorkedOut(addend));
  return homes.length > 1
    ? [...unknowns.filter(isMonomial), ...beside]
    : beside;
}

/** The 4 of `3(x - 4)` looks as if it could be moved at once. */
function numbersInBrackets({unknowns}: Spot): Addend[] {
  return unknowns
    .flatMap(({factors}) => factors)
    .flatMap(({base}) => readSide(base.kind === 'abs' ? base.inner : base))
    .filter(isNumber);
}

/** What the usual moves use, so that each comes with its wrong inverse. */
function plannedShifts({line, goal, path}: Spot): Addend[] {
  return wholePlan(SOLVING_PLANNER, line, goal)
    .filter(({id}) => id === 'add-both' || id === 'subtract-both')
    .filter(({target}) => target.join() === path.join())
    .flatMap(move => operandOf(move) ?? [])
    .map(readAddend);
}

const hasNothingToUndo = (spot: Spot) =>
  spot.unknowns.length === 0 || isIsolated(spot);

export function shiftingOffers(
  focus: Spot,
  id: 'add-both' | 'subtract-both',
): Move[] {
  const spot = asPlanned(focus);
  const planned = plannedShifts(spot);
  if (planned.length === 0 && hasNothingToUndo(spot)) return [];
  const tempting = [
    [...planned, ...termsInTheWay(spot)],
    numbersInBrackets(spot),
    companionsOf(spot),
    spot.sides.flat().filter(isNumber).filter(isWorkedOut),
  ];
  return (tempting.find(terms => terms.length > 0) ?? [])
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
  const numbers = termsInTheWay(spot)
    .filter(isNumber)
    .map(addend => readAddend(writeUnsigned(addend)));
  const offers = (companions.length > 0 ? companions : numbers)
    .filter(by => !isUnit(by))
    .map(by => scaling(spot, id, by));

  const isInEveryTerm = sides.flat().length === unknowns.length;
  const invitesCanceling =
    isInEveryTerm && writtenDegree(relation.sides, unknown) === 2;
  return id === 'divide-both' && invitesCanceling && unknowns.length > 1
    ? [{id, target: path, operand: letter(unknown)}, ...offers]
    : offers;
}

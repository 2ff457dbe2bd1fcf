import type Fraction from 'fraction.js';
import {differenceOf} from '../../moves/solving/shape/quadratic';
import {spotsIn, type Spot} from '../../moves/solving/shape/spot';
import {
  hasBothLetters,
  hasLetterAlone,
  isLinear,
  isSystemToSolve,
  multipliersFor,
} from '../../moves/solving/shape/system';
import {
  holds,
  isNumber,
  numberAddend,
  opposite,
} from '../../moves/solving/side/addend';
import {writeSide} from '../../moves/solving/side/write';
import {equation, joined, num, pair, plus} from '../../syntax/build';
import type {Line} from '../../syntax/tree';
import {children, letters, mapChildren} from '../../syntax/walk';
import {holdsFor, pointsOf} from '../outcome';
import type {FaultyRule, Replay} from '../types';
import {whenTyped} from '../where';
import {scalingAllBut} from './balance';
import {scaled} from './terms';

export const solvesSystem = ({start, goal}: Replay) =>
  isSystemToSolve(start, goal);

/** An equation, and what it is multiplied by so that adding takes a letter out. */
interface Scaled {
  spot: Spot;
  by: Fraction;
}

/** Either letter may be the one that is eliminated. */
function inElimination(
  slip: (first: Scaled, second: Scaled, name: string) => Line[][],
): FaultyRule {
  return replay => {
    const [top, bottom] = solvesSystem(replay)
      ? spotsIn(replay.start, replay.goal)
      : [];
    if (
      !top ||
      !bottom ||
      ![top, bottom].every(
        spot => hasBothLetters(spot) && isLinear(spot) && !hasLetterAlone(spot),
      )
    )
      return [];
    return top.names.flatMap(name => {
      const [first, second] = multipliersFor([top, bottom], name);
      if (!first || !second) return [];
      return slip({spot: top, by: first}, {spot: bottom, by: second}, name).map(
        parts => joined('system', parts),
      );
    });
  };
}

/** Its number left as it was, and then its other letter. */
function partlyScaled({spot, by}: Scaled, name: string, sign: number): Line[] {
  const others = spot.sides.flat().filter(addend => !holds(addend, name));
  const choices = [
    others.filter(isNumber),
    others.filter(addend => !isNumber(addend)),
  ];
  return choices.map(missed =>
    scalingAllBut(spot, missed, numberAddend(by.mul(sign))),
  );
}

/** Twice `5x - y = 11` as `10x - 2y = 11`. */
export const scalePartOfEquation = inElimination((first, second, name) => {
  if (first.by.abs().equals(second.by.abs())) return [];
  return [1, -1].flatMap(sign => {
    const [tops, bottoms] = [
      partlyScaled(first, name, sign),
      partlyScaled(second, name, sign),
    ];
    return [
      ...tops.map(top => [top, second.spot.relation]),
      ...bottoms.map(bottom => [first.spot.relation, bottom]),
      [...tops.slice(0, 1), ...bottoms.slice(0, 1)],
      [...tops.slice(0, 1), ...partlyScaled(second, name, -sign).slice(0, 1)],
    ];
  });
});

/** `2y` and `2y` added to make nothing, or one side added and the other subtracted. */
export const cancelEqualTerms = inElimination((first, second, name) => {
  const rest = ({spot}: Scaled) =>
    differenceOf(spot).filter(addend => !holds(addend, name));
  const numbersOnly = rest(second).map(addend =>
    isNumber(addend) ? opposite(addend) : addend,
  );
  return [rest(second).map(opposite), numbersOnly].map(wrong => {
    const total = plus(
      scaled(first.by, writeSide(rest(first))),
      scaled(second.by, writeSide(wrong)),
    );
    return [equation(total, num(0)), first.spot.relation];
  });
});

function swapped(line: Line): Line {
  return line.kind === 'pair'
    ? pair(line.y, line.x)
    : mapChildren(line, swapped);
}

/** `(3, 2)` as `(2, 3)`. */
export const swapCoordinates = whenTyped(replay => {
  const points = solvesSystem(replay)
    ? pointsOf(swapped(replay.typed), letters(replay.start))
    : [];
  return (
    points.length > 0 && points.every(point => holdsFor(replay.start, point))
  );
});

export const fitOneEquation = whenTyped(replay => {
  const {start, typed} = replay;
  const points = solvesSystem(replay) ? pointsOf(typed, letters(start)) : [];
  return (
    points.length > 0 &&
    points.every(point => children(start).some(part => holdsFor(part, point)))
  );
});

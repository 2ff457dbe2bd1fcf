import type {Expr, Line} from '../../../syntax/tree';
import {hasKind} from '../../../syntax/walk';
import {rationalOf} from '../../../value';
import {isRounding, planOrdering} from '../../expressions';
import type {MoveId} from '../../ids';
import {writtenDegree} from '../shape/degree';
import {filledInFormula} from '../shape/formula';
import {isEquation} from '../../../syntax/statements';
import {
  isFormula,
  isIsolated,
  sidesWithUnknown,
  type Spot,
} from '../shape/spot';
import {verdictOn} from '../shape/verdict';
import {firstOf, OPENING, planTidySides, without, type Plan} from './basics';
import {planIsolating} from './linear';

/** Effort that is wasted on a root which is about to be rounded. */
const POLISHING: MoveId[] = ['extract-square', 'rationalize', 'split-fraction'];

const hasRoot = (line: Line) => hasKind(line, 'root');

export function* planConcluding(spot: Spot): Plan {
  if (verdictOn(spot)) yield {id: 'conclude', target: spot.path};
}

/** The formula's products, and the last sum of a case, are not worth a line each. */
function isRoutine({path, names}: Spot, side: Expr): boolean {
  if (names.length > 1) return false;
  if (filledInFormula(side)) return true;
  return path.length > 0 && !hasRoot(side) && rationalOf(side) !== undefined;
}

function* planArithmetic(spot: Spot): Plan {
  const {goal, path, relation} = spot;
  const skipped = [
    ...(isRounding(goal) ? POLISHING : []),
    ...(isFormula(spot) ? OPENING : []),
  ];
  const moves = [...without(skipped, planTidySides(spot))];
  if (moves.length === 0) return;
  const routine = relation.sides.findIndex(side => isRoutine(spot, side));
  if (routine < 0) yield* moves;
  else yield {id: 'evaluate', option: 'whole-side', target: [...path, routine]};
}

/** `3 > x` and `d/r = t` are turned to start with the unknown. `7 = x` may stay. */
function isBackward(spot: Spot): boolean {
  const {relation, sides} = spot;
  if (sides.length > 2) return relation.signs.every(sign => sign[0] === '>');
  if (sidesWithUnknown(spot)[0] === 0) return false;
  const isNumber = sides[0]?.every(({factors}) => factors.length === 0);
  return !isEquation(relation) || !isNumber;
}

function* planArranging(spot: Spot): Plan {
  const {line, path, goal} = spot;
  if (isBackward(spot)) yield {id: 'swap-sides', target: path};
  else if (goal.form === 'slope-intercept')
    yield* planOrdering(line, [...path, 1]);
}

/** A `±` before a root stays to the end. Before a plain number it is two cases. */
function* planEitherSign(spot: Spot): Plan {
  const {relation, sides, path, goal, unknown} = spot;
  const isCarried =
    hasRoot(relation) && writtenDegree(relation.sides, unknown) === 1;
  if (isCarried && !isIsolated(spot)) return yield* planIsolating(spot);
  const isBare = sides.flat().flatMap(({factors}) => factors).length === 1;
  const isOpposites = isIsolated(spot) && isBare && sides.flat().length === 2;
  const mayStay = isCarried ? path.length === 0 : isOpposites;
  if (!mayStay || isRounding(goal)) yield {id: 'split-cases', target: path};
}

export const planPlusMinus = (spot: Spot) =>
  firstOf(planConcluding(spot), planArithmetic(spot), planEitherSign(spot));

/** What is left to do once the unknown stands alone. */
export const planFinishing = (spot: Spot) =>
  firstOf(planConcluding(spot), planArithmetic(spot), planArranging(spot));

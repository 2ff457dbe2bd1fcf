import {BOUNDS} from '../../../../config/bounds';
import {hasPlusMinus} from '../../../syntax/plusMinus';
import type {Expr, Line} from '../../../syntax/tree';
import {someNode} from '../../../syntax/walk';
import {rationalOf} from '../../../value';
import {isRounding, planOrdering, planTidying} from '../../expressions';
import type {MoveId} from '../../ids';
import {
  hasRestrictions,
  hasUnknownBelowBar,
  writtenDegree,
} from '../shape/degree';
import {filledInFormula} from '../shape/formula';
import {soleCore} from '../shape/quadratic';
import {
  isEquation,
  isFormula,
  isIsolated,
  sidesWithUnknown,
  type Spot,
} from '../shape/spot';
import {barsIn, joinerFor, splitBars} from '../shape/split';
import {verdictOn} from '../shape/verdict';
import {soleItem} from '../side/addend';
import {
  firstOf,
  OPENING,
  planTidySides,
  removing,
  without,
  type Plan,
} from './basics';
import {
  planBelowBar,
  planIsolating,
  planLinear,
  planRemovingTwins,
} from './linear';
import {planQuadratic} from './quadratic';

/** Effort that is wasted on a root which is about to be rounded. */
const POLISHING: MoveId[] = ['extract-square', 'rationalize', 'split-fraction'];

const hasRoot = (line: Line) => someNode(line, node => node.kind === 'root');

function* planConcluding(spot: Spot): Plan {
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
  const keepsBrackets = isFormula(spot);
  const skipped = [
    ...(isRounding(goal) ? POLISHING : []),
    ...(keepsBrackets ? OPENING : []),
  ];
  const moves = [...without(skipped, planTidySides(spot))];
  const routine =
    moves.length > 0
      ? relation.sides.findIndex(side => isRoutine(spot, side))
      : -1;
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
  const mayStay = isCarried
    ? !isRounding(goal) && path.length === 0
    : isOpposites;
  if (!mayStay) yield {id: 'split-cases', target: path};
}

function* planAbsolute(spot: Spot): Plan {
  if (splitBars(spot)) {
    return yield {
      id: 'split-cases',
      target: spot.path,
      option: joinerFor(spot),
    };
  }
  const barred = spot.unknowns.filter(addend => barsIn(addend, spot.unknown));
  const around = {...spot, unknowns: barred};
  if (soleCore(around)) return yield* planIsolating(around);
  const [, second, third] = spot.sides.flat();
  const areTogether = sidesWithUnknown(spot).length === 1;
  if (second && !third && areTogether) yield removing(spot, second);
}

function* planUnsolved(spot: Spot): Plan {
  const {relation, unknown, path} = spot;
  const isChain = relation.sides.length > 2;
  if (isChain && soleItem(sidesWithUnknown(spot)) !== 1) {
    return yield {id: 'split-cases', target: path};
  }
  const degree = writtenDegree(relation.sides, unknown);
  if (degree === 1) return yield* planLinear(spot);
  if (verdictOn(spot)) return yield {id: 'conclude', target: path};
  if (degree <= BOUNDS.degree) {
    yield* isEquation(relation)
      ? planQuadratic(spot)
      : firstOf(planTidySides(spot), planRemovingTwins(spot));
  } else if (spot.unknowns.some(addend => barsIn(addend, unknown))) {
    yield* firstOf(
      without(OPENING, planTidySides(spot)),
      planRemovingTwins(spot),
      planAbsolute(spot),
    );
  }
}

export function* planGivens({line, path, goal, relation}: Spot): Plan {
  if (goal.givens.length === 0) return;
  for (const index of relation.sides.keys()) {
    for (const move of planTidying(line, [...path, index], goal)) {
      if (move.id === 'substitute') yield move;
    }
  }
}

/** Solves one relation for its unknown. */
export function planRelation(spot: Spot): Plan {
  if (hasRestrictions(spot.relation)) {
    if (hasUnknownBelowBar(spot)) return planBelowBar(spot);
    if (!isFormula(spot)) return [];
  }
  if (spot.unknowns.length === 0)
    return firstOf(planTidySides(spot), planConcluding(spot));
  if (hasPlusMinus(spot.relation)) {
    return firstOf(
      planConcluding(spot),
      planArithmetic(spot),
      planEitherSign(spot),
    );
  }
  if (!isIsolated(spot)) return planUnsolved(spot);
  return firstOf(
    planConcluding(spot),
    planArithmetic(spot),
    planArranging(spot),
  );
}

import {isInForm} from '../../../check/forms';
import type {Form} from '../../../check/types';
import type {Line} from '../../../syntax/tree';
import {letters} from '../../../syntax/walk';
import {expandPlusMinus, valueOf} from '../../../value';
import {isRounding, planRounding} from '../../expressions';
import type {Goal, Planner} from '../../types';
import {mergeCases} from '../shape/merge';
import {turnAround} from '../shape/split';
import {isEquation} from '../../../syntax/statements';
import {isIsolated, sidesWithUnknown, spotsIn, type Spot} from '../shape/spot';
import {isForGraphing, isSystemToSolve} from '../shape/system';
import {isMonomial} from '../side/addend';
import {firstOf, OPENING, planTidySides, without, type Plan} from './basics';
import {planStandardForm} from './lineForms';
import {planGivens, planRelation} from './relation';
import {planEach, planSystem} from './system';
import {planVertexForm} from './vertex';

/** The forms that ask for an equation to be rewritten, not for a letter alone. */
const REWRITINGS: Partial<Record<Form, (spot: Spot) => Plan>> = {
  standard: planStandardForm,
  vertex: planVertexForm,
  'point-slope': spot => without(OPENING, planTidySides(spot)),
};

function* planEnding(line: Line, goal: Goal, spots: Spot[]): Plan {
  if (!spots.every(isIsolated)) return;
  if (mergeCases(line, spots)) yield {id: 'conclude', target: []};
  else if (isRounding(goal)) yield* planRounding(line, goal);
}

/** Several statements in several letters are only ever rearranged, for graphing. */
function hasLooseLetters(line: Line, goal: Goal): boolean {
  return (
    line.kind === 'joined' && !isForGraphing(goal) && letters(line).length > 1
  );
}

function plan(line: Line, goal: Goal): Plan {
  if (isSystemToSolve(line, goal)) return planSystem(line, goal);
  if (hasLooseLetters(line, goal)) return [];
  const spots = spotsIn(line, goal);
  return firstOf(
    planEach(spots, planGivens),
    planEach(spots, REWRITINGS[goal.form] ?? planRelation),
    planEnding(line, goal, spots),
  );
}

/** `x = 5/0` has its letter alone, and is still no answer. */
function isDefined({sides, relation}: Spot): boolean {
  if (sides.every(side => side.every(isMonomial))) return true;
  return expandPlusMinus(relation).every(
    each => each.kind === 'relation' && each.sides.every(side => valueOf(side)),
  );
}

function isConclusion(line: Line): boolean {
  if (line.kind === 'joined') return line.parts.every(isConclusion);
  return line.kind === 'phrase' || line.kind === 'pair';
}

function answer(line: Line, goal: Goal): Line | undefined {
  if (isConclusion(line)) return line;
  if (REWRITINGS[goal.form])
    return isInForm(line, goal.form) ? line : undefined;
  const spots = spotsIn(line, goal);
  const [first] = spots;
  if (!first || !spots.every(spot => isIsolated(spot) && isDefined(spot))) {
    return undefined;
  }
  if (line.kind === 'relation') {
    const isBackward = isEquation(line) && sidesWithUnknown(first)[0] === 1;
    return isBackward ? turnAround(line) : line;
  }
  return hasLooseLetters(line, goal) ? undefined : line;
}

export const SOLVING_PLANNER: Planner = {plan, answer};

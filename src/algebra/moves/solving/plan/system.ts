import type Fraction from 'fraction.js';
import {soleItem} from '../../../../utils/lists';
import {hasPlusMinus} from '../../../syntax/plusMinus';
import {isEquation} from '../../../syntax/statements';
import type {Line} from '../../../syntax/tree';
import {letters} from '../../../syntax/walk';
import {fractionExpr} from '../../../value';
import {isInteger, isOne} from '../../../value/rational';
import type {Goal, Move} from '../../types';
import {hasRestrictions} from '../shape/degree';
import {isIsolated, solvedFor, spotsIn, type Spot} from '../shape/spot';
import {
  cheapest,
  easiestToIsolate,
  hasBothLetters,
  hasLetterAlone,
  isLinear,
  multipliersFor,
  usesElimination,
} from '../shape/system';
import {verdictOn} from '../shape/verdict';
import {clearing, firstOf, planTidySides, type Plan} from './basics';
import {planIsolating, planRemovingTwins} from './linear';
import {planLiningUp} from './lineForms';
import {planRelation} from './relation';

/** A multiplication counts for more than the size of any likely multiplier. */
const SCALING_COST = 1000;

export const substitutingInto = ({path}: Spot): Move => ({
  id: 'substitute',
  option: 'system',
  target: path,
});

export function scalingMoves(multipliers: Fraction[]): Move[] {
  return multipliers.flatMap((by, index): Move[] =>
    isOne(by)
      ? []
      : [{id: 'scale-equation', target: [index], operand: fractionExpr(by)}],
  );
}

function scalingCost(multipliers: Fraction[]): number {
  if (multipliers.length === 0) return Infinity;
  return multipliers
    .filter(by => !isOne(by))
    .reduce((cost, by) => cost + SCALING_COST + by.abs().valueOf(), 0);
}

export function* planEach(spots: Spot[], plan: (spot: Spot) => Plan): Plan {
  for (const spot of spots) yield* plan(spot);
}

function* planWholeNumbers(spot: Spot): Plan {
  const hasFractions = spot.sides
    .flat()
    .some(
      ({coefficient, factors}) => factors.length > 0 && !isInteger(coefficient),
    );
  if (hasFractions) yield clearing(spot);
}

function* planCanceling(equations: Spot[], names: string[]): Plan {
  const choices = names.map(name => multipliersFor(equations, name));
  const multipliers = cheapest(choices, scalingCost);
  if (!multipliers) return;
  yield* firstOf(scalingMoves(multipliers), [
    {id: 'add-equations', target: []},
  ]);
}

/** Substitutes from a line if it can, so that the simpler equation is the one kept. */
function* planSubstitution(equations: Spot[]): Plan {
  const ready = equations.filter(hasLetterAlone);
  const source = ready.find(isLinear) ?? ready[0];
  const target = source && equations.find(spot => spot !== source);
  if (target) return yield substitutingInto(target);
  const easiest = easiestToIsolate(equations);
  if (easiest) yield* planIsolating(easiest);
}

function* planLosingALetter(line: Line, goal: Goal, equations: Spot[]): Plan {
  if (!usesElimination(line, goal)) return yield* planSubstitution(equations);
  yield* firstOf(
    planEach(equations, planWholeNumbers),
    planEach(equations, planLiningUp),
    planCanceling(equations, letters(line)),
  );
}

/** Takes what is known about one letter to the equation that is left. */
function* planOtherLetter(spots: Spot[]): Plan {
  const known = spots.filter(spot => !hasBothLetters(spot));
  const [first, second] = known;
  if (!first || !known.every(isIsolated)) return;
  const undecided = known.find(({relation}) => hasPlusMinus(relation));
  if (undecided) return yield {id: 'split-cases', target: undecided.path};

  const other = spots.find(hasBothLetters);
  if (!other) {
    const isRepeated = spots.length === 2 && first.unknown === second?.unknown;
    return yield isRepeated
      ? substitutingInto(second)
      : {id: 'conclude', target: []};
  }
  const name = soleItem(other.names.filter(each => each !== first.unknown));
  // Several values are put in at once, which takes the other letter alone.
  const preparing = second && name ? planRelation(solvedFor(other, name)) : [];
  yield* firstOf(preparing, [substitutingInto(other)]);
}

const isTruism = (spot: Spot) =>
  spot.unknowns.length === 0 && verdictOn(spot)?.isTrue === true;

/** An equation that is always true leaves as many solutions as the other one has. */
function* planEndless(truism: Spot, mixed: Spot[]): Plan {
  if (mixed.every(spot => isLinear(spot) || hasLetterAlone(spot))) {
    yield* planRelation(truism);
  }
}

function* planTogether(line: Line, goal: Goal, spots: Spot[]): Plan {
  const truism = spots.find(isTruism);
  if (truism) yield* planEndless(truism, spots.filter(hasBothLetters));
  else if (spots.every(hasBothLetters))
    yield* planLosingALetter(line, goal, spots);
  else yield* planOtherLetter(spots);
}

export function planSystem(line: Line, goal: Goal): Plan {
  if (letters(line).length > 2 || hasRestrictions(line)) return [];
  const spots = spotsIn(line, goal);
  // The cases of `|x| = 2 - x` come with conditions, which no point could carry.
  if (!spots.every(({relation}) => isEquation(relation))) return [];
  const mixed = spots.filter(hasBothLetters);
  const single = spots.filter(spot => !mixed.includes(spot) && !isTruism(spot));
  return firstOf(
    planEach(mixed, planTidySides),
    planEach(mixed, planRemovingTwins),
    planEach(single, planRelation),
    planTogether(line, goal, spots),
  );
}

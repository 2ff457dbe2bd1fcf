import type Fraction from 'fraction.js';
import {soleItem} from '../../../../utils/lists';
import {hasPlusMinus} from '../../../syntax/plusMinus';
import type {Expr, Line} from '../../../syntax/tree';
import {isOne} from '../../../value/rational';
import type {Goal} from '../../types';
import {mentions} from '../side/addend';
import {writtenDegree} from './degree';
import {isEquation, isSystem} from '../../../syntax/statements';
import {sideAt, sidesWithUnknown, solvedFor, spotsIn, type Spot} from './spot';

/** In steps: what a fraction, or a letter on both sides, is worth avoiding. */
const FRACTION_COST = 3;
const GATHERING_COST = 10;

export const isForGraphing = ({form}: Goal) =>
  form === 'solved-for' || form === 'slope-intercept';

/** Two equations to be solved together, as against rearranged for graphing. */
export function isSystemToSolve(line: Line, goal: Goal): boolean {
  if (!isSystem(line) || isForGraphing(goal)) return false;
  const isInequality = (part: Line) =>
    part.kind === 'relation' && !isEquation(part);
  return line.parts.length === 2 && !line.parts.some(isInequality);
}

export const hasBothLetters = ({names}: Spot) => names.length > 1;

/** An equation read for each of its letters in turn, y before x. */
const readingsOf = (spot: Spot) =>
  spot.names.map(name => solvedFor(spot, name)).reverse();

export interface Definition {
  name: string;
  value: Expr;
}

/** What an equation says that its isolated letter equals, if that is one value. */
export function definitionIn(
  spot: Spot,
  except?: string,
): Definition | undefined {
  if (hasPlusMinus(spot.relation)) return undefined;
  for (const [index, side] of spot.relation.sides.entries()) {
    const value = spot.relation.sides[1 - index];
    const isAlone = side.kind === 'letter' && side.name !== except;
    if (isAlone && value && !mentions(value, side.name)) {
      return {name: side.name, value};
    }
  }
  return undefined;
}

export const hasLetterAlone = (spot: Spot) => definitionIn(spot) !== undefined;

export function isLinear(spot: Spot): boolean {
  return (
    spot.names.every(name => writtenDegree(spot.relation.sides, name) === 1) &&
    spot.sides.every(side => side.every(({factors}) => factors.length < 2))
  );
}

function isolatingCost(spot: Spot): number {
  const {unknown, unknowns, sides, relation} = spot;
  const isPlain = unknowns.every(({factors}) => factors.length === 1);
  if (!isPlain || writtenDegree(relation.sides, unknown) !== 1) return Infinity;
  const coefficient = soleItem(unknowns)?.coefficient;
  if (!coefficient) return GATHERING_COST;
  const home = sideAt(spot, sidesWithUnknown(spot)[0] ?? 0);
  if (isOne(coefficient)) return home.length;
  const dividesEvenly = sides
    .flat()
    .every(addend => addend.coefficient.divisible(coefficient));
  return home.length + 1 + (dividesEvenly ? 0 : FRACTION_COST);
}

export function cheapest<Item>(items: Item[], costOf: (item: Item) => number) {
  const costs = items.map(costOf);
  const least = Math.min(...costs);
  return least < Infinity ? items[costs.indexOf(least)] : undefined;
}

/** The letter, and the equation, that take the least work to get it alone. */
export const easiestToIsolate = (equations: Spot[]) =>
  cheapest(equations.flatMap(readingsOf), isolatingCost);

/** Substitution is the natural way once a letter stands alone, if it is taught. */
export function usesElimination(line: Line, goal: Goal): boolean {
  if (!goal.moves.includes('add-equations')) return false;
  const equations = spotsIn(line, goal);
  if (!equations.every(spot => hasBothLetters(spot) && isLinear(spot)))
    return false;
  return !goal.moves.includes('distribute') || !equations.some(hasLetterAlone);
}

/** What to multiply each equation by, so that a letter's terms become opposites. */
export function multipliersFor(equations: Spot[], name: string): Fraction[] {
  const [first, second] = equations.map(
    spot => soleItem(solvedFor(spot, name).unknowns)?.coefficient,
  );
  if (!first?.n || !second?.n) return [];
  const shared = first.abs().lcm(second.abs());
  const [top, bottom] = [shared.div(first.abs()), shared.div(second.abs())];
  if (first.s !== second.s) return [top, bottom];
  return isOne(bottom) && !isOne(top)
    ? [top.neg(), bottom]
    : [top, bottom.neg()];
}

/** A spot read for the letter that a substitution is getting alone, if it is. */
export function asPlanned(spot: Spot): Spot {
  const isIsolating =
    isSystemToSolve(spot.line, spot.goal) && hasBothLetters(spot);
  return (isIsolating && easiestToIsolate([spot])) || spot;
}

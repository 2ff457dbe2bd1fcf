import {soleItem} from '../../utils/lists';
import {placesOf} from '../check/forms';
import {placesWritten} from '../check/rounding';
import {isSystemToSolve} from '../moves/solving/shape/system';
import type {Goal} from '../moves/types';
import {equation, letter} from '../syntax/build';
import {linksOf} from '../syntax/relations';
import type {Line} from '../syntax/tree';
import {children, isExpr, letters} from '../syntax/walk';
import {
  areEquivalent,
  isZero,
  roundedDigits,
  sameValue,
  solutionsOf,
  valueOf,
  type Assignment,
  type Interval,
  type Value,
} from '../value';
import {
  areApart,
  balancingInputs,
  estimate,
  mayBalance,
  ODD_INPUTS,
  sizeOf,
} from './estimate';
import {holdsFor, pointsOf, statedExpr, valuesOf} from './outcome';
import type {Matcher} from './types';

/** The places that an answer may have been rounded to, unless it is exact. */
function roundingOf(typed: Line, {form}: Goal): number | undefined {
  return placesWritten(typed) || placesOf(form);
}

/** How far a value can be from the decimal that is written for it. */
const slackOf = (places?: number) => (places === undefined ? 0 : 10 ** -places);

function comesTo(exact: Value, typed: Value, places?: number): boolean {
  if (sameValue(exact, typed)) return true;
  if (places === undefined || isZero(typed)) return false;
  const digits = roundedDigits(typed, places);
  if (digits === undefined) return false;
  // A longer decimal may also have been cut off, as 9.66 is.
  const isCutOff =
    places > 1 && roundedDigits(exact, 2 * places)?.startsWith(digits);
  return isCutOff || digits === roundedDigits(exact, places);
}

function matchValue(typed: Line, places?: number): Matcher {
  const written = statedExpr(typed);
  const value = written && valueOf(written);
  if (!value) return () => false;
  const size = estimate(written, ODD_INPUTS);
  return faulty => {
    const expr = statedExpr(faulty);
    if (!expr || areApart(estimate(expr, ODD_INPUTS), size, slackOf(places)))
      return false;
    const outcome = valueOf(expr);
    return !!outcome && comesTo(outcome, value, places);
  };
}

/** A quick test that a line turns at each number where the climber's does. */
function turnsLike(typed: Line, places?: number): Matcher {
  // `3 <= x < -3` has no solutions, but its links still tell where it came from.
  const links = linksOf(typed).map(({left, right}) => equation(left, right));
  const slack = slackOf(places);
  const ranges = (links.length > 1 ? links : [typed])
    .flatMap(valuesOf)
    .map(value => {
      const size = sizeOf(value);
      const low = () => size - slack;
      return {low, high: slack ? () => size + slack : low};
    });
  return faulty => ranges.every(({low, high}) => mayBalance(faulty, low, high));
}

function matchSolutions(typed: Line, places?: number): Matcher {
  const intervals = solutionsOf(typed);
  if (!intervals) return () => false;
  const sameEnd = (exact: Interval['to'], given: Interval['to']) =>
    exact && given
      ? exact.isIncluded === given.isIncluded &&
        comesTo(exact.value, given.value, places)
      : exact === given;
  const mayMatch = turnsLike(typed, places);
  return faulty => {
    if (!mayMatch(faulty)) return false;
    const outcome = solutionsOf(faulty);
    return (
      outcome?.length === intervals.length &&
      outcome.every(
        ({from, to}, at) =>
          sameEnd(from, intervals[at]?.from) && sameEnd(to, intervals[at]?.to),
      )
    );
  };
}

function passesNear(point: Assignment): Matcher {
  const sizes = new Map(
    Object.entries(point).map(([name, value]) => [name, sizeOf(value)]),
  );
  const inputs = (name: string) => sizes.get(name) ?? NaN;
  return faulty => mayBalance(faulty, inputs);
}

/** A quick test that a line's graph has one of the points that the climber's has. */
function runsAlong(typed: Line): Matcher {
  const link = soleItem(linksOf(typed));
  const inputs = link && balancingInputs(link);
  return faulty => !inputs || mayBalance(faulty, inputs);
}

/** After a slip in finding one letter, the other may come from either equation. */
function matchPoint(point: Assignment, start: Line, places?: number): Matcher {
  const names = letters(start);
  const isOnALine = children(start).some(part => holdsFor(part, point));
  const mayMatch = isOnALine || places ? () => true : passesNear(point);
  return faulty => {
    if (!mayMatch(faulty)) return false;
    const [outcome, second] = pointsOf(faulty, names);
    const shared = names.filter(name => {
      const [exact, given] = [outcome?.[name], point[name]];
      return exact && given && comesTo(exact, given, places);
    });
    return !second && shared.length >= (isOnALine ? 1 : names.length);
  };
}

/** `d/r` stands for `t = d/r`. */
const asStatement = (typed: Line, {unknown}: Goal) =>
  unknown && isExpr(typed) ? equation(letter(unknown), typed) : typed;

/** A quick test that the climber's number is one of a line's solutions. */
export const mayBeSolvedBy = (typed: Line, goal: Goal) =>
  turnsLike(typed, roundingOf(typed, goal));

/** Compares by value, so the climber's line may be unsimplified or rounded. */
export function matcherFor(start: Line, goal: Goal, typed: Line): Matcher {
  const places = roundingOf(typed, goal);
  if (isExpr(start) || goal.task !== 'solve') return matchValue(typed, places);
  const names = letters(start);
  const [name, other] = names;
  if (name && !other) return matchSolutions(typed, places);
  const points = isSystemToSolve(start, goal) ? pointsOf(typed, names) : [];
  const [point, another] = points;
  if (point && !another) return matchPoint(point, start, places);
  const quickTests = [
    ...points.map(passesNear),
    runsAlong(asStatement(typed, goal)),
  ];
  return faulty =>
    quickTests.every(mayMatch => mayMatch(faulty)) &&
    areEquivalent(faulty, typed, goal.unknown);
}

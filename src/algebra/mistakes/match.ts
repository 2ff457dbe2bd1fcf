import {placesOf} from '../check/forms';
import {isSystem} from '../moves/solving/shape/system';
import type {Goal} from '../moves/types';
import type {Line} from '../syntax/tree';
import {children, isExpr, letters} from '../syntax/walk';
import {areEquivalent, isZero, roundedDigits, sameValue, solutionsOf, valueOf, type Interval, type Value} from '../value';
import {holdsFor, placesWritten, pointsOf, statedExpr} from './outcome';
import type {Matcher} from './types';

/** The places that an answer may have been rounded to, unless it is exact. */
function roundingOf(typed: Line, {form}: Goal): number | undefined {
  return placesWritten(typed) || placesOf(form);
}

function comesTo(exact: Value, typed: Value, places?: number): boolean {
  if (sameValue(exact, typed)) return true;
  if (places === undefined || isZero(typed)) return false;
  const digits = roundedDigits(exact, places);
  return digits !== undefined && digits === roundedDigits(typed, places);
}

function matchValue(typed: Line, places?: number): Matcher {
  const written = statedExpr(typed);
  const value = written && valueOf(written);
  return faulty => {
    const expr = statedExpr(faulty);
    const outcome = value && expr && valueOf(expr);
    return !!outcome && comesTo(outcome, value, places);
  };
}

function matchSolutions(typed: Line, name: string, places?: number): Matcher {
  const intervals = solutionsOf(typed);
  if (!intervals) return () => false;
  const sameEnd = (exact: Interval['to'], given: Interval['to']) =>
    exact && given
      ? exact.isIncluded === given.isIncluded && comesTo(exact.value, given.value, places)
      : exact === given;
  // Trying one value is far quicker than solving, and rules out nearly every line.
  const probe = places === undefined && intervals.flatMap(({from, to}) => [from, to]).find(end => end?.isIncluded);
  return faulty => {
    if (probe && !holdsFor(faulty, {[name]: probe.value})) return false;
    const outcome = solutionsOf(faulty);
    return (
      outcome?.length === intervals.length &&
      outcome.every(({from, to}, at) => sameEnd(from, intervals[at]?.from) && sameEnd(to, intervals[at]?.to))
    );
  };
}

/** After a slip in finding one letter, the other may come from either equation. */
function matchPoint(typed: Line, start: Line, places?: number): Matcher | undefined {
  const names = letters(start);
  const [point, another] = pointsOf(typed, names);
  if (!point || another) return undefined;
  const isOnALine = children(start).some(part => holdsFor(part, point));
  return faulty => {
    if (!isOnALine && places === undefined && !holdsFor(faulty, point)) return false;
    const [outcome, second] = pointsOf(faulty, names);
    const shared = names.filter(name => {
      const [exact, given] = [outcome?.[name], point[name]];
      return exact && given && comesTo(exact, given, places);
    });
    return !second && shared.length >= (isOnALine ? 1 : names.length);
  };
}

/** Compares by value, so the climber's line may be unsimplified or rounded. */
export function matcherFor(start: Line, goal: Goal, typed: Line): Matcher {
  const places = roundingOf(typed, goal);
  if (isExpr(start) || goal.task !== 'solve') return matchValue(typed, places);
  const [name, other] = letters(start);
  if (name && !other) return matchSolutions(typed, name, places);
  const byPoint = isSystem(start, goal) && matchPoint(typed, start, places);
  return byPoint || (faulty => areEquivalent(faulty, typed, goal.unknown));
}

import {placesOf} from '../check/forms';
import {placesWritten} from '../check/rounding';
import type {Form} from '../check/types';
import type {Line} from '../syntax/tree';
import {
  absolute,
  areEquivalent,
  compareValues,
  fromRational,
  roundedDigits,
  sameValue,
  subtract,
  valueOf,
  type Value,
} from '../value';
import {num} from '../syntax/build';
import {ONE, tenTo} from '../value/rational';
import type {MistakeId} from './ids';
import {valuesOf} from './outcome';

/** The name for a right value that is not yet in the form asked for. */
export function unfinishedAs(
  answer: Line,
  typed: Line,
  form: Form,
  unknown?: string,
): MistakeId | undefined {
  if (!areEquivalent(answer, typed, unknown)) return undefined;
  return form === 'factored' ? 'factor-incomplete' : 'unfinished';
}

function isRoughly(
  exact: Value,
  typed: Value,
  places: number,
  isAsked: boolean,
): boolean {
  const digits = roundedDigits(exact, places);
  const rounded = digits === undefined ? undefined : valueOf(num(digits));
  const gap = rounded && absolute(subtract(rounded, typed));
  if (!rounded || !gap) return false;
  if (!isAsked && sameValue(rounded, exact)) return sameValue(exact, typed);
  const lastPlace = fromRational(ONE.div(tenTo(places)));
  return compareValues(gap, lastPlace) !== 1;
}

/** Whether a wrong answer is off only in its last digit, where the exact one runs on. */
export function isOffByRounding(exact: Line, typed: Line, form: Form): boolean {
  const places = placesWritten(typed);
  if (places === 0 && placesOf(form) !== 0) return false;
  const [right, given] = [valuesOf(exact), valuesOf(typed)];
  const pairs = right.flatMap((value, at) =>
    given[at] ? [[value, given[at]] as const] : [],
  );
  return (
    right.length === given.length &&
    pairs.some(([value, other]) => !sameValue(value, other)) &&
    pairs.every(([value, other]) =>
      isRoughly(value, other, places, placesOf(form) === places),
    )
  );
}

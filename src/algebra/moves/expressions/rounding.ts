import isEqual from 'fast-deep-equal';
import {SPARE_PLACES} from '../../../config/solver';
import {placesOf} from '../../check/forms';
import {num} from '../../syntax/build';
import type {Expr, Line} from '../../syntax/tree';
import {children, isExpr, letters, mapChildren} from '../../syntax/walk';
import {roundedDigits, sameValue, type Value, valueOf} from '../../value';
import type {Goal, Move, Rule} from '../types';
import {afterMinus} from './terms/numbers';
import {editWords} from './words';

export const isRounding = ({form}: Goal) => placesOf(form) !== undefined;

function valueToRound(expr: Expr, places: number): Value | undefined {
  const size = afterMinus(expr) ?? expr;
  const isShort =
    size.kind === 'number' &&
    (size.digits.split('.')[1] ?? '').length <= places;
  return isShort || letters(expr).length > 0 ? undefined : valueOf(expr);
}

function needsRounding(line: Line, places: number): boolean {
  if (isExpr(line)) return valueToRound(line, places) !== undefined;
  return children(line).some(child => needsRounding(child, places));
}

function isExactly(digits: string, value: Value): boolean {
  const shown = valueOf(num(digits));
  return shown !== undefined && sameValue(shown, value);
}

/** Enough places that rounding them gives what rounding the exact value would. */
function longerDigits(value: Value, places: number): string | undefined {
  for (let shown = places + SPARE_PLACES; ; shown++) {
    const digits = roundedDigits(value, shown);
    const longer = digits && valueOf(num(digits));
    if (!longer) return undefined;
    if (isExactly(digits, value)) return digits.replace(/\.?0+$/, '');
    if (roundedDigits(longer, places) === roundedDigits(value, places)) {
      return digits;
    }
  }
}

function inDecimals(
  line: Line,
  places: number,
  write: typeof roundedDigits,
): Line {
  if (isExpr(line)) {
    const value = valueToRound(line, places);
    const digits = value && write(value, places);
    return digits ? num(digits) : line;
  }
  const changed = mapChildren(line, child => inDecimals(child, places, write));
  if (changed.kind !== 'relation' || isEqual(changed, line)) return changed;
  const signs = changed.signs.map(sign => (sign === '=' ? '≈' : sign));
  return {...changed, signs};
}

/** Rounds every side that is a number, where the goal asks for that. */
export function planRounding(line: Line, goal: Goal): Move[] {
  const places = placesOf(goal.form);
  const isDue = places !== undefined && needsRounding(line, places);
  return isDue ? [{id: 'round', target: []}] : [];
}

export const ROUND: Rule = {
  candidates: planRounding,
  apply: (line, _move, goal) => ({
    kind: 'rewrite',
    work: inDecimals(line, placesOf(goal.form) ?? 0, longerDigits),
    result: inDecimals(line, placesOf(goal.form) ?? 0, roundedDigits),
  }),
  describe: () => editWords('round'),
};

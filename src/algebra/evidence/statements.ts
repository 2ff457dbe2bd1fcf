import Fraction from 'fraction.js';
import {TRIAL_INPUTS} from '../../config/diagnosis';
import type {Message} from '../../i18n';
import {placesWritten} from '../check/rounding';
import {holdsFor, pointsOf, valuesOf} from '../mistakes/outcome';
import {num, pair} from '../syntax/build';
import {print} from '../syntax/print';
import type {Line} from '../syntax/tree';
import {children, letters, substitute} from '../syntax/walk';
import {asRational, fromRational, roundedDigits, toExpr} from '../value';
import {notateInputs, unequalSides} from './sides';

export const trialValue = (input: number) => fromRational(new Fraction(input));

/** Each of the climber's solutions, put into the equation. */
export function* trySolutions(
  start: Line,
  typed: Line,
  name: string,
  isOwnLine: boolean,
): Iterable<Message> {
  const values = valuesOf(typed);
  const asAnswer = values.length > 1 ? 'value' : 'answer';
  const places = placesWritten(typed);
  const solutions = places > 0 ? valuesOf(start) : [];
  for (const value of values) {
    // A solution that is only rounded is not the one at fault.
    if (
      solutions.some(
        exact => roundedDigits(exact, places) === roundedDigits(value, places),
      )
    )
      continue;
    const given = {[name]: value};
    const found = unequalSides(start, given, typed, {
      key: `tutor.subjects.${isOwnLine ? 'ownLine' : asAnswer}`,
      values: {value: notateInputs(given, typed)},
    });
    if (found) yield found;
  }
}

export function* tryPoints(system: Line, typed: Line): Iterable<Message> {
  for (const point of pointsOf(typed, letters(system))) {
    for (const [index, part] of children(system).entries()) {
      const which = index === 0 ? 'firstEquation' : 'secondEquation';
      const found = unequalSides(part, point, typed, {
        key: `tutor.subjects.${which}`,
      });
      if (found) yield found;
    }
  }
}

const boundariesOf = (line: Line) =>
  valuesOf(line).flatMap(value => asRational(value) ?? []);

/** Easy numbers first, then those beside the climber's own boundaries. */
function testNumbers(start: Line, typed: Line): Fraction[] {
  const [right, theirs] = [boundariesOf(start), boundariesOf(typed)];
  const beside = (end: Fraction) => [end.floor().add(1), end.ceil().sub(1)];
  const between = theirs.flatMap(end =>
    right.map(other => end.add(other).div(2)),
  );
  const easy = [0, ...TRIAL_INPUTS].map(input => new Fraction(input));
  return [...easy, ...theirs.flatMap(beside), ...theirs, ...between].filter(
    number => !right.some(end => end.equals(number)),
  );
}

/** A number on which the two disagree. One that solves an equation would be its answer. */
export function* tryTestNumbers(
  start: Line,
  typed: Line,
  name: string,
): Iterable<Message> {
  for (const number of testNumbers(start, typed)) {
    const given = {[name]: fromRational(number)};
    const fits = holdsFor(start, given);
    if (fits === holdsFor(typed, given)) continue;
    const values = {value: notateInputs(given, typed), start: print(start)};
    yield {key: fits ? 'tutor.leavesOut' : 'tutor.letsIn', values};
  }
}

/** A grid point of the right graph that the climber's equation misses. */
export function* tryGraph(right: Line, typed: Line): Iterable<Message> {
  for (const input of TRIAL_INPUTS) {
    const [y] = valuesOf(substitute(right, {x: num(input)}));
    if (
      !y ||
      asRational(y)?.d !== 1n ||
      holdsFor(typed, {x: trialValue(input), y})
    )
      continue;
    yield {
      key: 'tutor.missesPoint',
      values: {point: print(pair(num(input), toExpr(y)))},
    };
  }
}

import {say, type Message} from '../../i18n';
import {hasDecimals} from '../moves/expressions/terms/numbers';
import {equation, joined, letter} from '../syntax/build';
import {print} from '../syntax/print';
import {isEquation} from '../syntax/statements';
import type {Line, Notation} from '../syntax/tree';
import {hasLetters} from '../syntax/walk';
import {
  sameValue,
  toExpr,
  valueOf,
  type Assignment,
  type Value,
} from '../value';

/** A value as a decimal, where the lines that it came from have decimals. */
export function notate(value: Value, ...like: Line[]): Notation {
  return print(toExpr(value, {decimals: like.some(hasDecimals)}));
}

/** `x = 2, y = 3` */
export function notateInputs(given: Assignment, like: Line): Notation {
  const style = {decimals: hasDecimals(like)};
  const parts = Object.entries(given).map(([name, value]) =>
    equation(letter(name), toExpr(value, style)),
  );
  return print(joined('list', parts));
}

/** What some values make of the sides of an equation that they do not solve. */
export function unequalSides(
  line: Line,
  given: Assignment,
  typed: Line,
  subject: Message,
): Message | undefined {
  if (line.kind !== 'relation' || !isEquation(line)) return undefined;
  const [left, right] = line.sides.map(side => valueOf(side, given));
  if (!left || !right || sameValue(left, right)) return undefined;
  const [isLeftChanged, isRightChanged] = line.sides.map(hasLetters);
  const changed = isLeftChanged ? 'left' : 'right';
  return {
    key: `tutor.sides.${isLeftChanged && isRightChanged ? 'both' : changed}`,
    values: {
      subject: say(subject),
      left: notate(left, line, typed),
      right: notate(right, line, typed),
    },
  };
}

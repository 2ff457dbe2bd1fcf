import {LONGEST_TRIAL_VALUE, TRIAL_INPUTS} from '../../config/diagnosis';
import type {Message} from '../../i18n';
import {print} from '../syntax/print';
import type {Expr} from '../syntax/tree';
import {letters, termsOf} from '../syntax/walk';
import {
  polynomialExpr,
  polynomialOf,
  rationalOf,
  roundedDigits,
  sameValue,
  valueOf,
} from '../value';
import {notate, notateInputs} from './sides';
import {trialValue} from './statements';

export function* multiplyOut(typed: Expr): Iterable<Message> {
  const terms = termsOf(typed).length === 1 && polynomialOf(typed);
  if (!terms || terms.length < 2) return;
  yield {
    key: 'tutor.multipliesOut',
    values: {product: print(polynomialExpr(terms))},
  };
}

/** Inputs at which two expressions differ, by numbers small enough to check. */
export function* tryInputs(right: Expr, typed: Expr): Iterable<Message> {
  const names = letters(right, typed);
  const attempts = TRIAL_INPUTS.flatMap(input =>
    [1, 0].map(step =>
      Object.fromEntries(
        names.map((name, at) => [name, trialValue(input + at * step)]),
      ),
    ),
  );
  for (const given of attempts) {
    const [due, found] = [valueOf(right, given), valueOf(typed, given)];
    if (!due || !found || sameValue(due, found)) continue;
    const values = {right: notate(due, right), yours: notate(found, typed)};
    if (Object.values(values).some(({length}) => length > LONGEST_TRIAL_VALUE))
      continue;
    yield {
      key: 'tutor.differsAt',
      values: {...values, inputs: notateInputs(given, typed)},
    };
  }
}

/** The size of a radical does not tell how it is written. That of a plain number would. */
export function* compareSizes(right: Expr, typed: Expr): Iterable<Message> {
  if (rationalOf(right)) return;
  const [due, found] = [right, typed].map(expr => {
    const value = valueOf(expr);
    return value && roundedDigits(value, 1);
  });
  if (!due || !found || due === found) return;
  yield {key: 'tutor.differsInSize', values: {right: due, yours: found}};
}

import {parseExpr} from '../../src/algebra/syntax/parse';
import {substitute} from '../../src/algebra/syntax/walk';
import {rationalOf} from '../../src/algebra/value';
import {mathIn} from '../../src/course/prompt';
import {numbersIn} from './shown';

const FAR_AHEAD = 1000;

/** The value of a rule in `x`, `t` or `n`. */
export function outputOf(rule, input) {
  const value = parseExpr(String(input));
  return rationalOf(
    substitute(parseExpr(rule), {x: value, t: value, n: value}),
  ).valueOf();
}

export const outputsIn = table => table.rows[1].slice(1).flatMap(numbersIn);

export function familyOf([a, b, c, d]) {
  if (b - a === c - b && c - b === d - c) return 'Linear';
  if (b * b === a * c && c * c === b * d) return 'Exponential';
  return d - a === 3 * (c - b) ? 'Quadratic' : undefined;
}

/** Exact arithmetic refuses such powers, so the first values are carried forward. */
function outputFarAhead(rule) {
  const [a, b, c] = [0, 1, 2].map(input => outputOf(rule, input));
  if (/\^[a-z]/.test(rule)) return a * (b / a) ** FAR_AHEAD;
  const bend = (a - 2 * b + c) / 2;
  return a + (b - a - bend) * FAR_AHEAD + bend * FAR_AHEAD ** 2;
}

export function expectLargestInLongRun({options, rightIndex}) {
  const outputs = options.map(({text}) => outputFarAhead(mathIn(text)[0]));
  expect(outputs.filter(output => output >= outputs[rightIndex])).toHaveLength(
    1,
  );
}

import Fraction from 'fraction.js';
import {calculation, exercise, fill, numeral, oneOf} from '../../../kit';
import type {Draw, Sketch, SkillGenerator} from '../../../kit';
import {
  drawQuadraticRule,
  linearRule,
  type FunctionRule,
} from '../functionRules';
import words from './words.json';

const NAMES = ['f', 'f', 'g', 'h'];

const define = (name: string, {written}: FunctionRule) =>
  `${name}{x} = ${written}`;

/** f(4), where f(x) = 3x − 1 */
const linearOutput: Draw = random => {
  const name = random.pick(NAMES);
  const rate = random.pick([2, 3, 4, 5, 6, 7, -2, -3, -4]);
  const start = random.signed(1, 12);
  const rule = linearRule(rate, start);
  const x = random.integer(-4, 9);
  return {
    ...calculation(`${name}{${x}}`, rule.at(x), [define(name, rule)]),
    mistakes: [
      {id: 'notation-as-product', answer: `${x}(${rule.written})`},
      {id: 'notation-as-product', answer: numeral(x * rule.at(x))},
      {id: 'input-output-swap', answer: numeral(new Fraction(x - start, rate))},
    ],
  };
};

/** g(−3), where g(x) = x² − 2x */
const quadraticOutput: Draw = random => {
  const name = random.pick(NAMES);
  const rule = drawQuadraticRule(random);
  const x = random.integer(-6, -2);
  return {
    ...calculation(`${name}{${x}}`, rule.at(x), [define(name, rule)]),
    mistakes: [{id: 'notation-as-product', answer: numeral(x * rule.at(x))}],
  };
};

/** g(−3) − g(1) */
const differenceOfOutputs: Draw = random => {
  const name = random.pick(NAMES);
  const rule = drawQuadraticRule(random);
  const first = random.integer(-4, -1);
  const second = random.integer(1, 4);
  return calculation(
    `${name}{${first}} - ${name}{${second}}`,
    rule.at(first) - rule.at(second),
    [define(name, rule)],
  );
};

/** f(2) + g(−1) */
const twoFunctions: Draw = random => {
  const f = linearRule(random.signed(2, 5), random.signed(1, 9));
  const g = drawQuadraticRule(random);
  const first = random.integer(2, 6);
  const second = random.integer(-4, -1);
  return calculation(`f{${first}} + g{${second}}`, f.at(first) + g.at(second), [
    define('f', f),
    define('g', g),
  ]);
};

function inputFor(name: string, rule: FunctionRule, x: number): Sketch {
  const output = rule.at(x);
  return {
    ...exercise({
      task: 'solve',
      form: 'lowest-terms',
      unknown: 'x',
      start: `${name}{x} = ${output}`,
      givens: [define(name, rule)],
      answer: numeral(x),
    }),
    mistakes: [{id: 'input-output-swap', answer: numeral(rule.at(output))}],
  };
}

/** f(x) = 14, where f(x) = 3x − 1 */
const bareInput: Draw = random =>
  inputFor(
    random.pick(NAMES),
    linearRule(random.signed(2, 8), random.signed(1, 15)),
    random.signed(2, 9),
  );

const inputInStory: Draw = random => {
  const {name, starts, rates, most, text, mayBeNegative} = random.pick(
    words.stories,
  );
  const rule = linearRule(random.pick(rates), random.pick(starts));
  const x = random.integer(2, most);
  const output = rule.at(x);
  if (output < 2 && !mayBeNegative) return undefined;
  return {
    ...inputFor(name, rule, x),
    text: fill(text, {rule: define(name, rule), output}),
  };
};

export const functionNotation: SkillGenerator = {
  easy: linearOutput,
  medium: oneOf(quadraticOutput, differenceOfOutputs, twoFunctions),
  hard: oneOf(bareInput, inputInStory),
};

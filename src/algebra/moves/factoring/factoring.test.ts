import {movesOffered} from '../../../../test/movesOffered';
import {createRandom} from '../../../course/random';
import {say} from '../../../i18n';
import {applyMove, describeMove, nextStep, solve} from '../../solver';
import {parse} from '../../syntax/parse';
import {print} from '../../syntax/print';
import {areEquivalent} from '../../value';

const GOAL = {
  task: 'factor',
  form: 'factored',
  givens: [],
  moves: [
    'factor-gcf',
    'factor-trinomial',
    'split-middle',
    'group-pairs',
    'use-pattern',
    'distribute',
  ],
};

function reply(text, typed) {
  const line = parse(text);
  const move = {...nextStep(line, GOAL).move, operand: parse(typed)};
  const outcome = applyMove(line, move, GOAL);
  return outcome.kind === 'refusal'
    ? say(outcome.reason)
    : print(outcome.result);
}

test.each(
  [
    ['18x^3y - 12xy^2', '6xy(3x^2 - 2y)'],
    ['x^2 - 2xy - 35y^2', '(x + 5y)(x - 7y)'],
    ['20 + x - x^2', '-(x^2 - x - 20)', '-(x + 4)(x - 5)'],
    [
      '6x^2 - 7x - 20',
      '6x^2 + 8x - 15x - 20',
      '2x(3x + 4) - 5(3x + 4)',
      '(3x + 4)(2x - 5)',
    ],
    [
      '3x^5 - 48x',
      '3x(x^4 - 16)',
      '3x(x^2 - 4)(x^2 + 4)',
      '3x(x - 2)(x + 2)(x^2 + 4)',
    ],
    ['x^4 - 18x^2 + 81', '(x^2 - 9)^2', '(x - 3)^2(x + 3)^2'],
    ['27a^3 - b^3', '(3a - b)(9a^2 + 3ab + b^2)'],
    ['ab + 12 + 3a + 4b', 'a(b + 3) + 4(b + 3)', '(b + 3)(a + 4)'],
    ['9 - a^2 + 2ab - b^2', '9 - (a - b)^2', '(3 - a + b)(3 + a - b)'],
    ['x(x - 7) + 2(7 - x)', '(x - 7)(x - 2)'],
    ['(x + 3)(2x + 4)', '2(x + 3)(x + 2)'],
    ['x^2 + 3x + 9/4', '(x + 3/2)^2'],
    ['x^2 - 0.09', '(x - 0.3)(x + 0.3)'],
    ['p^2 - q^2 + 2p + 2q', '(p - q)(p + q) + 2(p + q)', '(p + q)(p - q + 2)'],
    [
      'ax + bx + x + 3a + 3b + 3',
      'x(a + b + 1) + 3(a + b + 1)',
      '(a + b + 1)(x + 3)',
    ],
    [
      'x^2 + (3/2)x + 1/2',
      '(1/2)(2x^2 + 3x + 1)',
      '(1/2)(2x^2 + x + 2x + 1)',
      '(1/2)(x(2x + 1) + 1(2x + 1))',
      '(1/2)(2x + 1)(x + 1)',
    ],
    ['x^2 + x + 5'],
  ].map(([start, ...lines]) => [start, lines]),
)('%s is factored as a teacher would', (start, lines) => {
  expect(
    solve(parse(start), GOAL).steps.map(step => print(step.result)),
  ).toEqual(lines);
});

test('a polynomial that no school method splits is declined, not called prime', () => {
  expect(solve(parse('x^4 + 64'), GOAL).kind).toBe('unsupported');
});

test.each([
  ['12x^3 - 8x^2', '2x', '2x(6x^2 - 4x)'],
  ['12x^3 - 8x^2', '3x', 'doesn’t go evenly into `-8x^2`'],
  ['12x^3 - 8x^2', 'x^3', 'doesn’t go evenly into `-8x^2`'],
  ['12x^3 - 8x^2', '1', 'changes nothing'],
  ['12x^3 - 8x^2', '0', 'other than zero'],
  ['x^2 + 8x + 15', '5 and 3', '(x + 5)(x + 3)'],
  ['x^2 + 8x + 15', '1, 15', 'add to `16`, not `8`'],
  ['x^2 + 8x + 15', '2, 6', 'multiply to `12`, not `15`'],
  ['x^2 + 8x + 15', '3', 'two numbers'],
  ['3x^2 + 10x + 8', '6x, 4x', '3x^2 + 6x + 4x + 8'],
  ['x(x + 3) + 2(x + 3)', 'x + 2', 'doesn’t go evenly'],
])('on %s, the reply %s gives "%s"', (line, typed, outcome) => {
  expect(reply(line, typed)).toContain(outcome);
});

test.each([
  ['x^2 + 20x + 91', /\b(7|13)\b/],
  ['34x + 51', /17/],
])('nothing said before the reply on %s gives it away', (text, secret) => {
  const line = parse(text);
  const words = describeMove(line, nextStep(line, GOAL).move, GOAL);
  const {openLabel, verb, aim, advice, why, question} = words;
  expect(
    [openLabel, verb, aim, advice, why, question.ask].map(say).join(),
  ).not.toMatch(secret);
  expect(words.operation).toBeUndefined();
});

test.each([
  ['6x + 15', 'factor-gcf'],
  ['x^2 + 5x + 6', 'factor-trinomial'],
])('%s has a wrong turn beside its one method', (text, id) => {
  const goal = {...GOAL, moves: [id]};
  const outcomes = movesOffered(parse(text), goal).map(
    move => applyMove(parse(text), move, goal).kind,
  );
  expect(outcomes).toEqual(['rewrite', 'refusal']);
});

test('from wherever the offered moves lead, the value holds and there is a way on', () => {
  const random = createRandom(3);
  const binomial = () =>
    `(${random.pick(['x', '2x', '3x'])} ${random.pick(['+', '-'])} ${random.pick([1, 2, 3, 4, 6])})`;
  for (let round = 0; round < 80; round++) {
    const factored = parse(
      random.pick(['', '-', '2', '3x']) + binomial() + binomial(),
    );
    let line = solve(factored, {
      ...GOAL,
      task: 'expand',
      form: 'standard',
    }).answer;
    for (let turn = 0; turn < 5; turn++) {
      const offers = movesOffered(line, GOAL);
      if (offers.length === 0) break;
      line = applyMove(line, random.pick(offers), GOAL).result ?? line;
      expect(areEquivalent(line, factored)).toBe(true);
      expect([print(line), solve(line, GOAL).kind]).toEqual([
        print(line),
        'solved',
      ]);
    }
  }
});

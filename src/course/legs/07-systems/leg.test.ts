import {holdsAt} from '../../../../test/course/holdsAt';
import {numbersIn} from '../../../../test/course/shown';
import {testLeg} from '../../../../test/course/testLeg';
import {minus, plus} from '../../../drawing/geometry';
import {mathIn} from '../../prompt';

const fits = (statement, [x, y]) => holdsAt(statement, {x, y});

function expectDrawn(statement, {kind, through, isDashed, inside}) {
  const boundary = statement.replace(/[<>]=?/, '=');
  expect(through.map(point => fits(boundary, point))).toEqual([true, true]);
  if (kind !== 'half-plane') return;
  expect(fits(statement, through[0])).toBe(!isDashed);
  expect([fits(statement, inside), fits(boundary, inside)]).toEqual([
    true,
    false,
  ]);
}

function drawsItsMath({math, expected: {targets}}) {
  math.split('; ').forEach((part, index) => expectDrawn(part, targets[index]));
  const crossing = targets.find(target => target.kind === 'points');
  if (crossing) expect(fits(math, crossing.points[0])).toBe(true);
}

/** Every story gives its two rates, then the limit on the count, then the other. */
function limitsIn(text) {
  const [a, b, count, total] = numbersIn(text);
  const [first, second] = text
    .match(/at least|at most|no more than/g)
    .map(phrase => (phrase === 'at least' ? '>=' : '<='));
  return `x + y ${first} ${count}; ${a}x + ${b}y ${second} ${total}`;
}

/** From the graph, or else from the coefficients of standard form. */
function directionOf(equation, figure) {
  if (!figure) {
    const [, a, sign, b] = equation.match(/^(\d*)x ([+-]) (\d*)y/);
    return [Number(sign + (b || 1)), -(a || 1)];
  }
  const [given] = figure.plots;
  expectDrawn(equation, given);
  return minus(...given.through);
}

function runsTheRightWay({text, figure, expected}) {
  const [pair, equation] = mathIn(text);
  const [run, rise] = directionOf(equation, figure);
  const direction = text.includes('parallel') ? [run, rise] : [-rise, run];
  const point = numbersIn(pair);
  expectDrawn(expected.answer, {through: [point, plus(point, direction)]});
}

/** The numbers that each kind of story must show, if (x, y) is its answer. */
const STORIES = [
  [/ropes|teams|helmet/, (x, y) => [x + y, x - y]],
  [/field trip|orchard/, (x, y) => [x + y, y / x]],
  [/quiz/, (x, y, [, , a, b]) => [x + y, a * x + b * y, a, b]],
  [
    /museum|baskets|climbers/,
    (x, y, [, , a, b]) => [a * x + b * y, x + y, a, b],
  ],
  [
    /The table/,
    (x, y, [a, b, , d, e]) => [a, b, a * x + b * y, d, e, d * x + e * y],
  ],
  [
    /mixed|melts/,
    (x, y, [, weak, strong]) => [
      x + y,
      weak,
      strong,
      (weak * x + strong * y) / (x + y),
    ],
  ],
  [
    /still/,
    (x, y, [, out, , back]) => [out * (x + y), out, back * (x - y), back],
  ],
];

function fitsItsStory({text, figure, expected}) {
  const shown = numbersIn(figure ? figure.rows.flat().join(' ') : text);
  const [, numbersFor] = STORIES.find(([topic]) => topic.test(text));
  expect(shown).toEqual(numbersFor(...numbersIn(expected.answer), shown));
}

testLeg(7, {
  'graph-standard-form': drawsItsMath,
  'parallel-perpendicular': runsTheRightWay,
  'systems-by-graphing': drawsItsMath,
  'systems-word-problems'(problem) {
    fitsItsStory(problem);
    const {stages, expected} = problem;
    expect(fits(stages[0].start, numbersIn(expected.answer))).toBe(true);
  },
  'graph-half-planes': drawsItsMath,
  'systems-of-inequalities'({math, text, expected}) {
    drawsItsMath({math: math ?? limitsIn(text), expected});
  },
});

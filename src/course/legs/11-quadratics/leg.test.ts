import {holdsAt} from '../../../../test/course/holdsAt';
import {numbersIn} from '../../../../test/course/shown';
import {testLeg} from '../../../../test/course/testLeg';
import {followsFrom} from '../../../algebra/solver/followsFrom';
import {parse} from '../../../algebra/syntax/parse';
import {solutionsOf} from '../../../algebra/value';
import {integersFrom} from '../../kit';
import {mathIn} from '../../prompt';
import {parseGivens} from '../../stage';
import formulaLesson from './quadratic-formula/lesson.json';

const ruleOf = equation => equation.replace('y = ', '');

const at = (rule, x) => rule.replaceAll('x', `(${x})`);

const countSolutions = equation => solutionsOf(parse(equation)).length;

/** The vertex is the only point of a parabola at its height. */
function isTheVertex({title, text, math = mathIn(text)[0], expected}) {
  if (!title.includes('vertex')) return;
  const [x, y] = numbersIn(expected.answer);
  expect(holdsAt(math, {x, y})).toBe(true);
  expect(countSolutions(`${ruleOf(math)} = ${y}`)).toBe(1);
}

function drawsTheEquation({math, expected}) {
  const [
    {
      vertex: [h, k],
      leading,
    },
  ] = expected.targets;
  for (const run of [-1, 0, 2]) {
    expect(holdsAt(math, {x: h + run, y: k + leading * run * run})).toBe(true);
  }
}

function passesThroughTheDots({figure, expected}) {
  if (!figure) return;
  const [vertex, point] = figure.plots.at(-1).points;
  const mirrored = [2 * vertex[0] - point[0], point[1]];
  for (const [x, y] of [vertex, point, mirrored]) {
    expect(holdsAt(expected.answer, {x, y})).toBe(true);
  }
}

function agreesWithTheSolutions({title, math, expected: {answer, unknown}}) {
  if (unknown) {
    expect(countSolutions(math.replace(unknown, `(${answer})`))).toBe(1);
  } else if (title.includes('How many')) {
    expect(countSolutions(math)).toBe(Number(answer));
  } else {
    const [before, c, after] = [-1, 0, 1].map(
      x => `(${at(math.replace(' = 0', ''), x)})`,
    );
    const [a, b] = [
      `((${after} + ${before})/2 - ${c})`,
      `((${after} - ${before})/2)`,
    ];
    expect(holdsAt(`${b}^2 - 4${a}${c} = ${answer}`, {})).toBe(true);
  }
}

/** Tries every whole width or price. */
function greatestValueIn(text) {
  const [total, rate] = numbersIn(text);
  const otherFactor = x => {
    if (text.includes('income')) return total - rate * x;
    return text.includes('all around') ? total / 2 - x : total - 2 * x;
  };
  return Math.max(...integersFrom(0, total).map(x => x * otherFactor(x)));
}

function fitsItsStory({text, figure, expected}) {
  const answer = Number(expected.answer);
  if (figure) expect(figure.grid.x.max).toBeLessThan(answer);
  if (text.includes('greatest'))
    return expect(answer).toBe(greatestValueIn(text));
  const [height] = mathIn(text);
  const isRising = text.includes('first');
  const level = isRising ? numbersIn(text).at(-1) : 0;
  const isAbove = [-0.05, 0.05].map(gap =>
    holdsAt(`${height} > ${level}`, {x: (answer + gap).toFixed(2)}),
  );
  expect(isAbove).toEqual([!isRising, isRising]);
}

testLeg(11, {
  'parabola-features': isTheVertex,
  'graph-parabolas': drawsTheEquation,
  'vertex-form': passesThroughTheDots,
  discriminant: agreesWithTheSolutions,
  'quadratic-models': fitsItsStory,
});

test.each([
  [1, 5, 4],
  [-3, 2, 7],
  [4, -12, 9],
])(
  'the quadratic formula is built soundly for a = %d, b = %d, c = %d',
  (a, b, c) => {
    const {steps} = formulaLesson.examples.hard;
    const derivation = steps.slice(
      0,
      steps.findIndex(step => step.startsOver),
    );
    const [first, ...rest] = derivation.map(step => parse(step.expr));
    const givens = parseGivens([`a = ${a}`, `b = ${b}`, `c = ${c}`]);
    expect(rest.filter(line => !followsFrom(first, line, givens))).toEqual([]);
    expect(formulaLesson.formulas).toContain(derivation.at(-1).expr);
  },
);

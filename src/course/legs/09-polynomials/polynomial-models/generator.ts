import type {MistakeId} from '../../../../algebra/mistakes/ids';
import type {Notation} from '../../../../algebra/syntax/tree';
import {fill, math, oneOf, storyProblem} from '../../../kit';
import type {Draw, Random, SkillGenerator, Values} from '../../../kit';
import {
  descending,
  inStandardForm,
  minus,
  monomial,
  times,
  type Terms,
} from '../polynomials';
import words from './words.json';

const X = monomial(1, 1);

interface Model {
  values: Values;
  model: Notation;
  result: Terms;
  slips: [MistakeId, Terms][];
}

function modeling(
  random: Random,
  kind: typeof words.rectangle,
  {values, model, result, slips}: Model,
) {
  return storyProblem({
    title: words.title,
    text: fill(random.pick(kind.stories), values),
    modelWords: fill(kind.model, values),
    goal: {task: 'expand', form: 'standard'},
    model,
    answer: inStandardForm(result, 'x'),
    slips: slips.map(([id, terms]) => {
      const answer = inStandardForm(terms, 'x');
      return {id, answer, model: answer};
    }),
  });
}

/** x(x + 3) */
const rectangle: Draw = random => {
  const extra = random.integer(2, 12);
  return modeling(random, words.rectangle, {
    values: {extra},
    model: math`x(x + ${extra})`,
    result: times(X, descending(1, extra)),
    slips: [
      ['wrong-quantity', descending(4, 2 * extra)],
      ['missing-group', descending(1, 0, extra)],
    ],
  });
};

/** x(2x − 3) */
const rows: Draw = random => {
  const [scale, extra] = [random.integer(2, 4), random.signed(1, 7)];
  const each = math`${scale}x + ${extra}`;
  return modeling(random, words.rows, {
    values: {each},
    model: `x(${each})`,
    result: times(X, descending(scale, extra)),
    slips: [['missing-group', descending(scale, 0, extra)]],
  });
};

/** x(40 − x) − (6x + 50) */
const profit: Draw = random => {
  const price = 5 * random.integer(8, 14);
  const [each, fixed] = [random.integer(4, 12), 10 * random.integer(3, 12)];
  const revenue = math`x(${price} - x)`;
  const cost = math`${each}x + ${fixed}`;
  const takings = times(X, descending(-1, price));
  return modeling(random, words.profit, {
    values: {revenue, cost},
    model: `${revenue} - (${cost})`,
    result: minus(takings, descending(each, fixed)),
    slips: [
      ['minus-group', minus(takings, descending(each, -fixed))],
      ['wrong-quantity', takings],
    ],
  });
};

/** (x + 5)(x − 2) */
const reshapedSquare: Draw = random => {
  const [longer, shorter] = [random.integer(3, 9), random.integer(2, 5)];
  if (longer === shorter) return undefined;
  return modeling(random, words.reshapedSquare, {
    values: {longer, shorter},
    model: math`(x + ${longer})(x - ${shorter})`,
    result: times(descending(1, longer), descending(1, -shorter)),
    slips: [
      ['missing-middle', descending(1, 0, -longer * shorter)],
      ['wrong-quantity', descending(4, 2 * (longer - shorter))],
    ],
  });
};

function drawSides(random: Random) {
  const width = random.integer(5, 12);
  return {width, length: width + random.integer(2, 8)};
}

/** (2x + 6)(2x + 10) − 60 */
const border: Draw = random => {
  const {width, length} = drawSides(random);
  const inner = descending(width * length);
  const outer = times(descending(2, width), descending(2, length));
  return modeling(random, words.border, {
    values: {width, length},
    model: math`(2x + ${width})(2x + ${length}) - ${width * length}`,
    result: minus(outer, inner),
    slips: [
      ['wrong-quantity', outer],
      ['missing-middle', monomial(4, 2)],
    ],
  });
};

/** x(8 − 2x)(12 − 2x) */
const openBox: Draw = random => {
  const {width, length} = drawSides(random);
  const bottom = times(descending(-2, width), descending(-2, length));
  return modeling(random, words.openBox, {
    values: {width, length},
    model: math`x(${width} - 2x)(${length} - 2x)`,
    result: times(X, bottom),
    slips: [
      ['wrong-quantity', bottom],
      ['missing-middle', descending(4, 0, width * length, 0)],
    ],
  });
};

export const polynomialModels: SkillGenerator = {
  easy: oneOf(rectangle, rows),
  medium: oneOf(profit, profit, reshapedSquare),
  hard: oneOf(border, border, openBox),
};

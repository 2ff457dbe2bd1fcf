import type {Point} from '../../../../drawing/figure';
import {math, oneOf} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import {inStandardForm, linearThrough} from '../lines';
import {determinantOf} from '../system';
import {systemStory} from './story';
import words from './words.json';

const sumOf = (point: Point) => linearThrough(point, 1, 1);

/** x + y = 110 and x − y = 10 */
const sumAndDifference: Draw = random => {
  const story = random.pick(words.sumAndDifference.stories);
  const smaller = random.pick(story.smaller);
  const gap = random.pick(story.gaps);
  const point: Point = [smaller + gap, smaller];
  const sum = sumOf(point);
  return systemStory({
    story,
    modelWords: words.sumAndDifference.model,
    values: {total: sum.c, gap},
    equations: [inStandardForm(sum), math`x - y = ${gap}`],
    point,
    misreadings: [['order-reversed', sum, {a: -1, b: 1, c: gap}]],
  });
};

/** x + y = 48 and y = 7x */
const sumAndMultiple: Draw = random => {
  const story = random.pick(words.sumAndMultiple.stories);
  const smaller = random.pick(story.smaller);
  const times = random.pick(story.multiples);
  const point: Point = [smaller, times * smaller];
  const sum = sumOf(point);
  return systemStory({
    story,
    modelWords: words.sumAndMultiple.model,
    values: {total: sum.c, times},
    equations: [inStandardForm(sum), math`y = ${times}x`],
    point,
    misreadings: [['letter-as-label', sum, {a: 1, b: -times, c: 0}]],
  });
};

/** x + y = 14 and 9x + 5y = 94 */
const countAndValue: Draw = random => {
  const story = random.pick(words.countAndValue.stories);
  const a = random.pick(story.first);
  const b = random.pick(story.second);
  const point: Point = [random.integer(4, 12), random.integer(2, 9)];
  const count = sumOf(point);
  const value = linearThrough(point, a, b);
  return systemStory({
    story,
    modelWords: words.countAndValue.model,
    values: {a, b, count: count.c, value: value.c},
    equations: [inStandardForm(count), inStandardForm(value)],
    point,
    misreadings: [
      ['count-value-mix', {...count, c: value.c}, {...value, c: count.c}],
      ['count-value-mix', count, {...value, c: count.c}],
      ['letter-as-label', count, {...value, a: b, b: a}],
    ],
  });
};

/** 3x + 2y = 16 and 5x + 4y = 28 */
const twoOrders: Draw = random => {
  const story = random.pick(words.twoOrders.stories);
  const point: Point = [random.pick(story.first), random.pick(story.second)];
  const one = linearThrough(point, random.integer(2, 5), random.integer(1, 2));
  const two = linearThrough(
    point,
    random.integer(2, 5),
    one.b * random.integer(2, 3),
  );
  if (determinantOf(one, two) === 0) return undefined;
  return systemStory({
    story,
    modelWords: words.twoOrders.model,
    values: {...one, d: two.a, e: two.b, f: two.c},
    equations: [inStandardForm(one), inStandardForm(two)],
    point,
    misreadings: [
      [
        'letter-as-label',
        {...one, a: one.b, b: one.a},
        {...two, a: two.b, b: two.a},
      ],
    ],
  });
};

/** x + y = 12 and 0.1x + 0.4y = 0.2(12) */
const mixture: Draw = random => {
  const story = random.pick(words.mixture.stories);
  const weakParts = random.integer(1, 4);
  const strongParts = random.integer(1, 5 - weakParts);
  const step = random.pick([5, 10]);
  const weak = random.pick(story.weak);
  const blend = weak + step * strongParts;
  const strong = blend + step * weakParts;
  const part = random.pick(story.parts);
  const point: Point = [weakParts * part, strongParts * part];
  const sum = sumOf(point);
  const pure = {a: weak / 100, b: strong / 100};
  return systemStory({
    story,
    modelWords: words.mixture.model,
    values: {
      weak,
      strong,
      blend,
      total: sum.c,
      share: pure.a,
      ingredient: story.ingredient,
    },
    equations: [
      inStandardForm(sum),
      math`${pure.a}x + ${pure.b}y = ${blend / 100}(${sum.c})`,
    ],
    point,
    misreadings: [
      ['count-value-mix', sum, {a: weak, b: strong, c: blend}],
      ['count-value-mix', sum, {a: weak, b: strong, c: 100 * sum.c}],
    ],
  });
};

/** x + y = 36/3 and x − y = 32/4 */
const withAndAgainst: Draw = random => {
  const story = random.pick(words.withAndAgainst.stories);
  const speed = random.pick(story.speeds);
  const drift = random.pick(story.drifts);
  const timeOut = random.integer(2, 3);
  const timeBack = timeOut + random.integer(0, 1);
  const out = timeOut * (speed + drift);
  const back = timeBack * (speed - drift);
  return systemStory({
    story,
    modelWords: words.withAndAgainst.model,
    values: {out, back, timeOut, timeBack, flow: story.flow},
    equations: [
      math`x + y = ${out}/${timeOut}`,
      math`x - y = ${back}/${timeBack}`,
    ],
    point: [speed, drift],
    misreadings: [
      ['count-value-mix', {a: 1, b: 1, c: out}, {a: 1, b: -1, c: back}],
      [
        'order-reversed',
        sumOf([speed, drift]),
        {a: -1, b: 1, c: speed - drift},
      ],
    ],
  });
};

export const systemsWordProblems: SkillGenerator = {
  easy: oneOf(sumAndDifference, sumAndMultiple),
  medium: oneOf(countAndValue, countAndValue, twoOrders),
  hard: oneOf(mixture, mixture, withAndAgainst),
};

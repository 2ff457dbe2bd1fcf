import Fraction from 'fraction.js';
import {fill, math, numeral, oneOf, storyProblem} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import words from './words.json';

/** An amount that comes once, and one that repeats: 15 + 8x = 71. */
const startAndRate: Draw = random => {
  const {starts, rates, ...story} = random.pick(words.startAndRate.stories);
  const start = random.pick(starts);
  const rate = random.pick(rates);
  const count = random.integer(3, 12);
  const total = start + rate * count;
  const {text} = fill(story, {start, rate, total});
  return storyProblem({
    text,
    modelWords: words.startAndRate.model,
    model: math`${start} + ${rate}x = ${total}`,
    answer: numeral(count),
    slips: [
      {
        id: 'rate-start-swap',
        model: math`${rate} + ${start}x = ${total}`,
        answer: numeral(new Fraction(total - rate, start)),
      },
    ],
  });
};

/** The letter is the width, and the question is the length. */
const perimeter: Draw = random => {
  const {widths, ...story} = random.pick(words.perimeter.stories);
  const width = random.pick(widths);
  const extra = random.integer(2, 6);
  const around = 4 * width + 2 * extra;
  const length = width + extra;
  const values = {width, extra, around, length};
  return storyProblem({
    ...fill({...story, ...words.perimeter.afterward}, values),
    modelWords: fill(words.perimeter.model, values),
    model: math`2x + 2(x + ${extra}) = ${around}`,
    answer: numeral(length),
    slips: [
      {id: 'wrong-quantity', answer: numeral(width)},
      {
        id: 'missing-group',
        model: math`2x + 2x + ${extra} = ${around}`,
        answer: numeral((around - extra) / 4 + extra),
      },
    ],
  });
};

/** Equal shares, each of two parts: 4(x + 6) = 72. */
const equalShares: Draw = random => {
  const {prices, ...story} = random.pick(words.equalShares.stories);
  const price = random.pick(prices);
  const people = random.integer(3, 6);
  const extra = random.integer(3, 8);
  const total = people * (price + extra);
  return storyProblem({
    ...fill(story, {people, extra, total}),
    modelWords: words.equalShares.model,
    model: math`${people}(x + ${extra}) = ${total}`,
    answer: numeral(price),
    slips: [
      {
        id: 'missing-group',
        model: math`${people}x + ${extra} = ${total}`,
        answer: numeral(new Fraction(total - extra, people)),
      },
    ],
  });
};

/** The faster one sets off later: 3(x + 2) = 4.5x. */
const catchUp: Draw = random => {
  const {speeds, gains, ...story} = random.pick(words.catchUp.stories);
  const slow = random.pick(speeds);
  const gain = random.pick(gains);
  const delay = random.integer(2, 3);
  const hours = (slow * delay) / gain;
  if (!Number.isInteger(hours) || hours > 9) return undefined;
  const fast = slow + gain;
  return storyProblem({
    ...fill(story, {slow, fast, delay}),
    modelWords: words.catchUp.model,
    model: math`${slow}(x + ${delay}) = ${fast}x`,
    answer: numeral(hours),
    slips: [
      {id: 'wrong-quantity', answer: numeral(hours + delay)},
      {
        id: 'missing-group',
        model: math`${slow}x + ${delay} = ${fast}x`,
        answer: numeral(new Fraction(delay).div(gain)),
      },
    ],
  });
};

/** One starts higher, and the other grows faster: 40 + 5x = 10 + 8x. */
const twoPlans: Draw = random => {
  const {starts, rates, gains, ...story} = random.pick(words.twoPlans.stories);
  const low = random.pick(starts);
  const slow = random.pick(rates);
  const gain = random.pick(gains);
  const count = random.integer(4, 12);
  const high = low + gain * count;
  const fast = slow + gain;
  if (new Set([low, high, slow, fast]).size < 4) return undefined;
  return storyProblem({
    ...fill(story, {low, high, slow, fast}),
    modelWords: words.twoPlans.model,
    model: math`${high} + ${slow}x = ${low} + ${fast}x`,
    answer: numeral(count),
    slips: [
      {id: 'wrong-quantity', answer: numeral(high + slow * count)},
      {
        id: 'rate-start-swap',
        model: math`${slow} + ${high}x = ${fast} + ${low}x`,
        answer: `1/${count}`,
      },
    ],
  });
};

export const equationWordProblems: SkillGenerator = {
  easy: startAndRate,
  medium: oneOf(perimeter, equalShares),
  hard: oneOf(catchUp, catchUp, twoPlans),
};

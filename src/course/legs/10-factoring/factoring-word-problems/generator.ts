import {fill, math, numeral, oneOf, storyProblem} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import words from './words.json';

/** Keeps the hunt for the pair that splits the middle term short. */
const LARGEST_PAIR_PRODUCT = 180;

/** The letter is the width, and so is the question: x(x + 3) = 40. */
const longerThanWide: Draw = random => {
  const {widths, ...story} = random.pick(words.longerThanWide.stories);
  const width = random.pick(widths);
  const extra = random.integer(2, 6);
  const area = width * (width + extra);
  const values = {extra, area, solution: width, lengthRule: math`x + ${extra}`};
  return storyProblem({
    ...fill({...story, ...words.keepPositive}, values),
    modelWords: fill(words.rectangleModel, values),
    model: math`x(x + ${extra}) = ${area}`,
    answer: numeral(width),
    slips: [
      {id: 'context-ignored', answer: numeral(-width - extra)},
      {id: 'wrong-quantity', answer: numeral(width + extra)},
      {id: 'product-not-zero', answer: numeral(area)},
      {id: 'product-not-zero', answer: numeral(area - extra)},
    ],
  });
};

/** The letter is the width, and the question is the length: x(2x − 1) = 45. */
const multipleOfWidth: Draw = random => {
  const {stories, multiples, comparisons, afterward} = words.multipleOfWidth;
  const {widths, ...story} = random.pick(stories);
  const {times, multiple} = random.pick(multiples);
  const {sign, comparison} = random.pick(comparisons);
  const width = random.pick(widths);
  const gap = random.integer(1, 3);
  const length = times * width + sign * gap;
  const area = width * length;
  if (times * area > LARGEST_PAIR_PRODUCT) return undefined;
  const lengthRule = math`${times}x + ${sign * gap}`;
  const lengthWork = math`${times}(${width}) + ${sign * gap}`;
  const values = {
    multiple,
    comparison,
    gap,
    area,
    width,
    length,
    lengthRule,
    lengthWork,
  };
  return storyProblem({
    ...fill({...story, ...afterward}, values),
    modelWords: fill(words.rectangleModel, values),
    model: math`x(${lengthRule}) = ${area}`,
    answer: numeral(length),
    slips: [
      {id: 'wrong-quantity', answer: numeral(width)},
      {id: 'context-ignored', answer: numeral(-times * width)},
      {id: 'product-not-zero', answer: numeral(area)},
    ],
  });
};

/** Each side grows by x at one end or at both: (2x + 4)(2x + 6) = 80. */
const enlarged =
  ({ends, stories, model}: typeof words.border): Draw =>
  random => {
    const {widths, growths, ...story} = random.pick(stories);
    const width = random.pick(widths);
    const length = width + random.integer(2, 5);
    const solution = random.pick(growths);
    const area = (width + ends * solution) * (length + ends * solution);
    return storyProblem({
      ...fill(
        {...story, ...words.keepPositive},
        {width, length, area, solution},
      ),
      modelWords: model,
      model: math`(${ends}x + ${width})(${ends}x + ${length}) = ${area}`,
      answer: numeral(solution),
      slips: [
        {
          id: 'context-ignored',
          answer: numeral(-solution - (width + length) / ends),
        },
        {id: 'wrong-quantity', answer: numeral(width + ends * solution)},
        {id: 'wrong-quantity', answer: numeral(length + ends * solution)},
        {id: 'product-not-zero', answer: numeral((area - width) / ends)},
      ],
    });
  };

export const factoringWordProblems: SkillGenerator = {
  easy: longerThanWide,
  medium: multipleOfWidth,
  hard: oneOf(
    enlarged(words.border),
    enlarged(words.border),
    enlarged(words.extension),
  ),
};

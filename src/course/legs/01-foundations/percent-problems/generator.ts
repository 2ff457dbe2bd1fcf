import Fraction from 'fraction.js';
import {
  calculationStage,
  expectNumber,
  fill,
  numeral,
  oneOf,
} from '../../../kit';
import type {Draw, Random, SkillGenerator} from '../../../kit';
import words from './words.json';

interface Story {
  wholes: number[];
  percents: number[];
  isRise?: boolean;
  text: string;
}

/** A story in which the percent comes to a whole number. */
function drawStory(random: Random, stories: Story[]) {
  const {wholes, percents, isRise, text} = random.pick(stories);
  const whole = random.pick(wholes);
  const percent = random.pick(percents);
  if ((whole * percent) % 100 !== 0) return undefined;
  const part = (whole * percent) / 100;
  const after = isRise ? whole + part : whole - part;
  const values = {whole, percent, part, after};
  return {values, isRise, text: fill(text, values)};
}

/** 15% of 60 */
const findPart: Draw = random => {
  const story = drawStory(random, words.part.stories);
  if (!story) return undefined;
  const {whole, percent, part} = story.values;
  return {
    title: words.part.title,
    text: story.text,
    stages: [
      calculationStage(
        fill(words.part.opening, story.values),
        `${percent}% × ${whole}`,
      ),
    ],
    expected: expectNumber(part),
    mistakes: [
      {id: 'percent-point', answer: numeral(10 * part)},
      {id: 'percent-point', answer: numeral(100 * part)},
      {id: 'wrong-quantity', answer: numeral(whole - part)},
    ],
  };
};

/** 35% off 80, or a tip on top. */
const findNewAmount: Draw = random => {
  const story = drawStory(random, words.newAmount.stories);
  if (!story) return undefined;
  const {whole, percent, part, after} = story.values;
  const opening = story.isRise ? words.newAmount.rise : words.newAmount.fall;
  const sign = story.isRise ? '+' : '-';
  return {
    title: words.newAmount.title,
    text: story.text,
    stages: [
      calculationStage(
        fill(opening, story.values),
        `${whole} ${sign} ${percent}% × ${whole}`,
      ),
    ],
    expected: expectNumber(after),
    mistakes: [
      {id: 'wrong-quantity', answer: numeral(part)},
      {id: 'percent-point', answer: `${whole} ${sign} ${10 * part}`},
      {id: 'percent-point', answer: `${whole} ${sign} ${percent}`},
    ],
  };
};

/** From 25 to 22 */
const findChange: Draw = random => {
  const story = drawStory(random, words.change.stories);
  if (!story) return undefined;
  const {whole, percent, part, after} = story.values;
  const change = story.isRise ? `${after} - ${whole}` : `${whole} - ${after}`;
  const ofNewAmount = new Fraction(100 * part, after);
  const asTyped = [ofNewAmount, ofNewAmount.round(1), ofNewAmount.round(2)];
  return {
    title: words.change.title,
    text: story.text,
    stages: [
      calculationStage(
        fill(words.change.opening, story.values),
        `(${change})/${whole} × 100`,
      ),
    ],
    expected: expectNumber(percent),
    mistakes: [
      {id: 'wrong-quantity', answer: numeral(part)},
      {id: 'percent-point', answer: numeral(percent / 100)},
      ...[...new Set(asTyped.map(numeral))].map(answer => ({
        id: 'percent-base' as const,
        answer,
      })),
    ],
  };
};

/** 9 is 15% of what? */
const findWhole: Draw = random => {
  const story = drawStory(random, words.whole.stories);
  if (!story) return undefined;
  const {whole, percent, part} = story.values;
  return {
    title: words.whole.title,
    text: story.text,
    stages: [
      calculationStage(
        fill(words.whole.opening, story.values),
        `${part} ÷ ${percent}%`,
      ),
    ],
    expected: expectNumber(whole),
    mistakes: [
      {id: 'percent-point', answer: numeral(whole / 10)},
      {id: 'percent-point', answer: numeral(whole / 100)},
      {id: 'wrong-quantity', answer: numeral(whole - part)},
    ],
  };
};

export const percentProblems: SkillGenerator = {
  easy: findPart,
  medium: findNewAmount,
  hard: oneOf(findChange, findChange, findWhole),
};

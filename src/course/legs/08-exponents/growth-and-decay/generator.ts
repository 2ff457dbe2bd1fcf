import Fraction from 'fraction.js';
import {
  fill,
  integersFrom,
  math,
  numeral,
  oneOf,
  pickOpening,
  tableOfValues,
} from '../../../kit';
import type {Amount, Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import type {LikelyMistake} from '../../../problem';
import {exponential, factorFor} from '../powers';
import words from './words.json';

/** Asks for start · factorᵗ. */
function modeling(
  start: number,
  factor: Amount,
  slips: LikelyMistake[] = [],
): Sketch {
  const afterOne = new Fraction(numeral(factor)).mul(start);
  return {
    title: words.title,
    expected: {
      kind: 'typed',
      form: 'any',
      isRule: true,
      answer: exponential(start, factor, 't'),
    },
    mistakes: [
      ...slips,
      {id: 'linear-thinking', answer: math`${start} + ${afterOne.sub(start)}t`},
      {id: 'linear-thinking', answer: math`${afterOne}t`},
      {id: 'base-merged', answer: exponential(1, afterOne, 't')},
    ],
  };
}

/** 50 cells triple every hour. */
const namedFactor: Draw = random => {
  const {starts, changes, text} = random.pick(words.named.stories);
  const start = random.pick(starts);
  const {verb, by} = random.pick(changes);
  const factor = new Fraction(by);
  const values = {start, verb, factor, model: exponential(start, factor, 't')};
  return {
    ...modeling(start, factor),
    ...fill({text, ...words.named.help}, values),
  };
};

/** The factor has to be read from a table. */
const tabledFactor: Draw = random => {
  const {starts, factors, output, text} = random.pick(words.tabled.stories);
  const start = random.pick(starts);
  const factor = new Fraction(random.pick(factors));
  const amountAt = (t: number) => factor.pow(t).mul(start).valueOf();
  const values = {
    start,
    factor,
    second: amountAt(1),
    model: exponential(start, factor, 't'),
  };
  return {
    ...modeling(start, factor),
    ...fill({text, ...words.tabled.help}, values),
    figure: tableOfValues(
      integersFrom(0, 3).map(t => [t, amountAt(t)]),
      '`t`',
      output,
    ),
  };
};

/** In a story's `percents`, a loss is negative. */
function drawChange(
  random: Random,
  story: {starts: number[]; percents: number[]},
) {
  const change = random.pick(story.percents);
  const percent = Math.abs(change);
  return {
    start: random.pick(story.starts),
    change,
    percent,
    rate: percent / 100,
    factor: factorFor(change),
    ...(change < 0 ? words.loss : words.gain),
  };
}

/** A $600 tent loses 15% a year. */
const percentChange: Draw = random => {
  const story = random.pick(words.percent.stories);
  const drawn = drawChange(random, story);
  const {start, factor, rate, change} = drawn;
  const slips = [rate, factorFor(-change)].map((base): LikelyMistake => ({
    id: 'rate-as-factor',
    answer: exponential(start, base, 't'),
  }));
  const values = {...drawn, model: exponential(start, factor, 't')};
  return {
    ...modeling(start, factor, slips),
    ...fill({text: story.text, ...words.percent.help}, values),
  };
};

const toCents = (dollars: Fraction) => dollars.round(2).valueOf().toFixed(2);

/** $800 earns 4% a year for 5 years. */
const laterValue: Draw = random => {
  const story = random.pick(words.later.stories);
  const values = {...drawChange(random, story), years: random.integer(3, 6)};
  const {start, change, percent, sign, rate, years} = values;
  const compounded = (percentKept: number) =>
    new Fraction(percentKept, 100).pow(years).mul(start);
  const simple = new Fraction(start * (100 + change * years), 100);
  return {
    title: words.later.title,
    text: fill(story.text, values),
    stages: [
      {
        task: 'evaluate',
        form: 'rounded-2',
        opening: pickOpening(fill(words.later.opening, values)),
        start: `${start}(1 ${sign} ${numeral(rate)})^t`,
        givens: [`t = ${years}`],
      },
    ],
    expected: {
      kind: 'typed',
      form: 'rounded-2',
      answer: toCents(compounded(100 + change)),
    },
    mistakes: [
      {id: 'linear-thinking', answer: toCents(simple)},
      {id: 'rate-as-factor', answer: toCents(compounded(percent))},
      {id: 'rate-as-factor', answer: toCents(compounded(100 - change))},
    ],
  };
};

export const growthAndDecay: SkillGenerator = {
  easy: oneOf(namedFactor, namedFactor, tabledFactor),
  medium: percentChange,
  hard: laterValue,
};

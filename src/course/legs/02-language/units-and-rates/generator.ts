import Fraction from 'fraction.js';
import {
  calculationStage,
  expectNumber,
  fill,
  numeral,
  oneOf,
} from '../../../kit';
import type {Draw, SkillGenerator} from '../../../kit';
import type {LikelyMistake} from '../../../problem';
import {convert} from './conversion';
import words from './words.json';

/** What comes out when a factor is used the wrong way up. */
function upsideDown(value: number, scale: Fraction): LikelyMistake {
  const answer = new Fraction(String(value)).div(scale).div(scale);
  return {id: 'unit-upside-down', answer: numeral(answer)};
}

/** 900 m in 4 hours */
const unitRate: Draw = random => {
  const {rates, counts, text, ...units} = random.pick(words.unitRate.stories);
  const rate = random.pick(rates);
  const count = random.pick(counts);
  const total = rate * count;
  const values = {...units, total, count};
  return {
    title: words.unitRate.title,
    text: fill(text, values),
    stages: [
      calculationStage(
        fill(words.unitRate.opening, values),
        `${total} ÷ ${count}`,
      ),
    ],
    expected: expectNumber(rate),
    mistakes: [{id: 'unit-upside-down', answer: `1/${rate}`}],
  };
};

/** 2.5 km in meters */
const oneUnit: Draw = random => {
  const {amounts, change, text} = random.pick(words.oneUnit.stories);
  const amount = random.pick(amounts);
  const {stage, value, scale} = convert(amount, change);
  return {
    title: words.oneUnit.title,
    text: fill(text, {amount}),
    stages: [stage],
    expected: expectNumber(value),
    mistakes: [upsideDown(value, scale)],
  };
};

/** 72 km/h in m/s */
const twoUnits: Draw = random => {
  const story = random.pick(words.twoUnits.stories);
  const amount = random.pick(story.amounts);
  const halfway = convert(amount, story.first);
  const {stage, value, scale} = convert(halfway.value, story.second);
  return {
    title: words.twoUnits.title,
    text: fill(story.text, {amount}),
    stages: [halfway.stage, stage],
    expected: expectNumber(value),
    mistakes: [
      {id: 'wrong-quantity', answer: numeral(halfway.value)},
      ...[halfway.scale, scale, scale.mul(halfway.scale)].map(flipped =>
        upsideDown(value, flipped),
      ),
    ],
  };
};

const toTenths = (value: Fraction) => value.round(1).valueOf().toFixed(1);

/** 3 bottles of 820 L at 2.2 L a minute, in hours. */
const supply: Draw = random => {
  const {sizes, rates, change, text, ...names} = random.pick(
    words.supply.stories,
  );
  const count = random.integer(2, 5);
  const size = random.pick(sizes);
  const rate = random.pick(rates);
  const use = convert(rate, change);
  const time = new Fraction(count * size).div(String(use.value));
  const answer = toTenths(time);
  if (time.equals(answer) || answer.endsWith('0')) return undefined;

  const values = {...names, count, size, rate, use: use.value};
  const lasting = calculationStage(
    fill(words.supply.opening, values),
    `${count} × ${size} ÷ ${use.value}`,
  );
  return {
    title: words.supply.title,
    text: fill(text, values),
    stages: [use.stage, {...lasting, form: 'rounded-1'}],
    expected: {kind: 'typed', answer, form: 'rounded-1'},
    mistakes: [
      {id: 'wrong-quantity', answer: toTenths(time.div(count))},
      {id: 'wrong-quantity', answer: toTenths(time.mul(use.scale))},
      {
        id: 'unit-upside-down',
        answer: toTenths(time.mul(use.scale).mul(use.scale)),
      },
    ],
  };
};

export const unitsAndRates: SkillGenerator = {
  easy: oneOf(unitRate, unitRate, oneUnit),
  medium: twoUnits,
  hard: supply,
};

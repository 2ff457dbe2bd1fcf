import Fraction from 'fraction.js';
import type {Point} from '../../../../drawing/figure';
import {
  axisOf,
  choice,
  differencesOf,
  exponentialRun,
  fill,
  graphOf,
  linearRun,
  numberedTable,
  numeral,
  oneOf,
  quadraticRun,
} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import type {ChoiceOption} from '../../../problem';
import {exponential, factorFor} from '../powers';
import {largestInLongRun} from './longRun';
import words from './words.json';

const RUNS = {
  linear: linearRun,
  exponential: exponentialRun,
  neither: quadraticRun,
};
const KINDS = ['linear', 'exponential', 'neither'] as const;

type Kind = (typeof KINDS)[number];

/** Heights in grid squares, so that every dot can be read exactly. */
const HEIGHTS: Record<Kind, number[][]> = {
  linear: [
    [1, 3, 5, 7],
    [2, 4, 6, 8],
    [1, 4, 7, 10],
    [3, 5, 7, 9],
  ],
  exponential: [[1, 2, 4, 8]],
  neither: [
    [1, 2, 5, 10],
    [1, 3, 6, 10],
    [2, 3, 5, 8],
    [1, 2, 4, 7],
  ],
};

function naming(random: Random, kind: Kind, counts: number[]): Sketch {
  const [first = 1, second = 1, third = 1] = counts;
  const ratios = counts
    .slice(1)
    .map((count, index) => numeral(new Fraction(count, counts[index] ?? 1)));
  const values = {
    first,
    second,
    third,
    differences: differencesOf(counts).join(', '),
    ratios: ratios.join(', '),
    verdict: words.naming.verdicts[kind],
  };
  const wrong = KINDS.filter(other => other !== kind).map(
    (other): ChoiceOption => ({
      text: words.naming.options[other],
      mistake: other === 'linear' ? 'linear-thinking' : undefined,
    }),
  );
  return {
    ...fill(words.naming.problem, values),
    expected: choice(random, {text: words.naming.options[kind]}, wrong),
  };
}

/** Daily counts of 4, 12, 36, 108 */
const fromTable: Draw = random => {
  const {text, input, output, isFalling} = random.pick(words.naming.stories);
  const kind = random.pick(KINDS);
  const counts = RUNS[kind](random, 4);
  if (isFalling) counts.reverse();
  return {
    ...naming(random, kind, counts),
    text,
    figure: numberedTable(counts, input, output),
  };
};

const fromGraph: Draw = random => {
  const {text, input, output, isFalling} = random.pick(words.naming.stories);
  const kind = random.pick(KINDS);
  const step = random.pick([1, 2, 5, 10]);
  const counts = random.pick(HEIGHTS[kind]).map(height => height * step);
  if (isFalling) counts.reverse();
  const points = counts.map((count, index): Point => [index + 1, count]);
  const grid = {
    x: axisOf({step: 1, title: input}, 5),
    y: axisOf({step, title: output}, 12),
  };
  return {
    ...naming(random, kind, counts),
    text,
    figure: graphOf([{kind: 'dots', points, showsPairs: true}], grid),
  };
};

/** What 200(0.93)ᵗ does each year */
const readFactor: Draw = random => {
  const {starts, percents, period, unit, text} = random.pick(
    words.reading.stories,
  );
  const [start, change] = [random.pick(starts), random.pick(percents)];
  const factor = factorFor(change);
  const [percent, kept] = [Math.abs(change), 100 + change];
  const {grows, falls, byPercent, byAmount} = words.reading.options;
  const [verb, opposite] = change > 0 ? [grows, falls] : [falls, grows];
  const option = (does: string, amount: number) =>
    fill(byPercent, {does, amount});
  const values = {
    start,
    factor,
    percent,
    kept,
    period,
    model: exponential(start, factor, 't'),
    result: option(verb, percent),
  };
  // Nobody would believe a fall of more than 100%.
  const lastWrong: ChoiceOption =
    change > 0 || random.chance(0.5)
      ? {
          text: fill(byAmount, {does: verb, amount: percent, unit}),
          mistake: 'linear-thinking',
        }
      : {text: option(opposite, kept), mistake: 'rate-as-factor'};
  return {
    ...fill({text, ...words.reading.problem}, values),
    expected: choice(random, {text: option(verb, percent)}, [
      {text: option(verb, kept), mistake: 'rate-as-factor'},
      {text: option(opposite, percent), mistake: 'rate-as-factor'},
      lastWrong,
    ]),
  };
};

export const linearOrExponential: SkillGenerator = {
  easy: oneOf(fromTable, fromTable, fromGraph),
  medium: readFactor,
  hard: largestInLongRun,
};

import Fraction from 'fraction.js';
import type {Figure} from '../../../../drawing/figure';
import {
  calculationStage,
  expectNumber,
  fill,
  numeral,
  oneOf,
} from '../../../kit';
import type {Draw, Random, SkillGenerator} from '../../../kit';
import words from './words.json';

const ascending = (values: number[]) => [...values].sort((a, b) => a - b);

function meanOf(values: number[]): Fraction {
  return new Fraction(
    values.reduce((total, value) => total + value),
    values.length,
  );
}

/** The middle value, or the middle two. */
function middleOf(values: number[]): number[] {
  const outer = Math.floor((values.length - 1) / 2);
  return ascending(values).slice(outer, values.length - outer);
}

const medianOf = (values: number[]) => meanOf(middleOf(values));

const isWhole = (amount: Fraction) => amount.d === 1n;

function meanStage(values: number[], label = words.mean.label) {
  const count = values.length;
  return calculationStage(
    fill({...words.mean, label}, {count}),
    `(${values.join(' + ')})/${count}`,
  );
}

function tableOf(
  story: {heading: string; unit: string},
  values: number[],
): Figure {
  const rows = [
    [story.heading, ...words.columns.slice(0, values.length)],
    [story.unit, ...values.map(String)],
  ];
  return {kind: 'table', headings: 'both', rows};
}

/** Different values in no order, with a whole number as their mean. */
function drawValues(
  random: Random,
  {least, most}: {least: number; most: number},
  count: number,
) {
  const pool = random.shuffle(
    Array.from({length: most - least + 1}, (_, index) => least + index),
  );
  const firsts = pool.slice(0, count - 1);
  const last = pool
    .slice(count - 1)
    .find(value => isWhole(meanOf([...firsts, value])));
  return last === undefined ? undefined : [...firsts, last];
}

const meanOfTable: Draw = random => {
  const story = random.pick(words.tables);
  const values = drawValues(random, story, random.integer(4, 5));
  if (!values) return undefined;
  return {
    title: words.titles.mean,
    text: fill(story.text, {center: words.centers.mean}),
    figure: tableOf(story, values),
    stages: [meanStage(values)],
    expected: expectNumber(meanOf(values)),
    mistakes: [{id: 'center-confused', answer: numeral(medianOf(values))}],
  };
};

const medianOfTable: Draw = random => {
  const story = random.pick(words.tables);
  const values = drawValues(random, story, 5);
  if (!values) return undefined;
  const median = medianOf(values);
  return {
    title: words.titles.median,
    text: fill(story.text, {center: words.centers.median}),
    figure: tableOf(story, values),
    ...fill(words.medianOfFive, {sorted: ascending(values).join(', '), median}),
    expected: expectNumber(median),
    mistakes: [
      {id: 'median-unsorted', answer: String(values[2])},
      {id: 'center-confused', answer: numeral(meanOf(values))},
    ],
  };
};

/** A cluster of dots, and one that strays to the right. */
function drawDots(random: Random, center: keyof typeof words.centers) {
  const {least, unit, text} = random.pick(words.dotPlots);
  const length = random.pick([7, 9]);
  const spread = center === 'mean' ? 2 : 4;
  const cluster = Array.from({length}, () => least + random.integer(0, spread));
  const values = ascending([...cluster, least + random.integer(6, 8)]);
  const stacks = [...new Set(values)].map(value => ({
    value,
    height: values.filter(other => other === value).length,
  }));
  const heights = stacks.map(stack => stack.height);
  if (Math.max(...heights) > 4) return undefined;
  const axis = {min: least - 1, max: least + 9, step: 1, title: unit};
  const figure: Figure = {kind: 'dot-plot', axis, sets: [{values}]};
  const shown = {
    title: words.titles[center],
    text: fill(text, {center: words.centers[center]}),
    figure,
  };
  return {values, stacks, heights, shown};
}

const medianOfDots: Draw = random => {
  const dots = drawDots(random, 'median');
  if (!dots) return undefined;
  const {values, heights, shown} = dots;
  const [lower, upper] = middleOf(values);
  if (lower === upper) return undefined;
  const opening = fill(words.medianOfDots, {count: values.length});
  return {
    ...shown,
    stages: [calculationStage(opening, `(${lower} + ${upper}) ÷ 2`)],
    expected: expectNumber(medianOf(values).valueOf()),
    mistakes: [
      {id: 'center-confused', answer: numeral(meanOf(values))},
      {id: 'frequency-as-value', answer: numeral(medianOf(heights))},
    ],
  };
};

const meanOfDots: Draw = random => {
  const dots = drawDots(random, 'mean');
  if (!dots) return undefined;
  const {values, stacks, heights, shown} = dots;
  const mean = meanOf(values);
  if (!isWhole(mean.mul(10))) return undefined;
  const count = values.length;
  const totals = stacks.map(({value, height}) => value * height);
  const products = stacks
    .map(({value, height}) => `${height}(${value})`)
    .join(' + ');
  return {
    ...shown,
    stages: [
      calculationStage(
        fill(words.meanOfDots, {count, products}),
        `(${totals.join(' + ')}) ÷ ${count}`,
      ),
    ],
    expected: expectNumber(mean.valueOf()),
    mistakes: [
      {id: 'center-confused', answer: numeral(medianOf(values))},
      {id: 'frequency-as-value', answer: numeral(meanOf(heights))},
    ],
  };
};

/** Four ordinary values and a fifth far above them, with whole means. */
function drawOutlier(random: Random, question: string) {
  const story = random.pick(words.outliers);
  const before = drawValues(random, story, 4);
  if (!before) return undefined;
  const rise = random.pick(story.rises);
  const outlier = meanOf(before).valueOf() + 5 * rise;
  const shown = {
    title: words.titles.outlier,
    text: fill(`${story.text} ${question}`, {outlier, units: story.units}),
    figure: tableOf(story, before),
  };
  return {before, after: [...before, outlier], rise, shown};
}

const meanAboveMedian: Draw = random => {
  const data = drawOutlier(random, words.gap.question);
  if (!data) return undefined;
  const {after, shown} = data;
  const [mean, median] = [meanOf(after), medianOf(after)];
  const gap = mean.sub(median);
  return {
    ...shown,
    stages: [meanStage(after)],
    ...fill(words.gap.afterward, {
      mean,
      median,
      gap,
      sorted: ascending(after).join(', '),
    }),
    expected: expectNumber(gap),
    mistakes: [
      {id: 'median-unsorted', answer: `${numeral(mean)} - ${after[2]}`},
      {id: 'wrong-quantity', answer: numeral(mean)},
      {id: 'wrong-quantity', answer: numeral(median)},
    ],
  };
};

const riseOfMean: Draw = random => {
  const data = drawOutlier(random, words.rise.question);
  if (!data) return undefined;
  const {before, after, rise, shown} = data;
  const means = {oldMean: meanOf(before), newMean: meanOf(after)};
  return {
    ...shown,
    stages: [meanStage(before, words.rise.before), meanStage(after)],
    ...fill(words.rise.afterward, {...means, rise}),
    expected: expectNumber(rise),
    mistakes: [
      {
        id: 'center-confused',
        answer: numeral(medianOf(after).sub(medianOf(before))),
      },
      {id: 'wrong-quantity', answer: numeral(means.newMean)},
    ],
  };
};

export const meanAndMedian: SkillGenerator = {
  easy: oneOf(meanOfTable, medianOfTable),
  medium: oneOf(medianOfDots, medianOfDots, meanOfDots),
  hard: oneOf(meanAboveMedian, meanAboveMedian, riseOfMean),
};

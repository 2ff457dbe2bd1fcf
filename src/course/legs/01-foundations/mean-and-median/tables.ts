import {isInteger} from '../../../../algebra/value/rational';
import type {Figure} from '../../../../drawing/figure';
import {ascending} from '../../../../utils/lists';
import {
  calculationStage,
  expectNumber,
  fill,
  integersFrom,
  numeral,
} from '../../../kit';
import type {Draw, Random} from '../../../kit';
import {meanOf, medianOf} from './centers';
import words from './words.json';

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
  const pool = random.shuffle(integersFrom(least, most));
  const firsts = pool.slice(0, count - 1);
  const last = pool
    .slice(count - 1)
    .find(value => isInteger(meanOf([...firsts, value])));
  return last === undefined ? undefined : [...firsts, last];
}

export const meanOfTable: Draw = random => {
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

export const medianOfTable: Draw = random => {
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

export const meanAboveMedian: Draw = random => {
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

export const riseOfMean: Draw = random => {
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

import {median, sum} from 'simple-statistics';
import type {Figure} from '../../../../drawing/figure';
import {axisOf, expectNumber, fill, integersFrom, numeral} from '../../../kit';
import type {Draw, Random} from '../../../kit';
import type {LikelyMistake} from '../../../problem';
import words from './words.json';

const BARS = 5;
const BAR_WIDTH = 5;

/** One peak, anywhere, so that the data may be skewed either way. */
function drawHistogram(random: Random) {
  const story = random.pick(words.stories);
  const peak = random.integer(0, BARS - 1);
  const counts = integersFrom(0, BARS - 1).map(
    bar => Math.max(1, 7 - 2 * Math.abs(bar - peak)) + random.integer(0, 1),
  );
  const axis = axisOf(
    {min: story.least, step: BAR_WIDTH, title: story.axis},
    BARS,
  );
  const figure: Figure = {
    kind: 'histogram',
    axis,
    counts,
    countTitle: story.countTitle,
  };
  const startOf = (bar: number) => story.least + bar * BAR_WIDTH;
  return {story, peak, counts, figure, startOf};
}

export const medianBar: Draw = random => {
  const {story, peak, counts, figure, startOf} = drawHistogram(random);
  const total = sum(counts);
  if (total % 2 === 0) return undefined;
  const middle = (total + 1) / 2;
  const bar = counts.findIndex(
    (_, index) => sum(counts.slice(0, index + 1)) >= middle,
  );
  const answer = startOf(bar);
  const mistakes = [counts[bar] ?? 0, median(counts)].map(
    (height): LikelyMistake => ({
      id: 'frequency-as-value',
      answer: numeral(height),
    }),
  );
  if (peak !== bar)
    mistakes.push({id: 'center-confused', answer: numeral(startOf(peak))});
  const values = {
    total,
    middle,
    answer,
    end: startOf(bar + 1),
    sum: counts.join(' + '),
  };
  return {
    ...fill(words.medianBar, {...story, ...values}),
    figure,
    expected: expectNumber(answer),
    mistakes,
  };
};

export const countInTail: Draw = random => {
  const {story, counts, figure, startOf} = drawHistogram(random);
  const firstBar = random.integer(1, BARS - 2);
  const tail = counts.slice(firstBar);
  const answer = sum(tail);
  return {
    ...fill(words.tail, {
      ...story,
      answer,
      edge: startOf(firstBar),
      sum: tail.join(' + '),
    }),
    figure,
    expected: expectNumber(answer),
  };
};

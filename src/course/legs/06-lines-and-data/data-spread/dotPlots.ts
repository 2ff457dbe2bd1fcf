import {
  axisOf,
  calculationStage,
  expectNumber,
  fill,
  numeral,
} from '../../../kit';
import type {Draw, Random} from '../../../kit';
import {drawComparison} from './comparison';
import words from './words.json';

const TICKS = 16;

/** Offsets from the mean whose squares average to a perfect square. */
const WIDE_SETS = [
  {deviation: 2, offsets: [-3, -1, 0, 1, 3]},
  {deviation: 2, offsets: [-3, -2, 0, 1, 1, 3]},
  {deviation: 2, offsets: [-2, -1, -1, -1, 1, 4]},
  {deviation: 3, offsets: [-3, -3, 3, 3]},
  {deviation: 3, offsets: [-5, -1, -1, 1, 1, 5]},
  {deviation: 3, offsets: [-4, -3, 0, 0, 2, 5]},
  {deviation: 4, offsets: [-6, -2, 0, 2, 6]},
  {deviation: 4, offsets: [-6, -3, 1, 3, 5]},
  {deviation: 4, offsets: [-7, -1, 1, 2, 5]},
  {deviation: 5, offsets: [-7, -1, 1, 7]},
  {deviation: 5, offsets: [-7, -5, -1, 1, 5, 7]},
];

const NARROW_SETS = [
  [-1, 0, 0, 1],
  [-1, 0, 0, 0, 1],
  [-1, -1, 0, 1, 1],
  [-1, 0, 0, 0, 1, 1],
];

/** Near the middle of the axis, and mirrored half of the time. */
function place(random: Random, least: number, offsets: number[]) {
  const mean = least + TICKS / 2 + random.integer(-1, 1);
  const side = random.signed(1, 1);
  const values = offsets
    .map(offset => mean + side * offset)
    .sort((a, b) => a - b);
  return {mean, values};
}

export const standardDeviation: Draw = random => {
  const {story, inOrder} = drawComparison(random);
  const {deviation, offsets} = random.pick(WIDE_SETS);
  const {mean, values} = place(random, story.least, offsets);
  const narrow = place(random, story.least, random.pick(NARROW_SETS));
  const distances = values.map(value => Math.abs(value - mean));
  const squares = distances.map(distance => `${distance}^2`).join(', ');
  const sumOfSquares = distances
    .map(distance => distance * distance)
    .join(' + ');
  return {
    ...fill(words.deviation, story),
    figure: {
      kind: 'dot-plot',
      axis: axisOf({min: story.least, step: 1, title: story.axis}, TICKS),
      sets: inOrder(
        {name: story.wide, values},
        {name: story.narrow, values: narrow.values},
      ),
    },
    stages: [
      calculationStage(
        fill(words.mean, story),
        `(${values.join(' + ')})/${values.length}`,
      ),
      calculationStage(
        fill(words.root, {squares}),
        `sqrt((${sumOfSquares})/${values.length})`,
      ),
    ],
    expected: expectNumber(deviation),
    mistakes: [mean, deviation * deviation].map(summary => ({
      id: 'center-confused',
      answer: numeral(summary),
    })),
  };
};

import type {Figure, FiveNumbers} from '../../../../drawing/figure';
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

const TICKS = 12;
const TICK = 2;

/** Every number sits on a tick, so that it can be read exactly. */
function drawBox(random: Random, name: string, least: number, width: number) {
  const left = random.integer(1, TICKS - 1 - width);
  const right = left + width;
  const at = (tick: number) => least + tick * TICK;
  const five: FiveNumbers = [
    at(random.integer(Math.max(0, left - 4), left - 1)),
    at(left),
    at(random.integer(left + 1, right - 1)),
    at(right),
    at(random.integer(right + 1, Math.min(TICKS, right + 4))),
  ];
  const [lowest, lower, median, upper, highest] = five;
  return {
    set: {name, five},
    median,
    iqr: upper - lower,
    range: highest - lowest,
    stage: calculationStage(fill(words.iqr, {name}), `${upper} - ${lower}`),
  };
}

function drawBoxes(random: Random) {
  const {story, inOrder} = drawComparison(random);
  const width = random.integer(2, 4);
  const narrow = drawBox(random, story.narrow, story.least, width);
  const wide = drawBox(
    random,
    story.wide,
    story.least,
    width + random.integer(1, 4),
  );
  const figure: Figure = {
    kind: 'box-plot',
    axis: axisOf({min: story.least, step: TICK, title: story.axis}, TICKS),
    sets: inOrder(wide.set, narrow.set),
  };
  return {story, narrow, wide, figure};
}

export const oneIqr: Draw = random => {
  const {story, wide, figure} = drawBoxes(random);
  return {
    title: words.boxTitle,
    text: fill(words.oneIqr, story),
    figure,
    stages: [wide.stage],
    expected: expectNumber(wide.iqr),
    mistakes: [
      {id: 'range-for-iqr', answer: numeral(wide.range)},
      {id: 'center-confused', answer: numeral(wide.median)},
    ],
  };
};

export const iqrGap: Draw = random => {
  const {story, narrow, wide, figure} = drawBoxes(random);
  const answer = wide.iqr - narrow.iqr;
  if (answer === narrow.iqr) return undefined;
  return {
    title: words.boxTitle,
    ...fill(words.iqrGap, {
      ...story,
      answer,
      wideIqr: wide.iqr,
      narrowIqr: narrow.iqr,
    }),
    figure,
    stages: [wide.stage, narrow.stage],
    expected: expectNumber(answer),
    mistakes: [
      {
        id: 'range-for-iqr',
        answer: numeral(Math.abs(wide.range - narrow.range)),
      },
      {
        id: 'center-confused',
        answer: numeral(Math.abs(wide.median - narrow.median)),
      },
    ],
  };
};

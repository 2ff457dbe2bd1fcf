import type {Plot} from '../../../../drawing/figure';
import type {Pair} from '../../../../drawing/geometry';
import {
  axisOf,
  expectNumber,
  fill,
  graphOf,
  integersFrom,
  numeral,
} from '../../../kit';
import type {Draw, Random} from '../../../kit';
import allWords from './words.json';

const STEPS = 5;
const words = allWords.steps;

/** A price that jumps just after each whole unit. */
function drawTariff(random: Random) {
  const {firsts, rises, step, ...story} = random.pick(words.stories);
  const first = random.pick(firsts);
  const rise = random.pick(rises);
  const costOf = (x: number) => step * (first + rise * (Math.ceil(x) - 1));
  const treads = integersFrom(1, STEPS).map((x): Pair => [
    [x - 1, costOf(x)],
    [x, costOf(x)],
  ]);
  const plots: Plot[] = [
    ...treads.map((ends): Plot => ({kind: 'path', points: [...ends]})),
    {kind: 'dots', points: treads.map(([left]) => left), isOpen: true},
    {kind: 'dots', points: treads.map(([, right]) => right)},
  ];
  const figure = graphOf(plots, {
    x: axisOf({step: 1, title: story.across}, STEPS + 1),
    y: axisOf({step, title: words.costTitle}, costOf(STEPS) / step + 1),
  });
  const readingOf = (x: number) =>
    fill(words.reading, {
      x,
      from: Math.ceil(x) - 1,
      to: Math.ceil(x),
      cost: costOf(x),
    });
  return {story, figure, costOf, readingOf};
}

const drawWholeAmount = (random: Random) => random.integer(2, STEPS - 1);

const drawPartAmount = (random: Random) =>
  random.integer(1, STEPS - 1) + random.pick([0.25, 0.5, 0.75]);

export const oneCost: Draw = random => {
  const {story, figure, costOf, readingOf} = drawTariff(random);
  const x = random.pick([drawWholeAmount, drawPartAmount])(random);
  return {
    title: words.title,
    text: `${story.intro} ${fill(story.one, {x})}`,
    figure,
    hints: fill(words.hints, {...story, x}),
    ending: [readingOf(x)],
    expected: expectNumber(costOf(x)),
    mistakes: [
      Number.isInteger(x)
        ? {id: 'endpoint-type', answer: numeral(costOf(x + 1))}
        : {id: 'wrong-piece', answer: numeral(costOf(x - 1))},
    ],
  };
};

export const twoCosts: Draw = random => {
  const {story, figure, costOf, readingOf} = drawTariff(random);
  const x = drawPartAmount(random);
  const other = drawWholeAmount(random);
  const answer = costOf(x) + costOf(other);
  const total = `${costOf(x)} + ${costOf(other)}`;
  return {
    title: words.title,
    text: `${story.intro} ${fill(story.two, {x, other})}`,
    figure,
    hints: fill(words.totalHints, {x, other}),
    ending: [
      readingOf(x),
      readingOf(other),
      fill(words.adding, {total, answer}),
    ],
    expected: expectNumber(answer),
    mistakes: [
      {id: 'endpoint-type', answer: numeral(costOf(x) + costOf(other + 1))},
      {id: 'wrong-piece', answer: numeral(costOf(x - 1) + costOf(other))},
    ],
  };
};

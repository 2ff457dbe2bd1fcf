import type {Point} from '../../../../drawing/figure';
import {endsOf, type Pair} from '../../../../drawing/geometry';
import {
  calculationStage,
  drawInOrder,
  expectNumber,
  fill,
  graphOf,
  integersFrom,
  numeral,
  oneOf,
  riseOverRun,
  slopeBetween,
  slopeSlips,
  tableOfValues,
} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import type {Stage} from '../../../problem';
import {drawQuadraticRule} from '../functionRules';
import {joinedDots, oneToOne} from '../relations';
import {drawStoryGraph} from '../storyGraph';
import words from './words.json';

const inputsOf = ([[first], [second]]: Pair) => ({first, second});

/** The ends of three or all of four points, so that one lies in between. */
function pickInterval(random: Random, points: Point[]): Pair {
  return endsOf(random.pick([points, points.slice(1), points.slice(0, -1)]));
}

function rateOver(
  ends: Pair,
  shown: Pick<Sketch, 'text' | 'math' | 'figure'>,
  firstStages: Stage[] = [],
): Sketch | undefined {
  const rate = slopeBetween(ends);
  if (rate.equals(0)) return undefined;
  const [, [, lastOutput]] = ends;
  const opening = fill(words.formula, inputsOf(ends));
  return {
    title: words.title,
    ...shown,
    stages: [...firstStages, calculationStage(opening, riseOverRun(ends))],
    expected: expectNumber(rate),
    mistakes: [
      ...slopeSlips(rate),
      {id: 'height-for-slope', answer: numeral(lastOutput)},
    ],
  };
}

const fromTable: Draw = random => {
  const {starts, rates, wobble, ...story} = random.pick(words.tables);
  const start = random.pick(starts);
  const rate = random.pick(rates);
  const steady = drawInOrder(random, 4, integersFrom(1, 8)).map((x): Point => [
    x,
    start + rate * x,
  ]);
  const ends = pickInterval(random, steady);
  const readings = steady.map((point): Point =>
    ends.includes(point)
      ? point
      : [point[0], point[1] + wobble * random.signed(1, 2)],
  );
  return rateOver(ends, {
    text: fill(words.ask, {...story, ...inputsOf(ends)}),
    figure: tableOfValues(readings, story.input, story.output),
  });
};

const fromGraph: Draw = random => {
  const corners = oneToOne(random, 4, integersFrom(-5, 5));
  const ends = pickInterval(random, corners);
  return rateOver(ends, {
    text: fill(words.askOfGraph, inputsOf(ends)),
    figure: graphOf(joinedDots(corners)),
  });
};

const fromStoryGraph: Draw = random => {
  const {story, figure, corners} = drawStoryGraph(random);
  const ends = pickInterval(random, corners);
  if (slopeBetween(ends).d > 5n) return undefined;
  return rateOver(ends, {
    text: fill(words.ask, {...story, ...inputsOf(ends)}),
    figure: {...figure, plots: joinedDots(corners)},
  });
};

/** f(x) = x² − 3x from −1 to 5 */
const fromRule: Draw = random => {
  const {written, at} = drawQuadraticRule(random);
  const rule = `f{x} = ${written}`;
  const first = random.integer(-4, 2);
  const second = first + random.integer(2, 5);
  const ends: Pair = [
    [first, at(first)],
    [second, at(second)],
  ];
  // An output that equals the answer would end the work too soon.
  if (ends.some(([, y]) => slopeBetween(ends).equals(y))) return undefined;
  const findOutputs = ends.map(([x]) => ({
    ...calculationStage(fill(words.output, {x}), `f{${x}}`),
    givens: [rule],
  }));
  return rateOver(
    ends,
    {text: fill(words.askOfRule, {rule, first, second})},
    findOutputs,
  );
};

export const averageRateOfChange: SkillGenerator = {
  easy: fromTable,
  medium: oneOf(fromGraph, fromStoryGraph),
  hard: fromRule,
};

import type {MistakeId} from '../../../../algebra/mistakes/ids';
import {
  axisOf,
  fill,
  graphOf,
  numeral,
  storyProblem,
  writeQuadratic,
} from '../../../kit';
import type {Draw, Quadratic, Sketch} from '../../../kit';
import {irrationalRoots} from '../roots';
import {parabolaAt} from '../vertex';
import words from './words.json';

const SHARE_OF_FLIGHT_SHOWN = 0.8;
const MOST_SQUARES_WIDE = 9;
const TIME_STEPS = [0.25, 0.5];
const MOST_SQUARES_HIGH = 7;
const HEIGHT_STEPS = [1, 2, 5, 10, 20];
const LARGEST_HEIGHT_STEP = 50;

/** The graph runs past the peak, and stops short of the landing that is asked for. */
function timeAxis(landing: number) {
  const shown = SHARE_OF_FLIGHT_SHOWN * landing;
  const step = TIME_STEPS.find(size => shown / size < MOST_SQUARES_WIDE) ?? 1;
  return axisOf({step, title: words.timeTitle}, Math.floor(shown / step));
}

function flightGraph(pull: number, landing: number, heightTitle: string) {
  const peak = (pull * landing * landing) / 4;
  const step =
    HEIGHT_STEPS.find(size => peak / size < MOST_SQUARES_HIGH) ??
    LARGEST_HEIGHT_STEP;
  return graphOf([parabolaAt(landing / 2, peak, -pull)], {
    x: timeAxis(landing),
    y: axisOf({step, title: heightTitle}, Math.floor(peak / step) + 1),
  });
}

/** −5x² + 20x = 0 */
export const fromTheGround: Draw = random => {
  const {stories, afterward} = words.fromTheGround;
  const {pull, landings, heightTitle, text} = random.pick(stories);
  const landing = random.pick(landings);
  const height = writeQuadratic({a: -pull, b: pull * landing, c: 0});
  return storyProblem({
    title: words.flightTitle,
    ...fill({text, ...afterward}, {height, landing}),
    figure: flightGraph(pull, landing, heightTitle),
    modelWords: fill(words.landingModel, {height}),
    model: `${height} = 0`,
    answer: numeral(landing),
    slips: [
      {id: 'context-ignored', answer: '0'},
      {id: 'wrong-quantity', answer: numeral(landing / 2)},
      {id: 'wrong-quantity', answer: numeral((pull * landing * landing) / 4)},
    ],
  });
};

interface Moment {
  text: string;
  flight: Quadratic;
  /** The height that the question asks about. */
  level: number;
  isRising: boolean;
  /** The slip of giving the equation's other solution. */
  otherRootSlip: MistakeId;
  model: typeof words.landingModel;
  afterward: typeof words.fromAHeight.afterward;
}

/** The app works to thousandths, and the climber rounds to tenths. */
function timeOf({
  text,
  flight,
  level,
  isRising,
  otherRootSlip,
  model,
  afterward,
}: Moment): Sketch | undefined {
  const roots = irrationalRoots({...flight, c: flight.c - level});
  if (!roots) return undefined;
  const [time, other] = isRising ? roots : [roots[1], roots[0]];
  const longer = time.toFixed(3);
  // 2.650 may stand for 2.6497, which rounds the other way.
  if (longer.endsWith('50')) return undefined;
  const answer = time.toFixed(1);
  const misrounded = Number(answer) + (Number(answer) < time ? 0.1 : -0.1);
  const height = writeQuadratic(flight);
  const values = {height, level, longer, answer};
  const sketch = storyProblem({
    title: words.flightTitle,
    ...fill({text, ...afterward}, values),
    modelWords: fill(model, values),
    model: `${height} = ${level}`,
    goal: {task: 'solve', form: 'rounded-3', unknown: 'x'},
    answer,
    slips: [
      {id: otherRootSlip, answer: numeral(Number(other.toFixed(1)))},
      {id: 'rounding-slip', answer: misrounded.toFixed(1)},
      {id: 'wrong-quantity', answer: ((time + other) / 2).toFixed(1)},
    ],
  });
  return {
    ...sketch,
    expected: {kind: 'typed', form: 'rounded-1', unknown: 'x', answer},
  };
}

/** −5x² + 12x + 2 = 0 */
export const fromAHeight: Draw = random => {
  const {stories, afterward} = words.fromAHeight;
  const {pull, speeds, starts, text} = random.pick(stories);
  return timeOf({
    text,
    flight: {a: -pull, b: random.pick(speeds), c: random.pick(starts)},
    level: 0,
    isRising: false,
    otherRootSlip: 'context-ignored',
    model: words.landingModel,
    afterward,
  });
};

/** −5x² + 30x + 2 = 25, where both solutions are real moments. */
export const reachesAHeight: Draw = random => {
  const {stories, ...help} = words.reachesAHeight;
  const {pull, speeds, start, levels, text} = random.pick(stories);
  return timeOf({
    ...help,
    text,
    flight: {a: -pull, b: random.pick(speeds), c: start},
    level: random.pick(levels),
    isRising: true,
    otherRootSlip: 'wrong-quantity',
  });
};

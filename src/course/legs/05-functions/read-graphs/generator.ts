import type {Point} from '../../../../drawing/figure';
import {heightAt} from '../../../../drawing/geometry';
import {isGridPoint, nearestGridPoint, ticksOf} from '../../../../drawing/grid';
import {inOrderOnce} from '../../../../utils/lists';
import {expectNumber, fill, numeral, oneOf, pairOf} from '../../../kit';
import type {Draw, Sketch, SkillGenerator, Values} from '../../../kit';
import type {LikelyMistake} from '../../../problem';
import {drawStoryGraph} from '../storyGraph';
import type {StoryGraph, Stretch, Trend} from '../storyGraph';
import words from './words.json';

const OPPOSITE: Partial<Record<Trend, Trend>> = {
  rising: 'falling',
  falling: 'rising',
};

/** The grid points that the graph passes, from the second unit of time on. */
function readablePoints({figure: {grid}, stretches}: StoryGraph): Point[] {
  const aboveTicks = stretches.flatMap(({ends}) => {
    const [[startX], [endX]] = ends;
    return ticksOf(grid.x)
      .filter(x => x > Math.max(1, startX) && x <= endX)
      .map((x): Point => [x, heightAt(ends, x)]);
  });
  return aboveTicks
    .filter(point => isGridPoint(grid, point))
    .map(point => nearestGridPoint(grid, point));
}

/** Counting squares is a slip only where it gives another number. */
function countedSquares(value: number, step: number): LikelyMistake[] {
  const squares = value / step;
  return squares === value
    ? []
    : [{id: 'scale-misread', answer: numeral(squares)}];
}

function ask(
  {story, figure}: StoryGraph,
  question: typeof words.greatest | typeof words.interval,
  values: Values,
) {
  return {title: words.title, figure, ...fill(question, {...story, ...values})};
}

function askForOutput(
  graph: StoryGraph,
  question: typeof words.greatest,
  point: Point,
): Sketch {
  const [x, y] = point;
  const upStep = graph.figure.grid.y.step;
  return {
    ...ask(graph, question, {x, y, upStep, point: pairOf(point)}),
    expected: expectNumber(y),
    mistakes: [
      ...countedSquares(y, upStep),
      {id: 'input-output-swap', answer: numeral(x)},
    ],
  };
}

const greatest: Draw = random => {
  const graph = drawStoryGraph(random);
  const peak = graph.corners.reduce((best, corner) =>
    corner[1] > best[1] ? corner : best,
  );
  return peak[0] === 0 ? undefined : askForOutput(graph, words.greatest, peak);
};

const valueAt: Draw = random => {
  const graph = drawStoryGraph(random);
  return askForOutput(graph, words.valueAt, random.pick(readablePoints(graph)));
};

const firstReached: Draw = random => {
  const graph = drawStoryGraph(random);
  const point = random.pick(readablePoints(graph));
  const [x, y] = point;
  const earlier = graph.corners
    .filter(([time]) => time < x)
    .map(([, height]) => height);
  if (Math.min(...earlier) <= y && y <= Math.max(...earlier)) return undefined;
  return {
    ...ask(graph, words.firstReached, {x, y, point: pairOf(point)}),
    expected: expectNumber(x),
    mistakes: [
      ...countedSquares(x, graph.figure.grid.x.step),
      {id: 'input-output-swap', answer: numeral(y)},
    ],
  };
};

function describeStretch(
  {story}: StoryGraph,
  {trend, ends: [from, to]}: Stretch,
) {
  return {
    ...words.trends[trend],
    event: story[trend],
    from: pairOf(from),
    to: pairOf(to),
    start: from[0],
    end: to[0],
  };
}

/** What a climber answers who takes the graph for a picture of the ground. */
function oppositeReadings(
  {stretches}: StoryGraph,
  {trend}: Stretch,
  answerFor: (stretch: Stretch) => string,
): LikelyMistake[] {
  return stretches
    .filter(other => other.trend === OPPOSITE[trend])
    .map(other => ({id: 'graph-as-picture', answer: answerFor(other)}));
}

const duration: Draw = random => {
  const graph = drawStoryGraph(random);
  const stretch = random.pick(graph.stretches);
  const lengthOf = ({ends: [[start], [end]]}: Stretch) => end - start;
  const answer = lengthOf(stretch);
  return {
    ...ask(graph, words.duration, {...describeStretch(graph, stretch), answer}),
    expected: expectNumber(answer),
    mistakes: [
      ...countedSquares(answer, graph.figure.grid.x.step),
      ...oppositeReadings(graph, stretch, other => numeral(lengthOf(other))),
    ],
  };
};

const between = (values: number[]) => inOrderOnce(values).join(' < x < ');

/** A stretch that reaches the edge of the graph needs no boundary on that side. */
function openEnded({stretches}: StoryGraph, stretch: Stretch): string[] {
  const [[start], [end]] = stretch.ends;
  if (stretch === stretches[0]) return [`x < ${end}`];
  return stretch === stretches.at(-1) ? [`x > ${start}`] : [];
}

const interval: Draw = random => {
  const graph = drawStoryGraph(random);
  const stretch = random.pick(graph.stretches);
  const timesOf = ({ends}: Stretch, unit = 1) =>
    between(ends.map(([x]) => x / unit));
  const answer = timesOf(stretch);
  const {step} = graph.figure.grid.x;
  const mistakes = oppositeReadings(graph, stretch, timesOf);
  if (step !== 1)
    mistakes.push({id: 'scale-misread', answer: timesOf(stretch, step)});
  mistakes.push({
    id: 'input-output-swap',
    answer: between(stretch.ends.map(([, y]) => y)),
  });
  return {
    ...ask(graph, words.interval, {...describeStretch(graph, stretch), answer}),
    expected: {
      kind: 'typed',
      answer,
      form: 'simplified',
      anyEndpoints: true,
      alsoRight: openEnded(graph, stretch),
    },
    mistakes,
  };
};

export const readGraphs: SkillGenerator = {
  easy: oneOf(greatest, valueAt),
  medium: oneOf(firstReached, firstReached, duration),
  hard: interval,
};

import Fraction from 'fraction.js';
import {endsOf} from '../../../../drawing/geometry';
import {
  axisOf,
  drawInOrder,
  expectNumber,
  fill,
  graphOf,
  integersFrom,
  math,
  numeral,
  oneOf,
  storyProblem,
  tableOfValues,
} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import {
  askForEquation,
  findingIntercept,
  findingSlope,
  pointOn,
  wrongEquation,
} from '../lines';
import words from './words.json';

const SQUARES = 10;
const AXIS_STEPS = [5, 10, 20, 50, 100];

type Model = ReturnType<typeof drawModel>;

/** A story with its numbers in, and three readings taken after its start. */
function drawModel(random: Random) {
  const {starts, rates, ...sentences} = random.pick(words.stories);
  const start = random.pick(starts);
  const rate = random.pick(rates);
  const line = {slope: new Fraction(rate), intercept: start};
  const readings = drawInOrder(random, 3, integersFrom(2, 9)).map(x =>
    pointOn(line, x),
  );
  const ends = endsOf(readings);
  const [[x1, y1], [x2, y2]] = ends;
  const story = fill(sentences, {start, size: Math.abs(rate), x1, y1, x2, y2});
  return {story, start, rate, line, readings, ends};
}

function writeModel({story, start, rate, line}: Model, given: string) {
  return {
    ...askForEquation(line),
    title: words.equationTitle,
    text: `${given} ${fill(words.askEquation, story)}`,
    mistakes: [
      wrongEquation('rate-start-swap', start, rate),
      wrongEquation('slope-sign', -rate, start),
    ],
  };
}

const fromWords: Draw = random => {
  const model = drawModel(random);
  const {story, start, rate} = model;
  const sketch = writeModel(model, story.given);
  const {hints, ending} = fill(words.fromWords, {start, rate});
  return {...sketch, hints, ending: [...ending, ...sketch.ending]};
};

const rateThenStart = ({line, ends}: Model) => [
  findingSlope(ends),
  findingIntercept(line.slope, ends[0]),
];

function fromReadings(model: Model, given = model.story.steady): Sketch {
  const {mistakes, ...sketch} = writeModel(model, given);
  const [[, firstReading]] = model.ends;
  return {
    ...sketch,
    stages: rateThenStart(model),
    mistakes: [
      ...mistakes,
      wrongEquation('point-as-intercept', model.rate, firstReading),
    ],
  };
}

const fromTwoReadings: Draw = random => {
  const model = drawModel(random);
  return fromReadings(model, `${model.story.steady} ${model.story.readings}`);
};

const fromTable: Draw = random => {
  const model = drawModel(random);
  const {readings, story} = model;
  return {
    ...fromReadings(model),
    figure: tableOfValues(readings, story.across, story.up),
  };
};

const fromGraph: Draw = random => {
  const model = drawModel(random);
  const {story, start, ends} = model;
  const highest = Math.max(start, ends[1][1]);
  const step = AXIS_STEPS.find(size => size * SQUARES > highest);
  if (!step) return undefined;
  const grid = {
    x: axisOf({step: 1, title: story.across}, SQUARES),
    y: axisOf({step, title: story.up}, Math.floor(highest / step) + 2),
  };
  const figure = graphOf(
    [
      {kind: 'line', through: ends},
      {kind: 'dots', points: [...ends], showsPairs: true},
    ],
    grid,
  );
  return {...fromReadings(model), figure};
};

const findTheStart: Draw = random => {
  const model = drawModel(random);
  const {story, start, rate} = model;
  const [[x, y]] = model.ends;
  return {
    title: words.questionTitle,
    text: `${story.steady} ${story.readings} ${story.askStart}`,
    stages: rateThenStart(model),
    expected: expectNumber(start),
    mistakes: [
      {id: 'rate-start-swap', answer: numeral(Math.abs(rate))},
      {id: 'point-as-intercept', answer: numeral(y)},
      {id: 'slope-sign', answer: numeral(y + rate * x)},
    ],
  };
};

const findTheInput: Draw = random => {
  const {
    story,
    start,
    rate,
    ends: [[x, y]],
  } = drawModel(random);
  return storyProblem({
    title: words.questionTitle,
    text: `${story.given} ${story.askWhen}`,
    modelWords: words.model,
    model: math`${rate}x + ${start} = ${y}`,
    answer: numeral(x),
    slips: [
      {
        id: 'slope-sign',
        model: math`${-rate}x + ${start} = ${y}`,
        answer: numeral(-x),
      },
      {
        id: 'rate-start-swap',
        model: math`${start}x + ${rate} = ${y}`,
        answer: numeral(new Fraction(y - rate, start)),
      },
    ],
  });
};

export const linearModels: SkillGenerator = {
  easy: fromWords,
  medium: oneOf(fromTwoReadings, fromTable, fromGraph),
  hard: oneOf(findTheStart, findTheStart, findTheInput),
};

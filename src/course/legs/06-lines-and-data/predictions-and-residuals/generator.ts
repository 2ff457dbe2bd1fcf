import type {Point} from '../../../../drawing/figure';
import {slopeOf, type Pair} from '../../../../drawing/geometry';
import {roundTo} from '../../../../drawing/numbers';
import {
  calculationStage,
  changeFrom,
  expectNumber,
  fill,
  graphOf,
  math,
  numeral,
  oneOf,
  pairOf,
  slopeIntercept,
} from '../../../kit';
import type {Draw, Random, Sketch, SkillGenerator} from '../../../kit';
import type {Stage} from '../../../problem';
import {
  drawMisses,
  drawSetting,
  scatterAbout,
  SQUARES,
  trendAt,
} from '../scatter';
import words from './words.json';

type Fit = ReturnType<typeof drawFit>;

/** A line of fit with its data, and one dot of it to ask about. */
function drawFit(random: Random) {
  const {story, grid, trend, place} = drawSetting(random);
  const through: Pair = [
    place([0, trend.start]),
    place([SQUARES, trendAt(trend, SQUARES)]),
  ];
  const [[, intercept]] = through;
  const slope = roundTo(slopeOf(through));
  const scatter = scatterAbout(trend, drawMisses(random))
    .map(place)
    .map(([x, y]): Point => [x, Math.round(y)]);
  const dot = random.pick(scatter.slice(1, -1));
  const [x, actual] = dot;
  const predicted = roundTo(slope * x + intercept);
  const equation = slopeIntercept(slope, intercept);
  return {
    story,
    grid,
    through,
    slope,
    intercept,
    equation,
    scatter,
    dot,
    x,
    actual,
    predicted,
  };
}

function inWords(
  {story, equation, dot, x}: Fit,
  {title, question}: typeof words.prediction,
) {
  const model = fill(words.model, fill(story, {x: '`x`'}));
  const asked = fill(question, {...fill(story, {x}), point: pairOf(dot)});
  return {title, text: `${model} ${asked}`, math: equation};
}

function predicting({slope, intercept, x}: Fit): Stage {
  return {
    ...calculationStage(
      fill(words.predict, {x}),
      math`${slope}x + ${intercept}`,
    ),
    givens: [`x = ${x}`],
  };
}

const prediction: Draw = random => {
  const fit = drawFit(random);
  const {slope, intercept, x, predicted} = fit;
  return {
    ...inWords(fit, words.prediction),
    stages: [predicting(fit)],
    expected: expectNumber(predicted),
    mistakes: [{id: 'rate-start-swap', answer: numeral(intercept * x + slope)}],
  };
};

const predictedChange: Draw = random => {
  const fit = drawFit(random);
  const {slope, intercept, x, predicted} = fit;
  if (x === 1) return undefined;
  return {
    ...inWords(fit, words.change),
    stages: [calculationStage(fill(words.scale, {x}), `${slope}(${x})`)],
    expected: expectNumber(slope * x),
    mistakes: [predicted, intercept * x].map(slip => ({
      id: 'rate-start-swap',
      answer: numeral(slip),
    })),
  };
};

function residualOf(
  fit: Fit,
  shown: Pick<Sketch, 'title' | 'text' | 'math' | 'figure'>,
): Sketch | undefined {
  const {actual, predicted} = fit;
  const answer = roundTo(actual - predicted);
  // A dot nearer than this would seem to sit on the line.
  if (Math.abs(answer) < fit.grid.y.step / 2 || answer === predicted)
    return undefined;
  return {
    ...shown,
    stages: [predicting(fit)],
    ...fill(words.afterPredicting, {
      answer,
      difference: changeFrom(predicted, actual),
    }),
    expected: expectNumber(answer),
    mistakes: [
      {id: 'residual-reversed', answer: numeral(-answer)},
      {id: 'wrong-quantity', answer: numeral(predicted)},
    ],
  };
}

const residualInWords: Draw = random => {
  const fit = drawFit(random);
  return residualOf(fit, inWords(fit, words.residual));
};

const residualOnGraph: Draw = random => {
  const fit = drawFit(random);
  const {story, grid, through, equation, scatter, dot} = fit;
  return residualOf(fit, {
    title: words.residual.title,
    text: fill(words.residualOnGraph, {intro: story.intro, equation}),
    figure: graphOf(
      [
        {kind: 'line', through},
        {kind: 'dots', points: scatter.filter(other => other !== dot)},
        {kind: 'dots', points: [dot], showsPairs: true},
      ],
      grid,
    ),
  });
};

export const predictionsAndResiduals: SkillGenerator = {
  easy: prediction,
  medium: predictedChange,
  hard: oneOf(residualInWords, residualOnGraph),
};

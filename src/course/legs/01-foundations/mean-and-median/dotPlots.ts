import {isInteger} from '../../../../algebra/value/rational';
import type {Figure} from '../../../../drawing/figure';
import {ascending} from '../../../../utils/lists';
import {calculationStage, expectNumber, fill, numeral} from '../../../kit';
import type {Draw, Random} from '../../../kit';
import {meanOf, medianOf, middleOf} from './centers';
import words from './words.json';

/** A cluster of dots, and one that strays to the right. */
function drawDots(random: Random, center: keyof typeof words.centers) {
  const {least, unit, text} = random.pick(words.dotPlots);
  const length = random.pick([7, 9]);
  const spread = center === 'mean' ? 2 : 4;
  const cluster = Array.from({length}, () => least + random.integer(0, spread));
  const values = ascending([...cluster, least + random.integer(6, 8)]);
  const stacks = [...new Set(values)].map(value => ({
    value,
    height: values.filter(other => other === value).length,
  }));
  const heights = stacks.map(stack => stack.height);
  if (Math.max(...heights) > 4) return undefined;
  const axis = {min: least - 1, max: least + 9, step: 1, title: unit};
  const figure: Figure = {kind: 'dot-plot', axis, sets: [{values}]};
  const shown = {
    title: words.titles[center],
    text: fill(text, {center: words.centers[center]}),
    figure,
  };
  return {values, stacks, heights, shown};
}

export const medianOfDots: Draw = random => {
  const dots = drawDots(random, 'median');
  if (!dots) return undefined;
  const {values, heights, shown} = dots;
  const [lower, upper] = middleOf(values);
  if (lower === upper) return undefined;
  const opening = fill(words.medianOfDots, {count: values.length});
  return {
    ...shown,
    stages: [calculationStage(opening, `(${lower} + ${upper}) ÷ 2`)],
    expected: expectNumber(medianOf(values).valueOf()),
    mistakes: [
      {id: 'center-confused', answer: numeral(meanOf(values))},
      {id: 'frequency-as-value', answer: numeral(medianOf(heights))},
    ],
  };
};

export const meanOfDots: Draw = random => {
  const dots = drawDots(random, 'mean');
  if (!dots) return undefined;
  const {values, stacks, heights, shown} = dots;
  const mean = meanOf(values);
  if (!isInteger(mean.mul(10))) return undefined;
  const count = values.length;
  const totals = stacks.map(({value, height}) => value * height);
  const products = stacks
    .map(({value, height}) => `${height}(${value})`)
    .join(' + ');
  return {
    ...shown,
    stages: [
      calculationStage(
        fill(words.meanOfDots, {count, products}),
        `(${totals.join(' + ')}) ÷ ${count}`,
      ),
    ],
    expected: expectNumber(mean.valueOf()),
    mistakes: [
      {id: 'center-confused', answer: numeral(medianOf(values))},
      {id: 'frequency-as-value', answer: numeral(meanOf(heights))},
    ],
  };
};

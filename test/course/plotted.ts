import Fraction from 'fraction.js';
import {numbersIn} from './shown';

/** The pairs of a mapping, of a table of values, or of a graph's first dots or path. */
export function pointsShown(figure) {
  if (figure.kind === 'mapping') return figure.pairs;
  if (figure.kind === 'graph')
    return figure.plots.find(plot => plot.points).points;
  const [inputs, outputs] = figure.rows.map(row =>
    row.slice(1).flatMap(numbersIn),
  );
  return inputs.map((x, index) => [x, outputs[index]]);
}

/** The height at `x` of the path that joins some points from left to right. */
export function heightOn(points, x) {
  const end = points.findIndex(([across], index) => index > 0 && across >= x);
  const [[x1, y1], [x2, y2]] = points.slice(end - 1);
  return y1 + ((y2 - y1) * (x - x1)) / (x2 - x1);
}

export const answerValue = ({answer}) => new Fraction(answer).valueOf();

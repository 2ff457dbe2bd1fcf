import {t, type Sentence} from '../i18n';
import {plotOfPart} from './answer';
import {describeInterval, describePlot, withName} from './describePlot';
import {isBlankPart, pointBesideVertex} from './drawings';
import type {Axis, Figure, FiveNumbers, Grid} from './figure';
import {gridOf} from './grid';
import {numberAsMath, numbersAsMath, pointsAsMath} from './numbers';
import {bestGridLine} from './plots';
import type {Drawing, DrawingKey, DrawnPart, Target} from './types';

function describeAxis({min, max, step, title}: Axis): Sentence {
  const range = t('figures.axis', {
    min: numberAsMath(min),
    max: numberAsMath(max),
    step: numberAsMath(step),
  });
  return title ? t('figures.titledAxis', {title, range}) : range;
}

const describeMarks = (values: number[]) =>
  t('figures.plot.dots', {points: numbersAsMath(values), count: values.length});

function describeBox([least, lower, median, upper, greatest]: FiveNumbers) {
  return t('figures.box', {
    least: numberAsMath(least),
    lower: numberAsMath(lower),
    median: numberAsMath(median),
    upper: numberAsMath(upper),
    greatest: numberAsMath(greatest),
  });
}

function describeBar({min, step}: Axis, height: number, index: number) {
  return t('figures.bar', {
    from: numberAsMath(min + index * step),
    to: numberAsMath(min + (index + 1) * step),
    height: numberAsMath(height),
  });
}

/** A table headed on the left is read by columns, which keeps each pair together. */
function describeTable({rows, headings}: Extract<Figure, {kind: 'table'}>) {
  const isSideways = headings === 'left';
  const columns = (rows[0] ?? []).map((_, index) =>
    rows.map(row => row[index]),
  );
  return (isSideways ? columns : rows).map((line, index) => {
    const cells = line.map(cell => cell || t('figures.emptyCell'));
    return t(isSideways ? 'figures.column' : 'figures.row', {
      number: index + 1,
      cells: cells.join(', '),
    });
  });
}

function introduce(figure: Figure): Sentence {
  const key = `figures.kind.${figure.kind}` as const;
  switch (figure.kind) {
    case 'graph': {
      const {x, y} = figure.grid;
      return t(key, {x: describeAxis(x), y: describeAxis(y)});
    }
    case 'table':
    case 'mapping':
      return t(key);
    case 'right-triangle':
      return t(key, figure.labels);
    case 'histogram':
      return t(key, {
        axis: describeAxis(figure.axis),
        title: figure.countTitle,
      });
    default:
      return t(key, {axis: describeAxis(figure.axis)});
  }
}

function listData(figure: Figure): Sentence[] {
  switch (figure.kind) {
    case 'graph':
      return figure.plots.map(plot => describePlot(figure.grid, plot));
    case 'number-line': {
      const {marks = [], intervals = []} = figure;
      const stretches = intervals.map(describeInterval);
      return marks.length > 0
        ? [describeMarks(marks), ...stretches]
        : stretches;
    }
    case 'table':
      return describeTable(figure);
    case 'mapping':
      return figure.pairs.map(([x, y]) =>
        t('figures.arrow', {from: numberAsMath(x), to: numberAsMath(y)}),
      );
    case 'dot-plot':
      return figure.sets.map(set =>
        withName(set.name, describeMarks(set.values)),
      );
    case 'box-plot':
      return figure.sets.map(set => withName(set.name, describeBox(set.five)));
    case 'histogram':
      return figure.counts.map((count, index) =>
        describeBar(figure.axis, count, index),
      );
    case 'right-triangle':
      return [];
  }
}

/** A figure in words, with all of the data that its picture shows. */
export const describeFigure = (figure: Figure): Sentence =>
  [introduce(figure), ...listData(figure)].join(' ');

function describeTarget(grid: Grid, target: Target): Sentence {
  switch (target.kind) {
    case 'marks':
      return describeMarks(target.values);
    case 'intervals':
      return target.intervals.map(describeInterval).join(' ');
    case 'points':
      return describePlot(grid, {kind: 'dots', points: target.points});
    case 'fit': {
      const points = pointsAsMath(bestGridLine(grid, target.scatter));
      return t('figures.plot.fit', {points});
    }
    case 'parabola':
      return describePlot(grid, target, [pointBesideVertex(grid, target)]);
    default:
      return describePlot(grid, target, target.through);
  }
}

/** The right answer in words. */
export const describeTargets = ({board, targets}: DrawingKey): Sentence =>
  targets.map(target => describeTarget(gridOf(board), target)).join(' ');

function describePart(grid: Grid, target: Target, part: DrawnPart): Sentence {
  if (part.kind !== 'curve') {
    return describeTarget(grid, part);
  }
  const plot = plotOfPart(target, part);
  return plot && part.handles
    ? describePlot(grid, plot, part.handles)
    : t('figures.plot.stroke');
}

/** The climber's answer in words; empty while nothing is drawn. */
export function describeDrawing(key: DrawingKey, drawing: Drawing): Sentence {
  const grid = gridOf(key.board);
  return key.targets
    .flatMap((target, index) => {
      const part = drawing[index];
      return part && !isBlankPart(part)
        ? [describePart(grid, target, part)]
        : [];
    })
    .join(' ');
}

/** A board in words: what is given, what is drawn and, once shown, what is right. */
export function describeBoard(
  key: DrawingKey,
  drawing: Drawing,
  showsAnswer: boolean,
): Sentence {
  const drawn = describeDrawing(key, drawing);
  return [
    describeFigure(key.board),
    drawn && t('drawing.spoken.yours', {text: drawn}),
    showsAnswer && t('drawing.spoken.correct', {text: describeTargets(key)}),
  ]
    .filter(Boolean)
    .join(' ');
}

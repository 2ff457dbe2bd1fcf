import {t, type Sentence} from '../i18n';
import type {Endpoint, Grid, HalfPlane, Interval, Plot, Point} from './figure';
import {heightAt, isVertical} from './geometry';
import {numberAsMath, pointAsMath, pointsAsMath} from './numbers';
import {crossingsOf, gridPointsOn} from './plots';

/** What a reader could take from the picture: points, never the equation. */
function readablePoints(grid: Grid, plot: Plot): readonly Point[] {
  if ('points' in plot) {
    return plot.points;
  }
  const exact = gridPointsOn(grid, plot);
  const needed = 'through' in plot ? 2 : 3;
  return exact.length >= needed ? exact : crossingsOf(grid, plot);
}

function shadedSide({through, inside: [x, y]}: HalfPlane) {
  if (isVertical(through)) {
    return x < through[0][0] ? 'left' : 'right';
  }
  return y > heightAt(through, x) ? 'above' : 'below';
}

function kindOfDots({isOpen, showsPairs}: Extract<Plot, {kind: 'dots'}>) {
  if (isOpen) {
    return 'openDots';
  }
  return showsPairs ? 'labeledDots' : 'dots';
}

function describeShape(plot: Plot, points: Sentence): Sentence {
  switch (plot.kind) {
    case 'dots':
      return t(`figures.plot.${kindOfDots(plot)}`, {
        points,
        count: plot.points.length,
      });
    case 'half-plane':
      return t(`figures.plot.${plot.isDashed ? 'dashedEdge' : 'solidEdge'}`, {
        points,
        side: t(`figures.side.${shadedSide(plot)}`),
      });
    case 'parabola':
      return t(`figures.plot.${plot.leading > 0 ? 'opensUp' : 'opensDown'}`, {
        points,
        vertex: pointAsMath(plot.vertex),
      });
    default:
      return t(`figures.plot.${plot.kind}`, {points});
  }
}

export const withName = (name: string | undefined, text: Sentence) =>
  name ? t('figures.named', {name, text}) : text;

export const describePlot = (
  grid: Grid,
  plot: Plot,
  points = readablePoints(grid, plot),
): Sentence => withName(plot.name, describeShape(plot, pointsAsMath(points)));

const describeEndpoint = ({at, isClosed}: Endpoint) =>
  t(`figures.interval.${isClosed ? 'closed' : 'open'}`, {at: numberAsMath(at)});

function shapeOf({from, to}: Interval) {
  if (from && to) {
    return from.at === to.at ? 'lone' : 'segment';
  }
  if (from) {
    return 'rightRay';
  }
  return to ? 'leftRay' : 'everything';
}

export function describeInterval(interval: Interval): Sentence {
  const {from, to} = interval;
  return t(`figures.interval.${shapeOf(interval)}`, {
    from: from ? describeEndpoint(from) : '',
    to: to ? describeEndpoint(to) : '',
  });
}

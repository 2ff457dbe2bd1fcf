import {say, type Sentence} from '../i18n';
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
      return say({
        key: `figures.plot.${kindOfDots(plot)}`,
        values: {points, count: plot.points.length},
      });
    case 'half-plane':
      return say({
        key: `figures.plot.${plot.isDashed ? 'dashedEdge' : 'solidEdge'}`,
        values: {points, side: say({key: `figures.side.${shadedSide(plot)}`})},
      });
    case 'parabola':
      return say({
        key: `figures.plot.${plot.leading > 0 ? 'opensUp' : 'opensDown'}`,
        values: {points, vertex: pointAsMath(plot.vertex)},
      });
    default:
      return say({key: `figures.plot.${plot.kind}`, values: {points}});
  }
}

export const withName = (name: string | undefined, text: Sentence) =>
  name ? say({key: 'figures.named', values: {name, text}}) : text;

export const describePlot = (
  grid: Grid,
  plot: Plot,
  points = readablePoints(grid, plot),
): Sentence => withName(plot.name, describeShape(plot, pointsAsMath(points)));

const describeEndpoint = ({at, isClosed}: Endpoint) =>
  say({
    key: `figures.interval.${isClosed ? 'closed' : 'open'}`,
    values: {at: numberAsMath(at)},
  });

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
  return say({
    key: `figures.interval.${shapeOf(interval)}`,
    values: {
      from: from ? describeEndpoint(from) : '',
      to: to ? describeEndpoint(to) : '',
    },
  });
}

import {DRAWABLE, STROKE} from '../config/drawing';
import {dotsOf, endpointsOf} from './drawings';
import type {Figure, Grid, Parabola, Plot} from './figure';
import {
  heightAt,
  isAtMost,
  isSamePoint,
  isVertical,
  slopeOf,
  type Pair,
} from './geometry';
import {
  gridOf,
  isGridPoint,
  isOnAxis,
  isOnGrid,
  spanOf,
  stopsOf,
  ticksOf,
} from './grid';
import {isInPlace} from './match';
import {bestGridLine, crossingsOf, gridPointsOn} from './plots';
import {fitLine, residualOf} from './regression';
import type {DrawingKey, Target} from './types';

function plotFits(grid: Grid, plot: Plot): boolean {
  switch (plot.kind) {
    case 'dots':
    case 'path':
      return plot.points.every(point => isOnGrid(grid, point));
    case 'line':
    case 'half-plane':
      return plot.through.every(point => isOnGrid(grid, point));
    case 'parabola':
      return isOnGrid(grid, plot.vertex) && crossingsOf(grid, plot).length > 1;
    case 'exponential':
      return crossingsOf(grid, plot).length > 1;
  }
}

function figureFits(figure: Figure): boolean {
  const areOnAxis = (values: number[]) =>
    'axis' in figure && values.every(value => isOnAxis(figure.axis, value));

  switch (figure.kind) {
    case 'graph':
      return figure.plots.every(plot => plotFits(figure.grid, plot));
    case 'number-line': {
      const {marks = [], intervals = []} = figure;
      const ends = intervals.flatMap(endpointsOf).map(end => end.at);
      return areOnAxis([...marks, ...ends]);
    }
    case 'dot-plot':
      return areOnAxis(figure.sets.flatMap(set => set.values));
    case 'box-plot':
      return areOnAxis(figure.sets.flatMap(set => set.five));
    case 'histogram':
      return figure.counts.length === ticksOf(figure.axis).length - 1;
    default:
      return true;
  }
}

function isDrawableLine(grid: Grid, through: Pair): boolean {
  const points = gridPointsOn(grid, {kind: 'line', through});
  if (isSamePoint(...through) || points.length < 2) {
    return false;
  }
  const steepness = Math.abs((slopeOf(through) * grid.x.step) / grid.y.step);
  const isInReach =
    isVertical(through) ||
    (isAtMost(steepness, DRAWABLE.steepestSlope) &&
      isOnGrid(grid, [0, heightAt(through, 0)]));
  return isInReach && isAtMost(STROKE.shortestSpan, spanOf(grid, points));
}

function isDrawableParabola(grid: Grid, parabola: Parabola): boolean {
  const points = gridPointsOn(grid, parabola);
  const [vertexX] = parabola.vertex;
  return (
    isGridPoint(grid, parabola.vertex) &&
    points.some(([x]) => x < vertexX) &&
    points.some(([x]) => x > vertexX) &&
    isAtMost(STROKE.shortestSpan, spanOf(grid, points))
  );
}

function isDrawable(board: DrawingKey['board'], target: Target): boolean {
  const grid = gridOf(board);
  const stops = stopsOf(board);
  switch (target.kind) {
    case 'marks':
    case 'points':
      return dotsOf(target).every(point => isGridPoint(stops, point));
    case 'intervals':
      // The last tick on each side is where a segment turns into a ray.
      return target.intervals
        .flatMap(endpointsOf)
        .every(
          ({at}) =>
            isGridPoint(stops, [at, 0]) && grid.x.min < at && at < grid.x.max,
        );
    case 'line':
    case 'half-plane':
      return isDrawableLine(grid, target.through);
    case 'parabola':
      return isDrawableParabola(grid, target);
    case 'fit': {
      const {scatter} = target;
      const spread = residualOf(fitLine(scatter), scatter) / grid.y.step;
      return (
        scatter.every(point => isOnGrid(grid, point)) &&
        isAtMost(spread, DRAWABLE.widestScatter) &&
        isInPlace(grid, target, bestGridLine(grid, scatter))
      );
    }
  }
}

/** Whether a figure shows all its data, or a key's answer can be drawn. */
export function fitsItsAxes(subject: Figure | DrawingKey): boolean {
  if (!('targets' in subject)) {
    return figureFits(subject);
  }
  const {board, targets} = subject;
  return (
    figureFits(board) && targets.every(target => isDrawable(board, target))
  );
}

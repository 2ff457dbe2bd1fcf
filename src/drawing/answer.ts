import {emptyPart, pointBesideVertex} from './drawings';
import type {Grid, Plot, Point} from './figure';
import {fitLine, parabolaThrough} from './regression';
import type {Drawing, DrawingKey, DrawnPart, Target} from './types';

/** The curve that shows a target on a grid, if it has one. */
export function curveOfTarget(target: Target): Plot | undefined {
  switch (target.kind) {
    case 'marks':
    case 'intervals':
      return undefined;
    case 'points':
      return target.curve;
    case 'fit':
      return {kind: 'line', through: fitLine(target.scatter)};
    default:
      return target;
  }
}

/** The points worth naming when a target is shown on a grid. */
export function landmarksOf(grid: Grid, target: Target): readonly Point[] {
  switch (target.kind) {
    case 'points':
      return target.points;
    case 'line':
    case 'half-plane':
      return target.through;
    case 'parabola':
      return [target.vertex, pointBesideVertex(grid, target)];
    default:
      return [];
  }
}

/** What the climber has drawn on a grid, as a plot. */
export function plotOfPart(target: Target, part: DrawnPart): Plot | undefined {
  if (part.kind === 'points') {
    return {kind: 'dots', points: part.points};
  }
  if (part.kind !== 'curve') {
    return undefined;
  }
  const {stroke, handles, inside, isDashed = false} = part;
  if (!handles) {
    return {kind: 'path', points: stroke};
  }
  if (target.kind === 'parabola') {
    return parabolaThrough(handles);
  }
  return inside
    ? {kind: 'half-plane', through: handles, isDashed, inside}
    : {kind: 'line', through: handles};
}

/** What targets, or the parts drawn for them, put on a number line. */
export function onNumberLine(items: (Target | DrawnPart)[]) {
  return {
    marks: items.flatMap(item => (item.kind === 'marks' ? item.values : [])),
    intervals: items.flatMap(item =>
      item.kind === 'intervals' ? item.intervals : [],
    ),
  };
}

/** One entry for each part of a drawing on a grid. */
export const plotsOfDrawing = ({targets}: DrawingKey, drawing: Drawing) =>
  targets.map((target, index) =>
    plotOfPart(target, drawing[index] ?? emptyPart(target)),
  );

import type {Grid, Interval, Parabola, Point} from './figure';
import {cheapest, isSame} from './geometry';
import {gridOf} from './grid';
import {bestGridLine, gridPointsOn} from './plots';
import {parabolaAt} from './regression';
import type {Drawing, DrawingKey, DrawnPart, Target} from './types';

export function emptyPart({kind}: Target | DrawnPart): DrawnPart {
  switch (kind) {
    case 'marks':
      return {kind, values: []};
    case 'intervals':
      return {kind, intervals: []};
    case 'points':
      return {kind, points: []};
    default:
      return {kind: 'curve', stroke: []};
  }
}

export const emptyDrawing = (key: DrawingKey): Drawing =>
  key.targets.map(emptyPart);

export function isBlankPart(part: DrawnPart): boolean {
  switch (part.kind) {
    case 'intervals':
      return part.intervals.length === 0;
    case 'curve':
      return !part.handles && part.stroke.length === 0;
    default:
      return dotsOf(part).length === 0;
  }
}

export const isBlankDrawing = (drawing: Drawing) => drawing.every(isBlankPart);

/** Grid points and number-line marks alike, as points. */
export function dotsOf(item: Target | DrawnPart): Point[] {
  if (item.kind === 'marks') {
    return item.values.map(value => [value, 0]);
  }
  return item.kind === 'points' ? item.points : [];
}

export const endpointsOf = ({from, to}: Interval) =>
  [from, to].filter(end => end !== undefined);

/** An endpoint that has not been dragged into a ray or a segment yet. */
export const isLoneEndpoint = ({from, to}: Interval) =>
  from !== undefined && from.at === to?.at;

/** A grid point on the curve, near two squares right of the vertex. */
export function pointBesideVertex(grid: Grid, parabola: Parabola): Point {
  const [vertexX] = parabola.vertex;
  const wanted = vertexX + 2 * grid.x.step;
  const others = gridPointsOn(grid, parabola).filter(
    ([x]) => !isSame(x, vertexX),
  );
  const nearest = cheapest(others, ([x]) => Math.abs(x - wanted));
  return nearest ?? [wanted, parabolaAt(parabola, wanted)];
}

function idealPart(grid: Grid, target: Target): DrawnPart {
  const curve = {kind: 'curve' as const, stroke: []};
  switch (target.kind) {
    case 'marks':
    case 'intervals':
      return target;
    case 'points':
      return {kind: 'points', points: target.points};
    case 'line':
      return {...curve, handles: target.through};
    case 'fit':
      return {...curve, handles: bestGridLine(grid, target.scatter)};
    case 'half-plane': {
      const {through, isDashed, inside} = target;
      return {...curve, handles: through, isDashed, inside};
    }
    case 'parabola':
      return {
        ...curve,
        handles: [target.vertex, pointBesideVertex(grid, target)],
      };
  }
}

/** A perfect answer. */
export const idealDrawing = ({board, targets}: DrawingKey): Drawing =>
  targets.map(target => idealPart(gridOf(board), target));

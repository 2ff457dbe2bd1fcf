import {sum} from 'simple-statistics';
import {SCRATCHPAD} from '../config/drawing';
import type {Point} from './figure';
import {boundsOf, distance, fillIn, thinOut, type Pair} from './geometry';
import {roundTo} from './numbers';
import type {Stroke} from './types';

/** A finger's path, made small enough to save after every stroke. */
export function thinStroke(path: Point[]): Stroke {
  const points = thinOut(path, SCRATCHPAD.spacing);
  return {points: points.map(([x, y]) => [roundTo(x, 1), roundTo(y, 1)])};
}

/** A full pad takes no new stroke. The one that filled it is kept whole. */
export const isPadFull = (strokes: Stroke[]) =>
  strokes.length >= SCRATCHPAD.mostStrokes ||
  sum(strokes.map(stroke => stroke.points.length)) >= SCRATCHPAD.mostPoints;

const areBoxesNear = ([lowA, highA]: Pair, [lowB, highB]: Pair, gap: number) =>
  lowA[0] - gap <= highB[0] &&
  lowB[0] - gap <= highA[0] &&
  lowA[1] - gap <= highB[1] &&
  lowB[1] - gap <= highA[1];

function piecesLeft(stroke: Stroke, isErased: (point: Point) => boolean) {
  const points = fillIn(stroke.points, 2 * SCRATCHPAD.spacing);
  let piece: Point[] = [];
  const pieces = [piece];
  for (const point of points) {
    if (isErased(point)) {
      piece = [];
      pieces.push(piece);
    } else {
      piece.push(point);
    }
  }
  const isUntouched = pieces.length === 1;
  return isUntouched
    ? [stroke]
    : pieces.filter(left => left.length > 1).map(thinStroke);
}

/**
 * Strokes are saved and drawn by their place, and their order does not show. So
 * those left whole keep their places, and the others fill the gaps.
 */
function inOldPlaces(left: Stroke[], before: Stroke[]): Stroke[] {
  const isLeft = new Set(left);
  const staying = new Set(
    before.slice(0, left.length).filter(stroke => isLeft.has(stroke)),
  );
  const moving = left.filter(stroke => !staying.has(stroke));
  return left.flatMap((_, place) => {
    const old = before[place];
    return old && staying.has(old) ? [old] : moving.splice(0, 1);
  });
}

/** Rubs out the ink along a path. A stroke that it misses stays the same object. */
export function erase(
  strokes: Stroke[],
  path: Point[],
  radius: number,
): Stroke[] {
  const rubbed = fillIn(path, radius / 2);
  const area = boundsOf(path);
  const isErased = (point: Point) =>
    rubbed.some(center => distance(center, point) <= radius);
  const left = strokes.flatMap(stroke =>
    areBoxesNear(boundsOf(stroke.points), area, radius)
      ? piecesLeft(stroke, isErased)
      : [stroke],
  );
  return inOldPlaces(left, strokes);
}

/** How far the page must shrink for all of its ink to show in a smaller room. */
export function scaleToShow(strokes: Stroke[], width: number, height: number) {
  const corners = strokes.map(stroke => boundsOf(stroke.points)[1]);
  const [, [right, bottom]] = boundsOf([[width, height], ...corners]);
  return Math.min(width / right, height / bottom);
}

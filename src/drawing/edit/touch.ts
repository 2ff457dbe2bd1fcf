import {STROKE, TOUCH} from '../../config/drawing';
import type {Point} from '../figure';
import {endsOf} from '../geometry';
import {gridOf, spanOf, squaresBetween} from '../grid';
import type {DrawingKey, DrawnPart} from '../types';
import {focusOf, holdNearest, withPart} from './editor';
import {snapTouch} from './snap';
import type {Sketch} from './types';

function isTap({board}: DrawingKey, path: Point[]): boolean {
  const [start] = endsOf(path);
  return path.every(
    point => squaresBetween(gridOf(board), start, point) < TOUCH.tap,
  );
}

function grabbedGrip(key: DrawingKey, sketch: Sketch, path: Point[]) {
  const [start] = endsOf(path);
  const {grip} = holdNearest(key, sketch, start);
  const point = focusOf(key, sketch).grips[grip];
  const isInReach =
    point && squaresBetween(gridOf(key.board), point, start) <= TOUCH.grab;
  return isInReach ? grip : undefined;
}

const awaitsCurve = (part: DrawnPart) => part.kind === 'curve' && !part.handles;

/**
 * The part that a touch is meant for, so that nobody has to pick it first:
 * a new stroke goes to a line not yet drawn, and a tap to the crossing point.
 */
function partFor(key: DrawingKey, sketch: Sketch, path: Point[]): number {
  const {drawing, index} = sketch;
  const firstOrSame = (isWanted: (part: DrawnPart) => boolean) =>
    drawing.some(isWanted) ? drawing.findIndex(isWanted) : index;

  if (isTap(key, path)) {
    return firstOrSame(part => part.kind === 'points');
  }
  // While a line is still to come, it may well start at the last one's handle.
  const isAdjusting =
    grabbedGrip(key, sketch, path) !== undefined &&
    spanOf(gridOf(key.board), path) < STROKE.shortestSpan;
  return isAdjusting || awaitsCurve(focusOf(key, sketch).part)
    ? index
    : firstOrSame(awaitsCurve);
}

function aim(key: DrawingKey, before: Sketch, path: Point[]) {
  const sketch = {...before, index: partFor(key, before, path)};
  return {
    sketch,
    grip: grabbedGrip(key, sketch, path),
    ...focusOf(key, sketch),
  };
}

/** What a touch does, given its path from down to up in the board's units. */
export function applyTouch(
  key: DrawingKey,
  before: Sketch,
  path: Point[],
): Sketch {
  const {sketch, grip, part, easel, editor} = aim(key, before, path);
  const [start, end] = endsOf(path);
  // A new ray is held by its endpoint, ready to be opened.
  const held = part.kind === 'intervals' && grip === undefined ? start : end;
  const finish = (changed: DrawnPart) =>
    holdNearest(key, withPart(sketch, changed), held);

  if (isTap(key, path)) {
    return finish(editor.tap(easel, part, start, grip));
  }
  return finish(
    grip === undefined
      ? editor.sweep(easel, part, path)
      : editor.move(easel, part, grip, snapTouch(easel, end)),
  );
}

/**
 * What to show while a finger is still down: fresh ink for a part, or else the
 * drawing as it would be if the finger lifted now.
 */
export function previewTouch(
  key: DrawingKey,
  before: Sketch,
  path: Point[],
): {shown: Sketch; inkedPart?: number} {
  if (isTap(key, path)) {
    return {shown: before};
  }
  const {sketch, part, grip} = aim(key, before, path);
  return part.kind === 'curve' && grip === undefined
    ? {shown: before, inkedPart: sketch.index}
    : {shown: applyTouch(key, before, path)};
}

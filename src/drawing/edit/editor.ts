import {emptyDrawing, emptyPart, isBlankPart} from '../drawings';
import type {Point} from '../figure';
import {cheapest, plus, times} from '../geometry';
import {
  fromSquares,
  gridOf,
  nearestGridPoint,
  squaresBetween,
  stopsOf,
} from '../grid';
import type {DrawingKey, DrawnPart} from '../types';
import {curveEditor} from './curve';
import {dotsEditor} from './dots';
import {intervalsEditor} from './intervals';
import type {Editor, Sketch} from './types';

const EDITORS: Record<DrawnPart['kind'], Editor<DrawnPart>> = {
  marks: dotsEditor,
  points: dotsEditor,
  intervals: intervalsEditor,
  curve: curveEditor,
};

/** The part being worked on, with all that it takes to change it. */
export function focusOf(key: DrawingKey, {drawing, index}: Sketch) {
  const target = key.targets[index];
  if (!target) {
    throw new RangeError(`The drawing has no target ${index}.`);
  }
  const part = drawing[index] ?? emptyPart(target);
  const easel = {key, target};
  const editor = EDITORS[part.kind];
  return {target, part, easel, editor, grips: editor.grips(easel, part)};
}

export function withPart(sketch: Sketch, part: DrawnPart): Sketch {
  const drawing = sketch.drawing.map((old, index) =>
    index === sketch.index ? part : old,
  );
  return {...sketch, drawing};
}

/** Takes hold of the grip nearest a point. In a tie, the held one stays. */
export function holdNearest(
  key: DrawingKey,
  sketch: Sketch,
  point: Point,
): Sketch {
  const gaps = focusOf(key, sketch).grips.map(grip =>
    squaresBetween(gridOf(key.board), grip, point),
  );
  const grip = cheapest(
    [sketch.grip, ...gaps.keys()],
    index => gaps[index] ?? Infinity,
  );
  return {...sketch, grip: grip ?? 0};
}

/** Moves the held grip one stop, or two to get over a place it may not go. */
export function nudge(
  key: DrawingKey,
  sketch: Sketch,
  direction: Point,
): Sketch {
  const {part, easel, editor, grips} = focusOf(key, sketch);
  const held = grips[sketch.grip];
  if (!held) {
    return sketch;
  }
  const stops = stopsOf(key.board);
  for (const length of [1, 2]) {
    const shift = fromSquares(stops, times(direction, length));
    const to = nearestGridPoint(stops, plus(held, shift));
    const moved = editor.move(easel, part, sketch.grip, to);
    if (moved !== part) {
      return holdNearest(key, withPart(sketch, moved), to);
    }
  }
  return sketch;
}

/** Adds a point, a segment or a curve and holds it, if there is room for one. */
export function addPiece(key: DrawingKey, sketch: Sketch): Sketch | undefined {
  const {part, easel, editor, grips} = focusOf(key, sketch);
  const grown = editor.add(easel, part);
  return grown && {...withPart(sketch, grown), grip: grips.length};
}

/** Clears the part being worked on or, if that is blank already, every part. */
export function clearSketch(key: DrawingKey, sketch: Sketch): Sketch {
  const {part} = focusOf(key, sketch);
  return isBlankPart(part)
    ? {drawing: emptyDrawing(key), index: 0, grip: 0}
    : {...withPart(sketch, emptyPart(part)), grip: 0};
}

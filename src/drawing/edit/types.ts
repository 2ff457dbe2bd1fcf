import type {Point} from '../figure';
import type {Drawing, DrawingKey, DrawnPart, Target} from '../types';

/** The target that a part is being drawn for. */
export interface Easel {
  key: DrawingKey;
  target: Target;
}

/** How one kind of part changes. Points are in the board's own units. */
export interface Editor<Part extends DrawnPart> {
  /** The points by which the part can be moved. */
  grips(easel: Easel, part: Part): readonly Point[];
  /** Gives the same part back where the grip may not go. */
  move(easel: Easel, part: Part, grip: number, to: Point): Part;
  tap(easel: Easel, part: Part, at: Point, grip?: number): Part;
  /** A drag that did not start on a grip. */
  sweep(easel: Easel, part: Part, path: Point[]): Part;
  /** A new piece for the arrow buttons to move, while there is room for one. */
  add(easel: Easel, part: Part): Part | undefined;
}

/** A drawing in progress. */
export interface Sketch {
  drawing: Drawing;
  /** The part being worked on. */
  index: number;
  /** The grip of that part which the arrow buttons move. */
  grip: number;
}

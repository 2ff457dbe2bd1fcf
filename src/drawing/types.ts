import type {Sentence} from '../i18n';
import type {
  GraphFigure,
  HalfPlane,
  Interval,
  NumberLineFigure,
  Parabola,
  Plot,
  Point,
  StraightLine,
} from './figure';

/** One thing to draw, in the board's own units. */
export type Target =
  | {kind: 'marks'; values: number[]}
  | {kind: 'intervals'; intervals: Interval[]}
  /** `curve` is what the app draws through the right points after Check. */
  | {kind: 'points'; points: Point[]; curve?: Plot}
  | StraightLine
  | {kind: 'fit'; scatter: Point[]}
  | HalfPlane
  | Parabola;

/** What a drawn answer is held against. */
export interface DrawingKey {
  /** What the climber draws on, with anything that is given. */
  board: GraphFigure | NumberLineFigure;
  targets: Target[];
  /** Where there are several targets, a short name for each. */
  names?: Sentence[];
}

/** What the climber has drawn for one target. */
export type DrawnPart =
  | {kind: 'marks'; values: number[]}
  | {kind: 'intervals'; intervals: Interval[]}
  | {kind: 'points'; points: Point[]}
  /** A line, a line of fit, the edge of a half-plane, or a parabola. */
  | {
      kind: 'curve';
      /** The finger's path. Empty once the handles alone define the curve. */
      stroke: Point[];
      /** Two points of a line, or a parabola's vertex and one more point. */
      handles?: readonly [Point, Point];
      isDashed?: boolean;
      inside?: Point;
    };

export type DrawnIntervals = Extract<DrawnPart, {kind: 'intervals'}>;

export type DrawnCurve = Extract<DrawnPart, {kind: 'curve'}>;

/** One part for each target, in the same order. */
export type Drawing = DrawnPart[];

/** Only `correct` and `wrong` are graded; the others cost nothing. */
export type DrawingVerdict =
  | 'correct'
  | 'wrong'
  | 'unfinished'
  | 'too-short'
  | 'not-straight'
  | 'not-a-parabola';

/** A scratchpad stroke. */
export interface Stroke {
  points: Point[];
}

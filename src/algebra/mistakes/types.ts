import type {MoveId} from '../moves/ids';
import type {Spot} from '../moves/solving/shape/spot';
import type {Goal, Step} from '../moves/types';
import type {Expr, Line, Path} from '../syntax/tree';

/** A part of a line at which a slip could be made. */
export interface Site {
  node: Expr;
  parent: Line | undefined;
  line: Line;
  path: Path;
}

/** The right ways through a problem, laid out for the faulty rules to spoil. */
export interface Replay {
  start: Line;
  goal: Goal;
  answer: Line;
  steps: Step[];
  sites: Site[];
  /** Every equation and inequality on the way. */
  spots: Spot[];
  /** Whether the climber may have used the method that this move marks. */
  mayUse(method: MoveId): boolean;
  /** What the climber wrote. */
  typed: Line;
}

/** The lines that one slip can lead to. The work after each is taken as right. */
export type FaultyRule = (replay: Replay) => Iterable<Line>;

/** Whether a faulty line, worked to its end, gives what the climber wrote. */
export type Matcher = (faulty: Line) => boolean;

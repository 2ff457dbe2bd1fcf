import type {Message} from '../../i18n';
import type {Form} from '../check/types';
import type {Line, Notation, Path, Relation} from '../syntax/tree';
import type {MoveId} from './ids';

export type Task = 'evaluate' | 'simplify' | 'expand' | 'factor' | 'solve';

/** Where a line is heading, and by which method. */
export interface Goal {
  task: Task;
  form: Form;
  unknown?: string;
  /** What may be substituted: `x = -3`, or a rule such as `f{x} = 3x - 1`. */
  givens: readonly Relation[];
  /** The method being taught. Other moves serve only where these cannot. */
  moves: readonly MoveId[];
}

/** One decision about a line. */
export interface Move {
  id: MoveId;
  /** The part of the line that the move acts on. */
  target: Path;
  operand?: Line;
  /** A rule's own variant, such as `keep` or `flip`. */
  option?: string;
}

export interface Rewrite {
  kind: 'rewrite';
  /** The move written out but not worked out: `2x/2 = 8/2`. */
  work?: Line;
  result: Line;
  /** An aside, such as `a = 1, b = 5, c = 4`. */
  note?: Line;
}

export interface Refusal {
  kind: 'refusal';
  reason: Message;
}

export interface Step extends Rewrite {
  before: Line;
  move: Move;
}

/** The math on a move's chip. A sign means that it is done to both sides. */
export interface Operation {
  sign?: '+' | '-' | '×' | '÷';
  math: Notation;
}

/** What the climber has to supply before a move can be made. */
export type Question<Words = Message> =
  | {kind: 'operand'; ask: Words}
  | {kind: 'option'; ask: Words; options: {option: string; label: Words}[]};

/** Everything that is said about a move. None of it states the result. */
export interface MoveWords {
  /** The whole phrase: "Subtract 3 from both sides". */
  label: Message;
  /** The label before the question is answered, where `label` would tell. */
  openLabel?: Message;
  /** A word or two for the chip: "Subtract". */
  verb: Message;
  /** Which of the line's relations the chip acts on, where it has several. */
  part?: Message;
  operation?: Operation;
  question?: Question;
  /** Radio's first level: what we are after. */
  aim: Message;
  /** Radio's second level: the move to try. */
  advice: Message;
  /** The reason that the move is allowed and helps. */
  why: Message;
}

/** One kind of move. Chips, Radio, Why? and the solver all read these. */
export interface Rule {
  /** Tells apart the moves of two families that share an id. */
  owns?(move: Move): boolean;
  /** The moves worth offering on a line, tempting wrong turns included. */
  candidates(line: Line, goal: Goal): Move[];
  apply(line: Line, move: Move, goal: Goal): Rewrite | Refusal;
  describe(line: Line, move: Move, goal: Goal): MoveWords;
}

export type Rules = Partial<Record<MoveId, Rule>>;

/** Knows the way through one kind of task. */
export interface Planner {
  /**
   * The moves that bring a line nearer to its goal, the usual one first, and
   * none once it is there. They are read only as far as they are needed.
   */
  plan(line: Line, goal: Goal): Iterable<Move>;
  /** What a line with no move left comes to, unless it is a dead end. */
  answer(line: Line, goal: Goal): Line | undefined;
}

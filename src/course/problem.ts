import type {AnswerKey, Form} from '../algebra/check/types';
import type {MistakeId} from '../algebra/mistakes/ids';
import type {MoveId} from '../algebra/moves/ids';
import type {Task} from '../algebra/moves/types';
import type {Notation} from '../algebra/syntax/tree';
import type {Figure} from '../drawing/figure';
import type {Drawing, DrawingKey, Target} from '../drawing/types';
import type {Sentence} from '../i18n';
import type {ExtraKey} from '../typeset/entry/types';

export const TIERS = ['easy', 'medium', 'hard'] as const;

export type Tier = (typeof TIERS)[number];

/** All that it takes to build the same problem on any device. */
export interface Origin {
  skillId: string;
  tier: Tier;
  seed: number;
}

export interface ChoiceOption {
  text?: Sentence;
  figure?: Figure;
  /** The slip that leads to this option. */
  mistake?: MistakeId;
}

export type Expected =
  | ({kind: 'typed'} & AnswerKey)
  | {kind: 'choice'; options: ChoiceOption[]; rightIndex: number}
  | ({kind: 'drawn'} & DrawingKey);

export type Response =
  | {kind: 'typed'; text: Notation}
  | {kind: 'choice'; index: number}
  | {kind: 'drawn'; drawing: Drawing};

/** A slip in reading a story or a figure, and what it leads to. */
export type LikelyMistake = {id: MistakeId} & (
  {answer: Notation} | {targets: Target[]}
);

/**
 * The move that brings up a stage's first line. It takes knowing the story,
 * so the generator supplies it: a formula, a conversion, a model.
 */
export type Opening = {
  label: Sentence;
  /** Radio's first and second levels. The third shows the line. */
  aim: Sentence;
  advice: Sentence;
  why: Sentence;
} & (
  | {
      kind: 'pick';
      /** An aside, such as the formula in letters. */
      note?: Notation;
      wrongTurns: {label: Sentence; reason: Sentence}[];
    }
  | {
      kind: 'write';
      ask: Sentence;
      /** The model with blanks, for Radio's third level. */
      outline: Notation;
      mistakes?: {id: MistakeId; answer: Notation}[];
    }
);

/** A stretch of algebra that the solver can finish by itself. */
export interface Stage {
  /** Absent only where the first stage starts from the problem's own math. */
  opening?: Opening;
  start: Notation;
  task: Task;
  form: Form;
  unknown?: string;
  givens?: Notation[];
}

export interface Hint {
  text: Sentence;
  line?: Notation;
}

export type HintLevels = readonly [Hint, Hint, Hint];

export interface WorkedStep {
  label: Sentence;
  line?: Notation;
  note?: Notation;
}

/** Plain data, stored whole, so that an update cannot change an open problem. */
export interface Problem {
  /** Absent for homework, which the climber typed. */
  origin?: Origin;
  /** A short instruction: "Solve for `x`". */
  title: Sentence;
  /** The story or the question, and what is given. */
  text?: Sentence;
  /** The math in question, shown large. */
  math?: Notation;
  figure?: Figure;
  expected: Expected;
  /** Stands before the equals sign in the answer field: `x` shows "x =". */
  lead?: Notation;
  /** The keypad's letters and amber row. Neither depends on the answer. */
  letters: string[];
  extraKeys: ExtraKey[];
  /** Worked in order. The answer may be given at any time. */
  stages: Stage[];
  /** Empty where there is nothing to choose: then there is no row of moves. */
  moves: MoveId[];
  /** For a problem without moves, or for what is left after the last stage. */
  hints?: HintLevels;
  /** The end of the worked solution, after whatever the solver supplies. */
  ending: WorkedStep[];
  mistakes: LikelyMistake[];
}

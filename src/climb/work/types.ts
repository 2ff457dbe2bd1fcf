import type {MistakeId} from '../../algebra/mistakes/ids';
import type {Move, Operation, Question} from '../../algebra/moves/types';
import type {Notation} from '../../algebra/syntax/tree';
import type {Problem, Response} from '../../course/problem';
import type {Sentence} from '../../i18n';

/** Where a problem is being worked, which decides what help there is. */
export type Mode = 'practice' | 'window' | 'test' | 'homework';

/** A line that the climber has added under the problem. */
export interface WorkStep {
  /** The index of the problem's stage that the line belongs to. */
  stage: number;
  label: Sentence;
  why: Sentence;
  operation?: Operation;
  note?: Notation;
  /** The line that the work goes on from. */
  line: Notation;
  /** Shown in its place while the problem is open, where `line` would tell. */
  veiled?: Notation;
}

/** What the tutor said to the climber's last action. */
export type Feedback =
  | {kind: 'correct'; text?: Sentence}
  | {kind: 'wrong'; text?: Sentence}
  /** A Check that cost nothing: a wrong form, unreadable, a short stroke. */
  | {kind: 'fix'; text: Sentence}
  /** A move, or the reply to its question, that changed nothing. */
  | {kind: 'refused-move'; label: Sentence; text: Sentence}
  | {kind: 'refused-line'; text: Sentence};

/** The first graded Check: the only one that counts toward anything. */
export interface Grade {
  isCorrect: boolean;
  isHintFree: boolean;
  /** Absent after "Show me how" or "Skip". */
  response?: Response;
  mistake?: MistakeId;
}

/** A problem in progress. Plain data, changed only by `advance`. */
export interface Work {
  problem: Problem;
  mode: Mode;
  steps: WorkStep[];
  /** The hints heard since the last move. */
  hintLevel: 0 | 1 | 2 | 3;
  hintsUsed: number;
  /** A wrong typed answer in practice stays `open`, to be corrected. */
  status: 'open' | 'correct' | 'wrong' | 'given-up';
  grade?: Grade;
  feedback?: Feedback;
}

/** A chip in the row of moves. */
export interface Offer {
  source:
    | {kind: 'rule'; move: Move}
    | {kind: 'opening'}
    | {kind: 'wrong-turn'; reason: Sentence};
  /** How many steps there were when it was offered. */
  afterSteps: number;
  /** The whole phrase, which is also what a screen reader says. */
  label: Sentence;
  /** The chip's word under its operation. Without one it shows the label. */
  verb?: Sentence;
  /** Goes under the verb: "equation 2". */
  part?: string;
  operation?: Operation;
  question?: Question<Sentence>;
}

export type WorkAction =
  /** `reply` answers the offer's question: typed notation, or an option. */
  | {type: 'move'; offer: Offer; reply?: string}
  | {type: 'own-line'; text: Notation}
  | {type: 'undo'}
  | {type: 'hint'}
  | {type: 'check'; response: Response}
  /** "Show me how", or "Skip" in a test. */
  | {type: 'give-up'};

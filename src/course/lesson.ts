import type {Notation} from '../algebra/syntax/tree';
import type {Figure} from '../drawing/figure';
import type {Sentence} from '../i18n';
import type {Tier} from './problem';

export interface LessonStep {
  /** What is done: "Subtract `3` from both sides". */
  label: Sentence;
  /** The line that results. The engine proves it from the line before. */
  expr?: Notation;
  figure?: Figure;
  /** The "Why?" note: the reason, never the step again. */
  note: Sentence;
  /** Values that the proof substitutes into the line before: `x = 4`. */
  givens?: Notation[];
  /** The line comes from the story or a figure, not from the line before. */
  startsOver?: boolean;
}

export interface LessonExample {
  title: Sentence;
  text?: Sentence;
  math?: Notation;
  figure?: Figure;
  steps: LessonStep[];
}

export interface Lesson {
  /** Its skill's id. */
  id: string;
  /** Two or three plain sentences. Why? shows them before the first move. */
  idea: Sentence;
  formulas?: Notation[];
  examples: Record<Tier, LessonExample>;
}

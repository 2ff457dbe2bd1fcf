import type {Message} from '../../i18n';
import type {Notation} from '../syntax/tree';

export type Form =
  | 'any'
  | 'solved-for'
  | 'lowest-terms'
  | 'simplified'
  | 'factored'
  | 'scientific'
  | 'slope-intercept'
  | 'point-slope'
  | 'standard'
  | 'vertex'
  | `rounded-${number}`;

/** What a typed answer is held against. */
export interface AnswerKey {
  answer: Notation;
  form: Form;
  /** The letter solved for, so that `x = 4` and `4` agree. */
  unknown?: string;
  /** The math that was asked about. Typing it back never scores. */
  question?: Notation;
  /** The value before rounding, where giving it exactly passes too. */
  exact?: Notation;
  /** `3 < x < 7` and `3 <= x <= 7` both pass. */
  anyEndpoints?: boolean;
  /** The answer is a rule for some amount, so `y =` or `a_n =` may name it. */
  isRule?: boolean;
  /** Other true answers to the question, as `0 <= x <= 5` is for a weight. */
  alsoRight?: Notation[];
}

/** A wrong form and an unreadable answer say what to fix, and cost nothing. */
export type Verdict =
  | {kind: 'correct'}
  | {kind: 'wrong'}
  | {kind: 'wrong-form'; fix: Message}
  | {kind: 'unreadable'; fix: Message};

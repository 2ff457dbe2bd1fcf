import type words from '../../../i18n/locales/en/factoringMoves.json';
import type {Expr, Line, Path} from '../../syntax/tree';
import type {Monomial, Polynomial} from '../../value';
import type {MoveId} from '../ids';
import type {Refusal} from '../types';

/** A polynomial sum that stands alone, or as a factor. */
export interface Sum {
  path: Path;
  expr: Expr;
  /** Each term as written, with its sign, and multiplied out. */
  parts: {expr: Expr; value: Polynomial}[];
  /** The terms in written order. None, if any of them holds a sum. */
  terms: Monomial[];
}

export interface Factored {
  kind: 'factored';
  result: Expr;
  work?: Expr;
}

/** The math that a sentence names. */
export type Mentions = Record<string, Line>;

/** One way to factor a sum. */
export interface Method {
  id: MoveId;
  name: keyof typeof words.methods | keyof typeof words.slips;
  /** Whether a student might try it here, rightly or not. */
  isTempting(sum: Sum): boolean;
  /** The best reply to the method's question, where the method helps. */
  operandFor?(sum: Sum): Line | undefined;
  make(sum: Sum, operand?: Line): Factored | Refusal;
  mentions?(sum: Sum): Mentions;
  /** The pattern that its chip shows. */
  chip?: string;
}

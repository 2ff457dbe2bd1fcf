import type words from '../../../i18n/locales/en/expressionMoves.json';
import type {Expr, Line, Path} from '../../syntax/tree';
import type {MoveId} from '../ids';
import type {Goal, Refusal} from '../types';

/** A part of an expression, with its surroundings. */
export interface Site<Kind extends Expr['kind'] = Expr['kind']> {
  node: Expr & {kind: Kind};
  path: Path;
  parent: Site | undefined;
  goal: Goal;
}

/** What takes a part's place. */
export interface Change {
  /** Absent where the result has nothing worked out either. */
  work?: Expr;
  result: Expr;
  /** The minus in front of the part has been worked in, and goes with it. */
  takesSign?: boolean;
}

/** The math that an edit's words name. A chip shows `chip`, if there is one. */
export type Mentions = Record<string, Line> & {chip?: Line};

interface Offered {
  id: MoveId;
  /** Tells apart edits of one name on one part. */
  at?: number;
  mentions?(): Mentions;
}

/** A legal way to rewrite one part. Finding it is cheap; `make` does the work. */
export interface Edit extends Offered {
  name: keyof typeof words.edits;
  /** The usual reply to the edit's question, where it asks one. */
  operand?: Expr;
  make(operand?: Line): Change | Refusal;
}

/** A tempting move that is not allowed. */
export interface Slip extends Offered {
  name: keyof typeof words.slips;
}

export type Finder<Kind extends Expr['kind'], Found = Edit> = (
  site: Site<Kind>,
) => Found | Found[] | undefined;

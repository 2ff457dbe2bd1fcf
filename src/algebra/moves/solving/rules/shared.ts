import memoizeOne from 'memoize-one';
import {t, type Message, type Sentence} from '../../../../i18n';
import type words from '../../../../i18n/locales/en/solvingMoves.json';
import {joined} from '../../../syntax/build';
import type {Expr, Line} from '../../../syntax/tree';
import {isExpr, nodeAt, replaceAt} from '../../../syntax/walk';
import type {Goal, Move, MoveWords, Refusal, Rewrite} from '../../types';
import {SOLVING_PLANNER} from '../plan';
import {isInequality} from '../../../syntax/statements';
import {spotsIn, type Spot} from '../shape/spot';

export type Words = typeof words;

const ORDINALS = ['first', 'second', 'third', 'fourth'] as const;

export function refuse(
  reason: keyof Words['refusals'],
  values?: Message['values'],
): Refusal {
  return {
    kind: 'refusal',
    reason: {key: `solvingMoves.refusals.${reason}`, values},
  };
}

export function wordsOf(
  name: keyof Words['moves'],
  values?: Message['values'],
): MoveWords {
  const key = `solvingMoves.moves.${name}` as const;
  return {
    label: {key: `${key}.label`, values},
    verb: {key: `${key}.verb`},
    aim: {key: `${key}.aim`, values},
    advice: {key: `${key}.advice`, values},
    why: {key: `${key}.why`, values},
  };
}

export function ordinalOf(index: number): Sentence {
  return t(`solvingMoves.ordinals.${ORDINALS[index] ?? 'next'}`);
}

function kindOf({path, relation}: Spot) {
  if (path.length > 1) return 'case';
  return isInequality(relation) ? 'inequality' : 'equation';
}

/** "the second equation", on a line that has several. */
export function nameOf(spot: Spot): Sentence {
  return t(`solvingMoves.parts.${kindOf(spot)}`, {
    ordinal: ordinalOf(spot.path.at(-1) ?? 0),
  });
}

/** "equation 2", for a chip. A line's only relation needs no tag. */
export function tagOf(spot: Spot): Message | undefined {
  const index = spot.path.at(-1);
  if (index === undefined) return undefined;
  return {key: `solvingMoves.tags.${kindOf(spot)}`, values: {place: index + 1}};
}

export function operandOf({operand}: Move): Expr | undefined {
  return operand && isExpr(operand) ? operand : undefined;
}

/** The relation that is being worked on. Chips act on it alone, so none is ambiguous. */
const focusOf = memoizeOne((line: Line, goal: Goal): Spot | undefined => {
  if (goal.task !== 'solve') return undefined;
  const spots = spotsIn(line, goal);
  if (spots.length < 2) return spots[0];
  const [next] = SOLVING_PLANNER.plan(line, goal);
  return spots.find(({path}) =>
    path.every((index, depth) => next?.target[depth] === index),
  );
});

export function offersAtFocus(offers: (spot: Spot) => Move[]) {
  return (line: Line, goal: Goal): Move[] => {
    const spot = focusOf(line, goal);
    return spot ? offers(spot) : [];
  };
}

export function rewriteAt(
  {line, path}: Spot,
  result: Line,
  work?: Line,
): Rewrite {
  return {
    kind: 'rewrite',
    result: replaceAt(line, path, result),
    work: work && replaceAt(line, path, work),
  };
}

/** Puts cases in a relation's place, among whatever cases the line already has. */
export function branchAt(spot: Spot, cases: Line): Rewrite | Refusal {
  const {line, path, relation} = spot;
  const parentPath = path.slice(0, -1);
  const parent = nodeAt(line, parentPath);
  if (parent.kind !== 'joined' || cases.kind !== 'joined') {
    return rewriteAt(spot, cases);
  }
  if (parent.by === 'and' && cases.by === 'or') {
    // A line cannot write an "or" inside an "and", so each case repeats the rest.
    if (parent !== line) return refuse('tooManyCases');
    const repeated = cases.parts.map(part => replaceAt(line, path, part));
    return {kind: 'rewrite', result: joined('or', repeated)};
  }
  if (parent.by !== cases.by) return rewriteAt(spot, cases);
  const parts = parent.parts.flatMap(part =>
    part === relation ? cases.parts : part,
  );
  return {
    kind: 'rewrite',
    result: replaceAt(line, parentPath, joined(parent.by, parts)),
  };
}

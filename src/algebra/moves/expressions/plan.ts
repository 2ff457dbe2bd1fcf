import {MOST_STEPS} from '../../../config/solver';
import {isInForm} from '../../check/forms';
import type {Expr, Line, Path} from '../../syntax/tree';
import {Unreadable} from '../../syntax/unreadable';
import {isExpr, nodeAt} from '../../syntax/walk';
import type {Goal, Move, Planner} from '../types';
import {orderTerms} from './edits/likeTerms';
import {planGivens} from './givens';
import {planRounding} from './rounding';
import {moveFor, plannedMoves} from './rules';
import {outerSites, put, siteAt} from './sites';
import {dueEdits} from './survey';

const TIDYING: Goal = {
  task: 'solve',
  form: 'simplified',
  givens: [],
  moves: ['evaluate'],
};

/** The moves that simplify the part of a line at `path`. */
export function planTidying(line: Line, path: Path, goal: Goal): Move[] {
  const part = nodeAt(line, path);
  const substitutions = planGivens(part, goal);
  if (substitutions.length > 0) return substitutions;
  const site = siteAt(line, path, goal);
  const due = site
    ? dueEdits(site)
    : outerSites(part, goal, path).flatMap(dueEdits);
  return plannedMoves(line, goal, due);
}

/** The move that puts the sum at `path` in descending powers. */
export function planOrdering(line: Line, path: Path): Move[] {
  const site = siteAt(line, path, TIDYING);
  if (site?.node.kind !== 'sum') return [];
  const edit = orderTerms({...site, node: site.node});
  return edit ? [moveFor(site, edit)] : [];
}

/** Where tidying ends, for a move that does its own arithmetic. */
export function tidy(expr: Expr): Expr {
  let node = expr;
  for (let count = 0; count < MOST_STEPS; count++) {
    const [due] = dueEdits({node, path: [], parent: undefined, goal: TIDYING});
    if (!due) return node;
    const change = due.edit.make(due.edit.operand);
    if ('reason' in change) return node;
    const next = put(node, due.site, change.result, change.takesSign);
    if (isExpr(next)) node = next;
  }
  throw new Unreadable('tooBig');
}

const multipliesOut = ({id}: Move) =>
  id === 'distribute' || id === 'use-pattern';

function planSimplifying(line: Line, goal: Goal): Move[] {
  const moves = planTidying(line, [], goal);
  const keepsProducts = goal.form === 'point-slope' || goal.form === 'vertex';
  const wanted = keepsProducts
    ? moves.filter(move => !multipliesOut(move))
    : moves;
  if (wanted.length > 0) return wanted;
  if (goal.form === 'standard' || goal.form === 'slope-intercept') {
    return outerSites(line, goal).flatMap(({path}) => planOrdering(line, path));
  }
  return planRounding(line, goal);
}

export const SIMPLIFYING: Planner = {
  plan: planSimplifying,
  answer: (line, goal) =>
    isInForm(line, goal.form, goal.unknown) ? line : undefined,
};

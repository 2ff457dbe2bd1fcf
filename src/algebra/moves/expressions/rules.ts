import memoizeOne from 'memoize-one';
import type {Line} from '../../syntax/tree';
import {children} from '../../syntax/walk';
import type {MoveId} from '../ids';
import type {
  Goal,
  Move,
  MoveWords,
  Refusal,
  Rewrite,
  Rule,
  Rules,
} from '../types';
import {aimAt} from './aims';
import {
  AFTER_THE_INSIDE,
  BEFORE_THE_INSIDE,
  BESIDE_THE_INSIDE,
  findAt,
  type FinderTable,
  LAST_OF_ALL,
} from './finders';
import {SUBSTITUTE_GIVENS} from './givens';
import {ROUND} from './rounding';
import {childSite, outerSites, put, siteAt} from './sites';
import {ON_REQUEST, WRONG_TURNS} from './slips';
import {dueEdits} from './survey';
import type {Edit, Site, Slip} from './types';
import {editWords, hasWords, slipWords} from './words';

const ALL_TABLES: FinderTable<Edit | Slip>[] = [
  BEFORE_THE_INSIDE,
  AFTER_THE_INSIDE,
  BESIDE_THE_INSIDE,
  LAST_OF_ALL,
  ON_REQUEST,
  WRONG_TURNS,
];

interface Located {
  site: Site;
  edit: Edit | Slip;
}

const optionOf = ({name, at}: Edit | Slip) =>
  at === undefined ? name : `${name}:${at}`;

// The move asked about is nearly always one just found, whose edit is still at hand.
interface Finds {
  line: Line;
  goal: Goal;
  moves: Move[];
  located: Located[];
}
const latest: {planned?: Finds; offered?: Finds} = {};

export function moveFor(site: Site, edit: Edit | Slip): Move {
  const move: Move = {id: edit.id, target: site.path, option: optionOf(edit)};
  if ('operand' in edit) move.operand = edit.operand;
  return move;
}

function findsOf(line: Line, goal: Goal, located: Located[]): Finds {
  const moves = located.map(({site, edit}) => moveFor(site, edit));
  return {line, goal, moves, located};
}

export function plannedMoves(line: Line, goal: Goal, due: Located[]): Move[] {
  latest.planned = findsOf(line, goal, due);
  return [...latest.planned.moves];
}

function recall(finds: Finds | undefined, line: Line, move: Move, goal: Goal) {
  if (finds?.line !== line || finds.goal !== goal) return undefined;
  return finds.located[finds.moves.indexOf(move)];
}

/** A move is plain data, so its edit is found again on the line. */
function locate(line: Line, move: Move, goal: Goal): Located {
  const known =
    recall(latest.planned, line, move, goal) ??
    recall(latest.offered, line, move, goal);
  if (known) return known;
  const site = siteAt(line, move.target, goal);
  for (const table of site ? ALL_TABLES : []) {
    const edit =
      site &&
      findAt(table, site).find(found => optionOf(found) === move.option);
    if (edit) return {site, edit};
  }
  throw new Error(`The move ${move.id} does not fit this line`);
}

function describe(line: Line, move: Move, goal: Goal): MoveWords {
  const {site, edit} = locate(line, move, goal);
  const mentions = edit.mentions?.();
  if (!('make' in edit)) return slipWords(edit.name, mentions);
  const {operand} = move;
  const said = editWords(
    edit.name,
    operand ? {...mentions, operand} : mentions,
  );
  return {...said, aim: aimAt(site, edit) ?? said.aim};
}

function apply(line: Line, move: Move, goal: Goal): Rewrite | Refusal {
  const {site, edit} = locate(line, move, goal);
  if (!('make' in edit)) {
    return {kind: 'refusal', reason: describe(line, move, goal).why};
  }
  const change = edit.make(move.operand);
  if ('reason' in change) return change;
  const result = put(line, site, change.result, change.takesSign);
  const work = change.work
    ? put(line, site, change.work, change.takesSign)
    : result;
  return {kind: 'rewrite', work, result};
}

function wrongTurnsIn(site: Site): Located[] {
  const inside = children(site.node).flatMap((child, index) =>
    wrongTurnsIn(childSite(site, child, index)),
  );
  return [...findAt(WRONG_TURNS, site).map(edit => ({site, edit})), ...inside];
}

/** One of each kind is temptation enough. */
function firstOfEachName(found: Located[]): Located[] {
  const names = found.map(({edit}) => edit.name);
  return found.filter(({edit}, at) => names.indexOf(edit.name) === at);
}

// Every rule asks about the same line in turn, and one search serves them all.
const movesOn = memoizeOne((line: Line, goal: Goal): Move[] => {
  const sites = outerSites(line, goal);
  latest.offered = findsOf(line, goal, [
    ...sites.flatMap(dueEdits),
    ...firstOfEachName(sites.flatMap(wrongTurnsIn)),
  ]);
  return latest.offered.moves;
});

function ruleOfEdits(id: MoveId): Rule {
  return {
    owns: ({option = ''}) => hasWords(option.replace(/:\d+$/, '')),
    candidates: (line, goal) =>
      movesOn(line, goal).filter(move => move.id === id),
    apply,
    describe,
  };
}

const EDITING_MOVES: MoveId[] = [
  'evaluate',
  'add-opposite',
  'common-denominator',
  'multiply-reciprocal',
  'reduce',
  'split-fraction',
  'shift-point',
  'distribute',
  'combine-like',
  'combine-powers',
  'power-rule',
  'rewrite-exponent',
  'use-pattern',
  'extract-square',
  'rationalize',
];

export const EXPRESSION_RULES: Rules = {
  ...Object.fromEntries(EDITING_MOVES.map(id => [id, ruleOfEdits(id)])),
  substitute: SUBSTITUTE_GIVENS,
  round: ROUND,
};

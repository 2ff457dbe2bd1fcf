import isEqual from 'fast-deep-equal';
import {MOST_OFFERS} from '../../config/solver';
import {say, type Sentence} from '../../i18n';
import {PLANNERS, rulesWithId} from '../moves/registry';
import type {Goal, Move, MoveWords, Step} from '../moves/types';
import {wholePlan} from '../moves/wholePlan';
import type {Line, Path} from '../syntax/tree';
import {unlessUnreadable} from '../syntax/unreadable';
import {applyMove, describeMove} from './apply';

export interface OfferedMove {
  move: Move;
  words: MoveWords;
  /** What its chip says aloud. */
  label: Sentence;
  verb: Sentence;
}

function isSameMove(a: Move, b: Move): boolean {
  return (
    a.id === b.id &&
    a.option === b.option &&
    isEqual(a.target, b.target) &&
    isEqual(a.operand, b.operand)
  );
}

function putInWords(line: Line, move: Move, goal: Goal): OfferedMove {
  const words = describeMove(line, move, goal);
  const label = say(words.openLabel ?? words.label);
  return {move, words, label, verb: say(words.verb)};
}

/** Whether two chips say or show the same, which no two in a row may. */
function lookAlike(a: OfferedMove, b: OfferedMove): boolean {
  if (a.label === b.label) return true;
  const {operation} = a.words;
  return (
    operation !== undefined &&
    a.verb === b.verb &&
    isEqual(operation, b.words.operation)
  );
}

/** Each list's first, then each list's second, so that no rule fills the row. */
function takeTurns(lists: Move[][]): Move[] {
  const rounds = Math.max(0, ...lists.map(list => list.length));
  return Array.from({length: rounds}).flatMap((_, round) =>
    lists.flatMap(list => list[round] ?? []),
  );
}

function sharedDepth(a: Path, b: Path): number {
  const parting = a.findIndex((index, depth) => index !== b[depth]);
  return parting < 0 ? a.length : parting;
}

/** The best wrong turn is a slip that looks like the usual move, near the same part. */
function mostTempting(wrongTurns: Move[], usual: Step, goal: Goal): Move[] {
  if (wrongTurns.length < 2) return wrongTurns;
  const {id, target} = usual.move;
  const pullOf = (move: Move) => {
    const isSlip = applyMove(usual.before, move, goal).kind === 'refusal';
    const distance =
      target.length + move.target.length - 2 * sharedDepth(target, move.target);
    return Number(isSlip) * 2 + Number(move.id === id) + 1 / (2 + distance);
  };
  return wrongTurns
    .map((move, index) => ({move, index, pull: pullOf(move)}))
    .sort((a, b) => b.pull - a.pull || a.index - b.index)
    .map(({move}) => move);
}

/** In a system, a slip in the equation that is waiting its turn tempts nobody. */
function besideTheWork(
  wrongTurns: Move[],
  {before, move: usual}: Step,
): Move[] {
  const [part] = usual.target;
  if (before.kind !== 'joined' || part === undefined) return wrongTurns;
  const beside = wrongTurns.filter(
    ({id, target}) => id === usual.id || (target[0] ?? part) === part,
  );
  return beside.length > 0 ? beside : wrongTurns.slice(0, 1);
}

/** The moves besides the usual one, and which of them help. */
function otherMoves({before: line, move: usual}: Step, goal: Goal) {
  const planner = PLANNERS[goal.task];
  const planned = planner ? wholePlan(planner, line, goal) : [];
  const candidates = takeTurns(
    goal.moves.flatMap(rulesWithId).map(rule => rule.candidates(line, goal)),
  );
  const others = [usual, ...candidates]
    .filter(
      (move, at, all) => all.findIndex(each => isSameMove(each, move)) === at,
    )
    .slice(1);
  const helpful = others.filter(move =>
    planned.some(each => isSameMove(each, move)),
  );
  return {helpful, unhelpful: others.filter(move => !helpful.includes(move))};
}

function fillRow(usual: Step, first: OfferedMove, goal: Goal): OfferedMove[] {
  const inWords = (move: Move) => putInWords(usual.before, move, goal);
  const others = otherMoves(usual, goal);
  const helpful = others.helpful.map(inWords);
  const wrongTurns = mostTempting(
    besideTheWork(others.unhelpful, usual),
    usual,
    goal,
  );
  const row = [first];

  function offer(offered: OfferedMove): boolean {
    const fits =
      row.length < MOST_OFFERS && !row.some(each => lookAlike(each, offered));
    if (fits) row.push(offered);
    return fits;
  }

  function offerWrongTurn(move: Move): boolean {
    if (row.length === MOST_OFFERS) return false;
    const offered = inWords(move);
    // In `2³ + 2 × 3`, “Work out 2 × 3” must be the legal move and not the slip.
    return (
      !helpful.some(({label}) => label === offered.label) && offer(offered)
    );
  }

  const tempter = wrongTurns.findIndex(offerWrongTurn);
  helpful.forEach(offer);
  if (tempter >= 0) wrongTurns.slice(tempter + 1).forEach(offerWrongTurn);
  return row;
}

/**
 * The row of moves: the usual next step, a tempting wrong turn, then others.
 * It has one move where there is no choice.
 */
export function offerMoves(usual: Step, goal: Goal): OfferedMove[] {
  const first = putInWords(usual.before, usual.move, goal);
  return unlessUnreadable(
    () => fillRow(usual, first, goal),
    () => [first],
  );
}

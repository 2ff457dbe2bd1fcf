import {MOST_OFFERS} from '../../config/solver';
import {say} from '../../i18n';
import {PLANNERS, rulesWithId} from '../moves/registry';
import type {Goal, Move, MoveWords, Step} from '../moves/types';
import type {Line, Path} from '../syntax/tree';
import {unlessUnreadable} from '../syntax/unreadable';
import {applyMove, describeMove} from './apply';
import {nextStep} from './solve';

function identityOf({id, target, operand, option}: Move): string {
  return JSON.stringify([id, target, operand, option]);
}

/** What a chip says aloud, and what it shows. Neither may repeat in a row. */
function looksOf({label, openLabel, verb, operation}: MoveWords): string[] {
  const spoken = say(openLabel ?? label);
  if (!operation) return [spoken];
  return [spoken, [operation.sign, operation.math, say(verb)].join()];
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

function fillRow(usual: Step, goal: Goal): Move[] {
  const line = usual.before;
  const offers: Move[] = [];
  const seen = new Set<string>();
  const looksOfMove = (move: Move) => looksOf(describeMove(line, move, goal));
  function offer(move: Move): boolean {
    if (offers.length === MOST_OFFERS) return false;
    const looks = looksOfMove(move);
    if (looks.some(look => seen.has(look))) return false;
    looks.forEach(look => seen.add(look));
    offers.push(move);
    return true;
  }

  const planned = [...(PLANNERS[goal.task]?.plan(line, goal) ?? [])];
  const identities = new Set(planned.map(identityOf));
  const isHelpful = (move: Move) => identities.has(identityOf(move));
  const candidates = takeTurns(
    goal.moves.flatMap(rulesWithId).map(rule => rule.candidates(line, goal)),
  );
  const helpful = candidates.filter(isHelpful);
  // In `2³ + 2 × 3`, “Work out 2 × 3” must be the legal move and not the slip.
  const helpfulLabels = helpful.map(move => looksOfMove(move)[0]);
  const unhelpful = candidates.filter(
    move => !isHelpful(move) && !helpfulLabels.includes(looksOfMove(move)[0]),
  );
  const wrongTurns = mostTempting(unhelpful, usual, goal);
  offer(usual.move);
  wrongTurns.some(offer);
  [...helpful, ...wrongTurns].forEach(offer);
  return offers;
}

/**
 * The row of moves: the usual next step, a tempting wrong turn, then others.
 * It is empty on a finished line, and has one move where there is no choice.
 */
export function offerMoves(line: Line, goal: Goal): Move[] {
  const usual = nextStep(line, goal);
  if (!usual) return [];
  return unlessUnreadable(
    () => fillRow(usual, goal),
    () => [usual.move],
  );
}

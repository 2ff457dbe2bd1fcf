import {MOST_OFFERS} from '../../config/solver';
import {say} from '../../i18n';
import {PLANNERS, rulesWithId} from '../moves/registry';
import type {Goal, Move, MoveWords} from '../moves/types';
import type {Line} from '../syntax/tree';
import {describeMove} from './apply';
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

/**
 * The row of moves: the usual next step, a tempting wrong turn, then others.
 * It is empty on a finished line, and has one move where there is no choice.
 */
export function offerMoves(line: Line, goal: Goal): Move[] {
  const usual = nextStep(line, goal)?.move;
  if (!usual) return [];

  const offers: Move[] = [];
  const seen = new Set<string>();
  function offer(move: Move): boolean {
    if (offers.length === MOST_OFFERS) return false;
    const looks = looksOf(describeMove(line, move, goal));
    if (looks.some(look => seen.has(look))) return false;
    looks.forEach(look => seen.add(look));
    offers.push(move);
    return true;
  }

  const planned = [...(PLANNERS[goal.task]?.plan(line, goal) ?? [])];
  const helpful = new Set(planned.map(identityOf));
  const candidates = takeTurns(
    goal.moves.flatMap(rulesWithId).map(rule => rule.candidates(line, goal)),
  );
  offer(usual);
  candidates.some(move => !helpful.has(identityOf(move)) && offer(move));
  candidates.forEach(offer);
  return offers;
}

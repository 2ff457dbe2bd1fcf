import {MOST_STEPS} from '../../config/solver';
import {PLANNERS} from '../moves/registry';
import type {Goal, Move, Step} from '../moves/types';
import type {Line} from '../syntax/tree';
import {applyMove} from './apply';
import {unlessUnreadable} from '../syntax/unreadable';

export type Solution =
  {kind: 'solved'; steps: Step[]; answer: Line} | {kind: 'unsupported'};

const UNSUPPORTED: Solution = {kind: 'unsupported'};

/** The method being taught goes first; any other move is a last resort. */
function chooseMove(line: Line, goal: Goal): Move | undefined {
  let lastResort: Move | undefined;
  for (const move of PLANNERS[goal.task]?.plan(line, goal) ?? []) {
    if (goal.moves.includes(move.id)) return move;
    lastResort ??= move;
  }
  return lastResort;
}

/** The usual next step. There is none on a finished line or at a dead end. */
export function nextStep(line: Line, goal: Goal): Step | undefined {
  const move = unlessUnreadable(
    () => chooseMove(line, goal),
    () => undefined,
  );
  const step = move && applyMove(line, move, goal);
  return step?.kind === 'rewrite' ? step : undefined;
}

function stepToTheEnd(start: Line, goal: Goal): Solution {
  const steps: Step[] = [];
  let line = start;
  while (steps.length <= MOST_STEPS) {
    const move = chooseMove(line, goal);
    if (!move) {
      const answer = PLANNERS[goal.task]?.answer(line, goal);
      return answer ? {kind: 'solved', steps, answer} : UNSUPPORTED;
    }
    const step = applyMove(line, move, goal);
    if (step.kind === 'refusal') return UNSUPPORTED;
    steps.push(step);
    line = step.result;
  }
  return UNSUPPORTED;
}

export function solve(line: Line, goal: Goal): Solution {
  return unlessUnreadable(
    () => stepToTheEnd(line, goal),
    () => UNSUPPORTED,
  );
}

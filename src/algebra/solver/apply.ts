import {ruleFor} from '../moves/registry';
import type {
  Goal,
  Move,
  MoveWords,
  Refusal,
  Rewrite,
  Step,
} from '../moves/types';
import type {Line} from '../syntax/tree';
import {unlessUnreadable} from '../syntax/unreadable';

export function applyMove(line: Line, move: Move, goal: Goal): Step | Refusal {
  const outcome = unlessUnreadable<Rewrite | Refusal>(
    () => ruleFor(move).apply(line, move, goal),
    reason => ({kind: 'refusal', reason}),
  );
  if (outcome.kind === 'refusal') return outcome;
  const {kind, work, result, note} = outcome;
  return {kind, work, result, note, before: line, move};
}

/** Apart from `applyMove`, so that solving spends no time on words. */
export function describeMove(line: Line, move: Move, goal: Goal): MoveWords {
  return ruleFor(move).describe(line, move, goal);
}

import {MOST_OUTCOMES_PER_RULE} from '../../config/diagnosis';
import {withGivens} from '../moves/expressions/givens';
import type {MoveId} from '../moves/ids';
import type {Goal} from '../moves/types';
import type {Line} from '../syntax/tree';
import {unlessUnreadable} from '../syntax/unreadable';
import {CATCH_ALLS, SUSPECTS} from './catalogue';
import type {MistakeId} from './ids';
import {matcherFor} from './match';
import {replayOf} from './replay';
import type {FaultyRule, Matcher, Replay} from './types';

interface Inquiry {
  start: Line;
  goal: Goal;
  /** An answer or a line of work that is known to be wrong. */
  typed: Line;
  /** The mistakes that are usual on this kind of problem. */
  likely?: readonly MistakeId[];
  /** For work that does not itself end at what was asked for. */
  matcher?: Matcher;
}

/** A slip can lead past the engine's bounds. Then it explains nothing. */
const withinBounds = (test: () => boolean) =>
  unlessUnreadable(test, () => false);

function explains(rule: FaultyRule, replay: Replay, matches: Matcher): boolean {
  let tried = 0;
  for (const faulty of rule(replay)) {
    if (withinBounds(() => matches(withGivens(faulty, replay.goal))))
      return true;
    if (++tried === MOST_OUTCOMES_PER_RULE) break;
  }
  return false;
}

function search({
  start,
  goal,
  typed,
  likely = [],
  matcher,
}: Inquiry): MistakeId | undefined {
  // A story's one number is too little to pin on a method that it does not teach.
  const mayUse = (method: MoveId) => !matcher || goal.moves.includes(method);
  const replay = replayOf(start, goal, typed, mayUse);
  if (!replay) return undefined;
  const matches = matcher ?? matcherFor(withGivens(start, goal), goal, typed);
  // Right work that was only rounded would match every slip that changes nothing.
  if (matches(replay.answer)) return undefined;
  const suspects = [
    ...SUSPECTS.filter(([id]) => likely.includes(id)),
    ...SUSPECTS.filter(([id]) => !likely.includes(id)),
    ...CATCH_ALLS,
  ];
  return suspects.find(([, rule]) =>
    withinBounds(() => explains(rule, replay, matches)),
  )?.[0];
}

/** Replays the solution with one faulty rule at a time, until one ends where the climber did. */
export function findMistake(inquiry: Inquiry): MistakeId | undefined {
  return unlessUnreadable(
    () => search(inquiry),
    () => undefined,
  );
}

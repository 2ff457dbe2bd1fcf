import memoizeOne from 'memoize-one';
import type {AnswerKey} from '../../../algebra/check/types';
import {findMistake} from '../../../algebra/mistakes';
import type {MistakeId} from '../../../algebra/mistakes/ids';
import {matcherFor, mayBeSolvedBy} from '../../../algebra/mistakes/match';
import type {Matcher} from '../../../algebra/mistakes/types';
import type {Goal} from '../../../algebra/moves/types';
import {solve} from '../../../algebra/solver';
import {parse} from '../../../algebra/syntax/parse';
import type {Line} from '../../../algebra/syntax/tree';
import type {Problem, Stage} from '../../../course/problem';
import {isSkillId, skillById} from '../../../course/route';
import {goalOf} from '../../../course/stage';
import {carryingFrom} from './carry';
import {statesAnswer} from '../veil';

export function usualMistakes({origin}: Problem): MistakeId[] {
  return origin && isSkillId(origin.skillId)
    ? skillById(origin.skillId).mistakes
    : [];
}

// The search for a slip and the search for evidence both ask.
const solvesToAnswer = memoizeOne((problem: Problem, stage: Stage) => {
  const solution = solve(parse(stage.start), goalOf(problem, stage));
  return solution.kind === 'solved' && statesAnswer(problem, solution.answer);
});

/** Whether nothing is left to do once a stage's algebra is done. */
export function endsAtAnswer(problem: Problem, stage: Stage): boolean {
  if (stage !== problem.stages.at(-1)) return false;
  return problem.ending.length === 0 || solvesToAnswer(problem, stage);
}

function throughLaterWork(
  problem: Problem,
  key: AnswerKey,
  stageIndex: number,
  typed: Line,
): Matcher {
  const {carry, onlyPicks} = carryingFrom(problem, key, stageIndex);
  const {form, unknown} = key;
  const goal: Goal = {task: 'solve', form, unknown, givens: [], moves: []};
  const matches = matcherFor(parse(key.answer), goal, typed);
  const mayMatch = onlyPicks ? mayBeSolvedBy(typed, goal) : () => true;
  return faulty => mayMatch(faulty) && matches(carry(faulty));
}

/** The slip in any stage's algebra that ends in this answer. */
export function slipInStages(
  problem: Problem,
  typed: Line,
): MistakeId | undefined {
  const {expected} = problem;
  const likely = usualMistakes(problem);
  for (const [index, stage] of problem.stages.entries()) {
    const goesOn = expected.kind === 'typed' && !endsAtAnswer(problem, stage);
    const matcher = goesOn
      ? throughLaterWork(problem, expected, index, typed)
      : undefined;
    const found = findMistake({
      start: parse(stage.start),
      goal: goalOf(problem, stage),
      typed,
      likely,
      matcher,
    });
    if (found) return found;
  }
  return undefined;
}

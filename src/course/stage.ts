import type {Goal, Step} from '../algebra/moves/types';
import {solve} from '../algebra/solver';
import {parse} from '../algebra/syntax/parse';
import type {Notation, Relation} from '../algebra/syntax/tree';
import type {Problem, Stage} from './problem';

export function parseGivens(givens: Notation[] = []): Relation[] {
  return givens.map(parse).filter(given => given.kind === 'relation');
}

export function goalOf(problem: Problem, stage: Stage): Goal {
  const {task, form, unknown, givens} = stage;
  const {moves} = problem;
  return {task, form, unknown, moves, givens: parseGivens(givens)};
}

/** The steps that a teacher would write for a stage. */
export function stepsOf(problem: Problem, stage: Stage): readonly Step[] {
  const solution = solve(parse(stage.start), goalOf(problem, stage));
  return solution.kind === 'solved' ? solution.steps : [];
}

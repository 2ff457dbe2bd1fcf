import memoizeOne from 'memoize-one';
import type {Goal, Step} from '../../algebra/moves/types';
import {nextStep} from '../../algebra/solver';
import {parse} from '../../algebra/syntax/parse';
import type {Line, Notation} from '../../algebra/syntax/tree';
import type {Opening, Problem} from '../../course/problem';
import {goalOf} from '../../course/stage';
import {givesAnswerAway} from './veil';
import type {Work} from './types';

export interface AtOpening {
  kind: 'opening';
  stage: number;
  opening: Opening;
  start: Notation;
}

export interface AtLine {
  kind: 'line';
  stage: number;
  line: Line;
  goal: Goal;
  next: Step;
}

/** Where the climber's steps have led. */
export type Place =
  | AtOpening
  | AtLine
  /** The last move is made, and its arithmetic is left to the climber. */
  | {kind: 'last-step'; veiled: Notation}
  /** The last line is always or never true, and the climber is to say which. */
  | {kind: 'verdict'}
  /** No algebra is left, or there never was any. */
  | {kind: 'end'};

function beforeStage(problem: Problem, index: number): Place {
  const stage = problem.stages[index];
  if (!stage?.opening) return {kind: 'end'};
  const {opening, start} = stage;
  return {kind: 'opening', stage: index, opening, start};
}

function findPlace(problem: Problem, steps: Work['steps']): Place {
  const last = steps.at(-1);
  const index = last?.stage ?? 0;
  const stage = problem.stages[index];
  if (!stage || problem.moves.length === 0) return {kind: 'end'};
  if (!last && stage.opening) return beforeStage(problem, 0);

  const line = parse(last?.line ?? stage.start);
  if (last?.veiled && givesAnswerAway(problem, line)) {
    if (line.kind === 'phrase') return {kind: 'verdict'};
    return {kind: 'last-step', veiled: last.veiled};
  }
  const goal = goalOf(problem, stage);
  const next = nextStep(line, goal);
  if (!next) return beforeStage(problem, index + 1);
  return {kind: 'line', stage: index, line, goal, next};
}

// The chips, Radio and the help buttons all ask about the same steps.
const lastPlace = memoizeOne(findPlace);

export const placeOf = ({problem, steps}: Work) => lastPlace(problem, steps);

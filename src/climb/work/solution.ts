import {describeMove} from '../../algebra/solver';
import {print} from '../../algebra/syntax/print';
import type {Problem, Stage, WorkedStep} from '../../course/problem';
import {describeOption} from '../../course/prompt';
import {goalOf, stepsOf} from '../../course/stage';
import {describeTargets} from '../../drawing/describe';
import {say, type Sentence} from '../../i18n';

function workedStage(problem: Problem, stage: Stage): WorkedStep[] {
  const goal = goalOf(problem, stage);
  const steps = stepsOf(problem, stage).map(({before, move, result, note}) => ({
    label: say(describeMove(before, move, goal).label),
    line: print(result),
    note: note && print(note),
  }));
  const {opening, start} = stage;
  if (!opening) return steps;
  const note = opening.kind === 'pick' ? opening.note : undefined;
  return [{label: opening.label, line: start, note}, ...steps];
}

/** Every step from the problem to its answer. */
export function workedSolution(problem: Problem): WorkedStep[] {
  const solved = problem.stages.flatMap(stage => workedStage(problem, stage));
  return [...solved, ...problem.ending];
}

/** The right answer in words, whichever way it is given. */
export function describeAnswer({expected}: Problem): Sentence {
  if (expected.kind === 'typed') return `\`${expected.answer}\``;
  if (expected.kind === 'drawn') return describeTargets(expected);
  return describeOption(expected.options[expected.rightIndex] ?? {});
}

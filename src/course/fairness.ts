import {isInForm} from '../algebra/check/forms';
import {judge} from '../algebra/check/judge';
import {withGivens} from '../algebra/moves/expressions/givens';
import type {Goal} from '../algebra/moves/types';
import {nextStep} from '../algebra/solver';
import {parse} from '../algebra/syntax/parse';
import {print} from '../algebra/syntax/print';
import type {Line} from '../algebra/syntax/tree';
import {MOST_STEPS} from '../config/solver';
import {idealDrawing} from '../drawing/drawings';
import {fitsItsAxes} from '../drawing/fits';
import {gradeDrawing} from '../drawing/grade';
import type {Expected, LikelyMistake, Problem, Stage} from './problem';
import {describeOption} from './prompt';
import {goalOf} from './stage';

const LONE_NUMBER = /^-?[\d.]+(\/\d+)?$/;
const NUMBERS = /[-−]?\d+([,./]\d+)*/g;

function wouldPass(expected: Expected, mistake: LikelyMistake): boolean {
  if (expected.kind === 'typed' && 'answer' in mistake) {
    return judge(expected, mistake.answer).kind === 'correct';
  }
  if (expected.kind === 'drawn' && 'targets' in mistake) {
    const drawing = idealDrawing({...expected, targets: mistake.targets});
    return gradeDrawing(expected, drawing) === 'correct';
  }
  return false;
}

function fitsItsFigures({figure, expected}: Problem): boolean {
  if (figure && !fitsItsAxes(figure)) return false;
  return expected.kind !== 'drawn' || fitsItsAxes(expected);
}

function repeatsAnOption({expected}: Problem): boolean {
  if (expected.kind !== 'choice') return false;
  const {options} = expected;
  return new Set(options.map(describeOption)).size < options.length;
}

function numbersInWrittenHints({hints, stages}: Problem): string[] {
  const sentences = [
    ...(hints ?? []).map(hint => hint.text),
    ...stages.flatMap(({opening}) => [opening?.aim, opening?.advice]),
  ];
  const numbers = sentences.join(' ').match(NUMBERS) ?? [];
  return numbers.map(number => number.replace('−', '-').replaceAll(',', ''));
}

const isBeingSolved = (line: Line, {unknown}: Goal) =>
  line.kind === 'relation' && !isInForm(line, 'solved-for', unknown);

/** The numbers in moves such as "Divide both sides by 4". The arithmetic that follows is skipped. */
function numbersInMoves(problem: Problem, stage: Stage): string[] {
  if (stage.task !== 'solve') return [];
  const goal = goalOf(problem, stage);
  const numbers: string[] = [];
  let line = withGivens(parse(stage.start), goal);
  for (let count = 0; count < MOST_STEPS; count++) {
    const step = isBeingSolved(line, goal) && nextStep(line, goal);
    if (!step) break;
    if (step.move.operand) numbers.push(print(step.move.operand));
    line = step.result;
  }
  return numbers;
}

/** As in 4x = 16, where the hint "divide by 4" would name the answer. */
function hintNamesAnswer(problem: Problem): boolean {
  const {expected} = problem;
  if (expected.kind !== 'typed' || !LONE_NUMBER.test(expected.answer)) {
    return false;
  }
  return (
    numbersInWrittenHints(problem).includes(expected.answer) ||
    problem.stages.some(stage =>
      numbersInMoves(problem, stage).includes(expected.answer),
    )
  );
}

/** What every generator owes a climber, checked once for all of them. */
export function isFair(problem: Problem): boolean {
  return (
    fitsItsFigures(problem) &&
    !repeatsAnOption(problem) &&
    !problem.mistakes.some(mistake => wouldPass(problem.expected, mistake)) &&
    !hintNamesAnswer(problem)
  );
}

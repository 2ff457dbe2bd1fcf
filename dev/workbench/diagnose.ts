import type {MistakeId} from '../../src/algebra/mistakes/ids';
import type {Task} from '../../src/algebra/moves/types';
import {read} from '../../src/algebra/syntax/parse';
import {interpret} from '../../src/climb/homework/question';
import {planHomework} from '../../src/climb/homework/read';
import {nameMistake} from '../../src/climb/work/diagnosis';
import {goalFor} from './goal';

interface DiagnoseInput {
  task: Task;
  input: string;
  typed: string;
}

/** The mistake that Homework would name for an answer, or null. */
export function diagnose({
  task,
  input,
  typed,
}: DiagnoseInput): MistakeId | null {
  const reading = read(input);
  if (!reading.ok) return null;
  const [plan] = planHomework(interpret(reading.line), {
    task,
    form: goalFor(task).form,
  });
  return (
    (plan && nameMistake(plan.problem, {kind: 'typed', text: typed})) ?? null
  );
}

import type {Task} from '../../src/algebra/moves/types';
import {solve as solveLine} from '../../src/algebra/solver';
import {num, power, quotient} from '../../src/algebra/syntax/build';
import {read} from '../../src/algebra/syntax/parse';
import {print} from '../../src/algebra/syntax/print';
import type {Line} from '../../src/algebra/syntax/tree';
import {mapChildren} from '../../src/algebra/syntax/walk';
import {goalFor} from './goal';

/** The workbench's notation has no sign for cube roots: they are powers. */
function withPowersForCubeRoots(line: Line): Line {
  const changed = mapChildren(line, withPowersForCubeRoots);
  if (changed.kind !== 'root' || changed.index === 2) return changed;
  return power(changed.inner, quotient(num(1), num(3)));
}

function notate(line: Line): string {
  const text = print(line);
  return text.includes('cbrt') ? print(withPowersForCubeRoots(line)) : text;
}

/** The answer and the line after each move, or null where the solver declines. */
export function solve({task, input}: {task: Task; input: string}) {
  const reading = read(input);
  if (!reading.ok) return null;
  const solution = solveLine(reading.line, goalFor(task));
  if (solution.kind === 'unsupported') return null;
  return {
    answer: notate(solution.answer),
    lines: solution.steps.map(step => notate(step.result)),
  };
}

import type {Form} from '../../algebra/check/types';
import type {Task} from '../../algebra/moves/types';
import {print} from '../../algebra/syntax/print';
import {isSystem} from '../../algebra/syntax/statements';
import type {Line} from '../../algebra/syntax/tree';
import {hasKind, isExpr, letters, someNode} from '../../algebra/syntax/walk';

/** What to do with a typed problem. */
export interface HomeworkChoice {
  task: Task;
  form: Form;
  unknown?: string;
}

function isTimesPowerOfTen(node: Line): boolean {
  const last = node.kind === 'product' && node.factors.at(-1);
  return !!last && last.kind === 'power' && print(last.base) === '10';
}

function numberChoices(line: Line): HomeworkChoice[] {
  const hasRoot = hasKind(line, 'root');
  const plain: HomeworkChoice = hasRoot
    ? {task: 'simplify', form: 'simplified'}
    : {task: 'evaluate', form: 'simplified'};
  return someNode(line, isTimesPowerOfTen)
    ? [{task: 'evaluate', form: 'scientific'}, plain]
    : [plain];
}

/** Everything that a teacher might have asked about a line. */
export function choicesFor(line: Line): HomeworkChoice[] {
  const names = letters(line);
  if (isExpr(line) && names.length === 0) return numberChoices(line);
  if (isExpr(line)) {
    return [
      {task: 'simplify', form: 'simplified'},
      {task: 'factor', form: 'factored'},
    ];
  }
  if (isSystem(line)) return [{task: 'solve', form: 'simplified'}];
  const form = names.length === 1 ? 'simplified' : 'solved-for';
  return names.map(unknown => ({task: 'solve', form, unknown}));
}

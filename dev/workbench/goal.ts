import type {Form} from '../../src/algebra/check/types';
import {MOVE_IDS} from '../../src/algebra/moves/ids';
import type {Goal, Task} from '../../src/algebra/moves/types';

/** A bare task, to be done by any method. */
export function goalFor(task: Task): Goal {
  const form: Form = task === 'factor' ? 'factored' : 'simplified';
  return {task, form, givens: [], moves: MOVE_IDS};
}

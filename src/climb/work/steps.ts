import type {Sentence} from '../../i18n';
import type {Work, WorkStep} from './types';

/** A new line, or the reason that there is none. */
export type Attempt = WorkStep | {reason: Sentence};

/** On a new line, Radio starts again from its first level. */
export function withSteps(work: Work, steps: WorkStep[]): Work {
  return {...work, steps, hintLevel: 0, feedback: undefined};
}

export function addStep(work: Work, step: WorkStep): Work {
  return withSteps(work, [...work.steps, step]);
}

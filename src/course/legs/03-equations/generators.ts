import {equationWordProblems} from './equation-word-problems/generator';
import {oneStepEquations} from './one-step-equations/generator';
import {twoStepEquations} from './two-step-equations/generator';

export const generators = {
  'one-step-equations': oneStepEquations,
  'two-step-equations': twoStepEquations,
  'equation-word-problems': equationWordProblems,
};

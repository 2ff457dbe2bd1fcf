import {equationWordProblems} from './equation-word-problems/generator';
import {fractionEquations} from './fraction-equations/generator';
import {justifySteps} from './justify-steps/generator';
import {literalEquations} from './literal-equations/generator';
import {multiStepEquations} from './multi-step-equations/generator';
import {oneStepEquations} from './one-step-equations/generator';
import {twoStepEquations} from './two-step-equations/generator';
import {variablesBothSides} from './variables-both-sides/generator';

export const generators = {
  'one-step-equations': oneStepEquations,
  'two-step-equations': twoStepEquations,
  'multi-step-equations': multiStepEquations,
  'variables-both-sides': variablesBothSides,
  'fraction-equations': fractionEquations,
  'justify-steps': justifySteps,
  'literal-equations': literalEquations,
  'equation-word-problems': equationWordProblems,
};

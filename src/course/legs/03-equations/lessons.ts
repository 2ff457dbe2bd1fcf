import equationWordProblems from './equation-word-problems/lesson.json';
import fractionEquations from './fraction-equations/lesson.json';
import justifySteps from './justify-steps/lesson.json';
import literalEquations from './literal-equations/lesson.json';
import multiStepEquations from './multi-step-equations/lesson.json';
import oneStepEquations from './one-step-equations/lesson.json';
import twoStepEquations from './two-step-equations/lesson.json';
import variablesBothSides from './variables-both-sides/lesson.json';

export const lessons = [
  oneStepEquations,
  twoStepEquations,
  multiStepEquations,
  variablesBothSides,
  fractionEquations,
  justifySteps,
  literalEquations,
  equationWordProblems,
];

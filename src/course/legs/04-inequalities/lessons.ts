import absoluteValueEquations from './absolute-value-equations/lesson.json';
import absoluteValueInequalities from './absolute-value-inequalities/lesson.json';
import compoundInequalities from './compound-inequalities/lesson.json';
import graphInequalities from './graph-inequalities/lesson.json';
import inequalityWordProblems from './inequality-word-problems/lesson.json';
import multiStepInequalities from './multi-step-inequalities/lesson.json';
import oneStepInequalities from './one-step-inequalities/lesson.json';

export const lessons = [
  graphInequalities,
  oneStepInequalities,
  multiStepInequalities,
  inequalityWordProblems,
  compoundInequalities,
  absoluteValueEquations,
  absoluteValueInequalities,
];

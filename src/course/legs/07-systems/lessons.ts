import graphHalfPlanes from './graph-half-planes/lesson.json';
import graphStandardForm from './graph-standard-form/lesson.json';
import parallelPerpendicular from './parallel-perpendicular/lesson.json';
import systemsByElimination from './systems-by-elimination/lesson.json';
import systemsByGraphing from './systems-by-graphing/lesson.json';
import systemsBySubstitution from './systems-by-substitution/lesson.json';
import systemsOfInequalities from './systems-of-inequalities/lesson.json';
import systemsWordProblems from './systems-word-problems/lesson.json';

export const lessons = [
  graphStandardForm,
  parallelPerpendicular,
  systemsByGraphing,
  systemsBySubstitution,
  systemsByElimination,
  systemsWordProblems,
  graphHalfPlanes,
  systemsOfInequalities,
];

import factorByGrouping from './factor-by-grouping/lesson.json';
import factorCommon from './factor-common/lesson.json';
import factorCompletely from './factor-completely/lesson.json';
import factorSimpleTrinomials from './factor-simple-trinomials/lesson.json';
import factorSpecialForms from './factor-special-forms/lesson.json';
import factoringWordProblems from './factoring-word-problems/lesson.json';
import solveByFactoring from './solve-by-factoring/lesson.json';

export const lessons = [
  factorCommon,
  factorSimpleTrinomials,
  factorByGrouping,
  factorSpecialForms,
  factorCompletely,
  solveByFactoring,
  factoringWordProblems,
];

import {factorByGrouping} from './factor-by-grouping/generator';
import {factorCommon} from './factor-common/generator';
import {factorCompletely} from './factor-completely/generator';
import {factorSimpleTrinomials} from './factor-simple-trinomials/generator';
import {factorSpecialForms} from './factor-special-forms/generator';
import {factoringWordProblems} from './factoring-word-problems/generator';
import {solveByFactoring} from './solve-by-factoring/generator';

export const generators = {
  'factor-common': factorCommon,
  'factor-simple-trinomials': factorSimpleTrinomials,
  'factor-by-grouping': factorByGrouping,
  'factor-special-forms': factorSpecialForms,
  'factor-completely': factorCompletely,
  'solve-by-factoring': solveByFactoring,
  'factoring-word-problems': factoringWordProblems,
};

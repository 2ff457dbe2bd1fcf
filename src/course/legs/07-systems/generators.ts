import {graphHalfPlanes} from './graph-half-planes/generator';
import {graphStandardForm} from './graph-standard-form/generator';
import {parallelPerpendicular} from './parallel-perpendicular/generator';
import {systemsByElimination} from './systems-by-elimination/generator';
import {systemsByGraphing} from './systems-by-graphing/generator';
import {systemsBySubstitution} from './systems-by-substitution/generator';
import {systemsOfInequalities} from './systems-of-inequalities/generator';
import {systemsWordProblems} from './systems-word-problems/generator';

export const generators = {
  'graph-standard-form': graphStandardForm,
  'parallel-perpendicular': parallelPerpendicular,
  'systems-by-graphing': systemsByGraphing,
  'systems-by-substitution': systemsBySubstitution,
  'systems-by-elimination': systemsByElimination,
  'systems-word-problems': systemsWordProblems,
  'graph-half-planes': graphHalfPlanes,
  'systems-of-inequalities': systemsOfInequalities,
};

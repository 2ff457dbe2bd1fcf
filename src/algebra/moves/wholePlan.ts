import memoizeOne from 'memoize-one';
import type {Line} from '../syntax/tree';
import type {Goal, Move, Planner} from './types';

/** Every helpful move on a line. Filling one row of moves asks several times. */
export const wholePlan = memoizeOne(
  (planner: Planner, line: Line, goal: Goal): readonly Move[] => [
    ...planner.plan(line, goal),
  ],
);

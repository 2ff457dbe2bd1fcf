import {scoreOf} from '../sets/sets';
import type {Habits, ProblemSet} from '../types';
import type {Grade} from '../work/types';

export function countAnswer(habits: Habits, grade: Grade): Habits {
  const {isCorrect, isHintFree, response} = grade;
  const isRightDrawing = isCorrect && response?.kind === 'drawn';
  return {
    ...habits,
    hintFreeRun: isCorrect && isHintFree ? habits.hintFreeRun + 1 : 0,
    drawings: habits.drawings + (isRightDrawing ? 1 : 0),
  };
}

/** A wrong answer that the climber went on to put right. */
export function countCorrection(habits: Habits): Habits {
  return {...habits, corrections: habits.corrections + 1};
}

export function countWindow(habits: Habits, finished: ProblemSet): Habits {
  return {
    ...habits,
    windows: habits.windows + 1,
    bestWindow: Math.max(habits.bestWindow, scoreOf(finished)),
  };
}

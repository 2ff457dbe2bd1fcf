import equationWordProblems from './equation-word-problems/lesson.json';
import twoStepEquations from './two-step-equations/lesson.json';

export const lessons = [twoStepEquations, equationWordProblems];

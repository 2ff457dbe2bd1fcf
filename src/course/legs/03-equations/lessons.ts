import twoStepEquations from './two-step-equations/lesson.json';

export const lessons = [twoStepEquations];

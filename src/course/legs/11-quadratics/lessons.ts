import completeTheSquare from './complete-the-square/lesson.json';
import discriminant from './discriminant/lesson.json';
import graphParabolas from './graph-parabolas/lesson.json';
import linearQuadraticSystems from './linear-quadratic-systems/lesson.json';
import parabolaFeatures from './parabola-features/lesson.json';
import quadraticFormula from './quadratic-formula/lesson.json';
import quadraticModels from './quadratic-models/lesson.json';
import solveBySquareRoots from './solve-by-square-roots/lesson.json';
import vertexForm from './vertex-form/lesson.json';

export const lessons = [
  parabolaFeatures,
  graphParabolas,
  solveBySquareRoots,
  completeTheSquare,
  vertexForm,
  quadraticFormula,
  discriminant,
  linearQuadraticSystems,
  quadraticModels,
];

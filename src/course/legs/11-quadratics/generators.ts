import {completeTheSquare} from './complete-the-square/generator';
import {discriminant} from './discriminant/generator';
import {graphParabolas} from './graph-parabolas/generator';
import {linearQuadraticSystems} from './linear-quadratic-systems/generator';
import {parabolaFeatures} from './parabola-features/generator';
import {quadraticFormula} from './quadratic-formula/generator';
import {quadraticModels} from './quadratic-models/generator';
import {solveBySquareRoots} from './solve-by-square-roots/generator';
import {vertexForm} from './vertex-form/generator';

export const generators = {
  'parabola-features': parabolaFeatures,
  'graph-parabolas': graphParabolas,
  'solve-by-square-roots': solveBySquareRoots,
  'complete-the-square': completeTheSquare,
  'vertex-form': vertexForm,
  'quadratic-formula': quadraticFormula,
  discriminant,
  'linear-quadratic-systems': linearQuadraticSystems,
  'quadratic-models': quadraticModels,
};

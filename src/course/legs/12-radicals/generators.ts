import {compareFunctions} from './compare-functions/generator';
import {exactQuadraticRoots} from './exact-quadratic-roots/generator';
import {pythagorasAndDistance} from './pythagoras-and-distance/generator';
import {radicalArithmetic} from './radical-arithmetic/generator';
import {rationalExponents} from './rational-exponents/generator';
import {rationalOrIrrational} from './rational-or-irrational/generator';
import {simplifyRadicals} from './simplify-radicals/generator';

export const generators = {
  'simplify-radicals': simplifyRadicals,
  'radical-arithmetic': radicalArithmetic,
  'rational-or-irrational': rationalOrIrrational,
  'rational-exponents': rationalExponents,
  'exact-quadratic-roots': exactQuadraticRoots,
  'pythagoras-and-distance': pythagorasAndDistance,
  'compare-functions': compareFunctions,
};

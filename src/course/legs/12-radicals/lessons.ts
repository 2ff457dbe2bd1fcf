import compareFunctions from './compare-functions/lesson.json';
import exactQuadraticRoots from './exact-quadratic-roots/lesson.json';
import pythagorasAndDistance from './pythagoras-and-distance/lesson.json';
import radicalArithmetic from './radical-arithmetic/lesson.json';
import rationalExponents from './rational-exponents/lesson.json';
import rationalOrIrrational from './rational-or-irrational/lesson.json';
import simplifyRadicals from './simplify-radicals/lesson.json';

export const lessons = [
  simplifyRadicals,
  radicalArithmetic,
  rationalOrIrrational,
  rationalExponents,
  exactQuadraticRoots,
  pythagorasAndDistance,
  compareFunctions,
];

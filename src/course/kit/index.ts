export type {Random} from '../random';
export {calculation, calculationStage, expectNumber} from './calculation';
export {choice} from './choice';
export {greatestCommonFactor, leastCommonMultiple} from './divisors';
export {exercise, simplification, solveFor} from './exercise';
export {fill, type Values} from './fill';
export {
  differencesOf,
  exponentialRun,
  linearRun,
  longRunRace,
  numberedTable,
  quadraticRun,
} from './growth';
export {
  includesBoundary,
  meansGreater,
  pickSign,
  signAfterScaling,
  solveInequality,
  withOtherEndpoint,
} from './inequality';
export {pickTwoLetters, pickUnknown} from './letters';
export {math, numeral, operand, type Amount} from './notation';
export {
  axisOf,
  drawInOrder,
  drawOffAxes,
  graphOf,
  integersFrom,
  pairOf,
  tableOfValues,
} from './points';
export {
  discriminantOf,
  drawFactor,
  listZeros,
  withFactors,
  withTermsMoved,
  withZeros,
  writeFactors,
  writeQuadratic,
  type Quadratic,
} from './quadratic';
export {oneOf, type Draw, type Sketch, type SkillGenerator} from './sketch';
export {
  changeFrom,
  riseOverRun,
  slopeBetween,
  slopeIntercept,
  slopeSlips,
} from './slope';
export {pickOpening, storyProblem, writeOpening} from './story';

import arithmeticSequences from './arithmetic-sequences/lesson.json';
import averageRateOfChange from './average-rate-of-change/lesson.json';
import domainAndRange from './domain-and-range/lesson.json';
import functionNotation from './function-notation/lesson.json';
import identifyFunctions from './identify-functions/lesson.json';
import inverseFunctions from './inverse-functions/lesson.json';
import piecewiseFunctions from './piecewise-functions/lesson.json';
import readGraphs from './read-graphs/lesson.json';
import transformGraphs from './transform-graphs/lesson.json';

export const lessons = [
  identifyFunctions,
  functionNotation,
  domainAndRange,
  readGraphs,
  averageRateOfChange,
  arithmeticSequences,
  piecewiseFunctions,
  transformGraphs,
  inverseFunctions,
];

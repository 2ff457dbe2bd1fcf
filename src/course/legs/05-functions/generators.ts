import {arithmeticSequences} from './arithmetic-sequences/generator';
import {averageRateOfChange} from './average-rate-of-change/generator';
import {domainAndRange} from './domain-and-range/generator';
import {functionNotation} from './function-notation/generator';
import {identifyFunctions} from './identify-functions/generator';
import {inverseFunctions} from './inverse-functions/generator';
import {piecewiseFunctions} from './piecewise-functions/generator';
import {readGraphs} from './read-graphs/generator';
import {transformGraphs} from './transform-graphs/generator';

export const generators = {
  'identify-functions': identifyFunctions,
  'function-notation': functionNotation,
  'domain-and-range': domainAndRange,
  'read-graphs': readGraphs,
  'average-rate-of-change': averageRateOfChange,
  'arithmetic-sequences': arithmeticSequences,
  'piecewise-functions': piecewiseFunctions,
  'transform-graphs': transformGraphs,
  'inverse-functions': inverseFunctions,
};

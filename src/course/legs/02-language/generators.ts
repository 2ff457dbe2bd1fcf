import {combineLikeTerms} from './combine-like-terms/generator';
import {distributeAndSimplify} from './distribute-and-simplify/generator';
import {evaluateExpressions} from './evaluate-expressions/generator';
import {graphFromTable} from './graph-from-table/generator';
import {interpretExpressions} from './interpret-expressions/generator';
import {plotPoints} from './plot-points/generator';
import {unitsAndRates} from './units-and-rates/generator';
import {writeExpressions} from './write-expressions/generator';

export const generators = {
  'evaluate-expressions': evaluateExpressions,
  'write-expressions': writeExpressions,
  'interpret-expressions': interpretExpressions,
  'combine-like-terms': combineLikeTerms,
  'distribute-and-simplify': distributeAndSimplify,
  'units-and-rates': unitsAndRates,
  'plot-points': plotPoints,
  'graph-from-table': graphFromTable,
};

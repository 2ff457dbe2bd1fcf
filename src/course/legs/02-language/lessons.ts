import combineLikeTerms from './combine-like-terms/lesson.json';
import distributeAndSimplify from './distribute-and-simplify/lesson.json';
import evaluateExpressions from './evaluate-expressions/lesson.json';
import graphFromTable from './graph-from-table/lesson.json';
import interpretExpressions from './interpret-expressions/lesson.json';
import plotPoints from './plot-points/lesson.json';
import unitsAndRates from './units-and-rates/lesson.json';
import writeExpressions from './write-expressions/lesson.json';

export const lessons = [
  evaluateExpressions,
  writeExpressions,
  interpretExpressions,
  combineLikeTerms,
  distributeAndSimplify,
  unitsAndRates,
  plotPoints,
  graphFromTable,
];

import correlation from './correlation/lesson.json';
import dataSpread from './data-spread/lesson.json';
import findSlope from './find-slope/lesson.json';
import graphSlopeIntercept from './graph-slope-intercept/lesson.json';
import lineOfFit from './line-of-fit/lesson.json';
import linearModels from './linear-models/lesson.json';
import pointSlopeForm from './point-slope-form/lesson.json';
import predictionsAndResiduals from './predictions-and-residuals/lesson.json';
import twoWayTables from './two-way-tables/lesson.json';
import writeSlopeIntercept from './write-slope-intercept/lesson.json';

export const lessons = [
  findSlope,
  graphSlopeIntercept,
  writeSlopeIntercept,
  pointSlopeForm,
  linearModels,
  dataSpread,
  twoWayTables,
  lineOfFit,
  predictionsAndResiduals,
  correlation,
];

import {correlation} from './correlation/generator';
import {dataSpread} from './data-spread/generator';
import {findSlope} from './find-slope/generator';
import {graphSlopeIntercept} from './graph-slope-intercept/generator';
import {lineOfFit} from './line-of-fit/generator';
import {linearModels} from './linear-models/generator';
import {pointSlopeForm} from './point-slope-form/generator';
import {predictionsAndResiduals} from './predictions-and-residuals/generator';
import {twoWayTables} from './two-way-tables/generator';
import {writeSlopeIntercept} from './write-slope-intercept/generator';

export const generators = {
  'find-slope': findSlope,
  'graph-slope-intercept': graphSlopeIntercept,
  'write-slope-intercept': writeSlopeIntercept,
  'point-slope-form': pointSlopeForm,
  'linear-models': linearModels,
  'data-spread': dataSpread,
  'two-way-tables': twoWayTables,
  'line-of-fit': lineOfFit,
  'predictions-and-residuals': predictionsAndResiduals,
  correlation,
};

import {oneOf} from '../../../kit';
import type {SkillGenerator} from '../../../kit';
import {meanOfDots, medianOfDots} from './dotPlots';
import {
  meanAboveMedian,
  meanOfTable,
  medianOfTable,
  riseOfMean,
} from './tables';

export const meanAndMedian: SkillGenerator = {
  easy: oneOf(meanOfTable, medianOfTable),
  medium: oneOf(medianOfDots, medianOfDots, meanOfDots),
  hard: oneOf(meanAboveMedian, meanAboveMedian, riseOfMean),
};

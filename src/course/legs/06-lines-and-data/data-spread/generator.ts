import {oneOf} from '../../../kit';
import type {SkillGenerator} from '../../../kit';
import {iqrGap, oneIqr} from './boxPlots';
import {standardDeviation} from './dotPlots';
import {countInTail, medianBar} from './histograms';

export const dataSpread: SkillGenerator = {
  easy: oneOf(medianBar, medianBar, countInTail),
  medium: oneOf(oneIqr, iqrGap, iqrGap),
  hard: standardDeviation,
};

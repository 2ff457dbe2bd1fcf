import {oneOf} from '../../../kit';
import type {SkillGenerator} from '../../../kit';
import {bestPrice, largestPen} from './bestValue';
import {fromAHeight, fromTheGround, reachesAHeight} from './flight';

export const quadraticModels: SkillGenerator = {
  easy: fromTheGround,
  medium: oneOf(largestPen, bestPrice),
  hard: oneOf(fromAHeight, fromAHeight, reachesAHeight),
};

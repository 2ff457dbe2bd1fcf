import type {SkillGenerator} from '../../../kit';
import {findSlip} from './findSlip';
import {nameOperation, nameProperty} from './oneStep';

export const justifySteps: SkillGenerator = {
  easy: nameOperation,
  medium: nameProperty,
  hard: findSlip,
};

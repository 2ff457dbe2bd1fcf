import {lightFormat} from 'date-fns/lightFormat';
import type {Clock} from '../src/services';

export const clock: Clock = {
  now: () => Date.now(),
  today: () => lightFormat(Date.now(), 'yyyy-MM-dd'),
};

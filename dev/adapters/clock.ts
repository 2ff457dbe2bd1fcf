import {addDays} from 'date-fns/addDays';
import {lightFormat} from 'date-fns/lightFormat';
import type {Clock} from '../../src/services';
import {conditions} from '../conditions';

export const clock: Clock = {
  now: () => addDays(Date.now(), conditions.getState().daysAhead).getTime(),
  today: () => lightFormat(clock.now(), 'yyyy-MM-dd'),
};

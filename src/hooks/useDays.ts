import {useEffect, useState} from 'react';
import type {DayLog} from '../climb/types';
import {useActions} from './useActions';

/** The open climber's days: the latest at once, and the rest when they are read. */
export function useDays(latestDay: DayLog | undefined): DayLog[] {
  const {readDays} = useActions();
  const [days, setDays] = useState(latestDay ? [latestDay] : []);
  useEffect(() => {
    readDays().then(setDays);
  }, [readDays, latestDay]);
  return days;
}

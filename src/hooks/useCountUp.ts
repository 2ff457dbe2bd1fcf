import {useEffect, useState} from 'react';
import {DURATION} from '../config/motion';
import {COUNT_UP_TICKS} from '../config/practice';
import {useIsStill} from './useIsStill';

/** A whole number that ticks its way to each new target. */
export function useCountUp(target: number): number {
  const isStill = useIsStill();
  const [{from, tick}, setCount] = useState({from: target, tick: 0});
  useEffect(() => {
    if (from === target || isStill) {
      return undefined;
    }
    const isLast = tick + 1 === COUNT_UP_TICKS;
    const next = isLast ? {from: target, tick: 0} : {from, tick: tick + 1};
    const timer = setTimeout(
      () => setCount(next),
      DURATION.countUp / COUNT_UP_TICKS,
    );
    return () => clearTimeout(timer);
  }, [from, tick, target, isStill]);
  return isStill
    ? target
    : Math.round(from + ((target - from) * tick) / COUNT_UP_TICKS);
}

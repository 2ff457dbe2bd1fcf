import type {Tally} from '../../climb/types';

/** Rounded down, so that 100 means no miss at all. */
export function percentRight({correct, answered}: Tally): number {
  return Math.floor((100 * correct) / answered);
}

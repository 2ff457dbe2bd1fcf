import type {Clock} from '../../src/services';

export interface TestClock extends Clock {
  /** An ISO time with its offset: `2027-03-13T23:30-05:00`. */
  setTime(iso: string): void;
  setZone(timeZone: string): void;
  advanceHours(hours: number): void;
}

const HOUR_MS = 60 * 60 * 1000;

function dateFormatIn(timeZone: string) {
  // Sweden writes its dates as yyyy-MM-dd.
  return new Intl.DateTimeFormat('sv-SE', {timeZone});
}

/** Stands still until it is moved. */
export function createTestClock(
  startIso = '2027-03-01T12:00Z',
  startZone = 'UTC',
): TestClock {
  let now = Date.parse(startIso);
  let dateFormat = dateFormatIn(startZone);

  return {
    now: () => now,
    today: () => dateFormat.format(now),
    setTime(iso) {
      now = Date.parse(iso);
    },
    setZone(timeZone) {
      dateFormat = dateFormatIn(timeZone);
    },
    advanceHours(hours) {
      now += hours * HOUR_MS;
    },
  };
}

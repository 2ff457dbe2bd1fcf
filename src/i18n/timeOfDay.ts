import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';

/** No clocks changed on this day, so every time of day exists on it. */
const PLAIN_DAY = new Date(2024, 0, 15);

/** The moment when local clocks show `HH:mm` on a day. */
export function dateAtTime(time: string, day: Date | number = PLAIN_DAY): Date {
  return parseISO(`${lightFormat(day, 'yyyy-MM-dd')}T${time}`);
}

export function writeTime(time: string, uses24HourClock: boolean): string {
  return uses24HourClock ? time : lightFormat(dateAtTime(time), 'h:mm a');
}

import {format as numberFormat} from 'd3-format';
import {format} from 'date-fns/format';

/**
 * As in `{{meters, number}}`. i18next's own formats use `Intl`, whose first
 * formatter is slow enough to hold up the launch.
 */
export const FORMATS = {
  number: numberFormat(','),
  monthAndDay: (date: Date) => format(date, 'MMM d'),
  shortDate: (date: Date) => format(date, 'MMM d, y'),
  longDate: (date: Date) => format(date, 'MMMM d, y'),
};

import type {Locale} from '../../src/services';

export const locale: Locale = {
  uses24HourClock() {
    const format = new Intl.DateTimeFormat(undefined, {hour: 'numeric'});
    return !format.resolvedOptions().hour12;
  },
};

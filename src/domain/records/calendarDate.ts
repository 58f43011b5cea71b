import {formatISO} from 'date-fns/formatISO';

/** Returns the `yyyy-mm-dd` date of `instant` in the device's time zone. */
export function getCalendarDate(instant: Date | string): string {
  return formatISO(new Date(instant), {representation: 'date'});
}

import {formatISO} from 'date-fns/formatISO';

/** Returns the `yyyy-mm-dd` date of `instant` in the device's time zone. */
export function getCalendarDate(instant: Date | string): string {
  return formatISO(new Date(instant), {representation: 'date'});
}

/** Returns the `yyyy-mm` prefix of an ISO date or instant. */
export function getMonth(isoDate: string): string {
  return isoDate.slice(0, 7);
}

import {millisecondsInDay} from 'date-fns/constants';

/** Returns the UTC date of `instant` as `yyyy-mm-dd`. */
export function getUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 'yyyy-mm-dd'.length);
}

/** Returns the number of days from 1970-01-01 to a `yyyy-mm-dd` date. */
export function convertDateToDayNumber(date: string): number {
  return Date.parse(`${date}T00:00:00.000Z`) / millisecondsInDay;
}

export function convertDayNumberToDate(dayNumber: number): string {
  return getUtcDate(new Date(dayNumber * millisecondsInDay));
}

/** Returns the first instant after the UTC day `date`. */
export function getDayEnd(date: string): Date {
  return new Date((convertDateToDayNumber(date) + 1) * millisecondsInDay);
}

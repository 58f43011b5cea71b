import {
  convertDateToDayNumber,
  convertDayNumberToDate,
} from 'domain/daily/utcDate';

/** Returns `count` consecutive `yyyy-mm-dd` dates. */
export function listDates(firstDate: string, count: number): string[] {
  const firstDay = convertDateToDayNumber(firstDate);
  return Array.from({length: count}, (_, index) =>
    convertDayNumberToDate(firstDay + index),
  );
}

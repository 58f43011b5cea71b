import {getCalendarDate} from 'domain/records/calendarDate';
import {useCurrentMinute} from './useCurrentMinute';

/** Returns the local date as `yyyy-mm-dd`, updated at midnight. */
export function useToday(): string {
  return getCalendarDate(useCurrentMinute());
}

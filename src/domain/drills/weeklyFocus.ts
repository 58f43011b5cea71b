import {getISOWeek} from 'date-fns/getISOWeek';
import {getISOWeekYear} from 'date-fns/getISOWeekYear';
import {parseISO} from 'date-fns/parseISO';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';

/** Returns the system of the ISO week that contains a `yyyy-mm-dd` date. */
export function getWeeklyFocus(date: string): SystemId {
  return SYSTEM_IDS[getISOWeek(parseISO(date)) % SYSTEM_IDS.length];
}

/** Identifies the ISO week of a `yyyy-mm-dd` date, as in `2026-W53`. */
export function getWeekId(date: string): string {
  const day = parseISO(date);
  return `${getISOWeekYear(day)}-W${getISOWeek(day)}`;
}

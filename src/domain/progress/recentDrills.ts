import {endOfDay} from 'date-fns/endOfDay';
import {parseISO} from 'date-fns/parseISO';
import {subDays} from 'date-fns/subDays';
import type {DrillResult} from 'domain/records/schemas';
import {compareStrings} from './ordering';

const RECENT_DAY_COUNT = 7;

/** Returns the drills played on `gameDate` or in the week before, latest first. */
export function listRecentDrillIds(
  drillResults: readonly DrillResult[],
  gameDate: string,
): string[] {
  const day = parseISO(gameDate);
  const startInstant = subDays(day, RECENT_DAY_COUNT).toISOString();
  const endInstant = endOfDay(day).toISOString();
  const drillIds = drillResults
    .filter(({date}) => date >= startInstant && date <= endInstant)
    .sort((first, second) => compareStrings(second.date, first.date))
    .map(result => result.drillId);
  return [...new Set(drillIds)];
}

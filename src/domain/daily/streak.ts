import {LIMITS} from 'domain/records/limits';
import {convertDateToDayNumber, convertDayNumberToDate} from './utcDate';

const INITIAL_FREEZE_COUNT = 1;
const DAYS_PER_FREEZE = 7;
const RECENT_DAY_COUNT = 7;

/** `open` is the current day without an entry. `empty` is any other day without one. */
export type DayStatus = 'played' | 'frozen' | 'open' | 'empty';

export interface StreakDay {
  readonly date: string;
  readonly status: DayStatus;
}

export interface StreakSummary {
  readonly current: number;
  readonly best: number;
  readonly freezes: number;
  /** The last seven days, ending with the puzzle date. */
  readonly recentDays: readonly StreakDay[];
}

/**
 * Returns the date whose puzzle is current: `today`, unless an entry is later.
 * A clock that is set back therefore reopens no day and hides no entry.
 */
export function resolvePuzzleDate(
  entryDates: readonly string[],
  today: string,
): string {
  return entryDates.reduce(
    (latest, date) => (date > latest ? date : latest),
    today,
  );
}

/** Derives the streak from the UTC dates of all entries, in any order. */
export function computeStreak(
  entryDates: readonly string[],
  today: string,
): StreakSummary {
  const lastDay = convertDateToDayNumber(resolvePuzzleDate(entryDates, today));
  const playedDays = new Set(entryDates.map(convertDateToDayNumber));
  const frozenDays = new Set<number>();
  let current = 0;
  let best = 0;
  let freezes = INITIAL_FREEZE_COUNT;

  const sortedDays = [...playedDays].sort((first, second) => first - second);
  sortedDays.forEach((playedDay, index) => {
    current += 1;
    best = Math.max(best, current);
    if (current % DAYS_PER_FREEZE === 0) {
      freezes = Math.min(freezes + 1, LIMITS.maxFreezeCount);
    }
    // `lastDay` is not missed until it ends.
    const nextDay = sortedDays[index + 1] ?? lastDay;
    for (let day = playedDay + 1; day < nextDay && current > 0; day++) {
      if (freezes > 0) {
        freezes -= 1;
        frozenDays.add(day);
      } else {
        current = 0;
      }
    }
  });

  function getDayStatus(day: number): DayStatus {
    if (playedDays.has(day)) {
      return 'played';
    }
    if (frozenDays.has(day)) {
      return 'frozen';
    }
    return day === lastDay ? 'open' : 'empty';
  }

  const recentDays = Array.from({length: RECENT_DAY_COUNT}, (_, index) => {
    const day = lastDay - (RECENT_DAY_COUNT - 1 - index);
    return {date: convertDayNumberToDate(day), status: getDayStatus(day)};
  });
  return {current, best, freezes, recentDays};
}

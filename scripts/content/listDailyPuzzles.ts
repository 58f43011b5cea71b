import {getPuzzle, type Puzzle} from 'domain/daily/puzzle';
import {
  convertDateToDayNumber,
  convertDayNumberToDate,
} from 'domain/daily/utcDate';

/** Returns the puzzles of `dayCount` consecutive dates. The engine test runs it under Hermes. */
export function listDailyPuzzles({
  firstDate,
  dayCount,
}: {
  firstDate: string;
  dayCount: number;
}): Puzzle[] {
  const firstDay = convertDateToDayNumber(firstDate);
  return Array.from({length: dayCount}, (_, index) =>
    getPuzzle(convertDayNumberToDate(firstDay + index)),
  );
}

import {getPuzzle, type Puzzle} from 'domain/daily/puzzle';
import {listDates} from 'testing/dates';

/** Returns the puzzles of `dayCount` consecutive dates. The engine test runs it under Hermes. */
export function listDailyPuzzles({
  firstDate,
  dayCount,
}: {
  firstDate: string;
  dayCount: number;
}): Puzzle[] {
  return listDates(firstDate, dayCount).map(getPuzzle);
}

import {summarizeGames, type GameSummary} from 'domain/progress/average';
import {compareStrings} from 'domain/progress/ordering';
import {getCalendarDate, getMonth} from 'domain/records/calendarDate';
import type {Game, Position} from 'domain/records/schemas';

/** `date` is a local `yyyy-mm-dd` date. */
export type HistoryEntry =
  | {type: 'game'; date: string; record: Game}
  | {type: 'position'; date: string; record: Position};

export interface MonthHeader {
  type: 'month';
  /** `yyyy-mm` */
  month: string;
  summary: GameSummary;
}

export type HistoryRow = MonthHeader | HistoryEntry;

/** Returns games and saved positions together, newest first. */
export function listHistoryEntries(
  games: readonly Game[],
  positions: readonly Position[],
): HistoryEntry[] {
  const entries: HistoryEntry[] = [
    ...games.map(record => ({
      type: 'game' as const,
      date: record.date,
      record,
    })),
    ...positions.map(record => ({
      type: 'position' as const,
      date: getCalendarDate(record.createdAt),
      record,
    })),
  ];
  return entries.sort(
    (first, second) =>
      compareStrings(second.date, first.date) ||
      compareStrings(second.record.createdAt, first.record.createdAt) ||
      compareStrings(second.record.id, first.record.id),
  );
}

/** Inserts a header before each month of sorted `entries`. */
export function groupByMonth(entries: readonly HistoryEntry[]): HistoryRow[] {
  const entriesByMonth = new Map<string, HistoryEntry[]>();
  entries.forEach(entry => {
    const month = getMonth(entry.date);
    const monthEntries = entriesByMonth.get(month) ?? [];
    monthEntries.push(entry);
    entriesByMonth.set(month, monthEntries);
  });
  return [...entriesByMonth].flatMap(([month, monthEntries]): HistoryRow[] => {
    const games = monthEntries
      .filter(entry => entry.type === 'game')
      .map(entry => entry.record);
    return [
      {type: 'month', month, summary: summarizeGames(games)},
      ...monthEntries,
    ];
  });
}

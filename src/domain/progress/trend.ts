import {parseISO} from 'date-fns/parseISO';
import {subMonths} from 'date-fns/subMonths';
import {getCalendarDate} from 'domain/records/calendarDate';
import type {Game} from 'domain/records/schemas';
import {roundToStep} from 'domain/table/numbers';
import {getRollingAverage, summarizeGames, type GameSummary} from './average';
import {findPartitionIndex} from './ordering';

export const PERIODS = ['month', 'quarter', 'year', 'all'] as const;
export type Period = (typeof PERIODS)[number];

const PERIOD_MONTH_COUNTS = {month: 1, quarter: 3, year: 12};
const MAX_POINT_COUNT = 60;

export interface TrendPoint {
  date: string;
  /** The average of the last 10 games at the end of `date`. */
  average: number;
}

export interface Trend {
  /** Oldest first, including the period's first and last date with a game. */
  points: TrendPoint[];
  /** The last point minus the first, or null with fewer than two points. */
  change: number | null;
  summary: GameSummary;
}

function getStartDate(period: Period, today: string): string {
  return period === 'all'
    ? ''
    : getCalendarDate(subMonths(parseISO(today), PERIOD_MONTH_COUNTS[period]));
}

/** Returns at most `maxCount` of `values`, including the first and the last. */
export function sampleEvenly<Value>(
  values: Value[],
  maxCount: number,
): Value[] {
  if (values.length <= maxCount) {
    return values;
  }
  const step = (values.length - 1) / (maxCount - 1);
  return Array.from(
    {length: maxCount},
    (_, index) => values[Math.round(index * step)],
  );
}

export function getTrend(
  sortedGames: readonly Game[],
  period: Period,
  today: string,
): Trend {
  const startDate = getStartDate(period, today);
  const startIndex = findPartitionIndex(
    sortedGames,
    game => game.date < startDate,
  );
  const dayEndIndices: number[] = [];
  for (let index = startIndex; index < sortedGames.length; index++) {
    if (sortedGames[index].date !== sortedGames[index + 1]?.date) {
      dayEndIndices.push(index);
    }
  }
  const points = sampleEvenly(dayEndIndices, MAX_POINT_COUNT).map(index => ({
    date: sortedGames[index].date,
    average: getRollingAverage(sortedGames, index + 1)!,
  }));
  const lastPoint = points[points.length - 1];
  return {
    points,
    change:
      points.length < 2
        ? null
        : roundToStep(lastPoint.average - points[0].average, 0.001),
    summary: summarizeGames(sortedGames.slice(startIndex)),
  };
}

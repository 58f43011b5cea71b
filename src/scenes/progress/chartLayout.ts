import {millisecondsInDay} from 'date-fns/constants';
import {parseISO} from 'date-fns/parseISO';
import type {TrendPoint} from 'domain/progress/trend';
import {divideRange, roundToStep, type Range} from 'domain/table/numbers';

const TICK_STEPS = [0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 50, 250];
const MAX_INTERVAL_COUNT = 4;

interface ChartLayout {
  valueTicks: number[];
  dateTicks: {x: number; date: Date}[];
  /** The screen position of each trend point. */
  positions: {x: number; y: number}[];
  isLongerThanYear: boolean;
  getY(value: number): number;
}

/** Returns two or more round values that enclose `values`. */
export function listValueTicks(values: number[]): number[] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const step =
    TICK_STEPS.find(size => (max - min) / size <= MAX_INTERVAL_COUNT - 1) ??
    max;
  const firstIndex = Math.max(0, Math.ceil(min / step) - 1);
  const lastIndex = Math.floor(max / step) + 1;
  return Array.from({length: lastIndex - firstIndex + 1}, (_, offset) =>
    roundToStep((firstIndex + offset) * step, 0.001),
  );
}

/** Maps `value` from one range to another. An empty `source` maps to the middle. */
function scaleValue(value: number, source: Range, target: Range): number {
  const ratio =
    source.max === source.min
      ? 0.5
      : (value - source.min) / (source.max - source.min);
  return target.min + ratio * (target.max - target.min);
}

export function createChartLayout(
  points: TrendPoint[],
  target: number | undefined,
  plot: {left: number; right: number; top: number; bottom: number},
  maxDateTickCount: number,
): ChartLayout {
  const values = points.map(point => point.average);
  const valueTicks = listValueTicks(target ? [...values, target] : values);
  const valueRange = {min: valueTicks[0], max: Math.max(...valueTicks)};
  const times = points.map(point => parseISO(point.date).getTime());
  const timeRange = {min: times[0], max: times[times.length - 1]};
  const dayCount = Math.round(
    (timeRange.max - timeRange.min) / millisecondsInDay,
  );
  const tickTimes =
    dayCount === 0
      ? [timeRange.min]
      : divideRange(timeRange, Math.min(maxDateTickCount, dayCount + 1));

  const getX = (time: number): number =>
    scaleValue(time, timeRange, {min: plot.left, max: plot.right});
  const getY = (value: number): number =>
    scaleValue(value, valueRange, {min: plot.bottom, max: plot.top});
  return {
    valueTicks,
    dateTicks: tickTimes.map(time => ({x: getX(time), date: new Date(time)})),
    positions: times.map((time, index) => ({
      x: getX(time),
      y: getY(values[index]),
    })),
    isLongerThanYear: dayCount > 366,
    getY,
  };
}

export function findNearestIndex(positions: {x: number}[], x: number): number {
  const distances = positions.map(position => Math.abs(position.x - x));
  return distances.indexOf(Math.min(...distances));
}

import type {Goal} from 'domain/records/schemas';
import {NO_VALUE, type Formatter} from './formatter';

/** Formats a goal's target or measured value in the unit of its metric. */
export function formatGoalValue(
  formatter: Formatter,
  metric: Goal['metric'],
  value: number | null,
): string {
  if (value === null) {
    return NO_VALUE;
  }
  return metric === 'average'
    ? formatter.formatAverage(value)
    : formatter.formatPercent(value);
}

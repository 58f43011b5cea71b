import {LIMITS} from 'domain/records/limits';
import type {Goal} from 'domain/records/schemas';
import type {SystemId} from 'domain/systems/systemIds';
import {roundToStep} from 'domain/table/numbers';
import type {Formatter} from 'i18n/formatter';
import {parseDecimal} from 'i18n/parseDecimal';

export interface GoalValues {
  metric: Goal['metric'];
  /** Ignored for an average goal. */
  systemId: SystemId;
  /** Each metric keeps its own text, because their units differ. */
  targets?: Partial<Record<Goal['metric'], string>>;
  deadline: string;
}

export const TARGET_RULES = {
  average: {min: 0.001, max: LIMITS.maxAverageTarget},
  systemAccuracy: {min: 1, max: 100, isInteger: true},
};

/** Typed units per stored unit: an accuracy is typed as a percentage. */
const TARGET_SCALES = {average: 1, systemAccuracy: 100};

export function formatTargetText(
  formatter: Formatter,
  metric: Goal['metric'],
  target: number,
): string {
  return formatter.formatNumber(target * TARGET_SCALES[metric]);
}

/** Returns the typed target without a percent sign. */
export function getTargetText({metric, targets}: GoalValues): string {
  const text = targets?.[metric] ?? '';
  return metric === 'systemAccuracy' ? text.replace(/[%％]/, '') : text;
}

/** `values` must have a valid target. */
export function convertValuesToGoal(
  values: GoalValues,
): Omit<Goal, 'id' | 'createdAt'> {
  const {metric, systemId, deadline} = values;
  const target = parseDecimal(getTargetText(values))! / TARGET_SCALES[metric];
  return {
    metric,
    systemId: metric === 'average' ? null : systemId,
    target: roundToStep(target, 0.001),
    deadline,
  };
}

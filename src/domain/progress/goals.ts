import {endOfDay} from 'date-fns/endOfDay';
import {parseISO} from 'date-fns/parseISO';
import {getCalendarDate} from 'domain/records/calendarDate';
import {LIMITS} from 'domain/records/limits';
import type {Game, Goal} from 'domain/records/schemas';
import {roundToStep} from 'domain/table/numbers';
import {addToTally, getAccuracy} from './accuracy';
import {queryAttempts, type AttemptIndex} from './attemptIndex';
import {getRollingAverage} from './average';
import {compareStrings, findPartitionIndex} from './ordering';

const SUGGESTION_STEP = 0.05;
/** Suggestions start from this average or accuracy when there is no data. */
const BEGINNER_VALUE = 0.4;

type GoalStatus = 'active' | 'met' | 'expired';

interface Measurement {
  /** The value when the goal was met, at its deadline, or now. Null without data. */
  value: number | null;
  /** The local date on which the target was first reached. */
  metDate: string | null;
}

export interface GoalProgress extends Measurement {
  goal: Goal;
  status: GoalStatus;
  /** `value / target`, at most 1. */
  ratio: number;
}

interface GoalRecords {
  sortedGames: readonly Game[];
  /** Together they hold each attempt and drill result once. */
  attemptIndexes: readonly AttemptIndex[];
}

/** Compares at the displayed precision: an accuracy shown as 60% meets a 60% goal. */
export function isTargetReached(
  {metric, target}: Pick<Goal, 'metric' | 'target'>,
  value: number | null,
): boolean {
  const step = metric === 'average' ? 0.001 : 0.01;
  return value !== null && roundToStep(value, step) >= target;
}

function measureAverage(goal: Goal, sortedGames: readonly Game[]): Measurement {
  const startDate = getCalendarDate(goal.createdAt);
  let gameCount = findPartitionIndex(
    sortedGames,
    game =>
      game.date < startDate ||
      (game.date === startDate && game.createdAt <= goal.createdAt),
  );
  const finalGameCount = findPartitionIndex(
    sortedGames,
    game => game.date <= goal.deadline,
  );
  let date = startDate;
  let value = getRollingAverage(sortedGames, gameCount);
  while (!isTargetReached(goal, value) && gameCount < finalGameCount) {
    date = sortedGames[gameCount].date;
    gameCount += 1;
    value = getRollingAverage(sortedGames, gameCount);
  }
  return {value, metDate: isTargetReached(goal, value) ? date : null};
}

function measureAccuracy(
  goal: Goal,
  indexes: readonly AttemptIndex[],
): Measurement {
  if (goal.systemId === null) {
    return {value: null, metDate: null};
  }
  const {startTally: tally, records} = queryAttempts(
    indexes,
    goal.systemId,
    goal.createdAt,
    endOfDay(parseISO(goal.deadline)).toISOString(),
  );
  let instant = goal.createdAt;
  for (const record of records) {
    if (isTargetReached(goal, getAccuracy(tally))) {
      break;
    }
    addToTally(tally, record);
    instant = record.date;
  }
  const value = getAccuracy(tally);
  const isMet = isTargetReached(goal, value);
  return {value, metDate: isMet ? getCalendarDate(instant) : null};
}

function getStatus(goal: Goal, isMet: boolean, today: string): GoalStatus {
  if (isMet) {
    return 'met';
  }
  return goal.deadline < today ? 'expired' : 'active';
}

/** Active goals come first, nearest deadline first; then the most recently ended. */
function compareGoals(first: GoalProgress, second: GoalProgress): number {
  const isFirstActive = first.status === 'active';
  if (isFirstActive !== (second.status === 'active')) {
    return isFirstActive ? -1 : 1;
  }
  const dateOrder = compareStrings(
    first.metDate ?? first.goal.deadline,
    second.metDate ?? second.goal.deadline,
  );
  return (
    (isFirstActive ? dateOrder : -dateOrder) ||
    compareStrings(first.goal.id, second.goal.id)
  );
}

/**
 * A goal is met once its metric reaches the target between its creation and the
 * end of its deadline, and stays met if the metric then drops.
 */
export function evaluateGoals(
  goals: readonly Goal[],
  {sortedGames, attemptIndexes}: GoalRecords,
  today: string,
): GoalProgress[] {
  return goals
    .map(goal => {
      const {value, metDate} =
        goal.metric === 'average'
          ? measureAverage(goal, sortedGames)
          : measureAccuracy(goal, attemptIndexes);
      const status = getStatus(goal, metDate !== null, today);
      const ratio = status === 'met' ? 1 : (value ?? 0) / goal.target;
      return {goal, value, metDate, status, ratio};
    })
    .sort(compareGoals);
}

/** Returns up to three round targets above `value`, the metric's current value. */
export function suggestTargets(
  metric: Goal['metric'],
  value: number | null,
): number[] {
  const maxTarget = metric === 'average' ? LIMITS.maxAverageTarget : 1;
  const baseValue = roundToStep(value ?? BEGINNER_VALUE, SUGGESTION_STEP);
  return [1, 2, 4]
    .map(stepCount =>
      roundToStep(baseValue + stepCount * SUGGESTION_STEP, SUGGESTION_STEP),
    )
    .filter(target => target <= maxTarget);
}

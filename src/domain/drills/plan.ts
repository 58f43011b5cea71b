import type {StatisticsBySystem} from 'domain/progress/accuracy';
import type {MissPattern} from 'domain/progress/missPatterns';
import {compareStrings} from 'domain/progress/ordering';
import type {Goal, MissType} from 'domain/records/schemas';
import {SYSTEM_IDS, type SystemId} from 'domain/systems/systemIds';
import {listSystemDrills, type Drill, type DrillId} from './catalogue';
import {DRILL_LEVELS, getPlayerLevel, type DrillLevel} from './levels';
import {getBestStar, type DrillSummaries} from './stars';

const PLAN_SIZE = 5;
const WEAK_SYSTEM_COUNT = 2;
/** How many Weekly Focus drills fill a plan before other systems' easy drills do. */
const FOCUS_DRILL_COUNT = 2;

/** Part of the stored format. */
export type PlanReason =
  | {readonly type: 'weakSystem'; readonly accuracy: number}
  | {readonly type: 'missPattern'; readonly missType: MissType}
  | {readonly type: 'accuracyGoal' | 'averageGoal'; readonly target: number}
  | {readonly type: 'weeklyFocus' | 'basics'};

export interface PlanItem {
  readonly drillId: DrillId;
  readonly reason: PlanReason;
}

interface PlanInput {
  readonly statistics: StatisticsBySystem;
  /** The strongest pattern first. */
  readonly missPatterns: readonly MissPattern[];
  /** The nearest deadline first. */
  readonly activeGoals: readonly Goal[];
  readonly average: number | null;
  readonly focusSystemId: SystemId;
  readonly summaries: DrillSummaries;
}

/** A system to take drills from, and why. */
interface DrillSource {
  readonly systemId: SystemId;
  readonly level: DrillLevel;
  readonly reason: PlanReason;
  readonly missTypes: readonly MissType[];
}

function listWeakSources(input: PlanInput): DrillSource[] {
  return SYSTEM_IDS.flatMap((systemId, index) => {
    const {accuracy} = input.statistics[systemId];
    return accuracy === null ? [] : {systemId, index, accuracy};
  })
    .sort(
      (first, second) =>
        first.accuracy - second.accuracy || first.index - second.index,
    )
    .slice(0, WEAK_SYSTEM_COUNT)
    .map(({systemId, accuracy}) => ({
      systemId,
      level: getPlayerLevel(input.average),
      reason: {type: 'weakSystem', accuracy},
      missTypes: input.missPatterns
        .filter(pattern => pattern.systemId === systemId)
        .map(pattern => pattern.missType),
    }));
}

function listGoalSources(input: PlanInput): DrillSource[] {
  return input.activeGoals.map(({metric, systemId, target}) => ({
    systemId: (metric === 'systemAccuracy' && systemId) || 'ballFirst',
    level: getPlayerLevel(input.average),
    reason: {
      type: metric === 'average' ? 'averageGoal' : 'accuracyGoal',
      target,
    },
    missTypes: [],
  }));
}

/** Returns the sources of a player with few attempts. */
function listStarterSources(focusSystemId: SystemId): DrillSource[] {
  const createSource = (
    systemId: SystemId,
    type: 'weeklyFocus' | 'basics',
  ): DrillSource => ({
    systemId,
    level: 'easy',
    reason: {type},
    missTypes: [],
  });
  return [
    ...Array.from({length: FOCUS_DRILL_COUNT}, () =>
      createSource(focusSystemId, 'weeklyFocus'),
    ),
    ...SYSTEM_IDS.filter(id => id !== focusSystemId).map(id =>
      createSource(id, 'basics'),
    ),
  ];
}

/**
 * Returns the source's best drill that is not in `items`: without a gold star,
 * near the level, training a miss pattern, and least recently played.
 */
function selectItem(
  source: DrillSource,
  summaries: DrillSummaries,
  items: readonly PlanItem[],
): PlanItem {
  const getPenalty = ({id, level, missType}: Drill): number =>
    (getBestStar(summaries, id) === 'gold' ? DRILL_LEVELS.length : 0) +
    Math.abs(DRILL_LEVELS.indexOf(level) - DRILL_LEVELS.indexOf(source.level)) +
    (source.missTypes.includes(missType) ? 0 : 0.5);
  const getLastPlay = ({id}: Drill): string =>
    summaries.get(id)?.lastPlayedAt ?? '';
  const [drill] = listSystemDrills(source.systemId)
    .filter(({id}) => items.every(item => item.drillId !== id))
    .sort(
      (first, second) =>
        getPenalty(first) - getPenalty(second) ||
        compareStrings(getLastPlay(first), getLastPlay(second)) ||
        compareStrings(first.id, second.id),
    );
  return {
    drillId: drill.id,
    reason: source.missTypes.includes(drill.missType)
      ? {type: 'missPattern', missType: drill.missType}
      : source.reason,
  };
}

/** Returns five distinct drills, taken in turn from the weakest systems and the goals. */
export function createPlanItems(input: PlanInput): PlanItem[] {
  const weakSources = listWeakSources(input);
  const personalSources = [...weakSources, ...listGoalSources(input)];
  const sources =
    weakSources.length < WEAK_SYSTEM_COUNT
      ? [
          ...personalSources,
          ...personalSources,
          ...listStarterSources(input.focusSystemId),
        ]
      : personalSources;
  const items: PlanItem[] = [];
  for (let index = 0; index < PLAN_SIZE; index++) {
    items.push(
      selectItem(sources[index % sources.length], input.summaries, items),
    );
  }
  return items;
}

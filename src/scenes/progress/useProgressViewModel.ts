import {useState} from 'react';
import {
  selectAverage,
  selectGoalProgress,
  selectMissPatterns,
  selectPracticeComparison,
  selectSystemStatistics,
  selectTrend,
} from 'data/progress/selectors';
import type {StatisticsBySystem} from 'domain/progress/accuracy';
import type {PracticeComparison} from 'domain/progress/average';
import type {GoalProgress} from 'domain/progress/goals';
import type {MissPattern} from 'domain/progress/missPatterns';
import type {Period, Trend} from 'domain/progress/trend';
import {useFocusedSelector} from 'hooks/useFocusedSelector';
import {useToday} from 'hooks/useToday';

interface ProgressViewModel {
  isEmpty: boolean;
  average: number | null;
  /** The target of the active average goal that is due first. */
  averageTarget: number | undefined;
  trend: Trend;
  period: Period;
  setPeriod(period: Period): void;
  goals: GoalProgress[];
  statistics: StatisticsBySystem;
  patterns: MissPattern[];
  comparison: PracticeComparison;
}

export function useProgressViewModel(): ProgressViewModel {
  const today = useToday();
  const [period, setPeriod] = useState<Period>('quarter');
  const average = useFocusedSelector(selectAverage);
  const trend = useFocusedSelector(state => selectTrend(state, period, today));
  const goals = useFocusedSelector(state => selectGoalProgress(state, today));
  const statistics = useFocusedSelector(selectSystemStatistics);
  const patterns = useFocusedSelector(selectMissPatterns);
  const comparison = useFocusedSelector(selectPracticeComparison);
  return {
    isEmpty:
      average === null &&
      goals.length === 0 &&
      Object.values(statistics).every(system => system.attemptCount === 0),
    average,
    averageTarget: goals.find(
      ({goal, status}) => status === 'active' && goal.metric === 'average',
    )?.goal.target,
    trend,
    period,
    setPeriod,
    goals,
    statistics,
    patterns,
    comparison,
  };
}

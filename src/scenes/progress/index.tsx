import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {AccuracyCard} from './AccuracyCard';
import {AverageCard} from './AverageCard';
import {GoalsCard} from './GoalsCard';
import {MissPatternsCard} from './MissPatternsCard';
import {PracticeComparisonCard} from './PracticeComparisonCard';
import {useProgressViewModel} from './useProgressViewModel';

export function ProgressScene(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const viewModel = useProgressViewModel();
  return (
    <Screen
      title={t('common.tabs.Progress')}
      trailing={
        <IconButton
          icon="flag-plus-outline"
          accessibilityLabel={t('progress.goals.add')}
          onPress={() => navigation.navigate('GoalForm')}
        />
      }>
      {viewModel.isEmpty ? (
        <EmptyState
          icon="chart-line"
          title={t('progress.emptyTitle')}
          message={t('progress.emptyMessage')}>
          <Button
            label={t('games.logFirst')}
            onPress={() => navigation.navigate('GameForm')}
          />
        </EmptyState>
      ) : (
        <>
          <AverageCard
            average={viewModel.average}
            target={viewModel.averageTarget}
            trend={viewModel.trend}
            period={viewModel.period}
            onPeriodChange={viewModel.setPeriod}
          />
          <MissPatternsCard patterns={viewModel.patterns} />
          <AccuracyCard statistics={viewModel.statistics} />
          <GoalsCard goals={viewModel.goals} />
          {viewModel.average !== null && (
            <PracticeComparisonCard comparison={viewModel.comparison} />
          )}
        </>
      )}
    </Screen>
  );
}

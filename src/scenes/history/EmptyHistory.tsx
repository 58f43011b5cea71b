import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import type {Filter} from './useHistoryViewModel';

interface Props {
  filter: Filter;
  isSearching: boolean;
}

export function EmptyHistory({filter, isSearching}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (isSearching) {
    return (
      <EmptyState
        icon="magnify"
        title={t('history.noMatchTitle')}
        message={t('history.noMatchMessage')}
      />
    );
  }
  if (filter === 'position') {
    return (
      <EmptyState
        icon="bookmark-outline"
        title={t('history.noPositionsTitle')}
        message={t('history.noPositionsMessage')}>
        <Button
          label={t('history.addPosition')}
          onPress={() => navigation.popTo('Tabs', {screen: 'Solve'})}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="notebook-outline"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}>
      <Button
        label={t('games.logFirst')}
        onPress={() => navigation.navigate('GameForm')}
      />
    </EmptyState>
  );
}

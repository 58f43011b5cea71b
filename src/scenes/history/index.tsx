import type {ReactElement} from 'react';
import {IconButton} from 'components/IconButton';
import {LiveGameCard} from 'components/LiveGameCard';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n/useTranslation';
import {useAppNavigation} from 'navigation/routes';
import {EmptyHistory} from './EmptyHistory';
import {HistoryList} from './HistoryList';
import {useHistoryViewModel} from './useHistoryViewModel';

export function HistoryScene(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const viewModel = useHistoryViewModel();
  const {hasEntries, filter} = viewModel;
  const isAddingPosition = hasEntries && filter === 'position';
  return (
    <Screen
      title={t('common.tabs.History')}
      isScrollable={!hasEntries}
      trailing={
        <IconButton
          icon="plus"
          accessibilityLabel={t(
            isAddingPosition ? 'history.addPosition' : 'games.log',
          )}
          onPress={() =>
            isAddingPosition
              ? navigation.popTo('Tabs', {screen: 'Solve'})
              : navigation.navigate('GameForm')
          }
        />
      }>
      {hasEntries ? (
        <HistoryList {...viewModel} />
      ) : (
        <>
          <EmptyHistory filter="all" isSearching={false} />
          <LiveGameCard />
        </>
      )}
    </Screen>
  );
}

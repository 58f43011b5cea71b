import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from 'components/IconButton';
import {LiveGameCard} from 'components/LiveGameCard';
import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import {Stack} from 'components/Stack';
import type {HistoryRow} from 'domain/history/entries';
import {useAppNavigation} from 'navigation/routes';
import {EmptyHistory} from './EmptyHistory';
import {GameCard} from './GameCard';
import {MonthRow} from './MonthRow';
import {PositionCard} from './PositionCard';
import {SearchField} from './SearchField';
import {styles} from './styles';
import {FILTERS, useHistoryViewModel} from './useHistoryViewModel';

function getRowKey(row: HistoryRow): string {
  return row.type === 'month' ? row.month : `${row.type}:${row.record.id}`;
}

export function HistoryScene(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {
    hasEntries,
    rows,
    positionTallies,
    filter,
    query,
    setFilter,
    setQuery,
  } = useHistoryViewModel();
  const listRef = useRef<FlashListRef<HistoryRow>>(null);
  useScrollToTop(listRef);

  function renderRow({item}: {item: HistoryRow}): ReactElement {
    switch (item.type) {
      case 'month':
        return <MonthRow {...item} />;
      case 'game':
        return <GameCard game={item.record} />;
      case 'position':
        return (
          <PositionCard
            position={item.record}
            tally={positionTallies.get(item.record.id)}
          />
        );
    }
  }

  const addButton =
    hasEntries && filter === 'position' ? (
      <IconButton
        icon="plus"
        accessibilityLabel={t('history.addPosition')}
        onPress={() => navigation.popTo('Tabs', {screen: 'Solve'})}
      />
    ) : (
      <IconButton
        icon="plus"
        accessibilityLabel={t('games.log')}
        onPress={() => navigation.navigate('GameForm')}
      />
    );

  const title = t('common.tabs.History');
  if (!hasEntries) {
    return (
      <Screen title={title} trailing={addButton}>
        <EmptyHistory filter="all" isSearching={false} />
        <LiveGameCard />
      </Screen>
    );
  }
  return (
    <Screen title={title} trailing={addButton} isScrollable={false}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={row => row.type}
        renderItem={renderRow}
        // A new game must appear at the top instead of above the viewport.
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.listContent}
        ListHeaderComponent={
          <Stack gap="xs">
            <LiveGameCard />
            <SearchField value={query} onChange={setQuery} />
            <SegmentedControl
              accessibilityLabel={t('history.filter')}
              options={FILTERS.map(value => ({
                value,
                label: t(`history.filters.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
          </Stack>
        }
        ListEmptyComponent={
          <EmptyHistory filter={filter} isSearching={query.trim() !== ''} />
        }
      />
    </Screen>
  );
}

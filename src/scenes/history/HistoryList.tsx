import {useScrollToTop} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {memo, useRef, type ReactElement} from 'react';
import {CardList} from 'components/CardList';
import {LiveGameCard} from 'components/LiveGameCard';
import {SegmentedControl} from 'components/SegmentedControl';
import {Stack} from 'components/Stack';
import type {HistoryRow} from 'domain/history/entries';
import {useTranslation} from 'i18n/useTranslation';
import {EmptyHistory} from './EmptyHistory';
import {GameCard} from './GameCard';
import {MonthRow} from './MonthRow';
import {PositionCard} from './PositionCard';
import {SearchField} from './SearchField';
import {styles} from './styles';
import {FILTERS, type HistoryViewModel} from './useHistoryViewModel';

function getRowKey(row: HistoryRow): string {
  return row.type === 'month' ? row.month : `${row.type}:${row.record.id}`;
}

export const HistoryList = memo(function HistoryList({
  rows,
  positionTallies,
  filter,
  query,
  setFilter,
  setQuery,
}: HistoryViewModel): ReactElement {
  const {t} = useTranslation();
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

  return (
    <CardList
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
  );
});

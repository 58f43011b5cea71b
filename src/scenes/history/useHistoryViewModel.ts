import {useDeferredValue, useMemo, useState} from 'react';
import {selectHistoryEntries} from 'data/history/selectors';
import {selectPositionTallies} from 'data/progress/selectors';
import {groupByMonth, type HistoryRow} from 'domain/history/entries';
import type {Tally} from 'domain/progress/accuracy';
import {useFocusedSelector} from 'hooks/useFocusedSelector';
import {useTranslation} from 'i18n/useTranslation';
import {createSearch} from './search';

export const FILTERS = ['all', 'game', 'position'] as const;
export type Filter = (typeof FILTERS)[number];

export interface HistoryViewModel {
  hasEntries: boolean;
  rows: HistoryRow[];
  positionTallies: Map<string, Tally>;
  filter: Filter;
  query: string;
  setFilter(filter: Filter): void;
  setQuery(query: string): void;
}

export function useHistoryViewModel(): HistoryViewModel {
  const {t} = useTranslation();
  const entries = useFocusedSelector(selectHistoryEntries);
  const positionTallies = useFocusedSelector(selectPositionTallies);
  const [filter, setFilter] = useState<Filter>('all');
  const [query, setQuery] = useState('');
  if (entries.length === 0 && (filter !== 'all' || query !== '')) {
    // The controls are hidden now, and must not hide the next entry.
    setFilter('all');
    setQuery('');
  }
  const deferredQuery = useDeferredValue(query);
  const searchEntries = useMemo(() => createSearch(t), [t]);
  const rows = useMemo(
    () =>
      groupByMonth(
        searchEntries(entries, deferredQuery).filter(
          entry => filter === 'all' || entry.type === filter,
        ),
      ),
    [entries, deferredQuery, filter, searchEntries],
  );
  return {
    hasEntries: entries.length > 0,
    rows,
    positionTallies,
    filter,
    query,
    setFilter,
    setQuery,
  };
}

import { useDeferredValue, useMemo, useState } from 'react';
import { filterEntries, type HistoryFilter } from '../../api/storage/historyEntry';
import { HISTORY_PAGE_SIZE } from '../../api/stores/historyStore';
import { useHistoryEntries } from '../hooks/useHistoryEntries';

/** Browsing loads one page at a time. A filter applies to the whole history, so it loads all. */
export function useFilteredEntries(filter: HistoryFilter) {
  const [browsedCount, setBrowsedCount] = useState(HISTORY_PAGE_SIZE);
  const isFiltered = filter.query !== '' || filter.isFavouritesOnly;
  const loadedEntries = useHistoryEntries(isFiltered ? Infinity : browsedCount);
  const deferredFilter = useDeferredValue(filter);
  const entries = useMemo(
    () => filterEntries(loadedEntries, deferredFilter),
    [loadedEntries, deferredFilter],
  );
  return { entries, loadNextPage: () => setBrowsedCount(loadedEntries.length + HISTORY_PAGE_SIZE) };
}

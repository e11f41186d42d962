import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../AppContext';

/** Keeps at least `minCount` entries loaded, and returns all loaded entries that are not deleted. */
export function useHistoryEntries(minCount: number) {
  const { history, deletion } = useStores();
  const entries = useStore(history, (state) => state.entries);
  const hiddenKeys = useStore(deletion, (state) => state.hiddenKeys);

  useEffect(() => {
    void history.getState().loadEntries(minCount + hiddenKeys.length);
  }, [history, minCount, hiddenKeys]);

  return useMemo(
    () =>
      hiddenKeys.length === 0 ? entries : entries.filter(({ key }) => !hiddenKeys.includes(key)),
    [entries, hiddenKeys],
  );
}

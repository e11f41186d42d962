import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../AppContext';

function skipSubscription() {
  return () => undefined;
}

/** Keeps at least `minCount` entries loaded, and returns all loaded entries that are not deleted. */
export function useHistoryEntries(minCount: number) {
  const { history, deletion } = useStores();
  // A covered screen would otherwise render again for every page loaded and every link saved.
  const subscribe = useIsFocused() ? history.subscribe : skipSubscription;
  const entries = useSyncExternalStore(subscribe, () => history.getState().entries);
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

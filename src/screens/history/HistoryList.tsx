import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { Divider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { HistoryEntry, HistoryFilter } from '../../api/storage/historyEntry';
import { MIN_TARGET_SIZE, spacing } from '../../theme';
import { useStores } from '../AppContext';
import { useHistoryRowActions } from '../hooks/useHistoryRowActions';
import { HistoryFooter } from './HistoryFooter';
import { HistoryNotices } from './HistoryNotices';
import { SwipeableHistoryRow } from './SwipeableHistoryRow';

type Props = { entries: HistoryEntry[]; filter: HistoryFilter; onEndReached(): void };

// By default FlashList keeps its position, which would leave a restored first row out of view.
const SCROLL_ANCHORING = { disabled: true };
// Lets the last row scroll above the Undo snackbar.
const SNACKBAR_CLEARANCE = MIN_TARGET_SIZE + spacing.xl;

function RowSeparator() {
  return <Divider />;
}

export function HistoryList({ entries, filter, onEndReached }: Props) {
  const { deletion } = useStores();
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<HistoryEntry>>(null);
  const rowActions = useHistoryRowActions();
  const deleteEntry = useCallback(
    (entry: HistoryEntry) => deletion.getState().deleteEntry(entry.key),
    [deletion],
  );

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter]);

  return (
    <FlashList
      ref={listRef}
      aria-label="Analyzed links"
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => (
        <SwipeableHistoryRow entry={item} onDelete={deleteEntry} {...rowActions} />
      )}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponent={HistoryNotices}
      ListFooterComponent={<HistoryFooter filter={filter} isListEmpty={entries.length === 0} />}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: bottom + SNACKBAR_CLEARANCE }}
    />
  );
}

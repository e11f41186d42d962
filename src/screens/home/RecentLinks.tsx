import { Fragment } from 'react';
import { Divider, Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { HistoryRow } from '../../components/HistoryRow';
import { useStores } from '../AppContext';
import { useHistoryEntries } from '../hooks/useHistoryEntries';
import { useHistoryRowActions } from '../hooks/useHistoryRowActions';

const RECENT_COUNT = 5;

export function RecentLinks() {
  const entries = useHistoryEntries(RECENT_COUNT).slice(0, RECENT_COUNT);
  const isLoading = useStore(useStores().history, (state) => state.loadStatus === 'initial');
  const rowActions = useHistoryRowActions();

  if (isLoading) {
    return null;
  }
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="link-variant"
        title="Paste a link to inspect it."
        message="See where it really ends, every redirect on the way, and any warning signs."
      />
    );
  }
  return (
    <>
      <Text role="heading" variant="titleMedium">
        Recent
      </Text>
      <Card isFlush>
        {entries.map((entry, index) => (
          <Fragment key={entry.id}>
            {index > 0 && <Divider />}
            <HistoryRow entry={entry} {...rowActions} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

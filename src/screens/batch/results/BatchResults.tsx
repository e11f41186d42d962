import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useStore } from 'zustand';
import { EMPTY_FILTER_TITLES } from '../../../api/messages/batchMessages';
import type { BatchLink } from '../../../api/stores/batchStore';
import { EmptyState } from '../../../components/EmptyState';
import { spacing } from '../../../theme';
import { useStores } from '../../AppContext';
import { BatchFooter } from '../BatchFooter';
import { BatchFilters } from './BatchFilters';
import { BatchProgress } from './BatchProgress';
import { BatchRow } from './BatchRow';
import { ExportButton } from './ExportButton';

// Anchoring to a row would scroll the counter out of view when a filter gains an earlier row.
const SCROLL_ANCHORING = { disabled: true };

function ListHeader() {
  return (
    <View style={styles.header}>
      <BatchProgress />
      <BatchFilters />
    </View>
  );
}

function NoMatches() {
  const { batch } = useStores();
  const filter = useStore(batch, (state) => state.filter);
  const isComplete = useStore(batch, (state) => state.counts.unchecked === 0);
  return (
    <EmptyState
      icon="filter-check-outline"
      title={EMPTY_FILTER_TITLES[filter]}
      message={isComplete ? 'Choose All to see every link.' : 'Some links are not checked yet.'}
    />
  );
}

function renderRow({ item }: { item: BatchLink }) {
  return (
    <>
      <BatchRow link={item} />
      <Divider />
    </>
  );
}

export function BatchResults() {
  const filteredLinks = useStore(useStores().batch, (state) => state.filteredLinks);
  return (
    <>
      <FlashList
        aria-label="Checked links"
        data={filteredLinks}
        keyExtractor={(link) => link.analysisId}
        renderItem={renderRow}
        ListHeaderComponent={ListHeader}
        ListEmptyComponent={NoMatches}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
      />
      <BatchFooter>
        <ExportButton />
      </BatchFooter>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});

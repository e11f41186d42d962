import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { HistoryFilter } from '../../api/storage/historyEntry';
import { ChoiceChips } from '../../components/ChoiceChips';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { spacing } from '../../theme';
import type { ScreenProps } from '../navigation';
import { HistoryExportStatus } from './HistoryExportStatus';
import { HistoryList } from './HistoryList';
import { HistoryMenu } from './HistoryMenu';
import { useFilteredEntries } from './useFilteredEntries';
import { useHistoryExport } from './useHistoryExport';

const FILTER_CHOICES = [
  { value: 'all', label: 'All' },
  { value: 'favourites', label: 'Favourites' },
] as const;

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const [filter, setFilter] = useState<HistoryFilter>({ query: '', isFavouritesOnly: false });
  const { entries, loadNextPage } = useFilteredEntries(filter);
  const historyExport = useHistoryExport(filter);
  const setQuery = (query: string) => setFilter({ ...filter, query });
  const menu = (
    <HistoryMenu
      isExporting={historyExport.progress !== null}
      onExport={historyExport.exportHistory}
    />
  );

  return (
    <Screen title="History" onBack={navigation.goBack} actions={menu}>
      <View style={styles.filters}>
        <TextField
          label="Search history"
          isLabelHidden
          placeholder="Search link or title"
          icon="magnify"
          enterKeyHint="search"
          value={filter.query}
          onChangeText={setQuery}
          accessory={
            filter.query !== '' && (
              <IconButton icon="close-circle" label="Clear search" onPress={() => setQuery('')} />
            )
          }
        />
        <ChoiceChips
          label="Show"
          choices={FILTER_CHOICES}
          selectedValue={filter.isFavouritesOnly ? 'favourites' : 'all'}
          onSelect={(value) => setFilter({ ...filter, isFavouritesOnly: value === 'favourites' })}
        />
      </View>
      <HistoryExportStatus historyExport={historyExport} />
      <HistoryList entries={entries} filter={filter} onEndReached={loadNextPage} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});

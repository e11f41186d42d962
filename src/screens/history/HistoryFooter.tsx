import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import type { HistoryFilter } from '../../api/storage/historyEntry';
import { HISTORY_PAGE_SIZE } from '../../api/stores/historyStore';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { spacing, useAppTheme } from '../../theme';
import { useStores } from '../AppContext';

type Props = { filter: HistoryFilter; isListEmpty: boolean };

function NoEntries({ filter }: Pick<Props, 'filter'>) {
  if (filter.query.trim() !== '') {
    return <EmptyState icon="magnify" title="No matches" message="Try fewer or different words." />;
  }
  if (filter.isFavouritesOnly) {
    return (
      <EmptyState
        icon="star-outline"
        title="No favourites yet."
        message="Tap the star on a link to keep it here."
      />
    );
  }
  return (
    <EmptyState
      icon="history"
      title="No links analyzed yet."
      message="The links that you analyze are kept here, on this phone only."
    />
  );
}

/** The loading, failed and empty states, below whatever rows there are. */
export function HistoryFooter({ filter, isListEmpty }: Props) {
  const { history } = useStores();
  const { colors } = useAppTheme();
  const loadStatus = useStore(history, (state) => state.loadStatus);

  switch (loadStatus) {
    case 'initial':
    case 'partial':
      return (
        <ActivityIndicator
          aria-label="Loading history"
          color={colors.primary}
          style={{ margin: spacing.xl }}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon="database-alert-outline"
          title="Couldn't read your history"
          message="Nothing was deleted."
        >
          <Button
            label="Retry"
            variant="filled"
            onPress={() => history.getState().loadEntries(HISTORY_PAGE_SIZE)}
          />
        </EmptyState>
      );
    case 'complete':
      return isListEmpty && <NoEntries filter={filter} />;
  }
}

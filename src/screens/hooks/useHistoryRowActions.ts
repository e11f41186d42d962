import { useMemo } from 'react';
import type { HistoryEntry } from '../../api/storage/historyEntry';
import { useStores } from '../AppContext';
import { useAppNavigation } from '../navigation';
import { useClipboard } from './useClipboard';
import { useShowMessage } from './useShowMessage';

/** Returns stable handlers for `HistoryRow`. */
export function useHistoryRowActions() {
  const { analyses } = useStores();
  const navigation = useAppNavigation();
  const showMessage = useShowMessage();
  const { copyText } = useClipboard();

  return useMemo(() => {
    async function loadStore(entry: HistoryEntry) {
      const store = await analyses.loadStore(entry);
      if (store === null) {
        showMessage("Couldn't read this link from history");
      }
      return store;
    }

    return {
      async onOpen(entry: HistoryEntry) {
        if (await loadStore(entry)) {
          navigation.navigate('Result', { analysisId: entry.id });
        }
      },

      async onToggleFavourite(entry: HistoryEntry) {
        const store = await loadStore(entry);
        await store?.getState().updateAnalysis({ isFavourite: !entry.isFavourite });
        if (store?.getState().hasSaveFailed) {
          showMessage("Couldn't save to history");
        }
      },

      onCopy: (entry: HistoryEntry) => copyText(entry.url),
    };
  }, [analyses, navigation, showMessage, copyText]);
}

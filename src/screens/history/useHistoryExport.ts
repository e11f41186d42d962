import { useState } from 'react';
import { filterEntries, type HistoryFilter } from '../../api/storage/historyEntry';
import { useStores } from '../AppContext';
import { useCsvExport } from '../hooks/useCsvExport';

/** Exports every stored analysis that matches `filter`, whether or not the list has loaded it. */
export function useHistoryExport(filter: HistoryFilter) {
  const { history, deletion } = useStores();
  const { progress, exportCsv, cancelExport } = useCsvExport('history');
  const [omittedCount, setOmittedCount] = useState(0);

  async function loadSource() {
    await history.getState().loadEntries(Infinity);
    const { entries, loadStatus, readAnalyses } = history.getState();
    if (loadStatus !== 'complete') {
      throw new Error(`Cannot export the history with loadStatus "${loadStatus}".`);
    }
    const hiddenKeys = new Set(deletion.getState().hiddenKeys);
    const keys = filterEntries(entries, filter).map((entry) => entry.key);
    return { items: keys.filter((key) => !hiddenKeys.has(key)), readAnalyses };
  }

  async function exportHistory() {
    setOmittedCount(0);
    const result = await exportCsv(loadSource);
    if (result !== null) {
      setOmittedCount(result.unreadableCount + history.getState().unreadableCount);
    }
  }

  return {
    progress,
    /** The number of unreadable records that the latest export left out. */
    omittedCount,
    exportHistory,
    cancelExport,
    dismissOmission: () => setOmittedCount(0),
  };
}

export type HistoryExport = ReturnType<typeof useHistoryExport>;

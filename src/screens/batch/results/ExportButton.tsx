import { useStore } from 'zustand';
import type { BatchLink } from '../../../api/stores/batchStore';
import { Button } from '../../../components/Button';
import { useStores } from '../../AppContext';
import { useCsvExport } from '../../hooks/useCsvExport';

function readAnalyses(links: BatchLink[]) {
  return links.map((link) => link.store.getState().analysis);
}

/** Exports every link in input order, checked or not, so that the file lines up with the list. */
export function ExportButton() {
  const { batch } = useStores();
  const isFiltered = useStore(batch, (state) => state.filter !== 'all');
  const hasResults = useStore(batch, ({ counts }) => counts.unchecked < counts.all);
  const { progress, exportCsv } = useCsvExport('links');

  async function exportBatch() {
    const { links, counts } = batch.getState();
    const result = await exportCsv(async () => ({ items: links, readAnalyses }));
    // Each new result replaces `counts`, and one that arrived meanwhile may be missing in the file.
    if (result !== null && batch.getState().counts === counts) {
      batch.getState().markExported();
    }
  }

  return (
    <Button
      label={isFiltered ? 'Export all as CSV' : 'Export CSV'}
      icon="file-export-outline"
      variant="filled"
      isDisabled={!hasResults}
      isBusy={progress !== null}
      onPress={exportBatch}
    />
  );
}

import dayjs from 'dayjs';
import { useEffect, useRef, useState } from 'react';
import { buildCsvFile, type CsvSource } from '../../api/export/buildCsvFile';
import { runCancellable } from '../../api/http/runWithDeadline';
import { useServices } from '../AppContext';
import { useShowMessage } from './useShowMessage';

/** Shares analyses as "linkloupe-`fileLabel`-DATE-TIME.csv". Closing the screen cancels it. */
export function useCsvExport(fileLabel: string) {
  const { shareSheet } = useServices();
  const showMessage = useShowMessage();
  const abortControllerRef = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<number | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function shareCsv<Item>(source: CsvSource<Item>, signal: AbortSignal) {
    const { content, rowCount } = await buildCsvFile(source, { signal, onProgress: setProgress });
    if (rowCount === 0) {
      showMessage('No links to export');
    } else {
      const fileName = `linkloupe-${fileLabel}-${dayjs().format('YYYY-MM-DD-HHmm')}.csv`;
      await shareSheet.shareCsvFile(fileName, content);
    }
    return { unreadableCount: source.items.length - rowCount };
  }

  /** Resolves with null if the export failed or was cancelled. */
  async function exportCsv<Item>(loadSource: () => Promise<CsvSource<Item>>) {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(0);
    try {
      return await shareCsv(await runCancellable(signal, loadSource), signal);
    } catch {
      if (!signal.aborted) {
        showMessage("Couldn't export the CSV file. Try again.");
      }
      return null;
    } finally {
      setProgress(null);
    }
  }

  return {
    /** From 0 to 1, or null while no export runs. */
    progress,
    exportCsv,
    cancelExport: () => abortControllerRef.current?.abort(),
  };
}

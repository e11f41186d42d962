import { runInTimeSlice } from '../runInTimeSlice';
import { throwIfCancelled } from '../http/runWithDeadline';
import type { Analysis } from '../storage/analysisSchema';
import { formatAnalysesCsv, formatCsvRow } from './formatAnalysesCsv';

export type CsvSource<Item> = {
  items: Item[];
  /** Returns the readable analyses of one page of `items`, in order. */
  readAnalyses(items: Item[]): Analysis[] | Promise<Analysis[]>;
};

type BuildOptions = { signal?: AbortSignal; onProgress?(fraction: number): void };

const PAGE_SIZE = 100;

/**
 * Builds the same text as `formatAnalysesCsv` without blocking the UI, and with one page of
 * analyses in memory at a time. Rejects if `signal` aborts.
 */
export async function buildCsvFile<Item>(
  { items, readAnalyses }: CsvSource<Item>,
  { signal, onProgress }: BuildOptions = {},
): Promise<{ content: string; rowCount: number }> {
  throwIfCancelled(signal);
  const rows: string[] = [];
  for (let offset = 0; offset < items.length; offset += PAGE_SIZE) {
    onProgress?.(offset / items.length);
    for (const analysis of await readAnalyses(items.slice(offset, offset + PAGE_SIZE))) {
      rows.push(await runInTimeSlice(() => formatCsvRow(analysis)));
    }
    throwIfCancelled(signal);
  }
  return { content: formatAnalysesCsv([]) + rows.join(''), rowCount: rows.length };
}

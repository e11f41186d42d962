import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../services';
import { createAnalysisRepository, getAnalysisKey } from '../storage/analysisRepository';
import type { Analysis } from '../storage/analysisSchema';
import { createHistoryEntry, upsertEntry, type HistoryEntry } from '../storage/historyEntry';

/** How many more entries a list asks for when it is scrolled to its end. */
export const HISTORY_PAGE_SIZE = 50;
// Each read causes a render, so loading the whole history takes larger steps.
const MAX_RECORDS_PER_READ = 250;

type HistoryState = {
  /** The entries loaded so far, newest first. */
  entries: HistoryEntry[];
  /** 'partial' means that older entries remain to be loaded. */
  loadStatus: 'initial' | 'partial' | 'complete' | 'failed';
  unreadableCount: number;
  /** The keys of the latest removal, by which the stores of open analyses learn of it. */
  lastRemovedKeys: ReadonlySet<string>;
  /** Loads page by page until `entries` holds `entryCount` entries or the whole history. */
  loadEntries(entryCount: number): Promise<void>;
  /** Resolves with the readable analyses among one page of `keys`, in order. */
  readAnalyses(keys: string[]): Promise<Analysis[]>;
  /** Resolves with false if the user has deleted this analysis. Rejects if the write fails. */
  writeAnalysis(analysis: Analysis): Promise<boolean>;
  /** Makes `writeAnalysis` accept a deleted `key` again. */
  allowWrite(key: string): void;
  removeAnalyses(keys: string[]): Promise<void>;
  removeAllAnalyses(): Promise<void>;
};

export function createHistoryStore(storage: KeyValueStorage) {
  const repository = createAnalysisRepository(storage);
  // Operations run one at a time, so that a write cannot overtake a removal or a page read.
  const enqueue = pLimit(1);
  const removedKeys = new Set<string>();
  // The stored keys that are older than the last entry. Null until the keys are listed.
  let unloadedKeys: string[] | null = null;

  return createStore<HistoryState>((set, get) => {
    function needsEntries(entryCount: number): boolean {
      return get().loadStatus !== 'complete' && get().entries.length < entryCount;
    }

    /** An analysis that is older than the loaded entries is left for its page to load. */
    function addEntry(analysis: Analysis): void {
      if (unloadedKeys === null) {
        return;
      }
      const key = getAnalysisKey(analysis);
      if (key > (unloadedKeys[0] ?? '')) {
        set({ entries: upsertEntry(get().entries, createHistoryEntry(analysis)) });
      } else if (!unloadedKeys.includes(key)) {
        unloadedKeys = [...unloadedKeys, key].sort().reverse();
      }
    }

    async function loadPage(entryCount: number): Promise<void> {
      if (!needsEntries(entryCount)) {
        return;
      }
      unloadedKeys ??= await repository.listKeys();
      const pageSize = Math.min(MAX_RECORDS_PER_READ, entryCount - get().entries.length);
      const page = await repository.readAnalyses(unloadedKeys.splice(0, pageSize));
      set({
        entries: get().entries.concat(page.records.map(createHistoryEntry)),
        unreadableCount: get().unreadableCount + page.unreadableCount,
        loadStatus: unloadedKeys.length === 0 ? 'complete' : 'partial',
      });
    }

    function markRemoved(keys: string[]): void {
      keys.forEach((key) => removedKeys.add(key));
      unloadedKeys &&= unloadedKeys.filter((key) => !removedKeys.has(key));
      set({
        entries: get().entries.filter((entry) => !removedKeys.has(entry.key)),
        lastRemovedKeys: new Set(keys),
      });
    }

    return {
      entries: [],
      loadStatus: 'initial',
      unreadableCount: 0,
      lastRemovedKeys: new Set(),

      async loadEntries(entryCount) {
        try {
          while (needsEntries(entryCount)) {
            await enqueue(() => loadPage(entryCount));
          }
        } catch {
          set({ loadStatus: 'failed' });
        }
      },

      async readAnalyses(keys) {
        const { records } = await enqueue(() => repository.readAnalyses(keys));
        return records;
      },

      writeAnalysis: (analysis) =>
        enqueue(async () => {
          if (removedKeys.has(getAnalysisKey(analysis))) {
            return false;
          }
          await repository.writeAnalysis(analysis);
          addEntry(analysis);
          return true;
        }),

      allowWrite(key) {
        removedKeys.delete(key);
      },

      removeAnalyses: (keys) => enqueue(() => repository.removeAnalyses(keys, markRemoved)),

      removeAllAnalyses: () =>
        enqueue(async () => {
          await repository.removeAnalyses(await repository.listKeys(), markRemoved);
          unloadedKeys = [];
          set({ unreadableCount: 0, loadStatus: 'complete' });
        }),
    };
  });
}

export type HistoryStore = ReturnType<typeof createHistoryStore>;

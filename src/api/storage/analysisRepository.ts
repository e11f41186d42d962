import type { KeyValueStorage } from '../services';
import { analysisSchema, type Analysis } from './analysisSchema';
import { readRecords } from './readRecords';
import { serializeRecord } from './recordFormat';

const KEY_PREFIX = 'analysis:';
// SQLite on Android accepts at most 999 variables in one statement.
const MAX_KEYS_PER_REMOVAL = 900;
// Android writes a value over 2 MB without an error, and then cannot read it back.
const MAX_RECORD_BYTE_LENGTH = 1_900_000;

/** Keys sort by `createdAt`, so the history needs no index. */
export function getAnalysisKey({ createdAt, id }: Pick<Analysis, 'createdAt' | 'id'>): string {
  return `${KEY_PREFIX}${createdAt}:${id}`;
}

/** Stores each analysis, with its hops and security checks, under one key. */
export function createAnalysisRepository(storage: KeyValueStorage) {
  return {
    /** Resolves with the keys of all analyses, newest first. */
    async listKeys(): Promise<string[]> {
      const keys = await storage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(KEY_PREFIX))
        .sort()
        .reverse();
    },

    readAnalyses(keys: string[]) {
      return readRecords(storage, keys, analysisSchema);
    },

    async writeAnalysis(analysis: Analysis): Promise<void> {
      const record = serializeRecord(analysis);
      if (new TextEncoder().encode(record).length > MAX_RECORD_BYTE_LENGTH) {
        throw new Error(
          `The analysis with id "${analysis.id}" exceeds ${MAX_RECORD_BYTE_LENGTH} bytes.`,
        );
      }
      await storage.setItem(getAnalysisKey(analysis), record);
    },

    /** Calls `onRemove` after each transaction, because a later one can fail. */
    async removeAnalyses(keys: string[], onRemove: (keys: string[]) => void): Promise<void> {
      for (let offset = 0; offset < keys.length; offset += MAX_KEYS_PER_REMOVAL) {
        const transactionKeys = keys.slice(offset, offset + MAX_KEYS_PER_REMOVAL);
        await storage.removeMany(transactionKeys);
        onRemove(transactionKeys);
      }
    },
  };
}

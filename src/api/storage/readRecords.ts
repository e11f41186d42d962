import type * as z from 'zod/mini';
import type { KeyValueStorage } from '../services';
import { parseRecord } from './recordFormat';

type ReadResult<Data> = { records: Data[]; unreadableCount: number };

async function readTexts(storage: KeyValueStorage, keys: string[]): Promise<(string | null)[]> {
  try {
    const textsByKey = await storage.getMany(keys);
    return keys.map((key) => textsByKey[key] ?? null);
  } catch {
    // One unreadable row fails the whole query, so each key is read separately.
    return Promise.all(keys.map((key) => storage.getItem(key).catch(() => null)));
  }
}

/** Reads `keys` in order. Never rejects: a record that cannot be read or parsed is counted. */
export async function readRecords<Data>(
  storage: KeyValueStorage,
  keys: string[],
  schema: z.ZodMiniType<Data>,
): Promise<ReadResult<Data>> {
  const texts = await readTexts(storage, keys);
  const records = texts
    .map((text) => (text === null ? null : parseRecord(text, schema)))
    .filter((record) => record !== null);
  return { records, unreadableCount: keys.length - records.length };
}

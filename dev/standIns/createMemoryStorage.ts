import type { KeyValueStorage } from '../../src/api/services';

export function createMemoryStorage(
  initialItems: Record<string, string> = {},
): KeyValueStorage & { items: Map<string, string> } {
  const items = new Map(Object.entries(initialItems));
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, items.get(key) ?? null])),
    setItem: async (key, value) => void items.set(key, value),
    removeMany: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

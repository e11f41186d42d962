/** Returns each key's values. Keys and values keep the order of `params`. */
export function groupValuesByKey(params: { key: string; value: string }[]): Map<string, string[]> {
  const valuesByKey = new Map<string, string[]>();
  for (const { key, value } of params) {
    const values = valuesByKey.get(key) ?? [];
    values.push(value);
    valuesByKey.set(key, values);
  }
  return valuesByKey;
}

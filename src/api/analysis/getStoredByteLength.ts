/** Returns the size of `value` in a history record, which is JSON in UTF-8. */
export function getStoredByteLength(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length;
}

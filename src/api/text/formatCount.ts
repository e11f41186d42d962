/** Returns "1 hop" or "2 hops". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${count === 1 ? noun : `${noun}s`}`;
}

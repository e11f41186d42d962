/** Runs the sticky or global `pattern` on `text`, starting at `index`. */
export function matchAt(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

/** Returns the end of the match of the sticky `pattern` at `index`, or `index` if it fails. */
export function findMatchEnd(pattern: RegExp, text: string, index: number): number {
  return matchAt(pattern, text, index) === null ? index : pattern.lastIndex;
}

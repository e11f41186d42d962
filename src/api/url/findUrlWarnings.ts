import { findChainWarnings } from './findChainWarnings';
import type { UrlWarning } from './warnings/urlWarning';

export type { UrlWarning };

/**
 * Returns the warning signs that `url` shows before any request, most severe first. `url` may be
 * normalized or as typed. Text that is not an http or https URL has none.
 */
export function findUrlWarnings(url: string): UrlWarning[] {
  return findChainWarnings({ urls: [url] });
}

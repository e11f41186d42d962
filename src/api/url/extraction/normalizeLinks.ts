import { MAX_URL_LENGTH, normalizeUrl } from '../normalizeUrl';

/** Returns one key for "https://a.io" and "https://a.io/", which `normalizeUrl` keeps distinct. */
export function getUrlKey(normalizedUrl: string): string {
  const hasPath = normalizedUrl.includes('/', 'https://'.length);
  return hasPath ? normalizedUrl : `${normalizedUrl}/`;
}

/** Normalizes `links`, omitting duplicates and those that are invalid or too long. */
export function normalizeLinks(links: string[]): { urls: string[]; hasTooLongUrl: boolean } {
  const urlsByKey = new Map<string, string>();
  for (const link of new Set(links)) {
    const url = normalizeUrl(link);
    if (url !== null && !urlsByKey.has(getUrlKey(url))) {
      urlsByKey.set(getUrlKey(url), url);
    }
  }
  return {
    urls: [...urlsByKey.values()],
    hasTooLongUrl: links.some((link) => link.length > MAX_URL_LENGTH),
  };
}

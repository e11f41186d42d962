/** Returns the headers of a browser's page request, apart from cookies. */
export function buildRequestHeaders(userAgent: string): Record<string, string> {
  return {
    'User-Agent': userAgent,
    Accept: 'text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8',
    // Every browser sends a language. A fixed one does not reveal the user's locale.
    'Accept-Language': 'en-US,en;q=0.9',
  };
}

import type { AnalysisOptions } from '../src/api/analysis/analysisOptions';
import { analyzeUrl } from '../src/api/analysis/analyzeUrl';
import { createMemoryHttpClient } from './createMemoryHttpClient';
import { serveHtml, servePage, type Routes, type ScriptedResponse } from './routes';

export const START_URL = 'https://a.example/start';
export const TARGET_URL = 'https://b.example/target';
export const DEFAULT_LIMITS = { redirectLimit: 10, timeoutSec: 9 };
/** Enough visible text for a page to have content of its own. */
export const PAGE_CONTENT = `<p>${'The library opens at nine. '.repeat(10)}</p>`;

type Options = Partial<AnalysisOptions> & { url?: string };

/** Analyzes `START_URL` in memory. `TARGET_URL` is a page unless `routes` says otherwise. */
export async function analyzeRoutes(routes: Routes, { url = START_URL, ...options }: Options = {}) {
  const httpClient = createMemoryHttpClient({ [TARGET_URL]: servePage('Target'), ...routes });
  const result = await analyzeUrl(url, { httpClient, ...DEFAULT_LIMITS, ...options });
  return {
    ...result,
    statusCodes: result.hops.map((hop) => hop.statusCode),
    redirectKinds: result.hops.map((hop) => hop.redirectKind),
    requests: httpClient.requests,
    requestLines: httpClient.requests.map((request) => `${request.method} ${request.url}`),
  };
}

export function analyzeHtml(body: ScriptedResponse['body']) {
  return analyzeRoutes({ [START_URL]: serveHtml(body) });
}

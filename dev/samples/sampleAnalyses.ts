import type { Hop } from '../../src/api/analysis/analysisResult';
import { createPendingAnalysis } from '../../src/api/storage/analysisRecord';
import type { Analysis } from '../../src/api/storage/analysisSchema';

const TITLES = [
  'Spring Sale',
  'Why spring tides have nothing to do with spring',
  'Crème brûlée in four steps',
  '週末の天気予報',
  'Release notes',
];
const DOMAINS = ['shop', 'journal', 'kitchen', 'weather', 'docs'];
const HOUR_MS = 3_600_000;

function createHop(url: string, index: number, chainUrls: string[]): Hop {
  const nextUrl = chainUrls[index + 1];
  const headers: Hop['headers'] = [
    ['cache-control', 'private, max-age=90'],
    ['content-type', 'text/html; charset=utf-8'],
    ['date', 'Mon, 04 Jan 2027 09:00:00 GMT'],
    ['referrer-policy', 'strict-origin-when-cross-origin'],
    ['server', 'nginx'],
    ['strict-transport-security', 'max-age=31536000; includeSubDomains'],
    ['vary', 'Accept-Encoding'],
    ['x-content-type-options', 'nosniff'],
  ];
  const commonFields = { index, url, headers, durationMs: 80, locationHeader: nextUrl ?? null };
  return nextUrl === undefined
    ? { ...commonFields, method: 'GET', statusCode: 200, statusText: 'OK', redirectKind: null }
    : {
        ...commonFields,
        method: 'HEAD',
        statusCode: 301,
        statusText: 'Moved Permanently',
        redirectKind: 'http',
      };
}

/** Returns a finished analysis that redirects along `chainUrls`. */
export function createSampleAnalysis(
  chainUrls: [string, ...string[]],
  overrides: Partial<Analysis> = {},
): Analysis {
  const [inputUrl] = chainUrls;
  const { id = crypto.randomUUID(), createdAt = new Date().toISOString() } = overrides;
  return {
    ...createPendingAnalysis({
      id,
      createdAt,
      inputUrl,
      normalizedUrl: inputUrl,
      deviceProfile: 'android',
    }),
    status: 'done',
    destinationState: 'reached',
    finalUrl: chainUrls.at(-1) ?? inputUrl,
    finalStatusCode: 200,
    hops: chainUrls.map(createHop),
    hopCount: chainUrls.length - 1,
    ...overrides,
  };
}

/** Returns `count` three-row analyses, one hour apart and newest first. */
export function createSampleHistory(count: number): Analysis[] {
  return Array.from({ length: count }, (_, index) =>
    createSampleAnalysis(
      [
        `https://short.example/${index.toString(36)}`,
        `https://click.mailer.example/c/${index}`,
        `https://www.${DOMAINS[index % DOMAINS.length]}.example/pages/${index}?utm_source=newsletter`,
      ],
      {
        createdAt: new Date(Date.now() - (index + 1) * HOUR_MS).toISOString(),
        title: `${TITLES[index % TITLES.length]} ${index + 1}`,
        description: 'A sample page with a description of an ordinary length, as most pages have.',
      },
    ),
  );
}

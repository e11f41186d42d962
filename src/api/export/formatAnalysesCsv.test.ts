import { parse } from 'papaparse';
import { createSampleAnalysis } from '../../../dev/samples/sampleAnalyses';
import { createPendingAnalysis } from '../storage/analysisRecord';
import { buildFailedResult } from '../analysis/buildResult';
import { formatAnalysesCsv } from './formatAnalysesCsv';

const INPUT_URL = 'https://short.example/a?utm_source=ads&utm_medium=paid';
const FINAL_URL = 'https://shop.example/sale';
const CREATED_AT = '2027-01-04T09:00:00.000Z';

function createAnalysis(overrides = {}) {
  return createSampleAnalysis([INPUT_URL, FINAL_URL], { createdAt: CREATED_AT, ...overrides });
}

function exportRow(analysis) {
  return parse(formatAnalysesCsv([analysis]), { header: true }).data[0];
}

it('starts with a byte order mark and the 11 headers', () => {
  expect(formatAnalysesCsv([])).toBe(
    '\ufeffInput URL,Final URL,Status,Hops,Chain,Title,Description,Assessment,VirusTotal verdict,Tags lost,Time',
  );
});

it('fills the columns of a finished analysis', () => {
  expect(exportRow(createAnalysis({ title: 'Sale', description: 'Until Sunday' }))).toEqual({
    'Input URL': INPUT_URL,
    'Final URL': FINAL_URL,
    Status: '200 Reached',
    Hops: '1',
    Chain: `${INPUT_URL} (301) → ${FINAL_URL} (200)`,
    Title: 'Sale',
    Description: 'Until Sunday',
    Assessment: 'No warning signs found',
    'VirusTotal verdict': '',
    'Tags lost': 'utm_source, utm_medium',
    Time: CREATED_AT,
  });
});

it('gives a failure no status code, final URL or assessment', () => {
  const analysis = createAnalysis({
    status: 'failed',
    errorCode: 'timeout',
    destinationState: null,
    finalUrl: null,
    failedUrl: FINAL_URL,
    finalStatusCode: 301,
  });
  analysis.hops.pop();
  expect(exportRow(analysis)).toMatchObject({
    'Final URL': '',
    Status: 'Timed out',
    Chain: `${INPUT_URL} (301) → ${FINAL_URL}`,
    Assessment: '',
  });
});

it('gives an unchecked link only its URL and status', () => {
  const analysis = createPendingAnalysis({
    inputUrl: INPUT_URL,
    normalizedUrl: INPUT_URL,
    createdAt: CREATED_AT,
  });
  expect(Object.values(exportRow(analysis)).filter(Boolean)).toEqual([
    INPUT_URL,
    'Not analyzed yet',
  ]);
});

it.each([
  ['names its hop', { hopUrl: FINAL_URL }],
  ['has no hopUrl', {}],
])('reports the verdict of a check that %s', (_name, fields) => {
  const securityChecks = [{ state: 'completed', verdict: 'malicious', ...fields }];
  expect(exportRow(createAnalysis({ securityChecks }))).toMatchObject({
    Assessment: 'Likely a trap',
    'VirusTotal verdict': 'malicious',
  });
});

it('omits the verdict of a URL that is no longer in the chain', () => {
  const securityChecks = [{ state: 'completed', verdict: 'clean', hopUrl: 'https://old.example/' }];
  expect(exportRow(createAnalysis({ securityChecks }))['VirusTotal verdict']).toBe('');
});

it('needs no deviceProfile, previousFinalUrl or failedUrl', () => {
  const { deviceProfile, previousFinalUrl, failedUrl, ...minimalAnalysis } = createAnalysis();
  expect(exportRow(minimalAnalysis)).toEqual(exportRow(createAnalysis()));
});

it.each(['週末の天気 🌧', 'تخفيضات', 'a, "b"\r\nc', 'a = b', 'Sale; -50%', 'Hi ;-)'])(
  'keeps the title %j',
  (title) => {
    expect(exportRow(createAnalysis({ title })).Title).toBe(title);
  },
);

it.each([
  '=HYPERLINK("https://a.io","x")',
  '+1',
  '-1+1',
  '@SUM(A1)',
  '\t=1',
  '\r=1',
  ' =1',
  '=1\n+2',
  '＝1',
])('escapes the formula %j', (title) => {
  expect(exportRow(createAnalysis({ title })).Title).toBe(`'${title}`);
});

it.each([
  ['a;=1+1;b', "a;'=1+1;b"],
  ['a;+1;-1;@b', "a;'+1;'-1;'@b"],
  ['a;"=1+1"', `a;'"=1+1"`],
])('escapes the formula after a semicolon in %j', (title, expected) => {
  expect(exportRow(createAnalysis({ title })).Title).toBe(expected);
});

it('escapes the formula after a semicolon in a URL', () => {
  const analysis = createSampleAnalysis(['https://a.io/;=1+1;']);
  expect(exportRow(analysis)['Final URL']).toBe("https://a.io/;'=1+1;");
});

it("encodes a line break in a lost tag's key", () => {
  const analysis = createSampleAnalysis(['https://a.io/?utm_%0A%3DA1=x', FINAL_URL]);
  expect(exportRow(analysis)['Tags lost']).toBe('utm_%0A=A1');
});

it('labels an offline failure "No connection"', () => {
  const analysis = createAnalysis(buildFailedResult([], INPUT_URL, 'offline'));
  expect(exportRow(analysis).Status).toBe('No connection');
});

it('quotes a cell with a semicolon', () => {
  expect(formatAnalysesCsv([createAnalysis({ title: 'a;b' })])).toContain(',"a;b",');
});

it("truncates a chain that exceeds Excel's cell size", () => {
  const chainUrls = Array.from({ length: 10 }, (_, index) =>
    `https://a.io/${index}`.padEnd(4000, 'a'),
  );
  expect(exportRow(createSampleAnalysis(chainUrls)).Chain).toHaveLength(32_000);
});

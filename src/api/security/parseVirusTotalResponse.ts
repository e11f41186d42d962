import * as z from 'zod/mini';
import { CodedError } from '../CodedError';
import type { FlaggingEngine, SecurityReport } from '../services';
import { truncateWithEllipsis } from '../text/truncateText';
import type { ScannerErrorCode } from './scannerErrorCodes';
import type { VirusTotalResponse } from './sendVirusTotalRequest';

const REPORT_PAGE_URL = 'https://www.virustotal.com/gui/url/';
const SHA_256 = /^[\da-f]{64}$/;
const MAX_UNIX_SECONDS = Date.UTC(9999, 0) / 1000;
const FLAGGING_CATEGORIES = ['malicious', 'suspicious'] as const;
// The flagging engines are stored with their analysis. VirusTotal has about 100 engines.
const MAX_FLAGGING_ENGINE_COUNT = 100;
const MAX_ENGINE_TEXT_LENGTH = 64;

const ERROR_CODES_BY_STATUS = new Map<number, ScannerErrorCode>([
  [400, 'url_rejected'],
  [401, 'invalid_key'],
  [403, 'forbidden'],
  [414, 'url_rejected'],
  [429, 'quota_exceeded'],
]);

const countSchema = z._default(z.int().check(z.gte(0)), 0);
const dateSchema = z.nullish(z.number().check(z.gte(0), z.lte(MAX_UNIX_SECONDS)));
const statsSchema = z.nullish(
  z.object({
    harmless: countSchema,
    malicious: countSchema,
    suspicious: countSchema,
    undetected: countSchema,
    timeout: countSchema,
  }),
);
const engineResultSchema = z.object({
  engine_name: z.nullish(z.string()),
  category: z.nullish(z.string()),
  result: z.nullish(z.string()),
});
const resultsSchema = z.nullish(z.record(z.string(), engineResultSchema));

const urlResponseSchema = z.object({
  data: z.object({
    id: z.nullish(z.string()),
    attributes: z.nullish(
      z.object({
        last_analysis_stats: statsSchema,
        last_analysis_date: dateSchema,
        last_analysis_results: resultsSchema,
      }),
    ),
  }),
});
const analysisResponseSchema = z.object({
  data: z.object({
    attributes: z.object({
      status: z.string(),
      stats: statsSchema,
      date: dateSchema,
      results: resultsSchema,
    }),
  }),
  meta: z.nullish(z.object({ url_info: z.nullish(z.object({ id: z.nullish(z.string()) })) })),
});
const submissionResponseSchema = z.object({
  data: z.object({ id: z.string().check(z.minLength(1)) }),
});
const errorResponseSchema = z.object({ error: z.object({ code: z.string() }) });

type Scan = {
  urlHash: string | null | undefined;
  stats?: z.infer<typeof statsSchema>;
  date?: z.infer<typeof dateSchema>;
  results?: z.infer<typeof resultsSchema>;
};

function getProviderErrorCode({ json }: VirusTotalResponse): string | undefined {
  return errorResponseSchema.safeParse(json).data?.error.code;
}

function isReportMissing(response: VirusTotalResponse): boolean {
  return response.statusCode === 404 || getProviderErrorCode(response) === 'NotAvailableYet';
}

function createStatusError(response: VirusTotalResponse): Error {
  const { statusCode } = response;
  const defaultCode = statusCode >= 500 ? 'service_unavailable' : 'invalid_response';
  const code = ERROR_CODES_BY_STATUS.get(statusCode) ?? defaultCode;
  // The provider's own message is omitted, because it could quote the API key.
  const error = new CodedError(code, `VirusTotal responded with statusCode=${statusCode}.`);
  const isAccountInactive = getProviderErrorCode(response) === 'UserNotActiveError';
  return Object.assign(error, { isAccountInactive });
}

function parseBody<Body>(response: VirusTotalResponse, schema: z.ZodMiniType<Body>): Body {
  if (response.statusCode !== 200) {
    throw createStatusError(response);
  }
  const parseResult = schema.safeParse(response.json);
  if (!parseResult.success) {
    throw new CodedError('invalid_response', 'The VirusTotal response does not match its schema.');
  }
  return parseResult.data;
}

/** Lists malicious results before suspicious ones. */
function listFlaggingEngines(results: Scan['results']): FlaggingEngine[] {
  const entries = Object.entries(results ?? {});
  const engines = FLAGGING_CATEGORIES.flatMap((category) =>
    entries
      .filter(([, engine]) => engine.category === category)
      .map(([engineKey, engine]) => ({
        engineName: truncateWithEllipsis(engine.engine_name || engineKey, MAX_ENGINE_TEXT_LENGTH),
        category,
        result: truncateWithEllipsis(engine.result || category, MAX_ENGINE_TEXT_LENGTH),
      })),
  );
  return engines.slice(0, MAX_FLAGGING_ENGINE_COUNT);
}

/** Returns null for a scan with no date or no counts, which has not finished. */
function buildReport({ urlHash, stats, date, results }: Scan): SecurityReport | null {
  if (!stats || !date || Object.values(stats).every((count) => count === 0)) {
    return null;
  }
  return {
    ...stats,
    scannedAt: new Date(date * 1000).toISOString(),
    flaggingEngines: listFlaggingEngines(results),
    reportUrl: urlHash && SHA_256.test(urlHash) ? REPORT_PAGE_URL + urlHash : null,
  };
}

/** Parses the response of `GET /urls/{id}`. */
export function parseUrlReport(response: VirusTotalResponse): SecurityReport | null {
  if (isReportMissing(response)) {
    return null;
  }
  const { id, attributes } = parseBody(response, urlResponseSchema).data;
  return buildReport({
    urlHash: id,
    stats: attributes?.last_analysis_stats,
    date: attributes?.last_analysis_date,
    results: attributes?.last_analysis_results,
  });
}

/** Parses the response of `POST /urls`. */
export function parseScanId(response: VirusTotalResponse): string {
  return parseBody(response, submissionResponseSchema).data.id;
}

/** Parses the response of `GET /analyses/{id}`. */
export function parseScanReport(response: VirusTotalResponse): SecurityReport | null {
  if (isReportMissing(response)) {
    return null;
  }
  const { data, meta } = parseBody(response, analysisResponseSchema);
  const { status, ...scan } = data.attributes;
  return status === 'completed' ? buildReport({ ...scan, urlHash: meta?.url_info?.id }) : null;
}

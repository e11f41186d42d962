import { CodedError } from '../../src/api/CodedError';
import type { ScannerErrorCode } from '../../src/api/security/scannerErrorCodes';
import type { FlaggingEngine, SecurityReport, SecurityScanner } from '../../src/api/services';

type TestApiKey = {
  apiKey: string;
  description: string;
  flaggingEngines?: FlaggingEngine[];
  counts?: Pick<SecurityReport, 'harmless' | 'undetected'>;
  /** The age of the report that a lookup finds. */
  reportAgeMs?: number;
  /** If present, a lookup finds no report and a scan takes this long. */
  scanDurationMs?: number;
  requestsPerMinute?: number;
  error?: { code: ScannerErrorCode; isAccountInactive?: boolean };
};

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const PHISHING_RESULT: FlaggingEngine = {
  engineName: 'Sample Web Filter',
  category: 'malicious',
  result: 'phishing',
};
const MALWARE_RESULT: FlaggingEngine = {
  engineName: 'Sample Antivirus',
  category: 'malicious',
  result: 'malware',
};
const SPAM_RESULT: FlaggingEngine = {
  engineName: 'Sample Blocklist',
  category: 'suspicious',
  result: 'spam',
};

const REJECTED_KEY: TestApiKey = {
  apiKey: 'test-rejected',
  description: 'Rejected with 401, like any key not listed here',
  error: { code: 'invalid_key' },
};

export const TEST_API_KEYS: TestApiKey[] = [
  {
    apiKey: 'test-malicious',
    description: '2 malicious, 60 harmless, 10 undetected',
    flaggingEngines: [PHISHING_RESULT, MALWARE_RESULT],
  },
  {
    apiKey: 'test-single-engine',
    description: 'Flagged by one engine',
    flaggingEngines: [PHISHING_RESULT],
  },
  { apiKey: 'test-suspicious', description: 'Suspicious', flaggingEngines: [SPAM_RESULT] },
  { apiKey: 'test-clean', description: 'Flagged by no engine' },
  {
    apiKey: 'test-no-opinion',
    description: 'No engine has an opinion',
    counts: { harmless: 0, undetected: 70 },
  },
  {
    apiKey: 'test-outdated',
    description: 'A report that is 20 days old',
    reportAgeMs: 20 * 24 * HOUR_MS,
  },
  {
    apiKey: 'test-unknown-url',
    description: "No report: a 30-second scan on a free key's quota",
    scanDurationMs: 30_000,
    requestsPerMinute: 4,
  },
  {
    apiKey: 'test-still-running',
    description: 'A scan that never finishes',
    scanDurationMs: Infinity,
  },
  REJECTED_KEY,
  {
    apiKey: 'test-not-activated',
    description: 'Rejected with 401: account not activated',
    error: { code: 'invalid_key', isAccountInactive: true },
  },
  { apiKey: 'test-quota', description: 'Rejected with 429', requestsPerMinute: 0 },
  {
    apiKey: 'test-unavailable',
    description: 'Fails with 503',
    error: { code: 'service_unavailable' },
  },
];

function createReport(
  { flaggingEngines = [], counts }: TestApiKey,
  scanTime: number,
): SecurityReport {
  const maliciousCount = flaggingEngines.filter(({ category }) => category === 'malicious').length;
  return {
    malicious: maliciousCount,
    suspicious: flaggingEngines.length - maliciousCount,
    harmless: 60,
    undetected: 10,
    timeout: 0,
    ...counts,
    scannedAt: new Date(scanTime).toISOString(),
    flaggingEngines,
    reportUrl: `https://www.virustotal.com/gui/url/${'0'.repeat(64)}`,
  };
}

/** A scanner whose answer depends on which of `TEST_API_KEYS` is used. */
export function createFakeScanner(): SecurityScanner {
  const acceptedRequests: { apiKey: string; time: number }[] = [];

  function authorizeRequest(apiKey: string): TestApiKey {
    const testKey = TEST_API_KEYS.find((key) => key.apiKey === apiKey) ?? REJECTED_KEY;
    const { error, requestsPerMinute = Infinity } = testKey;
    if (error !== undefined) {
      throw Object.assign(new CodedError(error.code, `Scripted ${error.code}.`), error);
    }
    const time = Date.now();
    const recentRequests = acceptedRequests.filter(
      (request) => request.apiKey === apiKey && time - request.time < MINUTE_MS,
    );
    if (recentRequests.length >= requestsPerMinute) {
      throw new CodedError('quota_exceeded', `Exceeded requestsPerMinute=${requestsPerMinute}.`);
    }
    acceptedRequests.push({ apiKey, time });
    return testKey;
  }

  return {
    async getReport(_url, apiKey) {
      const testKey = authorizeRequest(apiKey);
      const { scanDurationMs, reportAgeMs = 3 * HOUR_MS } = testKey;
      return scanDurationMs === undefined ? createReport(testKey, Date.now() - reportAgeMs) : null;
    },

    // The scan id is the time of submission, so that a scan outlives a reload of the preview.
    async submitUrl(_url, apiKey) {
      authorizeRequest(apiKey);
      return String(Date.now());
    },

    async getScanReport(scanId, apiKey) {
      const testKey = authorizeRequest(apiKey);
      const endTime = Number(scanId) + (testKey.scanDurationMs ?? 0);
      return Date.now() < endTime ? null : createReport(testKey, endTime);
    },
  };
}

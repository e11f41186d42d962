import { runCancellable } from '../http/runWithDeadline';
import type { SecurityReport, SecurityScanner } from '../services';
import { getScannerErrorCode } from './scannerErrorCodes';

const POLL_INTERVAL_MS = 5000;
const MAX_POLL_COUNT = 6;
const QUOTA_WINDOW_MS = 60_000;
// One status code covers every quota. One that outlasts these waits is the day's or the month's.
const MAX_QUOTA_WAIT_COUNT = 2;

export type CheckProgress =
  | { status: 'looking_up' | 'submitting' | 'scanning' }
  | { status: 'waiting_for_quota'; resumeTime: number };

type ReportRequest = {
  scanner: SecurityScanner;
  apiKey: string;
  signal: AbortSignal;
  url: string;
  /** An earlier submission of `url`, which is resumed instead of repeated. */
  scanId: string | null;
  /** Skips the lookup, which would return the existing report. */
  isRescan: boolean;
  onProgress(progress: CheckProgress): void;
  onSubmit(scanId: string): void;
};

function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const startTimer = () => new Promise<void>((resolve) => (timer = setTimeout(resolve, delayMs)));
  return runCancellable(signal, startTimer).finally(() => clearTimeout(timer));
}

/** A free key's quota of 4 requests a minute ends at the third poll, so a 429 is waited out. */
async function pollWithinQuota(
  scanId: string,
  request: ReportRequest,
): Promise<SecurityReport | null> {
  const { scanner, apiKey, signal, onProgress } = request;
  for (let waitCount = 0; ; waitCount += 1) {
    try {
      onProgress({ status: 'scanning' });
      return await scanner.getScanReport(scanId, apiKey, signal);
    } catch (error) {
      if (getScannerErrorCode(error) !== 'quota_exceeded' || waitCount === MAX_QUOTA_WAIT_COUNT) {
        throw error;
      }
    }
    onProgress({ status: 'waiting_for_quota', resumeTime: Date.now() + QUOTA_WINDOW_MS });
    await waitForDelay(QUOTA_WINDOW_MS, signal);
  }
}

async function pollScan(scanId: string, request: ReportRequest): Promise<SecurityReport | null> {
  let report = await pollWithinQuota(scanId, request);
  for (let pollCount = 1; report === null && pollCount < MAX_POLL_COUNT; pollCount += 1) {
    await waitForDelay(POLL_INTERVAL_MS, request.signal);
    report = await pollWithinQuota(scanId, request);
  }
  return report;
}

async function scanUrl(request: ReportRequest): Promise<SecurityReport | null> {
  const { scanner, url, apiKey, signal, onProgress, onSubmit } = request;
  onProgress({ status: 'submitting' });
  const scanId = await runCancellable(signal, () => scanner.submitUrl(url, apiKey, signal));
  onSubmit(scanId);
  onProgress({ status: 'scanning' });
  await waitForDelay(POLL_INTERVAL_MS, signal);
  return pollScan(scanId, request);
}

/** Looks `url` up, and scans it if it has no report. Resolves with null if the scan is still running. */
export async function fetchReport(request: ReportRequest): Promise<SecurityReport | null> {
  const { scanner, url, apiKey, signal, scanId, isRescan } = request;
  if (scanId !== null) {
    return pollScan(scanId, request);
  }
  const report = isRescan ? null : await scanner.getReport(url, apiKey, signal);
  return report ?? scanUrl(request);
}

import type { SecurityReport } from '../services';
import type { SecurityCheck } from '../storage/securityCheckSchema';
import type { ScannerErrorCode } from './scannerErrorCodes';
import { getVerdict } from './verdict';

const MAX_REPORT_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** The checks of one URL. They are separate records, so that an attempt never alters a result. */
export type UrlChecks = {
  completedCheck: SecurityCheck | null;
  /** The latest attempt, if it is queued or has failed. */
  unfinishedCheck: SecurityCheck | null;
};

export function findUrlChecks(checks: SecurityCheck[], hopUrl: string): UrlChecks {
  const urlChecks = checks.filter((check) => check.hopUrl === hopUrl);
  return {
    completedCheck: urlChecks.find(({ state }) => state === 'completed') ?? null,
    unfinishedCheck: urlChecks.find(({ state }) => state !== 'completed') ?? null,
  };
}

export function createQueuedCheck(
  fields: Pick<SecurityCheck, 'hopUrl' | 'submittedUrl' | 'scanId'>,
): SecurityCheck {
  return {
    ...fields,
    state: 'queued',
    errorCode: null,
    verdict: 'unknown',
    harmless: 0,
    malicious: 0,
    suspicious: 0,
    undetected: 0,
    timeout: 0,
    scannedAt: null,
    flaggingEngines: [],
    reportUrl: null,
  };
}

export function applyReport(check: SecurityCheck, report: SecurityReport): SecurityCheck {
  return { ...check, ...report, state: 'completed', scanId: null, verdict: getVerdict(report) };
}

/** Keeps `scanId`, so that a retry resumes the scan. A scan that only lacks quota stays queued. */
export function applyError(check: SecurityCheck, errorCode: ScannerErrorCode): SecurityCheck {
  const isWaitingForQuota = check.scanId !== null && errorCode === 'quota_exceeded';
  return { ...check, errorCode, state: isWaitingForQuota ? 'queued' : 'failed' };
}

export function removeUnfinishedCheck(checks: SecurityCheck[], hopUrl: string): SecurityCheck[] {
  return checks.filter((check) => check.hopUrl !== hopUrl || check.state === 'completed');
}

/** Adds `check` in place of the earlier ones of its URL. Only a result replaces a result. */
export function upsertCheck(checks: SecurityCheck[], check: SecurityCheck): SecurityCheck[] {
  const keptChecks =
    check.state === 'completed'
      ? checks.filter(({ hopUrl }) => hopUrl !== check.hopUrl)
      : removeUnfinishedCheck(checks, check.hopUrl);
  return [...keptChecks, check];
}

export function isReportOutdated(scannedAt: string): boolean {
  return Date.now() - Date.parse(scannedAt) > MAX_REPORT_AGE_MS;
}

import { getErrorCode } from '../CodedError';

export const SCANNER_ERROR_CODES = [
  'invalid_key',
  'account_inactive',
  'quota_exceeded',
  'forbidden',
  'url_rejected',
  'service_unavailable',
  'invalid_response',
  'timeout',
  'offline',
  'connection_failed',
] as const;

export type ScannerErrorCode = (typeof SCANNER_ERROR_CODES)[number];

/**
 * Classifies a rejection of `SecurityScanner`. An 'invalid_key' error with `isAccountInactive`
 * gives 'account_inactive', and an error with no known code gives 'connection_failed'.
 */
export function getScannerErrorCode(error: unknown): ScannerErrorCode {
  const code = getErrorCode(error, SCANNER_ERROR_CODES) ?? 'connection_failed';
  const isAccountInactive =
    code === 'invalid_key' && (error as { isAccountInactive?: boolean }).isAccountInactive;
  return isAccountInactive ? 'account_inactive' : code;
}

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
 * gives 'account_inactive'. A cause with no code of its own, such as DNS, gives 'connection_failed'.
 */
export function getScannerErrorCode(error: unknown): ScannerErrorCode {
  const { code, isAccountInactive }: { code?: unknown; isAccountInactive?: unknown } =
    Object(error);
  if (code === 'invalid_key' && isAccountInactive === true) {
    return 'account_inactive';
  }
  return SCANNER_ERROR_CODES.find((knownCode) => knownCode === code) ?? 'connection_failed';
}

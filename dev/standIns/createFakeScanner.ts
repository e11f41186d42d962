import { CodedError } from '../../src/api/CodedError';
import type { SecurityScanner } from '../../src/api/services';

export const TEST_API_KEYS: { apiKey: string; description: string }[] = [
  { apiKey: 'test-rejected', description: 'Rejected with 401' },
];

async function rejectApiKey(): Promise<never> {
  throw new CodedError('invalid_key', 'The fake scanner rejected apiKey.');
}

/** A scanner whose answer depends on which of `TEST_API_KEYS` is used. */
export function createFakeScanner(): SecurityScanner {
  return { getReport: rejectApiKey, submitUrl: rejectApiKey, getScanReport: rejectApiKey };
}

import type { AnalysisOptions } from '../analysis/analysisOptions';
import type { AnalysisErrorCode, AnalysisResult } from '../analysis/analysisResult';
import { analyzeUrl } from '../analysis/analyzeUrl';
import { buildFailedResult } from '../analysis/buildResult';
import type { NetworkMonitor } from '../services';

// How a lost connection appears to a request that is already in flight.
const CONNECTION_LOSS_CODES = new Set<AnalysisErrorCode | null>([
  'dns_error',
  'tls_error',
  'connection_failed',
  'timeout',
]);

/** Runs `analyzeUrl`, and reports 'offline' if the device has no connection or loses it. */
export async function analyzeWhenOnline(
  url: string,
  networkMonitor: NetworkMonitor,
  options: AnalysisOptions,
): Promise<AnalysisResult> {
  if (!(await networkMonitor.isOnline())) {
    return buildFailedResult([], url, 'offline');
  }
  const result = await analyzeUrl(url, options);
  if (CONNECTION_LOSS_CODES.has(result.errorCode) && !(await networkMonitor.isOnline())) {
    return { ...result, errorCode: 'offline' };
  }
  return result;
}

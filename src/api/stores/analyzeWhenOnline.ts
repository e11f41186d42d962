import type { AnalysisErrorCode, AnalysisResult } from '../analysis/analysisResult';
import { analyzeUrl } from '../analysis/analyzeUrl';
import type { NetworkMonitor } from '../services';

export type AnalyzeOptions = Parameters<typeof analyzeUrl>[1];

// How a lost connection appears to a request that is already in flight.
const CONNECTION_LOSS_CODES = new Set<AnalysisErrorCode | null>([
  'dns_error',
  'tls_error',
  'connection_failed',
  'timeout',
]);

function createOfflineResult(url: string): AnalysisResult {
  return {
    status: 'failed',
    errorCode: 'offline',
    finalUrl: null,
    failedUrl: url,
    hops: [],
    hopCount: 0,
    finalStatusCode: null,
    title: null,
    description: null,
    destinationState: null,
  };
}

/** Runs `analyzeUrl`, and reports 'offline' if the device has no connection or loses it. */
export async function analyzeWhenOnline(
  url: string,
  networkMonitor: NetworkMonitor,
  options: AnalyzeOptions,
): Promise<AnalysisResult> {
  if (!(await networkMonitor.isOnline())) {
    return createOfflineResult(url);
  }
  const result = await analyzeUrl(url, options);
  if (CONNECTION_LOSS_CODES.has(result.errorCode) && !(await networkMonitor.isOnline())) {
    return { ...result, errorCode: 'offline' };
  }
  return result;
}

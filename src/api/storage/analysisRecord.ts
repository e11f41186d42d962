import type { AnalysisResult } from '../analysis/analysisResult';
import type { DeviceProfile } from '../analysis/deviceProfiles';
import type { Analysis } from './analysisSchema';

// A link whose destination differs on every visit would otherwise add checks without limit.
const MAX_EARLIER_CHECK_COUNT = 10;

type NewAnalysisFields = Pick<
  Analysis,
  'id' | 'inputUrl' | 'normalizedUrl' | 'createdAt' | 'deviceProfile'
>;

export function createPendingAnalysis(fields: NewAnalysisFields): Analysis {
  return {
    ...fields,
    updatedAt: fields.createdAt,
    isFavourite: false,
    previousFinalUrl: null,
    securityChecks: [],
    status: 'pending',
    errorCode: null,
    finalUrl: null,
    failedUrl: null,
    hops: [],
    hopCount: 0,
    finalStatusCode: null,
    title: null,
    description: null,
    destinationState: null,
  };
}

/** A run that failed or was declined does not replace a result that tells more. */
export function shouldKeepStoredResult(analysis: Analysis, result: AnalysisResult): boolean {
  if (analysis.status === 'pending') {
    return false;
  }
  const hasDestination =
    analysis.status === 'done' && analysis.destinationState !== 'not_requested';
  const isIncomplete = result.status === 'failed' || result.destinationState === 'not_requested';
  const hasGoneOffline = result.errorCode === 'offline' && analysis.errorCode !== 'offline';
  return (hasDestination && isIncomplete) || hasGoneOffline;
}

/** Drops the oldest checks of the URLs that have left the chain. */
function pruneEarlierChecks(analysis: Analysis): Analysis {
  const chainUrls = getChainUrls(analysis);
  const excessChecks = analysis.securityChecks
    .filter(({ hopUrl }) => !chainUrls.includes(hopUrl))
    .slice(0, -MAX_EARLIER_CHECK_COUNT);
  const securityChecks = analysis.securityChecks.filter((check) => !excessChecks.includes(check));
  return { ...analysis, securityChecks };
}

/** Replaces the trace of `analysis` with `result`, and keeps its identity, favourite and checks. */
export function applyResult(
  analysis: Analysis,
  result: AnalysisResult,
  deviceProfile: DeviceProfile,
): Analysis {
  const { id, inputUrl, normalizedUrl, createdAt, isFavourite, securityChecks } = analysis;
  const hasDestinationChanged =
    analysis.destinationState !== 'not_requested' && analysis.finalUrl !== result.finalUrl;
  return pruneEarlierChecks({
    id,
    inputUrl,
    normalizedUrl,
    createdAt,
    updatedAt: new Date().toISOString(),
    isFavourite,
    deviceProfile,
    previousFinalUrl: hasDestinationChanged ? analysis.finalUrl : null,
    securityChecks,
    ...result,
  });
}

/** Returns the URL at which the analysis ended, or its start URL if it has not run. */
export function getLastUrl(analysis: Analysis): string {
  return analysis.finalUrl ?? analysis.failedUrl ?? analysis.normalizedUrl;
}

/** Returns the URL at which the trace ended if no hop answers it: a failure, app link or pause. */
export function getUnansweredUrl(result: Omit<AnalysisResult, 'status'>): string | null {
  const { destinationState, finalUrl, failedUrl } = result;
  const isFinalUrlUnrequested =
    destinationState === 'app_link' || destinationState === 'not_requested';
  return isFinalUrlUnrequested ? finalUrl : failedUrl;
}

/** Returns every URL of the chain in order, including a last one that gave no response. */
export function getChainUrls(analysis: Analysis): string[] {
  const hopUrls = analysis.hops.map((hop) => hop.url);
  const lastUrl = getLastUrl(analysis);
  return hopUrls.at(-1) === lastUrl ? hopUrls : [...hopUrls, lastUrl];
}

import { throwIfCancelled } from '../http/runWithDeadline';
import type { AnalysisOptions } from './analysisOptions';
import type { AnalysisResult, Hop } from './analysisResult';
import { RequestAuthorizer } from './RequestAuthorizer';
import { traceChain } from './traceChain';

// These mean a required sign-in or a block, so GET would receive them too.
const ACCESS_DENIED_STATUS_CODES = [401, 403, 429];

function isFinalHttpError({ statusCode, redirectKind }: Hop): boolean {
  const isHttpError = statusCode >= 400 && statusCode < 600;
  return redirectKind === null && isHttpError && !ACCESS_DENIED_STATUS_CODES.includes(statusCode);
}

/** Some servers redirect HEAD to an error page or into a loop, and answer GET normally. */
function shouldRetraceWithGet({ hops, errorCode }: AnalysisResult): boolean {
  const hasFollowedHead = hops.some(({ method }) => method === 'HEAD');
  return hasFollowedHead && (errorCode === 'loop_detected' || hops.some(isFinalHttpError));
}

/**
 * Follows `normalizedUrl` to where a phone's browser would end, and reads that page's metadata. An
 * expected failure resolves with `status: 'failed'`; only an abort of `options.signal` rejects.
 */
export async function analyzeUrl(
  normalizedUrl: string,
  options: AnalysisOptions,
): Promise<AnalysisResult> {
  throwIfCancelled(options.signal);
  const authorizer = new RequestAuthorizer(options);
  const result = await traceChain(normalizedUrl, { ...options, authorizer, firstMethod: 'HEAD' });
  if (authorizer.hasApprovedOneTimeLink() || !shouldRetraceWithGet(result)) {
    return result;
  }
  return traceChain(normalizedUrl, { ...options, authorizer, firstMethod: 'GET' });
}

import { throwIfCancelled } from '../http/runWithDeadline';
import type { AnalysisOptions } from './analysisOptions';
import type { AnalysisResult } from './analysisResult';
import { RequestAuthorizer } from './RequestAuthorizer';
import { traceChain } from './traceChain';

// These mean sign-in or a block, which GET would meet too.
const ACCESS_STATUS_CODES = [401, 403, 429];

/** Some servers redirect HEAD to an error page or into a loop, and answer GET normally. */
function shouldRetraceWithGet({
  hops,
  status,
  errorCode,
  finalStatusCode,
}: AnalysisResult): boolean {
  const statusCode = finalStatusCode ?? 0;
  const hasEndedInHttpError =
    status === 'done' && statusCode >= 400 && !ACCESS_STATUS_CODES.includes(statusCode);
  const hasFollowedHead = hops.some(({ method }) => method === 'HEAD');
  return hasFollowedHead && (hasEndedInHttpError || errorCode === 'loop_detected');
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

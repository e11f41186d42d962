import type { DestinationState } from '../../../api/analysis/analysisResult';
import type { Analysis } from '../../../api/storage/analysisSchema';

/** How much of the chain is known. Only a complete trace shows that a parameter arrives. */
export type TraceExtent = 'none' | 'partial' | 'complete';

const EXTENTS_BY_DESTINATION: Record<DestinationState, TraceExtent> = {
  reached: 'complete',
  download: 'complete',
  app_link: 'complete',
  sign_in_required: 'partial',
  blocked: 'partial',
  unresolved_redirect: 'partial',
  not_requested: 'partial',
};

export function getTraceExtent({ hops, destinationState, finalStatusCode }: Analysis): TraceExtent {
  if (hops.length === 0) {
    return 'none';
  }
  const isErrorPage = finalStatusCode !== null && finalStatusCode >= 400;
  return destinationState === null || isErrorPage
    ? 'partial'
    : EXTENTS_BY_DESTINATION[destinationState];
}

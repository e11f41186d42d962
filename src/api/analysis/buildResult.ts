import type { AnalysisErrorCode, AnalysisResult, DestinationState, Hop } from './analysisResult';

type DestinationDetails = Pick<
  AnalysisResult,
  'title' | 'description' | 'attribution' | 'download' | 'protectedUrl' | 'pauseReason'
>;

export type Destination = { destinationState: DestinationState } & Partial<DestinationDetails>;

const EMPTY_FIELDS = {
  errorCode: null,
  finalUrl: null,
  failedUrl: null,
  title: null,
  description: null,
  destinationState: null,
};

function summarizeHops(hops: Hop[]) {
  return {
    hops,
    hopCount: Math.max(hops.length - 1, 0),
    finalStatusCode: hops.at(-1)?.statusCode ?? null,
  };
}

export function buildDoneResult(
  hops: Hop[],
  finalUrl: string,
  destination: Destination,
): AnalysisResult {
  return { status: 'done', ...EMPTY_FIELDS, ...summarizeHops(hops), finalUrl, ...destination };
}

export function buildFailedResult(
  hops: Hop[],
  failedUrl: string,
  errorCode: AnalysisErrorCode,
): AnalysisResult {
  return { status: 'failed', ...EMPTY_FIELDS, ...summarizeHops(hops), failedUrl, errorCode };
}

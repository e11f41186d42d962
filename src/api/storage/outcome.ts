import type { AnalysisErrorCode, DestinationState } from '../analysis/analysisResult';
import type { Analysis } from './analysisSchema';

/** How an analysis ended, as one code. */
export type Outcome = AnalysisErrorCode | DestinationState | 'pending' | 'broken' | 'http_error';

type OutcomeFields = Pick<Analysis, 'errorCode' | 'destinationState' | 'finalStatusCode'>;

export function getOutcome({
  errorCode,
  destinationState,
  finalStatusCode,
}: OutcomeFields): Outcome {
  if (destinationState !== 'reached') {
    return errorCode ?? destinationState ?? 'pending';
  }
  if (finalStatusCode === 404 || finalStatusCode === 410) {
    return 'broken';
  }
  return finalStatusCode !== null && finalStatusCode >= 300 ? 'http_error' : 'reached';
}

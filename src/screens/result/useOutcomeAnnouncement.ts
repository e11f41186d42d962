import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { RISK_LEVEL_LABELS } from '../../api/messages/assessmentMessages';
import { getFailureTitle, OUTCOME_LABELS } from '../../api/messages/outcomeMessages';
import { assessAnalysis } from '../../api/security/assessment';
import { getLastUrl } from '../../api/storage/analysisRecord';
import { getOutcome } from '../../api/storage/outcome';
import type { AnalysisState, AnalysisStore } from '../../api/stores/analysisStore';
import { splitAtDomain } from '../../api/url/splitAtDomain';

function describeEndedRun({ analysis, run }: AnalysisState, previousState: AnalysisState): string {
  if (run.status === 'failed') {
    return `Analysis failed. ${getFailureTitle(getOutcome(run.result))}.`;
  }
  if (analysis === previousState.analysis) {
    return 'Analysis cancelled.';
  }
  if (analysis.status === 'failed') {
    return `Analysis failed. ${getFailureTitle(getOutcome(analysis))}.`;
  }
  const outcomeLabel = OUTCOME_LABELS[getOutcome(analysis)];
  const destination = [outcomeLabel, splitAtDomain(getLastUrl(analysis)).domain].filter(Boolean);
  const riskLabel = RISK_LEVEL_LABELS[assessAnalysis(analysis).riskLevel];
  return `Analysis finished. ${destination.join(': ')}. ${riskLabel}.`;
}

/** Tells the screen reader how each run ended. */
export function useOutcomeAnnouncement(store: AnalysisStore): void {
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (previousState.run.status === 'running' && state.run.status !== 'running') {
          AccessibilityInfo.announceForAccessibility(describeEndedRun(state, previousState));
        }
      }),
    [store],
  );
}

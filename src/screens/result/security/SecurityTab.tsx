import { useMemo } from 'react';
import { useStore } from 'zustand';
import { assessAnalysis, getRiskLevel, type Assessment } from '../../../api/security/assessment';
import { listCheckTargets } from '../../../api/security/listCheckTargets';
import type { AnalysisStore } from '../../../api/stores/analysisStore';
import { AssessmentNotice } from '../../../components/AssessmentNotice';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { useApiKeyStatus } from '../../hooks/useApiKeyStatus';
import { RunStatus } from '../RunStatus';
import { ApiKeyPrompt } from './ApiKeyPrompt';
import { CheckCard } from './CheckCard';
import { TargetList } from './TargetList';

type Props = {
  store: AnalysisStore;
  /** The URL to show, or null for the one at which the trace ended. */
  selectedUrl: string | null;
  onSelectUrl(url: string): void;
};

/** Whether the chain has a risk that the check of `url` does not show. */
function hasOtherRisk({ warnings, securityCheck }: Assessment, url: string): boolean {
  const otherCheck = securityCheck?.hopUrl === url ? null : securityCheck;
  return getRiskLevel(warnings, otherCheck?.verdict ?? null) !== 'none';
}

export function SecurityTab({ store, selectedUrl, onSelectUrl }: Props) {
  const { analysis, run } = useStore(store);
  const apiKeyStatus = useApiKeyStatus();
  const assessment = useMemo(() => assessAnalysis(analysis), [analysis]);
  const targets = listCheckTargets(analysis);
  const target = targets.find(({ url }) => url === selectedUrl) ?? targets[0];
  const hasApiKey = apiKeyStatus === 'saved';

  if (run.status === 'running' && analysis.status === 'pending') {
    return (
      <ScreenScrollView>
        <RunStatus store={store} />
        <EmptyState
          icon="shield-search"
          title="Finding the destination"
          message="You can check it with VirusTotal as soon as it is known."
        />
      </ScreenScrollView>
    );
  }
  return (
    // The key returns to the top when another URL is selected from the list at the bottom.
    <ScreenScrollView key={target.url}>
      <RunStatus store={store} />
      {hasOtherRisk(assessment, target.url) && <AssessmentNotice assessment={assessment} />}
      <ApiKeyPrompt status={apiKeyStatus} />
      {(hasApiKey || analysis.securityChecks.length > 0) && (
        <>
          <CheckCard analysis={analysis} target={target} hasApiKey={hasApiKey} />
          <TargetList
            analysis={analysis}
            targets={targets.filter(({ url }) => url !== target.url)}
            onSelectUrl={onSelectUrl}
          />
        </>
      )}
    </ScreenScrollView>
  );
}

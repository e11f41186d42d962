import { useMemo } from 'react';
import { useStore } from 'zustand';
import { assessAnalysis } from '../../../api/security/assessment';
import type { AnalysisStore } from '../../../api/stores/analysisStore';
import { Notice } from '../../../components/Notice';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { UrlText } from '../../../components/UrlText';
import { HopTimeline } from '../redirects/HopTimeline';
import { RunStatus } from '../RunStatus';
import { DestinationCard } from './DestinationCard';
import { LinksCard } from './LinksCard';
import { SummaryActions } from './SummaryActions';

export function SummaryTab({ store }: { store: AnalysisStore }) {
  const { analysis, run, runAnalysis } = useStore(store);
  const assessment = useMemo(() => assessAnalysis(analysis), [analysis]);

  if (run.status === 'running') {
    return (
      <ScreenScrollView>
        <RunStatus store={store} />
        <HopTimeline hops={run.hops} deviceProfile={run.deviceProfile} />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView>
      <RunStatus store={store} />
      {analysis.previousFinalUrl !== null && (
        <Notice
          tone="accent"
          icon="swap-horizontal"
          title="The destination has changed"
          message="It used to be:"
        >
          <UrlText url={analysis.previousFinalUrl} variant="excerpt" />
        </Notice>
      )}
      <DestinationCard analysis={analysis} assessment={assessment} onAnalyze={runAnalysis} />
      {analysis.status === 'failed' && analysis.hops.length > 0 && (
        <HopTimeline
          hops={analysis.hops}
          result={analysis}
          deviceProfile={analysis.deviceProfile}
        />
      )}
      <LinksCard analysis={analysis} assessment={assessment} />
      {analysis.status !== 'pending' && (
        <SummaryActions analysis={analysis} onReanalyze={runAnalysis} />
      )}
    </ScreenScrollView>
  );
}

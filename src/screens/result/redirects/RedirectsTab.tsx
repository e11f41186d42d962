import { useStore } from 'zustand';
import { formatChain } from '../../../api/export/formatChain';
import type { AnalysisStore } from '../../../api/stores/analysisStore';
import { Button } from '../../../components/Button';
import { DeviceProfileChips } from '../../../components/DeviceProfileChips';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { SecondaryText } from '../../../components/SecondaryText';
import { useClipboard } from '../../hooks/useClipboard';
import { RunStatus } from '../RunStatus';
import { HopTimeline } from './HopTimeline';

type Props = { store: AnalysisStore; onOpenCheck(url: string): void };

function Chains({ store, onOpenCheck }: Props) {
  const { analysis, run, runAnalysis } = useStore(store);
  const { copyText } = useClipboard();

  if (run.status === 'running') {
    return <HopTimeline hops={run.hops} deviceProfile={run.deviceProfile} />;
  }
  if (analysis.status === 'pending') {
    return (
      <EmptyState
        icon="transit-connection-variant"
        title="Not analyzed yet"
        message="Analyze this link to see each redirect."
      >
        <Button label="Analyze" variant="filled" onPress={runAnalysis} />
      </EmptyState>
    );
  }
  return (
    <>
      {run.status === 'failed' && run.result.hops.length > 0 && (
        <>
          <HopTimeline
            hops={run.result.hops}
            result={run.result}
            deviceProfile={run.deviceProfile}
          />
          <SecondaryText role="heading" variant="labelMedium">
            Earlier result
          </SecondaryText>
        </>
      )}
      <HopTimeline
        hops={analysis.hops}
        result={analysis}
        deviceProfile={analysis.deviceProfile}
        securityChecks={analysis.securityChecks}
        onOpenCheck={onOpenCheck}
      />
      <Button
        label="Copy chain"
        icon="content-copy"
        variant="tonal"
        onPress={() => copyText(formatChain(analysis), 'Chain copied')}
      />
    </>
  );
}

export function RedirectsTab({ store, onOpenCheck }: Props) {
  const { analysis, run, runAnalysis } = useStore(store);
  return (
    <ScreenScrollView>
      <RunStatus store={store} />
      <Chains store={store} onOpenCheck={onOpenCheck} />
      <DeviceProfileChips
        selectedProfile={run.status === 'running' ? run.deviceProfile : analysis.deviceProfile}
        onSelect={(deviceProfile) => runAnalysis({ deviceProfile })}
      />
    </ScreenScrollView>
  );
}

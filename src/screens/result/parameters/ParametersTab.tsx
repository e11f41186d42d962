import { Fragment, useMemo } from 'react';
import { Divider } from 'react-native-paper';
import { useStore } from 'zustand';
import { getChainUrls, getLastUrl } from '../../../api/storage/analysisRecord';
import type { Analysis } from '../../../api/storage/analysisSchema';
import type { AnalysisStore } from '../../../api/stores/analysisStore';
import { removeTrackingParams } from '../../../api/url/removeTrackingParams';
import { traceParams } from '../../../api/url/traceParams';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { PagedList } from '../../../components/PagedList';
import { ProtectionNotice } from '../../../components/ProtectionNotice';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { useAppNavigation } from '../../navigation';
import { RunStatus } from '../RunStatus';
import { getEditorParams } from './getEditorParams';
import { TagArrivalNotice } from './TagArrivalNotice';
import { TracedParamRow } from './TracedParamRow';
import { getTraceExtent } from './traceExtent';

function ParamReport({ analysis }: { analysis: Analysis }) {
  const navigation = useAppNavigation();
  const chainUrls = useMemo(() => getChainUrls(analysis), [analysis]);
  const params = useMemo(() => traceParams(chainUrls), [chainUrls]);
  const traceExtent = getTraceExtent(analysis);
  const { protectionReason } = removeTrackingParams(getLastUrl(analysis));

  return (
    <>
      {traceExtent !== 'none' && (
        <TagArrivalNotice params={params} isTraceComplete={traceExtent === 'complete'} />
      )}
      {protectionReason !== null && <ProtectionNotice reason={protectionReason} />}
      {params.length === 0 && (
        <EmptyState
          icon="tune-variant"
          title="No parameters"
          message="Add campaign tags or other parameters to this link in the editor."
        />
      )}
      <Button
        label="Edit parameters"
        icon="pencil-outline"
        variant="filled"
        onPress={() => navigation.navigate('Editor', getEditorParams(analysis))}
      />
      {params.length > 0 && (
        <Card isFlush>
          <PagedList
            items={params}
            renderItem={(param, index) => (
              <Fragment key={index}>
                {index > 0 && <Divider />}
                <TracedParamRow param={param} chainUrls={chainUrls} traceExtent={traceExtent} />
              </Fragment>
            )}
          />
        </Card>
      )}
    </>
  );
}

export function ParametersTab({ store }: { store: AnalysisStore }) {
  const { analysis, run, runAnalysis } = useStore(store);
  const isRunning = run.status === 'running';
  return (
    <ScreenScrollView>
      <RunStatus store={store} />
      {!isRunning && analysis.status === 'pending' && (
        <Notice
          tone="neutral"
          title="Not analyzed yet"
          message="Analyze this link to see which parameters arrive."
          actions={<Button label="Analyze" icon="magnify" onPress={runAnalysis} />}
        />
      )}
      {!isRunning && <ParamReport analysis={analysis} />}
    </ScreenScrollView>
  );
}

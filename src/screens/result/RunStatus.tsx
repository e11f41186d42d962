import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { describeOutcome, getFailureTitle } from '../../api/messages/outcomeMessages';
import { getOutcome } from '../../api/storage/outcome';
import type { AnalysisStore } from '../../api/stores/analysisStore';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { OUTCOME_STYLES } from '../../components/OutcomeBadge';
import { useAppNavigation } from '../navigation';
import { PauseCard } from './PauseCard';
import { ProgressCard } from './ProgressCard';

/** The top of every tab: progress, a pause, a failed trace or a failed save. */
export function RunStatus({ store }: { store: AnalysisStore }) {
  const { analysis, run, hasSaveFailed, runAnalysis, cancelRun, answerPause, saveAnalysis } =
    useStore(store);
  const navigation = useAppNavigation();

  function handleCancel() {
    cancelRun();
    if (analysis.status === 'pending') {
      navigation.goBack();
    }
  }

  if (run.status === 'running') {
    return run.pausedRequest === null ? (
      <ProgressCard run={run} onCancel={handleCancel} />
    ) : (
      <PauseCard pausedRequest={run.pausedRequest} onAnswer={answerPause} />
    );
  }

  const { result, deviceProfile } =
    run.status === 'failed' ? run : { result: analysis, deviceProfile: analysis.deviceProfile };
  const outcome = getOutcome(result);
  return (
    <>
      {result.status === 'failed' && (
        <Notice
          {...OUTCOME_STYLES[outcome]}
          title={getFailureTitle(outcome)}
          message={describeOutcome(result)}
          actions={
            <Button label="Retry" icon="refresh" onPress={() => runAnalysis({ deviceProfile })} />
          }
        >
          {run.status === 'failed' && (
            <Text variant="bodyMedium">Your earlier result is kept.</Text>
          )}
        </Notice>
      )}
      {hasSaveFailed && (
        <Notice
          tone="caution"
          icon="database-alert-outline"
          title="Couldn't save to history"
          message="Your phone may be out of space."
          actions={<Button label="Save again" onPress={saveAnalysis} />}
        />
      )}
    </>
  );
}

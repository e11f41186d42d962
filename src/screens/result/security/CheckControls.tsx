import { useState } from 'react';
import { VISIBILITY_MESSAGE } from '../../../api/messages/securityMessages';
import type { CheckProgress } from '../../../api/security/fetchReport';
import type { AllowedSubmission } from '../../../api/security/planSubmission';
import type { UrlChecks } from '../../../api/security/securityChecks';
import type { CheckKey } from '../../../api/stores/securityStore';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useStores } from '../../AppContext';
import { AttemptNotice } from './AttemptNotice';
import { CheckProgressRow } from './CheckProgressRow';
import { PrivatePartDialog } from './PrivatePartDialog';
import { ReportActions } from './ReportActions';

type Props = {
  checkKey: CheckKey;
  submission: AllowedSubmission;
  checks: UrlChecks;
  /** Absent unless the check is running. */
  progress?: CheckProgress;
  hasApiKey: boolean;
};

export function CheckControls({ checkKey, submission, checks, progress, hasApiKey }: Props) {
  const { runCheck, cancelCheck, discardAttempt } = useStores().security.getState();
  const [isAsking, setIsAsking] = useState(false);
  const { url, privateParts } = submission;
  const { completedCheck, unfinishedCheck } = checks;
  const isStartable = hasApiKey && unfinishedCheck === null;

  function startCheck(shouldSendPrivateParts: boolean) {
    setIsAsking(false);
    void runCheck(checkKey, shouldSendPrivateParts);
  }

  function requestCheck() {
    const hasSentWholeUrl = completedCheck?.submittedUrl === url;
    if (privateParts === null || hasSentWholeUrl) {
      startCheck(hasSentWholeUrl);
    } else {
      setIsAsking(true);
    }
  }

  if (progress !== undefined) {
    return <CheckProgressRow progress={progress} onCancel={() => cancelCheck(checkKey)} />;
  }
  return (
    <>
      {hasApiKey && unfinishedCheck && (
        <AttemptNotice
          check={unfinishedCheck}
          onRetry={() => startCheck(unfinishedCheck.submittedUrl === url)}
          onDismiss={() => discardAttempt(checkKey)}
        />
      )}
      {completedCheck && (
        <ReportActions
          reportUrl={completedCheck.reportUrl}
          onRescan={isStartable ? requestCheck : undefined}
        />
      )}
      {isStartable && completedCheck === null && (
        <>
          <Notice tone="neutral" icon="eye-outline" message={VISIBILITY_MESSAGE} />
          <Button
            label="Check with VirusTotal"
            icon="shield-search"
            variant="filled"
            onPress={requestCheck}
          />
        </>
      )}
      {isAsking && privateParts && (
        <PrivatePartDialog
          url={url}
          privateParts={privateParts}
          onAnswer={startCheck}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

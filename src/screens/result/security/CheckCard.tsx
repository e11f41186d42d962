import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { getTargetLabel, REFUSAL_MESSAGES } from '../../../api/messages/securityMessages';
import type { CheckTarget } from '../../../api/security/listCheckTargets';
import { planSubmission } from '../../../api/security/planSubmission';
import { findUrlChecks } from '../../../api/security/securityChecks';
import type { Analysis } from '../../../api/storage/analysisSchema';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { UrlText } from '../../../components/UrlText';
import { VerdictChip } from '../../../components/VerdictChip';
import { WrapRow } from '../../../components/WrapRow';
import { CheckControls } from './CheckControls';
import { CheckReport } from './CheckReport';
import { LabelledUrl } from './LabelledUrl';
import { useCheckRun } from './useCheckRun';

type Props = { analysis: Analysis; target: CheckTarget; hasApiKey: boolean };

/** One URL: its result, the exact address that VirusTotal gets, and the controls of its check. */
export function CheckCard({ analysis, target, hasApiKey }: Props) {
  const submission = useMemo(() => planSubmission(target.url), [target.url]);
  const checkKey = { analysisId: analysis.id, hopUrl: target.url };
  const run = useCheckRun(checkKey);
  const checks = findUrlChecks(analysis.securityChecks, target.url);
  const { completedCheck, unfinishedCheck } = checks;

  if (submission.status === 'refused') {
    return (
      <Card title={getTargetLabel(target)}>
        <UrlText url={target.url} variant="excerpt" />
        <Notice tone="neutral" icon="lock-outline" message={REFUSAL_MESSAGES[submission.reason]} />
      </Card>
    );
  }

  const submittedUrl = (completedCheck ?? run ?? unfinishedCheck)?.submittedUrl ?? submission.url;
  const urlLabel = completedCheck ? 'Address checked' : 'Address to check';
  return (
    <Card>
      <WrapRow style={styles.header}>
        <Text role="heading" variant="titleMedium">
          {getTargetLabel(target)}
        </Text>
        {completedCheck && <VerdictChip verdict={completedCheck.verdict} />}
      </WrapRow>
      {target.role === 'earlier_destination' && (
        <Notice
          tone="neutral"
          icon="history"
          message="The link no longer leads here, so this check does not count towards its verdict."
        />
      )}
      {completedCheck && <CheckReport check={completedCheck} />}
      <LabelledUrl
        label={submittedUrl === submission.url ? urlLabel : `${urlLabel}, without the private part`}
        url={submittedUrl}
      />
      <CheckControls
        checkKey={checkKey}
        submission={submission}
        checks={checks}
        progress={run?.progress}
        hasApiKey={hasApiKey}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
});

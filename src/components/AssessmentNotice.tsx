import { Text } from 'react-native-paper';
import { listReasons, RISK_LEVEL_LABELS } from '../api/messages/assessmentMessages';
import type { Assessment } from '../api/security/assessment';
import { Notice } from './Notice';

type Props = {
  assessment: Assessment;
  /** Without a confirmed destination, the absence of warning signs is not shown in green. */
  isDestinationConfirmed?: boolean;
};

export function AssessmentNotice({ assessment, isDestinationConfirmed = false }: Props) {
  const { riskLevel } = assessment;
  const noRiskTone = isDestinationConfirmed ? 'success' : 'neutral';
  return (
    <Notice
      tone={riskLevel === 'none' ? noRiskTone : riskLevel}
      title={RISK_LEVEL_LABELS[riskLevel]}
    >
      {listReasons(assessment).map((reason, index) => (
        <Text key={index} variant="bodyMedium">
          {reason}
        </Text>
      ))}
    </Notice>
  );
}

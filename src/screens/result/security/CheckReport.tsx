import { StyleSheet } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { describeSecurityCheck } from '../../../api/messages/assessmentMessages';
import { isReportOutdated } from '../../../api/security/securityChecks';
import type { SecurityCheck } from '../../../api/storage/securityCheckSchema';
import { formatDate, formatRelativeTime } from '../../../api/text/formatTime';
import { sanitizeText } from '../../../api/text/sanitizeText';
import { Badge } from '../../../components/Badge';
import { SecondaryText } from '../../../components/SecondaryText';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { WrapRow } from '../../../components/WrapRow';
import { EngineCountChart } from './EngineCountChart';

export function CheckReport({ check }: { check: SecurityCheck }) {
  const { scannedAt, flaggingEngines } = check;
  const flaggedCount = check.malicious + check.suspicious;
  const summary = describeSecurityCheck(check);
  useAnnouncement(summary);

  return (
    <>
      <Text variant="titleLarge" style={styles.summary}>
        {summary}
      </Text>
      {scannedAt !== null && (
        <WrapRow>
          <SecondaryText>
            Scanned {formatDate(scannedAt)}, {formatRelativeTime(scannedAt)}
          </SecondaryText>
          {isReportOutdated(scannedAt) && (
            <Badge tone="caution" icon="clock-alert-outline" label="Outdated" />
          )}
        </WrapRow>
      )}
      <EngineCountChart counts={check} />
      <Divider />
      {flaggingEngines.map(({ engineName, category, result }, index) => (
        <WrapRow key={index} accessible style={styles.engineRow}>
          <Text variant="bodyMedium">{sanitizeText(engineName)}</Text>
          <Badge
            tone={category === 'malicious' ? 'danger' : 'caution'}
            label={sanitizeText(result)}
          />
        </WrapRow>
      ))}
      {flaggedCount === 1 && (
        <SecondaryText>
          Only one engine flagged it. That can be a false alarm, or the first sign of a new threat.
        </SecondaryText>
      )}
      {flaggedCount === 0 && (
        <SecondaryText>A new scam may not be known to any engine yet.</SecondaryText>
      )}
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { fontSize: 20, fontWeight: '700' },
  engineRow: { justifyContent: 'space-between' },
});

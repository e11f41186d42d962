import { StyleSheet, View } from 'react-native';
import type { AnalysisResult, Hop } from '../../../api/analysis/analysisResult';
import type { DeviceProfile } from '../../../api/analysis/deviceProfiles';
import { findUrlChecks } from '../../../api/security/securityChecks';
import { getUnansweredUrl } from '../../../api/storage/analysisRecord';
import { getOutcome } from '../../../api/storage/outcome';
import type { SecurityCheck } from '../../../api/storage/securityCheckSchema';
import { Card } from '../../../components/Card';
import { OutcomeBadge } from '../../../components/OutcomeBadge';
import { UrlText } from '../../../components/UrlText';
import { spacing } from '../../../theme';
import { UrlVerdict } from '../security/UrlVerdict';
import { CheckHopButton } from './CheckHopButton';
import { HopRow } from './HopRow';
import { TimelineStep } from './TimelineStep';

type Props = {
  hops: Hop[];
  deviceProfile: DeviceProfile;
  /** Absent while the trace runs. */
  result?: Omit<AnalysisResult, 'status'>;
  securityChecks?: SecurityCheck[];
  /** If present, each step offers a VirusTotal check of its URL. */
  onOpenCheck?(url: string): void;
};

export function HopTimeline({
  hops,
  deviceProfile,
  result,
  securityChecks = [],
  onOpenCheck,
}: Props) {
  const unansweredUrl = result ? getUnansweredUrl(result) : null;
  const stepCount = hops.length + (unansweredUrl === null ? 0 : 1);
  const maxDurationMs = Math.max(1, ...hops.map((hop) => hop.durationMs));
  if (stepCount === 0) {
    return null;
  }

  const findCheck = (url: string) => findUrlChecks(securityChecks, url).completedCheck;
  const unansweredCheck = unansweredUrl === null ? null : findCheck(unansweredUrl);
  const renderCheckAction = (url: string) =>
    onOpenCheck && (
      <CheckHopButton url={url} isChecked={findCheck(url) !== null} onOpenCheck={onOpenCheck} />
    );

  return (
    <Card isFlush style={styles.card}>
      {hops.map((hop) => (
        <TimelineStep key={hop.index} index={hop.index} stepCount={stepCount}>
          <HopRow
            hop={hop}
            maxDurationMs={maxDurationMs}
            deviceProfile={deviceProfile}
            completedCheck={findCheck(hop.url)}
            checkAction={renderCheckAction(hop.url)}
          />
        </TimelineStep>
      ))}
      {result && unansweredUrl !== null && (
        <TimelineStep index={hops.length} stepCount={stepCount}>
          <View style={styles.unansweredStep}>
            <OutcomeBadge outcome={getOutcome(result)} />
            <UrlText url={unansweredUrl} variant="excerpt" />
            {unansweredCheck && <UrlVerdict check={unansweredCheck} />}
            {renderCheckAction(unansweredUrl)}
          </View>
        </TimelineStep>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  unansweredStep: { alignItems: 'flex-start', gap: spacing.sm, padding: spacing.md },
});

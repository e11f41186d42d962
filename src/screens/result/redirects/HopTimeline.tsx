import type { AnalysisResult, Hop } from '../../../api/analysis/analysisResult';
import type { DeviceProfile } from '../../../api/analysis/deviceProfiles';
import { getUnansweredUrl } from '../../../api/storage/analysisRecord';
import { getOutcome } from '../../../api/storage/outcome';
import { Card } from '../../../components/Card';
import { OutcomeBadge } from '../../../components/OutcomeBadge';
import { UrlText } from '../../../components/UrlText';
import { spacing } from '../../../theme';
import { HopRow } from './HopRow';
import { TimelineStep } from './TimelineStep';
import { StyleSheet, View } from 'react-native';

type Props = {
  hops: Hop[];
  deviceProfile: DeviceProfile;
  /** Absent while the trace runs. */
  result?: Omit<AnalysisResult, 'status'>;
};

export function HopTimeline({ hops, deviceProfile, result }: Props) {
  const unansweredUrl = result ? getUnansweredUrl(result) : null;
  const stepCount = hops.length + (unansweredUrl === null ? 0 : 1);
  const maxDurationMs = Math.max(1, ...hops.map((hop) => hop.durationMs));
  if (stepCount === 0) {
    return null;
  }

  return (
    <Card isFlush style={styles.card}>
      {hops.map((hop) => (
        <TimelineStep key={hop.index} index={hop.index} stepCount={stepCount}>
          <HopRow hop={hop} maxDurationMs={maxDurationMs} deviceProfile={deviceProfile} />
        </TimelineStep>
      ))}
      {result && unansweredUrl !== null && (
        <TimelineStep index={hops.length} stepCount={stepCount}>
          <View style={styles.unansweredStep}>
            <OutcomeBadge outcome={getOutcome(result)} />
            <UrlText url={unansweredUrl} variant="excerpt" />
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

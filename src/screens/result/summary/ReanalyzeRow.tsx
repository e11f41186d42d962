import { StyleSheet } from 'react-native';
import { DEVICE_PROFILE_LABELS } from '../../../api/messages/traceLabels';
import type { Analysis } from '../../../api/storage/analysisSchema';
import { formatRelativeTime } from '../../../api/text/formatTime';
import { Button } from '../../../components/Button';
import { SecondaryText } from '../../../components/SecondaryText';
import { WrapRow } from '../../../components/WrapRow';
import { spacing } from '../../../theme';

type Props = { analysis: Analysis; onReanalyze(): void };

export function ReanalyzeRow({ analysis, onReanalyze }: Props) {
  return (
    <WrapRow style={styles.row}>
      <SecondaryText variant="bodySmall" style={styles.caption}>
        Traced as {DEVICE_PROFILE_LABELS[analysis.deviceProfile]},{' '}
        {formatRelativeTime(analysis.updatedAt)}
      </SecondaryText>
      <Button label="Re-analyze" icon="refresh" onPress={onReanalyze} />
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', marginVertical: -spacing.sm, rowGap: 0 },
  caption: { flexShrink: 1, marginStart: spacing.xs },
});

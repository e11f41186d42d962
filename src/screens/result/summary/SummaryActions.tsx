import { StyleSheet, View } from 'react-native';
import { formatReport } from '../../../api/export/formatReport';
import { DEVICE_PROFILE_LABELS } from '../../../api/messages/traceLabels';
import type { Analysis } from '../../../api/storage/analysisSchema';
import { formatRelativeTime } from '../../../api/text/formatTime';
import { Button } from '../../../components/Button';
import { SecondaryText } from '../../../components/SecondaryText';
import { WrapRow } from '../../../components/WrapRow';
import { spacing } from '../../../theme';
import { useShareText } from '../../hooks/useShareText';

type Props = { analysis: Analysis; onReanalyze(): void };

export function SummaryActions({ analysis, onReanalyze }: Props) {
  const shareText = useShareText();
  return (
    <View style={styles.actions}>
      <WrapRow style={styles.buttons}>
        <Button
          label="Share report"
          icon="file-send-outline"
          onPress={() => shareText(formatReport(analysis))}
        />
        {analysis.status === 'done' && (
          <Button label="Re-analyze" icon="refresh" onPress={onReanalyze} />
        )}
      </WrapRow>
      <SecondaryText variant="bodySmall" style={styles.caption}>
        Traced as {DEVICE_PROFILE_LABELS[analysis.deviceProfile]},{' '}
        {formatRelativeTime(analysis.updatedAt)}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: -spacing.sm },
  buttons: { justifyContent: 'space-evenly', rowGap: 0 },
  caption: { textAlign: 'center' },
});

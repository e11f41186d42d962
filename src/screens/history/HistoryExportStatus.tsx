import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatCount } from '../../api/text/formatCount';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { useAnnouncement } from '../../components/useAnnouncement';
import { spacing, useAppTheme } from '../../theme';
import type { HistoryExport } from './useHistoryExport';

const BUSY_MESSAGE = 'Preparing CSV…';

export function HistoryExportStatus({ historyExport }: { historyExport: HistoryExport }) {
  const { progress, omittedCount, cancelExport, dismissOmission } = historyExport;
  const { colors } = useAppTheme();
  useAnnouncement(progress === null ? null : BUSY_MESSAGE);

  if (progress !== null) {
    return (
      <Card style={[styles.container, styles.card]}>
        <View style={styles.row}>
          <ActivityIndicator color={colors.primary} />
          <Text variant="titleSmall" style={styles.title}>
            {BUSY_MESSAGE}
          </Text>
          <Button label="Cancel" accessibilityLabel="Cancel export" onPress={cancelExport} />
        </View>
        <ProgressBar label="Export progress" progress={progress} />
      </Card>
    );
  }
  return (
    omittedCount > 0 && (
      <View style={styles.container}>
        <Notice
          tone="caution"
          message={`The export leaves out ${formatCount(omittedCount, 'saved link')} that could not be read.`}
          onDismiss={dismissOmission}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  card: { gap: 0, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

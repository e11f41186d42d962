import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { ActiveRun } from '../../api/stores/analysisStore';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { UrlText } from '../../components/UrlText';
import { spacing, useAppTheme } from '../../theme';

type Props = { run: ActiveRun; onCancel(): void };

export function ProgressCard({ run, onCancel }: Props) {
  const { colors } = useAppTheme();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ActivityIndicator color={colors.primary} />
        <Text variant="titleMedium" style={styles.title}>
          Checking hop {run.hops.length + 1}…
        </Text>
        <Button label="Cancel" onPress={onCancel} />
      </View>
      <UrlText url={run.currentUrl} variant="line" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginEnd: -spacing.sm },
  title: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { spacing, useAppTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { SecondaryText } from './SecondaryText';

type Props = { icon: IconName; title: string; message: string; children?: ReactNode };

export function EmptyState({ icon, title, message, children }: Props) {
  const { foreground, background } = useAppTheme().tones.accent;
  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: background }]}>
        <Icon name={icon} color={foreground} size={32} />
      </View>
      <Text role="heading" variant="titleMedium" style={styles.text}>
        {title}
      </Text>
      <SecondaryText style={[styles.text, styles.message]}>{message}</SecondaryText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  iconCircle: { padding: spacing.lg, borderRadius: 32, marginBottom: spacing.sm },
  text: { textAlign: 'center' },
  message: { marginBottom: spacing.sm },
});

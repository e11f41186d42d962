import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { radius, spacing, useAppTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { TONE_ICONS } from './toneIcons';

export type BadgeProps = { tone: Tone; label: string; icon?: IconName };

/** A short status: an icon and a word on a tinted background. */
export function Badge({ tone, label, icon = TONE_ICONS[tone] }: BadgeProps) {
  const { foreground, background } = useAppTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Icon name={icon} color={foreground} size={16} />
      <Text variant="labelMedium" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1, letterSpacing: 0.2 },
});

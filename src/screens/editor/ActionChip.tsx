import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Icon, type IconName } from '../../components/Icon';
import { MIN_TARGET_SIZE, radius, spacing, useAppTheme, type Tone } from '../../theme';

type Props = {
  label: string;
  accessibilityLabel: string;
  icon: IconName;
  tone: Tone;
  onPress(): void;
};

export function ActionChip({ label, accessibilityLabel, icon, tone, onPress }: Props) {
  const { foreground, background } = useAppTheme().tones[tone];
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      borderless
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: background }]}>
        <Icon name={icon} color={foreground} size={16} />
        <Text variant="labelLarge" style={{ color: foreground }}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingEnd: spacing.md,
    borderRadius: radius.control,
  },
});

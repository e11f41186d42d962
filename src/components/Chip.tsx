import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { MIN_TARGET_SIZE, radius, spacing, useAppTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

type Props = Pick<ViewProps, 'role' | 'aria-label' | 'aria-checked'> & {
  label: string;
  icon?: IconName;
  /** A chip with no tone is outlined. */
  tone?: Tone;
  onPress(): void;
};

export function Chip({ label, icon, tone, onPress, ...accessibilityProps }: Props) {
  const { colors, tones } = useAppTheme();
  const color = tone ? tones[tone].foreground : colors.onSurfaceVariant;
  const surfaceStyle = tone
    ? { backgroundColor: tones[tone].background }
    : { borderColor: colors.outline };
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      {...accessibilityProps}
      onPress={onPress}
      borderless
      style={styles.target}
    >
      <View style={[styles.chip, surfaceStyle]}>
        {icon && <Icon name={icon} color={color} size={16} />}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});

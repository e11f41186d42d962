import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { MIN_TARGET_SIZE, radius, spacing, useAppTheme, type AppTheme } from '../theme';
import { Icon, type IconName } from './Icon';

type Variant = 'filled' | 'tonal' | 'text' | 'destructive';

type Props = {
  label: string;
  onPress(): void;
  variant?: Variant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  /** For a label that is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

function getColors({ colors }: AppTheme, variant: Variant, isDisabled: boolean) {
  const { color, backgroundColor } = {
    filled: { color: colors.onPrimary, backgroundColor: colors.primary },
    tonal: { color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer },
    text: { color: colors.primary, backgroundColor: undefined },
    destructive: { color: colors.error, backgroundColor: undefined },
  }[variant];
  return isDisabled
    ? {
        color: colors.onSurfaceDisabled,
        backgroundColor: backgroundColor && colors.surfaceDisabled,
      }
    : { color, backgroundColor };
}

/** Unlike Paper's button, it is 48 dp high and wraps its label at large font sizes. */
export function Button({
  label,
  onPress,
  variant = 'text',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: Props) {
  const { color, backgroundColor } = getColors(useAppTheme(), variant, isDisabled);
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      borderless
      style={[styles.button, { backgroundColor }, style]}
    >
      <View style={[styles.content, backgroundColor !== undefined && styles.containedContent]}>
        {isBusy && <ActivityIndicator color={color} />}
        {!isBusy && icon && <Icon name={icon} color={color} />}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.control, maxWidth: '100%' },
  content: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  containedContent: { paddingHorizontal: spacing.lg },
  label: { flexShrink: 1, textAlign: 'center' },
});

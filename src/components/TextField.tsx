import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from 'react-native-paper';
import { MIN_TARGET_SIZE, MONOSPACE_FONT, radius, spacing, useAppTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { SecondaryText } from './SecondaryText';
import { useAnnouncement } from './useAnnouncement';

type Props = TextInputProps & {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps `label` as the accessible name only, where the placeholder or a heading shows it. */
  isLabelHidden?: boolean;
  isMonospace?: boolean;
  errorMessage?: string | null;
  icon?: IconName;
  /** An icon button at the end of the field. */
  accessory?: ReactNode;
};

/** A labelled field with its error below it. Autocorrection is off, since it would alter links. */
export function TextField({
  label,
  isLabelHidden = false,
  isMonospace = false,
  errorMessage = null,
  icon,
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const borderColor = errorMessage === null ? validBorderColor : colors.error;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <SecondaryText variant="labelMedium" aria-hidden>
          {label}
        </SecondaryText>
      )}
      <View style={[styles.field, { borderColor, backgroundColor: colors.surface }]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color={colors.onSurfaceVariant} />
          </View>
        )}
        <TextInput
          accessibilityLabel={label}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          cursorColor={colors.primary}
          placeholderTextColor={colors.onSurfaceVariant}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isMonospace && styles.monospace,
            { color: colors.onSurface },
            style,
          ]}
        />
        {accessory}
      </View>
      {errorMessage !== null && (
        <View style={styles.error}>
          <Icon name="alert-circle-outline" color={colors.error} />
          <Text variant="bodyMedium" style={[styles.errorText, { color: colors.error }]}>
            {errorMessage}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
  },
  icon: { marginStart: spacing.md },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TARGET_SIZE, padding: spacing.md, fontSize: 16 },
  monospace: { fontFamily: MONOSPACE_FONT, fontSize: 14, writingDirection: 'ltr' },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorText: { flex: 1 },
});

import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { MIN_TARGET_SIZE, radius, spacing, useAppTheme } from '../theme';
import { Icon } from './Icon';
import { WrapRow } from './WrapRow';

export type Choice<Value> = { value: Value; label: string };

type Props<Value> = {
  /** The accessible name of the group. */
  label: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
};

/** A single choice among a few options. The chips wrap, so no label is ever truncated. */
export function ChoiceChips<Value extends string>(props: Props<Value>) {
  const { colors } = useAppTheme();
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: 'transparent' };
  return (
    <WrapRow role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.choices.map(({ value, label }) => {
        const isSelected = value === props.selectedValue;
        const color = isSelected ? colors.onPrimaryContainer : colors.onSurfaceVariant;
        return (
          <TouchableRipple
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => props.onSelect(value)}
            borderless
            style={styles.target}
          >
            <View
              style={[styles.chip, { borderColor: colors.outline }, isSelected && selectedStyle]}
            >
              {isSelected && <Icon name="check" color={color} size={16} />}
              <Text variant="labelLarge" style={[styles.label, { color }]}>
                {label}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  group: { rowGap: 0 },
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
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});

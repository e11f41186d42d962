import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconButton } from '../../components/IconButton';
import { SettingLabel, type SettingLabelProps } from '../../components/SettingLabel';
import { WrapRow } from '../../components/WrapRow';
import { radius, spacing, useAppTheme } from '../../theme';

type Props = SettingLabelProps & {
  range: { min: number; max: number };
  value: number;
  onChange(value: number): void;
};

/** Changes an integer by one at a time, and cannot leave `range`. */
export function Stepper({ label, description, range, value, onChange }: Props) {
  const { colors } = useAppTheme();

  function changeValue(nextValue: number) {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <WrapRow>
      <SettingLabel label={label} description={description} />
      <View style={[styles.control, { backgroundColor: colors.surfaceVariant }]}>
        <IconButton
          icon="minus"
          label={`Decrease ${label.toLowerCase()}`}
          isDisabled={value <= range.min}
          onPress={() => changeValue(value - 1)}
        />
        <Text variant="titleMedium" aria-label={`${label}: ${value}`} style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon="plus"
          label={`Increase ${label.toLowerCase()}`}
          isDisabled={value >= range.max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </WrapRow>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control },
  value: { minWidth: spacing.xl, textAlign: 'center', fontVariant: ['tabular-nums'] },
});

import { StyleSheet, View } from 'react-native';
import { Switch, TouchableRipple } from 'react-native-paper';
import { MIN_TARGET_SIZE, spacing } from '../theme';
import { SettingLabel, type SettingLabelProps } from './SettingLabel';

type Props = SettingLabelProps & { isOn: boolean; onChange(isOn: boolean): void };

/** The whole row is the target, since the switch alone is smaller than 48 dp. */
export function SwitchRow({ label, description, isOn, onChange }: Props) {
  return (
    <TouchableRipple
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      onPress={() => onChange(!isOn)}
    >
      <View style={styles.row}>
        <SettingLabel label={label} description={description} />
        <View aria-hidden style={styles.indicator}>
          <Switch value={isOn} />
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TARGET_SIZE },
  indicator: { pointerEvents: 'none' },
});

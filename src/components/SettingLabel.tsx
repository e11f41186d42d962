import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SecondaryText } from './SecondaryText';

export type SettingLabelProps = { label: string; description: string };

/** The text at the start of a row that ends with a control. */
export function SettingLabel({ label, description }: SettingLabelProps) {
  return (
    <View style={styles.label}>
      <Text variant="bodyLarge">{label}</Text>
      <SecondaryText variant="bodySmall">{description}</SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1 },
});

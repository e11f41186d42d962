import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme';

/** A row of buttons, chips or badges that continues on the next line when it is too wide. */
export function WrapRow({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});

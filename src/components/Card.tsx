import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from 'react-native-paper';
import { radius, spacing, useAppTheme } from '../theme';

type Props = ViewProps & {
  title?: string;
  /** Removes the padding, for rows that reach the card's edges. */
  isFlush?: boolean;
};

export function Card({ title, isFlush = false, style, children, ...viewProps }: Props) {
  const { colors } = useAppTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <View {...viewProps} style={[styles.card, !isFlush && styles.padded, colorStyle, style]}>
      {title !== undefined && (
        <Text role="heading" variant="titleMedium">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: StyleSheet.hairlineWidth, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
});

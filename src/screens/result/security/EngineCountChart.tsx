import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { EngineCounts } from '../../../api/security/verdict';
import { SecondaryText } from '../../../components/SecondaryText';
import { WrapRow } from '../../../components/WrapRow';
import { spacing, useAppTheme } from '../../../theme';

/** A stacked bar of the four counts, and a legend that states each one. */
export function EngineCountChart({ counts }: { counts: EngineCounts }) {
  const { colors, tones } = useAppTheme();
  // Most engines miss any given threat, so a flagged link must not get a mostly green bar.
  const isFlagged = counts.malicious + counts.suspicious > 0;
  const harmlessColor = isFlagged ? colors.outlineVariant : tones.success.foreground;
  const categories = [
    { label: 'malicious', count: counts.malicious, color: tones.danger.foreground },
    { label: 'suspicious', count: counts.suspicious, color: tones.caution.foreground },
    { label: 'harmless', count: counts.harmless, color: harmlessColor },
    { label: 'undetected', count: counts.undetected, color: colors.outline },
  ];

  return (
    <>
      <View aria-hidden style={styles.bar}>
        {categories
          .filter(({ count }) => count > 0)
          .map(({ label, count, color }) => (
            <View key={label} style={[styles.segment, { flex: count, backgroundColor: color }]} />
          ))}
      </View>
      <WrapRow style={styles.legend}>
        {categories.map(({ label, count, color }) => (
          <View key={label} accessible aria-label={`${count} ${label}`}>
            <View style={styles.countRow}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant="titleMedium">{count}</Text>
            </View>
            <SecondaryText variant="bodySmall">{label}</SecondaryText>
          </View>
        ))}
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: spacing.md,
    borderRadius: spacing.md / 2,
    overflow: 'hidden',
  },
  // One engine in ninety must still be visible.
  segment: { minWidth: spacing.md },
  legend: { justifyContent: 'space-between' },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: spacing.xs },
});

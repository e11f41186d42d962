import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { spacing, useAppTheme } from '../../../theme';

type Props = { index: number; stepCount: number; children: ReactNode };

const MARKER_SIZE = 24;

/** A numbered marker on the timeline's rail, with the step's content beside it. */
export function TimelineStep({ index, stepCount, children }: Props) {
  const { colors } = useAppTheme();
  const isLast = index === stepCount - 1;
  const lineStyle = { backgroundColor: colors.outlineVariant };
  return (
    <View style={styles.step}>
      <View aria-hidden style={styles.rail}>
        <View style={[styles.lineAbove, index > 0 && lineStyle]} />
        <View
          style={[
            styles.marker,
            { backgroundColor: isLast ? colors.primary : colors.surfaceVariant },
          ]}
        >
          <Text
            variant="labelMedium"
            maxFontSizeMultiplier={1.2}
            style={{ color: isLast ? colors.onPrimary : colors.onSurface }}
          >
            {index + 1}
          </Text>
        </View>
        <View style={[styles.lineBelow, !isLast && lineStyle]} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', paddingStart: spacing.lg },
  rail: { alignItems: 'center' },
  lineAbove: { width: 2, height: spacing.md },
  lineBelow: { width: 2, flex: 1 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1 },
});

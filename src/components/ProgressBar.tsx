import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../theme';

/** `progress` is from 0 to 1, and `label` is the accessible name. */
type Props = { label: string; progress: number };

/** Unlike Paper's bar, it starts no animation on a change, of which there can be 100 a second. */
export function ProgressBar({ label, progress }: Props) {
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 100)}
      style={[styles.track, { backgroundColor: colors.outlineVariant }]}
    >
      <View style={{ width: `${progress * 100}%`, backgroundColor: colors.primary }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 6, borderRadius: 3, overflow: 'hidden' },
});

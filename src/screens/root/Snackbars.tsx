import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { formatCount } from '../../api/text/formatCount';
import { useAnnouncement } from '../../components/useAnnouncement';
import { MIN_TARGET_SIZE, radius, spacing, useAppTheme } from '../../theme';
import { useStores } from '../AppContext';

// The stores own the durations, which Paper's Snackbar would time a second time.
function Snackbar({ message, action }: { message: string; action?: ReactNode }) {
  const { colors } = useAppTheme();
  useAnnouncement(message);
  return (
    <View
      style={[
        styles.snackbar,
        !action && styles.passive,
        { backgroundColor: colors.inverseSurface },
      ]}
    >
      <Text variant="bodyMedium" style={[styles.message, { color: colors.inverseOnSurface }]}>
        {message}
      </Text>
      {action}
    </View>
  );
}

/** Shows the latest message and, below it, Undo, so that a message never hides Undo. */
export function Snackbars() {
  const { snackbar, deletion } = useStores();
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const { message, footerHeight } = useStore(snackbar);
  const { undoableKeys, undoDeletions } = useStore(deletion);

  return (
    <View testID="snackbars" style={[styles.container, { bottom: Math.max(bottom, footerHeight) }]}>
      {message !== null && <Snackbar message={message} />}
      {undoableKeys.length > 0 && (
        <Snackbar
          message={`${formatCount(undoableKeys.length, 'link')} deleted`}
          action={
            <TouchableRipple role="button" onPress={undoDeletions} style={styles.undoButton}>
              <Text variant="labelLarge" style={{ color: colors.inversePrimary }}>
                Undo
              </Text>
            </TouchableRipple>
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  snackbar: { flexDirection: 'row', minHeight: MIN_TARGET_SIZE, borderRadius: radius.control },
  passive: { pointerEvents: 'none' },
  message: {
    flex: 1,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  undoButton: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});

import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Text } from 'react-native-paper';
import { HistoryRow, type HistoryRowProps } from '../../components/HistoryRow';
import { Icon } from '../../components/Icon';
import { spacing, useAppTheme } from '../../theme';

const DELETE_THRESHOLD = 96;
// Wider than a phone, so that a swipe to the right is left to the system's back gesture.
const RIGHTWARD_DRAG_OFFSET = 2000;

function DeleteBackground() {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[styles.deleteBackground, { backgroundColor: colors.error }]}>
      <Icon name="delete-outline" color={colors.onError} />
      <Text variant="labelLarge" style={{ color: colors.onError }}>
        Delete
      </Text>
    </View>
  );
}

export const SwipeableHistoryRow = memo(function SwipeableHistoryRow(
  props: Required<HistoryRowProps>,
) {
  const { entry, onOpen, onDelete } = props;
  // Releasing a swipe also fires the row's press. Rows are recycled, so this holds an id.
  const swipedIdRef = useRef<string | null>(null);

  function handleOpen() {
    if (swipedIdRef.current !== entry.id) {
      onOpen(entry);
    }
  }

  function handleDelete() {
    swipedIdRef.current = null;
    onDelete(entry);
  }

  // Without the key, a recycled row would stay swiped open for the next entry.
  return (
    <ReanimatedSwipeable
      key={entry.id}
      rightThreshold={DELETE_THRESHOLD}
      dragOffsetFromLeftEdge={RIGHTWARD_DRAG_OFFSET}
      renderRightActions={() => <DeleteBackground />}
      onSwipeableOpenStartDrag={() => (swipedIdRef.current = entry.id)}
      onSwipeableClose={() => (swipedIdRef.current = null)}
      onSwipeableOpen={handleDelete}
    >
      <HistoryRow {...props} onOpen={handleOpen} />
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  deleteBackground: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});

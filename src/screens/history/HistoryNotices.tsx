import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatCount } from '../../api/text/formatCount';
import { Notice } from '../../components/Notice';
import { spacing } from '../../theme';
import { useStores } from '../AppContext';

export function HistoryNotices() {
  const { history, settings } = useStores();
  const unreadableCount = useStore(history, (state) => state.unreadableCount);
  const isSavingOff = useStore(settings, (state) => !state.saveHistory);

  return (
    <View style={styles.notices}>
      {isSavingOff && (
        <Notice
          tone="neutral"
          message="New links are not being saved. You can turn history on in Settings."
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="caution"
          title={`${formatCount(unreadableCount, 'saved link')} could not be read`}
          message="Nothing was deleted. Restarting or updating Linkloupe may help."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { EditorStore } from '../../api/stores/editorStore';
import { ShareButtons } from '../../components/ShareButtons';
import { spacing } from '../../theme';

type Props = { store: EditorStore; onShare(url: string): void };

export function EditorShareButtons({ store, onShare }: Props) {
  const { url, errorCode } = useStore(store, ({ draft }) => draft.link);
  return (
    <View style={styles.buttons}>
      <ShareButtons url={url} isDisabled={errorCode !== null} onShare={onShare} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the negative margin with which ShareButtons aligns to a card's edge.
  buttons: { paddingEnd: spacing.md },
});

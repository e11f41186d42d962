import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { EditorStore } from '../../api/stores/editorStore';
import { formatCount } from '../../api/text/formatCount';
import { MAX_URL_LENGTH } from '../../api/url/normalizeUrl';
import { AppDialog } from '../../components/AppDialog';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { SecondaryText } from '../../components/SecondaryText';
import { UrlText } from '../../components/UrlText';
import { spacing } from '../../theme';

type Props = { store: EditorStore; isExpandable: boolean };

// Three lines at the default font size.
const MAX_HEIGHT = 60;
// Laying out a paste of any length on each keystroke would block typing.
const MAX_PREVIEW_LENGTH = 2 * MAX_URL_LENGTH;

function getCommonPrefixLength(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) {
    length += 1;
  }
  return length;
}

/** The rebuilt link. A long one scrolls to the latest edit, and opens whole in a dialog. */
export function LivePreview({ store, isExpandable }: Props) {
  const url = useStore(store, ({ draft }) => draft.link.url);
  const [contentHeight, setContentHeight] = useState(0);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const previousUrlRef = useRef(url);
  const closeDialog = () => setIsDialogOpen(false);

  useEffect(() => {
    if (url !== previousUrlRef.current && url !== '') {
      // The font is monospace, so a character's offset is proportional to its index.
      const editRatio = getCommonPrefixLength(url, previousUrlRef.current) / url.length;
      const y = Math.max(0, editRatio * contentHeight - MAX_HEIGHT / 2);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    }
    previousUrlRef.current = url;
  }, [url, contentHeight]);

  const urlText = (
    <UrlText url={url} variant={url.length > MAX_PREVIEW_LENGTH ? 'excerpt' : 'full'} />
  );
  return (
    <View style={styles.preview}>
      <ScrollView
        ref={scrollViewRef}
        aria-label="Preview"
        keyboardShouldPersistTaps="always"
        persistentScrollbar
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={styles.scrollView}
      >
        {urlText}
      </ScrollView>
      {isExpandable && contentHeight > MAX_HEIGHT && (
        <IconButton
          icon="arrow-expand"
          label="Show whole link"
          onPress={() => setIsDialogOpen(true)}
          style={styles.expandButton}
        />
      )}
      {isDialogOpen && (
        <AppDialog
          title="Your link"
          onDismiss={closeDialog}
          actions={<Button label="Close" onPress={closeDialog} />}
        >
          <SecondaryText>{formatCount(url.length, 'character')}</SecondaryText>
          {urlText}
        </AppDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center' },
  scrollView: { maxHeight: MAX_HEIGHT },
  expandButton: { marginEnd: -spacing.md },
});

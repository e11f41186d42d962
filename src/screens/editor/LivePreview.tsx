import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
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

// The line height of UrlText.
const LINE_HEIGHT = 20;
const MAX_LINE_COUNT = 3;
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
  const { fontScale } = useWindowDimensions();
  const lineHeight = LINE_HEIGHT * fontScale;
  const visibleLineCount = Math.ceil(MAX_LINE_COUNT / fontScale);
  const [lineCount, setLineCount] = useState(0);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const scrollViewRef = useRef<ScrollView>(null);
  const previousUrlRef = useRef(url);
  const closeDialog = () => setIsDialogOpen(false);

  useEffect(() => {
    if (url !== previousUrlRef.current && url !== '') {
      // The font is monospace, so a character's line is proportional to its index.
      const editRatio = getCommonPrefixLength(url, previousUrlRef.current) / url.length;
      const firstLineIndex = Math.max(0, Math.round(editRatio * lineCount - visibleLineCount / 2));
      scrollViewRef.current?.scrollTo({ y: firstLineIndex * lineHeight, animated: false });
    }
    previousUrlRef.current = url;
  }, [url, lineCount, visibleLineCount, lineHeight]);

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
        onContentSizeChange={(_width, height) => setLineCount(Math.round(height / lineHeight))}
        style={{ maxHeight: visibleLineCount * lineHeight }}
      >
        {urlText}
      </ScrollView>
      {isExpandable && lineCount > visibleLineCount && (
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
  expandButton: { marginEnd: -spacing.md },
});

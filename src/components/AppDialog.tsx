import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';
import { spacing, useAppTheme } from '../theme';
import { useAnnouncement } from './useAnnouncement';
import { WrapRow } from './WrapRow';

type Props = { title: string; onDismiss(): void; actions: ReactNode; children?: ReactNode };

const MAX_HEIGHT_RATIO = 0.8;

/** A modal dialog, open while it is rendered. It scrolls as a whole at large font sizes. */
export function AppDialog({ title, onDismiss, actions, children }: Props) {
  const { colors } = useAppTheme();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  // A shared link can push a screen over the one that owns the dialog.
  const isScreenFocused = useIsFocused();
  useAnnouncement(isScreenFocused ? title : null);
  if (!isScreenFocused) {
    return null;
  }
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Close dialog"
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.elevation.level3 }]}
      >
        <ScrollView
          style={{ maxHeight }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
          {children}
          <WrapRow style={styles.actions}>{actions}</WrapRow>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: spacing.xl, borderRadius: spacing.xl },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.lg },
  actions: { justifyContent: 'flex-end', marginTop: spacing.xs },
});

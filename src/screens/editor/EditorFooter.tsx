import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { EDITOR_ERROR_MESSAGES } from '../../api/messages/editorMessages';
import type { EditorStore } from '../../api/stores/editorStore';
import { findBaseError } from '../../api/url/editedLink';
import { Button } from '../../components/Button';
import { SecondaryText } from '../../components/SecondaryText';
import { WrapRow } from '../../components/WrapRow';
import { spacing, useAppTheme } from '../../theme';
import { useStores } from '../AppContext';
import { useSnackbarOffset } from '../hooks/useSnackbarOffset';
import { LivePreview } from './LivePreview';
import { SuggestionBar } from './SuggestionBar';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import type { LinkActions } from './useLinkActions';

type Props = { store: EditorStore; actions: LinkActions };

/** The preview and the actions. Above the keyboard, it keeps only the preview and Copy. */
export function EditorFooter({ store, actions }: Props) {
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  const isCompact = useIsKeyboardVisible();
  const handleLayout = useSnackbarOffset();
  const isHistoryOn = useStore(useStores().settings, (state) => state.saveHistory);
  const hasValidBase = useStore(
    store,
    ({ draft }) => findBaseError(draft.editableUrl.base) === null,
  );
  const errorCode = useStore(store, ({ draft }) => draft.link.errorCode);
  const hasError = errorCode !== null;
  const surfaceStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    paddingBottom: spacing.sm + (isCompact ? 0 : bottom),
  };

  const copyButton = (
    <Button
      label="Copy"
      variant="filled"
      isDisabled={hasError}
      onPress={actions.copyLink}
      style={!isCompact && styles.copyButton}
    />
  );
  return (
    <View onLayout={handleLayout} style={[styles.footer, surfaceStyle]}>
      <SuggestionBar store={store} />
      <View style={styles.previewRow}>
        <View style={styles.preview}>
          {hasValidBase ? (
            <LivePreview store={store} isExpandable={!isCompact} />
          ) : (
            <SecondaryText>Enter a valid base URL to see your link.</SecondaryText>
          )}
        </View>
        {isCompact && copyButton}
      </View>
      {hasValidBase && hasError && (
        <SecondaryText role="alert" variant="bodySmall" style={{ color: colors.error }}>
          {EDITOR_ERROR_MESSAGES[errorCode]}
        </SecondaryText>
      )}
      {!isCompact && (
        <WrapRow>
          {copyButton}
          <Button
            label="Analyze"
            variant="tonal"
            isDisabled={hasError}
            onPress={actions.analyzeLink}
            style={styles.button}
          />
          <Button
            label="Save to history"
            variant="tonal"
            isDisabled={hasError || !isHistoryOn}
            onPress={actions.saveLink}
            style={styles.button}
          />
        </WrapRow>
      )}
      {!isCompact && !isHistoryOn && (
        <SecondaryText variant="bodySmall" style={styles.historyNote}>
          History is turned off in Settings.
        </SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  previewRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 40 },
  preview: { flex: 1 },
  copyButton: { flexGrow: 8 },
  button: { flexGrow: 1 },
  historyNote: { alignSelf: 'flex-end' },
});

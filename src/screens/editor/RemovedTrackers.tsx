import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { PROTECTION_MESSAGES } from '../../api/messages/editorMessages';
import type { EditorStore } from '../../api/stores/editorStore';
import { formatCount } from '../../api/text/formatCount';
import { sanitizeText } from '../../api/text/sanitizeText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { ProtectionNotice } from '../../components/ProtectionNotice';
import { SecondaryText } from '../../components/SecondaryText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { MONOSPACE_FONT, spacing } from '../../theme';

/** The outcome of "Remove trackers": what was removed, or why nothing was. */
export function RemovedTrackers({ store }: { store: EditorStore }) {
  const removedParams = useStore(store, ({ draft }) => draft.removedParams);
  const protectionReason = useStore(store, ({ draft }) => draft.protectionReason);
  const title =
    removedParams.length > 0 ? `${formatCount(removedParams.length, 'tracker')} removed` : null;
  useAnnouncement(protectionReason === null ? title : PROTECTION_MESSAGES[protectionReason]);

  return (
    <>
      {protectionReason !== null && <ProtectionNotice reason={protectionReason} />}
      {title !== null && (
        <Notice tone="success" icon="broom" title={title}>
          <PagedList
            items={removedParams}
            renderItem={(param, index) => (
              <View key={index} style={styles.row}>
                <View style={styles.description}>
                  <Text variant="bodyMedium">{param.label}</Text>
                  <SecondaryText variant="bodySmall" numberOfLines={2} style={styles.pair}>
                    {sanitizeText(`${param.key}=${param.value}`)}
                  </SecondaryText>
                </View>
                <Button
                  label="Undo"
                  accessibilityLabel={`Undo removing ${sanitizeText(param.key)}`}
                  onPress={() => store.getState().restoreTracker(param)}
                />
              </View>
            )}
          />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  description: { flex: 1 },
  pair: { fontFamily: MONOSPACE_FONT, writingDirection: 'ltr' },
});

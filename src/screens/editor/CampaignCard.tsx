import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { describeCampaignHint, UTM_LABELS } from '../../api/messages/editorMessages';
import type { EditorState, EditorStore } from '../../api/stores/editorStore';
import { findCampaignHints, UTM_KEYS, type UtmKey } from '../../api/url/campaignTags';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import { SecondaryText } from '../../components/SecondaryText';
import { WrapRow } from '../../components/WrapRow';
import { spacing, useAppTheme } from '../../theme';

function selectPresentKeys({ draft }: EditorState): UtmKey[] {
  const keys = new Set(draft.editableUrl.params.map(({ key }) => key.trim()));
  return UTM_KEYS.filter((key) => keys.has(key));
}

function selectHintTexts({ draft }: EditorState): string[] {
  return findCampaignHints(draft.editableUrl).map(describeCampaignHint);
}

export function CampaignCard({ store }: { store: EditorStore }) {
  const { colors } = useAppTheme();
  const presentKeys = useStore(store, useShallow(selectPresentKeys));
  const hintTexts = useStore(store, useShallow(selectHintTexts));

  return (
    <Card title="Campaign tags" style={styles.card}>
      <WrapRow style={styles.chips}>
        {UTM_KEYS.map((key) => {
          const isPresent = presentKeys.includes(key);
          return (
            <Chip
              key={key}
              label={UTM_LABELS[key]}
              aria-label={`${isPresent ? 'Edit' : 'Add'} ${UTM_LABELS[key]} tag`}
              icon={isPresent ? 'check' : 'plus'}
              tone={isPresent ? 'accent' : 'neutral'}
              onPress={() => store.getState().activateTag(key)}
            />
          );
        })}
      </WrapRow>
      <PagedList
        items={hintTexts}
        renderItem={(hintText, index) => (
          <View key={index} style={styles.hint}>
            <Icon name="lightbulb-outline" color={colors.onSurfaceVariant} size={16} />
            <SecondaryText variant="bodySmall" style={styles.hintText}>
              {hintText}
            </SecondaryText>
          </View>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  chips: { rowGap: 0 },
  hint: { flexDirection: 'row', gap: spacing.sm },
  hintText: { flex: 1 },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { formatTags } from '../../api/messages/editorMessages';
import type { CampaignPreset } from '../../api/storage/campaignRepository';
import { sanitizeText } from '../../api/text/sanitizeText';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { SecondaryText } from '../../components/SecondaryText';
import { WrapRow } from '../../components/WrapRow';
import { spacing } from '../../theme';
import { useStores } from '../AppContext';
import { PresetNameDialog } from './PresetNameDialog';

type Props = { preset: CampaignPreset; onApply(): void };

export function PresetRow({ preset, onApply }: Props) {
  const { campaigns } = useStores();
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const name = sanitizeText(preset.name);

  function deletePreset() {
    closeDialog();
    void campaigns.getState().deletePreset(preset.id);
  }

  return (
    <View>
      <WrapRow style={styles.header}>
        <Text variant="titleSmall" style={styles.name}>
          {name}
        </Text>
        <View style={styles.actions}>
          <Button label="Apply" accessibilityLabel={`Apply preset ${name}`} onPress={onApply} />
          <IconButton
            icon="pencil-outline"
            label={`Rename preset ${name}`}
            onPress={() => setOpenDialog('rename')}
          />
          <IconButton
            icon="trash-can-outline"
            label={`Delete preset ${name}`}
            onPress={() => setOpenDialog('delete')}
          />
        </View>
      </WrapRow>
      <SecondaryText variant="bodySmall" numberOfLines={4}>
        {formatTags(preset.tags)}
      </SecondaryText>
      {openDialog === 'rename' && <PresetNameDialog preset={preset} onClose={closeDialog} />}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title="Delete this preset?"
          message={`“${name}” will be deleted. Links that you built with it do not change.`}
          confirmLabel="Delete"
          onConfirm={deletePreset}
          onCancel={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'flex-end', rowGap: 0, marginBottom: -spacing.xs },
  name: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.md },
});

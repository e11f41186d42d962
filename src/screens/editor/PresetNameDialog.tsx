import { useState } from 'react';
import { PRESET_ERROR_MESSAGES, formatTags } from '../../api/messages/editorMessages';
import type { PresetErrorCode } from '../../api/storage/campaignRepository';
import type { PresetInput } from '../../api/stores/campaignStore';
import { AppDialog } from '../../components/AppDialog';
import { Button } from '../../components/Button';
import { SecondaryText } from '../../components/SecondaryText';
import { TextField } from '../../components/TextField';
import { useStores } from '../AppContext';

type Props = { preset: PresetInput; onClose(): void };

const MAX_NAME_LENGTH = 60;

/** Names a new preset or renames a stored one. It stays open until the preset is written. */
export function PresetNameDialog({ preset, onClose }: Props) {
  const { campaigns } = useStores();
  const [name, setName] = useState(preset.name);
  const [errorCode, setErrorCode] = useState<PresetErrorCode | null>(null);

  async function savePreset() {
    const saveErrorCode = await campaigns.getState().savePreset({ ...preset, name });
    setErrorCode(saveErrorCode);
    if (saveErrorCode === null) {
      onClose();
    }
  }

  return (
    <AppDialog
      title={preset.id === undefined ? 'New preset' : 'Rename preset'}
      onDismiss={onClose}
      actions={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button label="Save" onPress={savePreset} />
        </>
      }
    >
      {/* Uncontrolled, because a portal passes `value` on one render late, which moves the caret. */}
      <TextField
        label="Preset name"
        defaultValue={preset.name}
        onChangeText={(text) => {
          setName(text);
          setErrorCode(null);
        }}
        onSubmitEditing={savePreset}
        errorMessage={errorCode && PRESET_ERROR_MESSAGES[errorCode]}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="sentences"
        enterKeyHint="done"
        autoFocus
      />
      <SecondaryText variant="bodySmall" numberOfLines={4}>
        {formatTags(preset.tags)}
      </SecondaryText>
    </AppDialog>
  );
}

import { View } from 'react-native';
import { useStore } from 'zustand';
import { sanitizeText } from '../../../api/text/sanitizeText';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { SecondaryText } from '../../../components/SecondaryText';
import { SettingLabel } from '../../../components/SettingLabel';
import { useStores } from '../../AppContext';

const NO_PRESET = { value: '', label: 'None' };

export function PresetChips() {
  const { batch, campaigns } = useStores();
  const presets = useStore(campaigns, (state) => state.presets);
  const presetId = useStore(batch, (state) => state.draft.presetId);
  const selectedPreset = presets.find(({ id }) => id === presetId);

  if (presets.length === 0) {
    return (
      <SettingLabel
        label="Campaign preset"
        description="Save a preset in Build link to tag every link here at once."
      />
    );
  }
  return (
    <View>
      <SettingLabel label="Campaign preset" description="Sets the same tags on every link." />
      <ChoiceChips
        label="Campaign preset"
        choices={[NO_PRESET, ...presets.map(({ id, name }) => ({ value: id, label: name }))]}
        selectedValue={selectedPreset?.id ?? NO_PRESET.value}
        onSelect={(value) => batch.getState().changeDraft({ presetId: value || null })}
      />
      {selectedPreset && (
        <SecondaryText variant="bodySmall">
          {sanitizeText(selectedPreset.tags.map(({ key, value }) => `${key}=${value}`).join(', '))}
        </SecondaryText>
      )}
    </View>
  );
}

import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { formatTags } from '../../../api/messages/editorMessages';
import { Button } from '../../../components/Button';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { SecondaryText } from '../../../components/SecondaryText';
import { SettingLabel } from '../../../components/SettingLabel';
import { spacing } from '../../../theme';
import { useStores } from '../../AppContext';
import { useAppNavigation } from '../../navigation';

const NO_PRESET = { value: '', label: 'None' };

export function PresetChips() {
  const { batch, campaigns } = useStores();
  const navigation = useAppNavigation();
  const presets = useStore(campaigns, (state) => state.presets);
  const presetId = useStore(batch, (state) => state.draft.presetId);
  const selectedPreset = presets.find(({ id }) => id === presetId);

  if (presets.length === 0) {
    return (
      <View>
        <SettingLabel
          label="Campaign preset"
          description="Save tags as a preset to set them on every link."
        />
        <Button
          label="Open Build link"
          icon="link-plus"
          onPress={() => navigation.navigate('Editor')}
          style={styles.editorButton}
        />
      </View>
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
        <SecondaryText variant="bodySmall">{formatTags(selectedPreset.tags)}</SecondaryText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editorButton: { alignSelf: 'flex-start', marginStart: -spacing.sm, marginBottom: -spacing.sm },
});

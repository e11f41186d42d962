import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { CampaignPreset } from '../../api/storage/campaignRepository';
import type { PresetInput } from '../../api/stores/campaignStore';
import type { EditorStore } from '../../api/stores/editorStore';
import { readCampaignTags } from '../../api/url/campaignTags';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PagedList } from '../../components/PagedList';
import { SecondaryText } from '../../components/SecondaryText';
import { useStores } from '../AppContext';
import { useShowMessage } from '../hooks/useShowMessage';
import { PresetNameDialog } from './PresetNameDialog';
import { PresetRow } from './PresetRow';

export function PresetsCard({ store }: { store: EditorStore }) {
  const { presets, hasUnreadablePresets, hasUnreadableSuggestions, loadCampaigns } = useStore(
    useStores().campaigns,
  );
  const hasTags = useStore(store, ({ draft }) => readCampaignTags(draft.editableUrl).length > 0);
  const [newPreset, setNewPreset] = useState<PresetInput | null>(null);
  const showMessage = useShowMessage();

  useEffect(() => {
    void loadCampaigns();
  }, [loadCampaigns]);

  function applyPreset({ tags }: CampaignPreset) {
    store.getState().applyTags(tags);
    showMessage('Preset applied');
  }

  function openNameDialog() {
    setNewPreset({ name: '', tags: readCampaignTags(store.getState().draft.editableUrl) });
  }

  return (
    <Card title="Presets">
      {(hasUnreadablePresets || hasUnreadableSuggestions) && (
        <Notice
          tone="caution"
          icon="database-alert-outline"
          title={`Couldn't read all your ${hasUnreadablePresets ? 'presets' : 'suggestions'}`}
          message="Nothing has been deleted."
          actions={<Button label="Retry" icon="refresh" onPress={loadCampaigns} />}
        />
      )}
      {presets.length === 0 && (
        <SecondaryText>
          Add campaign tags, then save them to apply to any link in one tap.
        </SecondaryText>
      )}
      <PagedList
        items={presets}
        renderItem={(preset) => (
          <PresetRow key={preset.id} preset={preset} onApply={() => applyPreset(preset)} />
        )}
      />
      <Button
        label="Save tags as preset"
        icon="bookmark-plus-outline"
        variant="tonal"
        isDisabled={!hasTags}
        onPress={openNameDialog}
      />
      {newPreset && <PresetNameDialog preset={newPreset} onClose={() => setNewPreset(null)} />}
    </Card>
  );
}

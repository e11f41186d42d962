import { useState } from 'react';
import { createEditorStore } from '../../api/stores/editorStore';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { ScreenProps } from '../navigation';
import { BaseField } from './BaseField';
import { CampaignCard } from './CampaignCard';
import { EditorFooter } from './EditorFooter';
import { EditorShareButtons } from './EditorShareButtons';
import { FragmentField } from './FragmentField';
import { ParamList } from './ParamList';
import { PresetsCard } from './PresetsCard';
import { RepairNotices } from './RepairNotices';
import { UnsavedEditsGuard } from './UnsavedEditsGuard';
import { useLinkActions } from './useLinkActions';
import { VersionChips } from './VersionChips';

/** Each part subscribes to the state that it shows, so a keystroke does not render this layout. */
export function EditorScreen({ navigation, route: { params } }: ScreenProps<'Editor'>) {
  const [store] = useState(() => createEditorStore(params?.url ?? '', params?.originalUrl));
  const actions = useLinkActions(store);

  return (
    <Screen
      title={params === undefined ? 'Build link' : 'Edit link'}
      onBack={navigation.goBack}
      actions={<EditorShareButtons store={store} onShare={actions.shareLink} />}
    >
      <ScreenScrollView>
        {params?.originalUrl !== undefined && <VersionChips store={store} />}
        <BaseField store={store} />
        <RepairNotices store={store} />
        <ParamList store={store} />
        <FragmentField store={store} />
        <CampaignCard store={store} />
        <PresetsCard store={store} />
      </ScreenScrollView>
      <EditorFooter store={store} actions={actions} />
      <UnsavedEditsGuard store={store} />
    </Screen>
  );
}

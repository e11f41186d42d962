import { useStore } from 'zustand';
import type { EditorStore, UrlVersion } from '../../api/stores/editorStore';
import { ChoiceChips, type Choice } from '../../components/ChoiceChips';

const VERSION_CHOICES: Choice<UrlVersion>[] = [
  { value: 'final', label: 'Final URL' },
  { value: 'original', label: 'Original URL' },
];

export function VersionChips({ store }: { store: EditorStore }) {
  const version = useStore(store, ({ draft }) => draft.version);
  return (
    <ChoiceChips
      label="Link to edit"
      choices={VERSION_CHOICES}
      selectedValue={version}
      onSelect={store.getState().selectVersion}
    />
  );
}

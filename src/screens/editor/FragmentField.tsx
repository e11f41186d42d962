import { useStore } from 'zustand';
import type { EditorStore } from '../../api/stores/editorStore';
import { TextField } from '../../components/TextField';

export function FragmentField({ store }: { store: EditorStore }) {
  const fragment = useStore(store, ({ draft }) => draft.editableUrl.fragment ?? '');
  const { changeFragment, setActiveField } = store.getState();
  return (
    <TextField
      label="Fragment"
      icon="pound"
      placeholder="Optional"
      value={fragment}
      onChangeText={changeFragment}
      onFocus={() => setActiveField(null)}
      inputMode="url"
      enterKeyHint="done"
      isMonospace={fragment !== ''}
    />
  );
}

import { useStore } from 'zustand';
import { hasUnexportedEdits, type EditorStore } from '../../api/stores/editorStore';
import { LeaveGuard } from '../../components/LeaveGuard';

export function UnsavedEditsGuard({ store }: { store: EditorStore }) {
  const hasEdits = useStore(store, hasUnexportedEdits);
  return (
    <LeaveGuard
      isActive={hasEdits}
      title="Discard your edits?"
      message="You have changes that were not copied, saved, shared or analyzed."
      confirmLabel="Discard"
    />
  );
}

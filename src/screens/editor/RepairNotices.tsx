import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { REPAIR_MESSAGES } from '../../api/messages/editorMessages';
import type { EditorStore } from '../../api/stores/editorStore';
import { findUrlRepairs } from '../../api/url/repairUrl';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';

export function RepairNotices({ store }: { store: EditorStore }) {
  const repairs = useStore(
    store,
    useShallow(({ draft }) => findUrlRepairs(draft.link.url)),
  );
  return repairs.map((repair) => {
    const { title, message, actionLabel } = REPAIR_MESSAGES[repair];
    return (
      <Notice
        key={repair}
        tone="caution"
        title={title}
        message={message}
        actions={
          <Button
            label={actionLabel}
            icon="wrench-outline"
            onPress={() => store.getState().applyRepair(repair)}
          />
        }
      />
    );
  });
}

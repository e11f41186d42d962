import { usePreventRemove, useRoute, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { hasUnexportedEdits, type EditorStore } from '../../api/stores/editorStore';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppNavigation } from '../navigation';

/** Asks before any navigation that would close the editor and lose edits. */
export function DiscardDialog({ store }: { store: EditorStore }) {
  const navigation = useAppNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // A deep link closes the editor from under other screens too, which would hide the question.
  function closeScreensAbove() {
    const { routes, index } = navigation.getState();
    const screenCount = index - routes.findIndex(({ key }) => key === route.key);
    if (screenCount > 0) {
      navigation.pop(screenCount);
    }
  }

  usePreventRemove(useStore(store, hasUnexportedEdits), ({ data }) => {
    Keyboard.dismiss();
    closeScreensAbove();
    setBlockedAction(data.action);
  });

  if (blockedAction === null) {
    return null;
  }
  return (
    <ConfirmDialog
      title="Discard your edits?"
      message="You have changes that were not copied, saved, shared or analyzed."
      confirmLabel="Discard"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}

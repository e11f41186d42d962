import { useIsFocused, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppNavigation } from '../navigation';

/** Every other setting applies at once, so leaving with a key that is only pasted asks first. */
export function UnsavedKeyGuard({ hasUnsavedKey }: { hasUnsavedKey: boolean }) {
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  // Under another screen the dialog would be hidden, and a deep link would appear to do nothing.
  const isFocused = useIsFocused();
  usePreventRemove(hasUnsavedKey && isFocused, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  return (
    pendingAction && (
      <ConfirmDialog
        title="Leave without saving the key?"
        confirmLabel="Leave"
        onConfirm={() => navigation.dispatch(pendingAction)}
        onCancel={() => setPendingAction(null)}
      />
    )
  );
}

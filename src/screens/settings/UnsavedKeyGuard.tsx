import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppNavigation } from '../navigation';

/** Every other setting applies at once, so leaving with a key that is only pasted asks first. */
export function UnsavedKeyGuard({ hasUnsavedKey }: { hasUnsavedKey: boolean }) {
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedKey, ({ data }) => setPendingAction(data.action));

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

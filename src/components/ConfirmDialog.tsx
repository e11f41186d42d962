import type { ReactNode } from 'react';
import { AppDialog } from './AppDialog';
import { Button } from './Button';
import { SecondaryText } from './SecondaryText';

type Props = {
  title: string;
  message?: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
};

/** Asks before an action that is risky or cannot be undone. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
  children,
}: Props) {
  return (
    <AppDialog
      title={title}
      onDismiss={onCancel}
      actions={
        <>
          <Button label="Cancel" onPress={onCancel} />
          <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
        </>
      }
    >
      {message !== undefined && <SecondaryText>{message}</SecondaryText>}
      {children}
    </AppDialog>
  );
}

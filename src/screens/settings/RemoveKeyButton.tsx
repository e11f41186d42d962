import { useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';

type Props = { isDisabled: boolean; onRemove(): void };

export function RemoveKeyButton({ isDisabled, onRemove }: Props) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRemoval() {
    setIsConfirming(false);
    onRemove();
  }

  return (
    <>
      <Button
        label="Remove"
        variant="destructive"
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Remove your API key?"
          message="Earlier results are kept. New checks will need a key again."
          confirmLabel="Remove key"
          onConfirm={confirmRemoval}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

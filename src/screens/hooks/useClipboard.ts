import { useMemo } from 'react';
import { useServices } from '../AppContext';
import { useShowMessage } from './useShowMessage';

/** The clipboard, with the snackbar feedback that every copy and paste gives. */
export function useClipboard() {
  const { clipboard } = useServices();
  const showMessage = useShowMessage();

  return useMemo(
    () => ({
      copyText(text: string, confirmation = 'Link copied'): void {
        clipboard.setText(text);
        showMessage(confirmation);
      },

      /** Calls `onText` unless the clipboard holds no text. */
      async pasteText(onText: (text: string) => void): Promise<void> {
        const text = await clipboard.getText().catch(() => null);
        if (text === null) {
          showMessage("Couldn't read the clipboard");
        } else if (text.trim() === '') {
          showMessage('Clipboard is empty');
        } else {
          onText(text);
        }
      },
    }),
    [clipboard, showMessage],
  );
}

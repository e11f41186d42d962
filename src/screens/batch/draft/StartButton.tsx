import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { formatCount } from '../../../api/text/formatCount';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { SecondaryText } from '../../../components/SecondaryText';
import { useStores } from '../../AppContext';

/** `onInvalid` is called in place of starting if `urls` is empty. */
type Props = { urls: string[]; onInvalid(): void };

/** Starts the batch, after a question if that would replace a running or unexported one. */
export function StartButton({ urls, onInvalid }: Props) {
  const { batch, settings } = useStores();
  const isRunning = useStore(batch, (state) => state.status !== 'idle');
  const isHistoryOn = useStore(settings, (state) => state.saveHistory);
  const [isConfirming, setIsConfirming] = useState(false);
  const startBatch = () => batch.getState().startBatch(urls);

  function handlePress() {
    Keyboard.dismiss();
    if (urls.length === 0) {
      onInvalid();
    } else if (isRunning || batch.getState().hasUnexportedResults) {
      setIsConfirming(true);
    } else {
      startBatch();
    }
  }

  return (
    <>
      <Button
        label={`Check ${urls.length === 0 ? 'links' : formatCount(urls.length, 'link')}`}
        icon="magnify"
        variant="filled"
        onPress={handlePress}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Replace the current results?"
          confirmLabel="Replace"
          onConfirm={startBatch}
          onCancel={() => setIsConfirming(false)}
        >
          <SecondaryText>
            {isRunning ? 'Your last list is still being checked.' : 'You have not exported them.'}{' '}
            {isHistoryOn
              ? 'Saved results stay in History.'
              : 'History is off, so the results will be lost.'}
          </SecondaryText>
        </ConfirmDialog>
      )}
    </>
  );
}

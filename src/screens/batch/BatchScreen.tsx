import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useStores } from '../AppContext';
import type { ScreenProps } from '../navigation';
import { BatchDraft } from './draft/BatchDraft';
import { BatchResults } from './results/BatchResults';

export function BatchScreen({ navigation, route }: ScreenProps<'Batch'>) {
  const { batch } = useStores();
  const isShowingResults = useStore(batch, (state) => state.view === 'results');

  // A layout effect, so that no frame shows the previous results in place of the received list.
  useLayoutEffect(() => {
    if (route.params !== undefined) {
      batch.getState().receiveText(route.params.text);
    }
  }, [batch, route.params]);

  return (
    <Screen
      title="Check many"
      onBack={navigation.goBack}
      actions={
        isShowingResults && (
          <IconButton
            icon="playlist-edit"
            label="Edit list"
            onPress={() => batch.getState().showView('draft')}
          />
        )
      }
    >
      {isShowingResults ? <BatchResults /> : <BatchDraft />}
    </Screen>
  );
}

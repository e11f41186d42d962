import { useStore } from 'zustand';
import { describeProgress } from '../../../api/messages/batchMessages';
import { selectCheckedCount } from '../../../api/stores/batchStore';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useStores } from '../../AppContext';

/** Leads back to the results, which remain until another batch starts. */
export function CurrentBatchNotice() {
  const state = useStore(useStores().batch);
  if (state.links.length === 0) {
    return null;
  }
  const progress = describeProgress(selectCheckedCount(state), state.links.length);
  return (
    <Notice
      tone="accent"
      icon="format-list-checks"
      title={`${state.status === 'idle' ? 'Last list' : 'Still checking'}: ${progress}`}
      actions={<Button label="Show results" onPress={() => state.showView('results')} />}
    />
  );
}

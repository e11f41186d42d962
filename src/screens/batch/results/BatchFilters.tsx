import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { BATCH_FILTERS } from '../../../api/batch/linkCategories';
import { BATCH_FILTER_LABELS } from '../../../api/messages/batchMessages';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { useStores } from '../../AppContext';

export function BatchFilters() {
  const { batch } = useStores();
  const selectedFilter = useStore(batch, (state) => state.filter);
  // Without `unchecked`, a link that matches no filter causes no render.
  const counts = useStore(
    batch,
    useShallow(({ counts: { unchecked, ...filterCounts } }) => filterCounts),
  );
  const isUnconfirmedShown = counts.unconfirmed > 0 || selectedFilter === 'unconfirmed';
  const filters = BATCH_FILTERS.filter((filter) => filter !== 'unconfirmed' || isUnconfirmedShown);

  return (
    <ChoiceChips
      label="Show"
      choices={filters.map((filter) => ({
        value: filter,
        label: `${BATCH_FILTER_LABELS[filter]} (${counts[filter].toLocaleString('en')})`,
      }))}
      selectedValue={selectedFilter}
      onSelect={(filter) => batch.getState().setFilter(filter)}
    />
  );
}

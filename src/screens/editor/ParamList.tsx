import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { EditorState, EditorStore } from '../../api/stores/editorStore';
import { isEdited } from '../../api/url/editableUrl';
import { getHostname } from '../../api/url/splitUrl';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { WrapRow } from '../../components/WrapRow';
import { spacing } from '../../theme';
import { useShowMessage } from '../hooks/useShowMessage';
import { ParamRow } from './ParamRow';
import { RemovedTrackers } from './RemovedTrackers';

function selectRowIds({ draft }: EditorState): number[] {
  return draft.editableUrl.params.map(({ id }) => id);
}

/** The rows that the user works on are shown even at the end of a long list. */
function selectPinnedRowIds({ draft, activeField }: EditorState): number[] {
  return draft.editableUrl.params
    .filter((row) => row.id === activeField?.rowId || isEdited(row))
    .map(({ id }) => id);
}

export function ParamList({ store }: { store: EditorStore }) {
  const rowIds = useStore(store, useShallow(selectRowIds));
  const pinnedRowIds = useStore(store, useShallow(selectPinnedRowIds));
  const hostname = useStore(store, ({ draft }) => getHostname(draft.editableUrl.base));
  const showMessage = useShowMessage();

  function removeTrackers() {
    const hasTrackers = store.getState().removeTrackers();
    if (!hasTrackers) {
      showMessage('No known trackers in this link');
    }
  }

  return (
    <>
      <WrapRow style={styles.header}>
        <Text role="heading" variant="titleMedium">
          Parameters
        </Text>
        <Button
          label="Remove trackers"
          icon="broom"
          isDisabled={hostname === ''}
          onPress={removeTrackers}
        />
      </WrapRow>
      <RemovedTrackers store={store} />
      <PagedList
        items={rowIds}
        isPinned={(rowId) => pinnedRowIds.includes(rowId)}
        renderItem={(rowId, index) => (
          <ParamRow key={rowId} store={store} index={index} hostname={hostname} />
        )}
      />
      <Button label="Add parameter" icon="plus" variant="tonal" onPress={store.getState().addRow} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    rowGap: 0,
    marginEnd: -spacing.sm,
    marginVertical: -spacing.xs,
  },
});

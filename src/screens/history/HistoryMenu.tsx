import { useState } from 'react';
import { Menu } from 'react-native-paper';
import { useStore } from 'zustand';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { radius } from '../../theme';
import { useStores } from '../AppContext';

type Props = { isExporting: boolean; onExport(): void };

export function HistoryMenu({ isExporting, onExport }: Props) {
  const { history, deletion } = useStores();
  const isHistoryEmpty = useStore(
    history,
    (state) => state.entries.length + state.unreadableCount === 0,
  );
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'confirmation' | null>(null);
  const closeOverlay = () => setOpenOverlay(null);

  function exportHistory() {
    closeOverlay();
    onExport();
  }

  function clearHistory() {
    closeOverlay();
    void deletion.getState().clearHistory();
  }

  return (
    <>
      <Menu
        visible={openOverlay === 'menu'}
        onDismiss={closeOverlay}
        anchor={
          <IconButton
            icon="dots-vertical"
            label="More options"
            onPress={() => setOpenOverlay('menu')}
          />
        }
        anchorPosition="bottom"
        contentStyle={{ borderRadius: radius.control }}
      >
        <Menu.Item
          title="Export CSV"
          leadingIcon="file-export-outline"
          disabled={isHistoryEmpty || isExporting}
          onPress={exportHistory}
        />
        <Menu.Item
          title="Clear all"
          leadingIcon="delete-sweep-outline"
          disabled={isHistoryEmpty || isExporting}
          onPress={() => setOpenOverlay('confirmation')}
        />
      </Menu>
      {openOverlay === 'confirmation' && (
        <ConfirmDialog
          title="Clear all history?"
          message="This deletes every saved link, favourites included. It cannot be undone."
          confirmLabel="Clear all"
          onConfirm={clearHistory}
          onCancel={closeOverlay}
        />
      )}
    </>
  );
}

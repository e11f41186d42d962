import { useState } from 'react';
import { Menu } from 'react-native-paper';
import { useStore } from 'zustand';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { radius } from '../../theme';
import { useStores } from '../AppContext';

export function HistoryMenu() {
  const { history, deletion } = useStores();
  const isHistoryEmpty = useStore(
    history,
    (state) => state.entries.length + state.unreadableCount === 0,
  );
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'confirmation' | null>(null);
  const closeOverlay = () => setOpenOverlay(null);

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
          title="Clear all"
          leadingIcon="delete-sweep-outline"
          disabled={isHistoryEmpty}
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

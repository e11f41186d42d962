import { createStore } from 'zustand/vanilla';
import type { Services } from '../services';
import type { CampaignStore } from './campaignStore';
import type { HistoryStore } from './historyStore';
import type { SnackbarStore } from './snackbarStore';

export const UNDO_PERIOD_MS = 5000;

type DeletionState = {
  /** The keys that lists must not show: those that can be restored and those being removed. */
  hiddenKeys: string[];
  /** The keys that Undo restores. Storage is not touched until the undo period ends. */
  undoableKeys: string[];
  /** Hides the entry and restarts the undo period. */
  deleteEntry(key: string): void;
  undoDeletions(): void;
  /** Also removes the tag suggestions and the latest export, which hold earlier links. */
  clearHistory(): Promise<void>;
};

type Dependencies = {
  services: Services;
  history: HistoryStore;
  campaigns: CampaignStore;
  snackbar: SnackbarStore;
};

export function createDeletionStore({ services, history, campaigns, snackbar }: Dependencies) {
  let commitTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<DeletionState>((set, get) => {
    function endUndoPeriod(): string[] {
      const { undoableKeys } = get();
      clearTimeout(commitTimer);
      set({ undoableKeys: [] });
      return undoableKeys;
    }

    function unhideKeys(keys: string[]): void {
      set({ hiddenKeys: get().hiddenKeys.filter((key) => !keys.includes(key)) });
    }

    async function commitRemoval(removeKeys: (keys: string[]) => Promise<void>): Promise<void> {
      const keys = endUndoPeriod();
      try {
        await removeKeys(keys);
      } catch {
        snackbar.getState().showMessage("Couldn't delete from history. Try again.");
      }
      unhideKeys(keys);
    }

    const commitDeletions = () => commitRemoval(history.getState().removeAnalyses);

    // Timers stop in the background, where the system can end the app before `commitTimer` fires.
    services.appLifecycle.subscribe((isInForeground) => {
      if (!isInForeground && get().undoableKeys.length > 0) {
        void commitDeletions();
      }
    });

    return {
      hiddenKeys: [],
      undoableKeys: [],

      deleteEntry(key) {
        const { hiddenKeys, undoableKeys } = get();
        if (hiddenKeys.includes(key)) {
          return;
        }
        set({ hiddenKeys: [...hiddenKeys, key], undoableKeys: [...undoableKeys, key] });
        clearTimeout(commitTimer);
        commitTimer = setTimeout(commitDeletions, UNDO_PERIOD_MS);
      },

      undoDeletions: () => unhideKeys(endUndoPeriod()),

      clearHistory: () =>
        commitRemoval(async () => {
          await history.getState().removeAllAnalyses();
          await campaigns.getState().clearSuggestions();
          services.shareSheet.deleteCsvFile();
        }),
    };
  });
}

import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Services } from '../services';
import {
  createSettingsRepository,
  DEFAULT_SETTINGS,
  type SettingName,
  type Settings,
} from '../storage/settingsRepository';
import type { SnackbarStore } from './snackbarStore';

type SettingsState = Settings & {
  isLoaded: boolean;
  loadSettings(): Promise<void>;
  /** Applies the value at once. If the write fails, it lasts until the app is closed. */
  changeSetting<Name extends SettingName>(name: Name, value: Settings[Name]): Promise<void>;
};

export function createSettingsStore(services: Services, snackbar: SnackbarStore) {
  const repository = createSettingsRepository(services.storage);
  const enqueueWrite = pLimit(1);

  return createStore<SettingsState>((set, get) => ({
    ...DEFAULT_SETTINGS,
    isLoaded: false,

    async loadSettings() {
      const { settings, hasUnreadableSetting } = await repository.readSettings();
      set({ ...settings, isLoaded: true });
      if (hasUnreadableSetting) {
        snackbar.getState().showMessage("Couldn't read all your settings. Check them in Settings.");
      }
    },

    async changeSetting(name, value) {
      if (get()[name] === value) {
        return;
      }
      set({ [name]: value });
      try {
        await enqueueWrite(() => repository.writeSetting(name, value));
      } catch {
        snackbar.getState().showMessage("Couldn't save your settings");
      }
    },
  }));
}

export type SettingsStore = ReturnType<typeof createSettingsStore>;

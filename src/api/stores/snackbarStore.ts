import { createStore } from 'zustand/vanilla';

const MESSAGE_DURATION_MS = 3000;

type SnackbarState = {
  message: string | null;
  showMessage(message: string): void;
};

export function createSnackbarStore() {
  let hideTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<SnackbarState>((set) => ({
    message: null,

    showMessage(message) {
      clearTimeout(hideTimer);
      hideTimer = setTimeout(() => set({ message: null }), MESSAGE_DURATION_MS);
      set({ message });
    },
  }));
}

export type SnackbarStore = ReturnType<typeof createSnackbarStore>;

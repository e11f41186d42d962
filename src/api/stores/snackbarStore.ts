import { createStore } from 'zustand/vanilla';

const MESSAGE_DURATION_MS = 3000;

type SnackbarState = {
  message: string | null;
  /** The height of the focused screen's footer, which a snackbar must not cover. */
  footerHeight: number;
  showMessage(message: string): void;
};

export function createSnackbarStore() {
  let hideTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<SnackbarState>((set) => ({
    message: null,
    footerHeight: 0,

    showMessage(message) {
      clearTimeout(hideTimer);
      hideTimer = setTimeout(() => set({ message: null }), MESSAGE_DURATION_MS);
      set({ message });
    },
  }));
}

export type SnackbarStore = ReturnType<typeof createSnackbarStore>;

import { useStore } from 'zustand';
import { useStores } from '../AppContext';

/** Returns the function that shows a message in the app's snackbar. */
export function useShowMessage() {
  return useStore(useStores().snackbar, (state) => state.showMessage);
}

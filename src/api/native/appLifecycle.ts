import { AppState } from 'react-native';
import type { AppLifecycle } from '../services';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS also reports 'inactive' under a system prompt, where requests keep running.
      if (state === 'active' || state === 'background') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};

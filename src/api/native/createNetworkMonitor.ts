import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../services';

/**
 * The type 'unknown' counts as online, so that the request itself decides. Android reports it, with
 * `isConnected` false, until its first network callback and for a transport such as USB.
 */
function isOnlineState({ type, isConnected }: NetInfoState): boolean {
  return type === 'unknown' || isConnected;
}

export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // NetInfo.fetch() returns a cached state, which can be stale after time in the background.
    isOnline: async () => isOnlineState(await NetInfo.refresh()),

    subscribe(listener) {
      // NetInfo also notifies on each refresh() and when details such as signal strength change.
      let previousIsOnline: boolean | undefined;
      return NetInfo.addEventListener((state) => {
        const isOnline = isOnlineState(state);
        if (isOnline !== previousIsOnline) {
          previousIsOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}

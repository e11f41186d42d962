import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';
import type { IncomingText, IncomingTextSource } from '../services';
import { appLifecycle } from './appLifecycle';

type Listener = (incomingText: IncomingText) => void;

// expo-sharing stores the shared content, then opens this URL to announce it.
const SHARE_NOTIFICATION_URL = 'linkloupe://expo-sharing';

// useIncomingShare() and getResolvedSharedPayloadsAsync() would request the shared link.
function deliverPendingShare(listener: Listener): void {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) {
    return;
  }
  clearSharedPayloads();
  // iOS passes a message and its link as separate payloads.
  const text = payloads
    .filter(({ shareType }) => shareType === 'text' || shareType === 'url')
    .map(({ value }) => value)
    .join('\n');
  listener({ source: 'share', text });
}

function deliverUrl(url: string | null, listener: Listener): void {
  deliverPendingShare(listener);
  if (url !== null && url !== SHARE_NOTIFICATION_URL) {
    listener({ source: 'deep_link', text: url });
  }
}

/** Each source delivers the launch URL once, however often it is subscribed to. */
export function createIncomingTextSource(): IncomingTextSource {
  let isLaunchUrlPending = true;

  return {
    subscribe(listener) {
      let isSubscribed = true;

      function handleUrl(url: string | null): void {
        // On Android, the URL of an event also replaces the launch URL.
        isLaunchUrlPending = false;
        deliverUrl(url, listener);
      }

      const urlSubscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
      // If iOS does not let the share extension open the app, the share waits for the user to.
      const unsubscribeFromLifecycle = appLifecycle.subscribe((isInForeground) => {
        if (isInForeground) {
          deliverPendingShare(listener);
        }
      });
      void Linking.getInitialURL()
        .catch(() => null)
        .then((launchUrl) => {
          if (isSubscribed) {
            handleUrl(isLaunchUrlPending ? launchUrl : null);
          }
        });

      return () => {
        isSubscribed = false;
        urlSubscription.remove();
        unsubscribeFromLifecycle();
      };
    },
  };
}

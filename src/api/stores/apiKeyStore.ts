import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { runWhenOnline } from '../security/runWhenOnline';
import { getScannerErrorCode, type ScannerErrorCode } from '../security/scannerErrorCodes';
import type { Services } from '../services';

// A lookup of a well-known URL reveals nothing. The quota endpoint would put the key in a URL.
const KEY_TEST_URL = 'http://www.google.com';

export type ApiKeyStatus = 'initial' | 'missing' | 'saved' | 'unreadable';
export type ApiKeyTestResult = 'accepted' | ScannerErrorCode;

type ApiKeyState = {
  /** 'initial' lasts until the keystore is first used. */
  status: ApiKeyStatus;
  /** Resolves with null if the key is missing or unreadable, which `status` then tells apart. */
  readApiKey(): Promise<string | null>;
  /** Resolves with false if the keystore fails. */
  saveApiKey(apiKey: string): Promise<boolean>;
  /** Resolves with false if the keystore fails. */
  removeApiKey(): Promise<boolean>;
  verifyApiKey(apiKey: string): Promise<ApiKeyTestResult>;
};

/** Tracks whether a key is saved. The key itself stays in the keystore and is read for each use. */
export function createApiKeyStore({ keystore, securityScanner, networkMonitor }: Services) {
  // Operations run one at a time, so that a slow read cannot overwrite the status of a later save.
  const enqueue = pLimit(1);

  return createStore<ApiKeyState>((set) => {
    async function writeKeystore(write: () => Promise<void>, status: ApiKeyStatus) {
      try {
        await enqueue(write);
        set({ status });
        return true;
      } catch {
        return false;
      }
    }

    return {
      status: 'initial',

      async readApiKey() {
        try {
          const apiKey = await enqueue(() => keystore.getApiKey());
          set({ status: apiKey === null ? 'missing' : 'saved' });
          return apiKey;
        } catch {
          set({ status: 'unreadable' });
          return null;
        }
      },

      saveApiKey: (apiKey) => writeKeystore(() => keystore.saveApiKey(apiKey), 'saved'),

      removeApiKey: () => writeKeystore(() => keystore.removeApiKey(), 'missing'),

      async verifyApiKey(apiKey) {
        const { signal } = new AbortController();
        try {
          await runWhenOnline(networkMonitor, () =>
            securityScanner.getReport(KEY_TEST_URL, apiKey, signal),
          );
          return 'accepted';
        } catch (error) {
          return getScannerErrorCode(error);
        }
      },
    };
  });
}

export type ApiKeyStore = ReturnType<typeof createApiKeyStore>;

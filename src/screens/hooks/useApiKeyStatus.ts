import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { ApiKeyStatus } from '../../api/stores/apiKeyStore';
import { useStores } from '../AppContext';

/** Reads the keystore when the caller mounts, so that the app's launch never waits for it. */
export function useApiKeyStatus(): ApiKeyStatus {
  const { status, readApiKey } = useStore(useStores().apiKey);
  useEffect(() => void readApiKey(), [readApiKey]);
  return status;
}

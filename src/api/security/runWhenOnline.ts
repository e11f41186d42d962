import { CodedError } from '../CodedError';
import type { NetworkMonitor } from '../services';

async function throwIfOffline(networkMonitor: NetworkMonitor): Promise<void> {
  if (!(await networkMonitor.isOnline())) {
    throw new CodedError('offline', 'networkMonitor reports no connection.');
  }
}

/** Rejects with the code 'offline' if there is no connection before `operation` or after it fails. */
export async function runWhenOnline<Result>(
  networkMonitor: NetworkMonitor,
  operation: () => Promise<Result>,
): Promise<Result> {
  await throwIfOffline(networkMonitor);
  try {
    return await operation();
  } catch (error) {
    await throwIfOffline(networkMonitor);
    throw error;
  }
}

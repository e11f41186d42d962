import { createStores } from '../src/api/stores/createStores';
import { createTestServices } from './createTestServices';

/** Resolves with the app's stores on `createTestServices(options)`, with the settings loaded. */
export async function createTestStores(options = {}) {
  const standIns = createTestServices(options);
  const stores = createStores(standIns.services);
  await stores.settings.getState().loadSettings();
  return { ...standIns, ...stores };
}

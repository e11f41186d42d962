import { createFakeDevice } from '../dev/standIns/createFakeDevice';
import { createFakeQrScanner } from '../dev/standIns/createFakeQrScanner';
import { createFakeScanner } from '../dev/standIns/createFakeScanner';
import { createMemoryStorage } from '../dev/standIns/createMemoryStorage';
import { createAnalysisRepository } from '../src/api/storage/analysisRepository';
import { createSettingsRepository } from '../src/api/storage/settingsRepository';
import { createMemoryHttpClient } from './createMemoryHttpClient';

/**
 * Builds a phone in memory. `analyses` and `settings` are stored before the app starts, and
 * `services` replaces single services.
 */
export function createTestServices({
  platform = 'ios',
  routes = {},
  analyses = [],
  settings = {},
  services = {},
} = {}) {
  const device = createFakeDevice(platform);
  const standIns = {
    httpClient: createMemoryHttpClient(routes),
    securityScanner: createFakeScanner(),
    storage: createMemoryStorage(),
    qrScanner: createFakeQrScanner(),
    ...services,
  };

  const repository = createAnalysisRepository(standIns.storage);
  analyses.forEach(repository.writeAnalysis);
  const { writeSetting } = createSettingsRepository(standIns.storage);
  Object.entries(settings).forEach(([name, value]) => writeSetting(name, value));

  return {
    ...standIns,
    device,
    services: { ...device.services, ...standIns },
    /** Resolves with the analyses in storage, newest first. */
    readStoredAnalyses: async () =>
      (await repository.readAnalyses(await repository.listKeys())).records,
  };
}

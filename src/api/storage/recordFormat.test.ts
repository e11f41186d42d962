import { createMemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import recordsByKey from '../../../test/fixtures/storageV1.json';
import { createAnalysisRepository, getAnalysisKey } from './analysisRepository';
import { createSettingsRepository } from './settingsRepository';

// The fixture is what released versions have written. It must never be edited.
const storage = createMemoryStorage(
  Object.fromEntries(
    Object.entries(recordsByKey).map(([key, record]) => [key, JSON.stringify(record)]),
  ),
);
const analysisKeys = Object.keys(recordsByKey).filter((key) => key.startsWith('analysis:'));

async function readAnalysesOldestFirst() {
  const repository = createAnalysisRepository(storage);
  return (await repository.readAnalyses(await repository.listKeys())).records.reverse();
}

describe('storage in format 1', () => {
  it('opens every analysis whole', async () => {
    expect(await readAnalysesOldestFirst()).toMatchObject(
      analysisKeys.map((key) => recordsByKey[key].data),
    );
  });

  it('maps every analysis back to its stored key', async () => {
    expect((await readAnalysesOldestFirst()).map(getAnalysisKey)).toEqual(analysisKeys);
  });

  it('opens every setting', async () => {
    expect((await createSettingsRepository(storage).readSettings()).settings).toMatchObject({
      theme: 'dark',
      redirectLimit: 15,
      timeoutSec: 20,
      saveHistory: false,
      hasSeenVisitNotice: true,
    });
  });
});

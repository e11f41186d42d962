import { createSampleHistory } from '../../../dev/samples/sampleAnalyses';
import { createTestStores } from '../../../test/createTestStores';
import { getAnalysisKey } from '../storage/analysisRepository';
import { UNDO_PERIOD_MS } from './deletionStore';

const analyses = createSampleHistory(3);
const keys = analyses.map(getAnalysisKey);

beforeEach(() => jest.useFakeTimers());

describe('deleteEntry', () => {
  it('leaves the record whole during the undo period', async () => {
    const { deletion, readStoredAnalyses } = await createTestStores({ analyses });
    deletion.getState().deleteEntry(keys[0]);
    await jest.advanceTimersByTimeAsync(UNDO_PERIOD_MS - 1);
    expect(await readStoredAnalyses()).toEqual(analyses);
  });

  it('removes the records of one undo period in one write', async () => {
    const { deletion, storage } = await createTestStores({ analyses });
    const removeMany = jest.spyOn(storage, 'removeMany');
    deletion.getState().deleteEntry(keys[0]);
    await jest.advanceTimersByTimeAsync(UNDO_PERIOD_MS - 1);
    deletion.getState().deleteEntry(keys[2]);
    await jest.advanceTimersByTimeAsync(UNDO_PERIOD_MS);
    expect(removeMany.mock.calls).toEqual([[[keys[0], keys[2]]]]);
  });

  it('removes the record at once if the app moves to the background', async () => {
    const { deletion, device, readStoredAnalyses } = await createTestStores({ analyses });
    deletion.getState().deleteEntry(keys[0]);
    device.setInForeground(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(await readStoredAnalyses()).toEqual(analyses.slice(1));
  });
});

describe('a deletion whose removal fails', () => {
  async function failDeletion() {
    const context = await createTestStores({ analyses });
    jest.spyOn(context.storage, 'removeMany').mockRejectedValue(new Error('SQLITE_IOERR'));
    context.deletion.getState().deleteEntry(keys[0]);
    await jest.advanceTimersByTimeAsync(UNDO_PERIOD_MS);
    return context;
  }

  it('shows the entry again', async () => {
    expect((await failDeletion()).deletion.getState().hiddenKeys).toEqual([]);
  });

  it('shows a message', async () => {
    expect((await failDeletion()).snackbar.getState().message).toMatch(/Couldn't delete/);
  });
});

describe('clearHistory', () => {
  it('removes the tag suggestions', async () => {
    const { campaigns, deletion, storage } = await createTestStores();
    await campaigns.getState().recordSuggestions([{ key: 'utm_source', value: 'news' }]);
    await deletion.getState().clearHistory();
    expect([...storage.items]).toEqual([]);
  });

  it('removes the latest CSV export', async () => {
    const { deletion, device, services } = await createTestStores();
    await services.shareSheet.shareCsvFile('links.csv', 'https://shop.example/');
    await deletion.getState().clearHistory();
    expect(device.state.sharedFiles).toEqual([]);
  });

  it('keeps the settings', async () => {
    const { deletion, storage } = await createTestStores({ analyses, settings: { theme: 'dark' } });
    await deletion.getState().clearHistory();
    expect([...storage.items.keys()]).toEqual(['setting:theme']);
  });

  it("stays under SQLite's limit of 999 keys for one statement", async () => {
    const { deletion, storage } = await createTestStores({ analyses: createSampleHistory(1000) });
    const removeMany = jest.spyOn(storage, 'removeMany');
    await deletion.getState().clearHistory();
    const batchSizes = removeMany.mock.calls.map(([batchKeys]) => batchKeys.length);
    expect(Math.max(...batchSizes)).toBe(900);
  });

  it('lists only the remaining records if its second statement fails', async () => {
    const { deletion, history, storage } = await createTestStores({
      analyses: createSampleHistory(1000),
    });
    await history.getState().loadEntries(Infinity);
    const { removeMany } = storage;
    jest
      .spyOn(storage, 'removeMany')
      .mockImplementationOnce(removeMany)
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await deletion.getState().clearHistory();
    expect(history.getState().entries.map(({ key }) => key)).toEqual([...storage.items.keys()]);
  });
});

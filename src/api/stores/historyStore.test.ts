import { createSampleAnalysis, createSampleHistory } from '../../../dev/samples/sampleAnalyses';
import { createTestStores } from '../../../test/createTestStores';
import { getAnalysisKey } from '../storage/analysisRepository';
import { serializeRecord } from '../storage/recordFormat';

const analyses = createSampleHistory(520);
const allIds = analyses.map(({ id }) => id);

function getEntryIds(history) {
  return history.getState().entries.map(({ id }) => id);
}

describe('loadEntries', () => {
  it.each([
    [5, [5]],
    [50, [50]],
    [Infinity, [250, 250, 20]],
  ])('reads %d entries in pages of %j', async (entryCount, expectedPageSizes) => {
    const { history, storage } = await createTestStores({ analyses });
    const getMany = jest.spyOn(storage, 'getMany');
    await history.getState().loadEntries(entryCount);
    expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual(expectedPageSizes);
  });

  it('loads each entry once for concurrent calls', async () => {
    const { history } = await createTestStores({ analyses });
    await Promise.all([5, Infinity, 50].map(history.getState().loadEntries));
    expect(getEntryIds(history)).toEqual(allIds);
  });
});

describe('writeAnalysis', () => {
  it('lists a new analysis first', async () => {
    const { history } = await createTestStores({ analyses });
    const newAnalysis = createSampleAnalysis(['https://new.example/']);
    await history.getState().loadEntries(2);
    await history.getState().writeAnalysis(newAnalysis);
    expect(getEntryIds(history)).toEqual([newAnalysis.id, ...allIds.slice(0, 2)]);
  });

  it('keeps the order for a new analysis that is older than the loaded entries', async () => {
    const { history } = await createTestStores({
      analyses: analyses.filter((analysis) => analysis !== analyses[80]),
    });
    await history.getState().loadEntries(5);
    await history.getState().writeAnalysis(analyses[80]);
    await history.getState().loadEntries(Infinity);
    expect(getEntryIds(history)).toEqual(allIds);
  });

  it('rejects a record that Android could not read back', async () => {
    const { history } = await createTestStores();
    const oversizedAnalysis = { ...analyses[0], description: '語'.repeat(700_000) };
    await expect(history.getState().writeAnalysis(oversizedAnalysis)).rejects.toThrow(/exceeds/);
  });

  it('does not duplicate an analysis that is not loaded yet', async () => {
    const { history } = await createTestStores({ analyses });
    await history.getState().loadEntries(5);
    await history.getState().writeAnalysis(analyses[80]);
    await history.getState().loadEntries(Infinity);
    expect(getEntryIds(history)).toEqual(allIds);
  });
});

describe.each([
  ['truncated JSON', '{"formatVersion":1,"da'],
  ['a missing field', '{"formatVersion":1,"data":{"id":"a"}}'],
  [
    'a malformed header',
    serializeRecord({ ...analyses[1], hops: [{ ...analyses[1].hops[0], headers: [['a']] }] }),
  ],
  ['a newer format', JSON.stringify({ formatVersion: 2, data: analyses[1] })],
])('a record with %s', (_case, text) => {
  const key = getAnalysisKey(analyses[1]);

  async function loadHistory() {
    const context = await createTestStores({ analyses: analyses.slice(0, 3) });
    context.storage.items.set(key, text);
    await context.history.getState().loadEntries(5);
    return context;
  }

  it('lets the other records open', async () => {
    expect(getEntryIds((await loadHistory()).history)).toEqual([allIds[0], allIds[2]]);
  });

  it('is counted', async () => {
    expect((await loadHistory()).history.getState().unreadableCount).toBe(1);
  });

  it('is not overwritten by a later save', async () => {
    const { history, storage } = await loadHistory();
    await history.getState().writeAnalysis(createSampleAnalysis(['https://new.example/']));
    expect(storage.items.get(key)).toBe(text);
  });
});

describe('a row that the database cannot read', () => {
  it('does not hide the rest of its page', async () => {
    const { history, storage } = await createTestStores({ analyses: analyses.slice(0, 3) });
    const error = new Error('Row too big to fit into CursorWindow');
    jest.spyOn(storage, 'getMany').mockRejectedValue(error);
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(error);
    await history.getState().loadEntries(5);
    expect(getEntryIds(history)).toEqual(allIds.slice(1, 3));
  });
});

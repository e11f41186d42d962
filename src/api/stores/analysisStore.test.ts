import { createTestStores } from '../../../test/createTestStores';
import { failWith, neverRespond, redirectTo, servePage } from '../../../test/routes';
import { createQueuedCheck } from '../security/securityChecks';
import { getAnalysisKey } from '../storage/analysisRepository';

const SHORT_URL = 'https://short.example/a';
const PAGE_URL = 'https://shop.example/sale';
const ONE_TIME_URL = 'https://shop.example/reset-password?token=9f8e7d6c5b4a3928';

async function createAnalysis(settings = {}) {
  const routes = { [SHORT_URL]: redirectTo(PAGE_URL), [PAGE_URL]: servePage('Sale') };
  const context = await createTestStores({
    routes,
    settings: { hasSeenVisitNotice: true, ...settings },
  });
  const { getState } = context.analyses.getStore(context.analyses.createAnalysis(SHORT_URL));
  return { ...context, routes, getState };
}

async function createFinishedAnalysis(settings = {}) {
  const context = await createAnalysis(settings);
  await context.getState().runAnalysis();
  return context;
}

function createChecks(urls) {
  return urls.map((url) => createQueuedCheck({ hopUrl: url, submittedUrl: url, scanId: null }));
}

beforeEach(() => jest.useFakeTimers());

describe('a first run', () => {
  it('is written once', async () => {
    const { storage, getState } = await createAnalysis();
    const setItem = jest.spyOn(storage, 'setItem');
    await getState().runAnalysis();
    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('is not saved if it is cancelled', async () => {
    const { routes, getState, readStoredAnalyses } = await createAnalysis();
    routes[PAGE_URL] = neverRespond;
    const run = getState().runAnalysis();
    await jest.advanceTimersByTimeAsync(100);
    getState().cancelRun();
    await run;
    expect(await readStoredAnalyses()).toEqual([]);
  });

  it('has its result while saveHistory is off', async () => {
    const { getState } = await createFinishedAnalysis({ saveHistory: false });
    expect(getState().analysis.title).toBe('Sale');
  });

  it('requests the host that a browser would for a link that was saved as written', async () => {
    const { analyses, httpClient } = await createAnalysis();
    const analysisId = analyses.createAnalysis('https://shop.example\\@short.example/a');
    await analyses.getStore(analysisId).getState().runAnalysis();
    expect(httpClient.requests[0].url).toBe('https://shop.example/@short.example/a');
  });

  it('is not written while saveHistory is off', async () => {
    const { storage } = await createFinishedAnalysis({ saveHistory: false });
    expect(JSON.stringify([...storage.items])).not.toContain('example');
  });

  it('sends no request while offline', async () => {
    const { device, httpClient, getState } = await createAnalysis();
    device.setOnline(false);
    await getState().runAnalysis();
    expect(httpClient.requests).toEqual([]);
  });

  it('reports "offline" if the connection is lost during the trace', async () => {
    const { device, routes, getState } = await createAnalysis();
    routes[PAGE_URL] = (request) => {
      device.setOnline(false);
      return failWith('dns_error')(request);
    };
    await getState().runAnalysis();
    expect(getState().analysis.errorCode).toBe('offline');
  });

  it('is saved for each of several analyses that finish together', async () => {
    const { analyses, readStoredAnalyses } = await createAnalysis();
    const ids = Array.from({ length: 20 }, () => analyses.startAnalysis(SHORT_URL));
    await jest.advanceTimersByTimeAsync(100);
    expect((await readStoredAnalyses()).map(({ id }) => id)).toEqual(ids.reverse());
  });

  it('can be saved again after a failed write', async () => {
    const { storage, getState, readStoredAnalyses } = await createAnalysis();
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await getState().runAnalysis();
    await getState().saveAnalysis();
    expect(await readStoredAnalyses()).toMatchObject([{ title: 'Sale' }]);
  });
});

describe('a retry of a failed analysis', () => {
  it('updates the same item', async () => {
    const { device, getState, readStoredAnalyses } = await createAnalysis();
    device.setOnline(false);
    await getState().runAnalysis();
    device.setOnline(true);
    await getState().runAnalysis();
    expect(await readStoredAnalyses()).toMatchObject([{ status: 'done' }]);
  });

  it('keeps the stored hops if the device is offline', async () => {
    const { device, routes, getState, readStoredAnalyses } = await createAnalysis();
    routes[PAGE_URL] = redirectTo(SHORT_URL);
    await getState().runAnalysis();
    device.setOnline(false);
    await getState().runAnalysis();
    expect(await readStoredAnalyses()).toMatchObject([{ errorCode: 'loop_detected' }]);
  });
});

describe('a re-analysis', () => {
  it('replaces the hops of the same item', async () => {
    const { routes, getState, readStoredAnalyses } = await createFinishedAnalysis();
    routes[SHORT_URL] = servePage('Expired');
    await getState().runAnalysis();
    expect(await readStoredAnalyses()).toMatchObject([{ hops: [{ statusCode: 200 }] }]);
  });

  it('keeps a favourite that is set while it runs', async () => {
    const { getState, readStoredAnalyses } = await createFinishedAnalysis();
    await Promise.all([getState().runAnalysis(), getState().updateAnalysis({ isFavourite: true })]);
    expect(await readStoredAnalyses()).toMatchObject([{ isFavourite: true }]);
  });

  it('has no previousFinalUrl if the destination is the same', async () => {
    const { getState } = await createFinishedAnalysis();
    await getState().runAnalysis();
    expect(getState().analysis.previousFinalUrl).toBeNull();
  });

  it('drops the download of the earlier result', async () => {
    const { routes, getState } = await createAnalysis();
    routes[PAGE_URL] = { headers: { 'Content-Type': 'application/pdf' } };
    await getState().runAnalysis();
    routes[PAGE_URL] = servePage('Sale');
    await getState().runAnalysis();
    expect(getState().analysis.download).toBeUndefined();
  });

  it.each([
    ['times out', neverRespond],
    ['fails', failWith('connection_failed')],
    ['is declined at a pause', redirectTo(ONE_TIME_URL)],
  ])('leaves the stored result if it %s', async (_case, route) => {
    const { routes, getState, readStoredAnalyses } = await createFinishedAnalysis();
    const storedAnalyses = await readStoredAnalyses();
    routes[SHORT_URL] = route;
    void getState().runAnalysis({ isUnattended: true });
    await jest.runAllTimersAsync();
    expect(await readStoredAnalyses()).toEqual(storedAnalyses);
  });

  it('updates a stored item after saveHistory is turned off', async () => {
    const { routes, settings, getState, readStoredAnalyses } = await createFinishedAnalysis();
    await settings.getState().changeSetting('saveHistory', false);
    routes[PAGE_URL] = servePage('Sold out');
    await getState().runAnalysis();
    expect(await readStoredAnalyses()).toMatchObject([{ title: 'Sold out' }]);
  });

  it('does not bring back an item that is deleted while it runs', async () => {
    const { history, getState, readStoredAnalyses } = await createFinishedAnalysis();
    const key = getAnalysisKey(getState().analysis);
    await Promise.all([getState().runAnalysis(), history.getState().removeAnalyses([key])]);
    expect(await readStoredAnalyses()).toEqual([]);
  });

  it('does not bring back an item if the history is cleared while it runs', async () => {
    const { deletion, getState, readStoredAnalyses } = await createFinishedAnalysis();
    await Promise.all([getState().runAnalysis(), deletion.getState().clearHistory()]);
    expect(await readStoredAnalyses()).toEqual([]);
  });

  it('keeps the checks of its chain and the latest 10 of earlier destinations', async () => {
    const { getState } = await createFinishedAnalysis();
    const earlierUrls = Array.from({ length: 12 }, (_, index) => `${PAGE_URL}?visit=${index}`);
    await getState().updateAnalysis({ securityChecks: createChecks([SHORT_URL, ...earlierUrls]) });
    await getState().runAnalysis();
    expect(getState().analysis.securityChecks).toEqual(
      createChecks([SHORT_URL, ...earlierUrls.slice(2)]),
    );
  });

  it('supersedes a run that is still active', async () => {
    const { getState } = await createAnalysis();
    const runs = [getState().runAnalysis(), getState().runAnalysis({ deviceProfile: 'desktop' })];
    expect(await Promise.all(runs)).toEqual(['cancelled', 'finished']);
  });
});

describe('an analysis that was deleted from the history', () => {
  async function createDeletedAnalysis() {
    const context = await createFinishedAnalysis();
    context.deletion.getState().deleteEntry(getAnalysisKey(context.getState().analysis));
    await jest.runAllTimersAsync();
    return context;
  }

  it('reports that it is not in the history', async () => {
    const { getState } = await createDeletedAnalysis();
    expect(getState().isInHistory).toBe(false);
  });

  it.each(['runAnalysis', 'saveAnalysis'])('is stored again by %s', async (actionName) => {
    const { getState, readStoredAnalyses } = await createDeletedAnalysis();
    await getState()[actionName]();
    expect(await readStoredAnalyses()).toMatchObject([{ title: 'Sale' }]);
  });

  it('is not stored again after saveHistory is turned off', async () => {
    const { settings, getState, readStoredAnalyses } = await createDeletedAnalysis();
    await settings.getState().changeSetting('saveHistory', false);
    await getState().runAnalysis();
    expect(await readStoredAnalyses()).toEqual([]);
  });
});

describe('a pause', () => {
  async function startPausingRun() {
    const { routes, getState } = await createAnalysis();
    routes[SHORT_URL] = redirectTo(ONE_TIME_URL);
    void getState().runAnalysis();
    return { getState, unregisterPrompt: getState().registerPausePrompt() };
  }

  it('is declined if its last prompt was unregistered', async () => {
    const { getState, unregisterPrompt } = await startPausingRun();
    unregisterPrompt();
    await jest.advanceTimersByTimeAsync(100);
    expect(getState().analysis.destinationState).toBe('not_requested');
  });

  it('waits for an answer if a prompt is registered again', async () => {
    const { getState, unregisterPrompt } = await startPausingRun();
    unregisterPrompt();
    getState().registerPausePrompt();
    await jest.advanceTimersByTimeAsync(100);
    expect(getState().run.pausedRequest.url).toBe(ONE_TIME_URL);
  });

  it('waits for an answer while one of two prompts remains', async () => {
    const { getState, unregisterPrompt } = await startPausingRun();
    getState().registerPausePrompt();
    unregisterPrompt();
    await jest.advanceTimersByTimeAsync(100);
    expect(getState().run.pausedRequest.url).toBe(ONE_TIME_URL);
  });
});

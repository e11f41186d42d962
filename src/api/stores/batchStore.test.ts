import { createTestStores } from '../../../test/createTestStores';
import { failWith, neverRespond, redirectTo, servePage } from '../../../test/routes';
import { USER_AGENTS } from '../analysis/deviceProfiles';
import { getOutcome } from '../storage/outcome';
import { OFFLINE_RETRY_DELAY_MS } from './batchQueue';
import { selectCheckedCount } from './batchStore';

const PAGE_URL = 'https://shop.example/sale';
const MISSING_URL = 'https://shop.example/missing';
const SLOW_URL = 'https://slow.example/page';
const FAILING_URL = 'https://down.example/page';
const ONE_TIME_URL = 'https://docs.example/auth/magic-link?token=9f8e7d6c5b4a39281706f5e4d3c2b1a0';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function advanceTime(durationMs = 1) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

function createUrls(baseUrl, linkCount) {
  return Array.from({ length: linkCount }, (_, index) => `${baseUrl}?n=${index}`);
}

function selectDesktopProfile({ batch }) {
  batch.getState().changeDraft({ deviceProfile: 'desktop' });
}

async function startBatch(urls, { beforeStart = undefined, ...options } = {}) {
  const routes = {
    [PAGE_URL]: servePage('Sale'),
    [SLOW_URL]: neverRespond,
    [FAILING_URL]: failWith('connection_failed'),
    [ONE_TIME_URL]: servePage('Signed in'),
    ...options.routes,
  };
  const app = await createTestStores({ ...options, routes });
  const { getState } = app.batch;
  beforeStart?.(app);
  getState().startBatch(urls);
  await advanceTime();
  const getLink = (index) => getState().links[index].store.getState();
  const getOutcomes = () =>
    getState().links.map(({ index }) => getOutcome(getLink(index).analysis));
  const getFilteredIndexes = () => getState().filteredLinks.map(({ index }) => index);
  return { ...app, routes, getState, getLink, getOutcomes, getFilteredIndexes };
}

describe('a batch', () => {
  it('keeps the results in input order', async () => {
    const { getOutcomes } = await startBatch([SLOW_URL, MISSING_URL, PAGE_URL]);
    expect(getOutcomes()).toEqual(['pending', 'broken', 'reached']);
  });

  it('saves a result before the other links finish', async () => {
    const { readStoredAnalyses } = await startBatch([SLOW_URL, PAGE_URL]);
    expect(await readStoredAnalyses()).toMatchObject([{ finalUrl: PAGE_URL }]);
  });

  it('saves nothing if history is off', async () => {
    const { readStoredAnalyses } = await startBatch([PAGE_URL], {
      settings: { saveHistory: false },
    });
    expect(await readStoredAnalyses()).toEqual([]);
  });

  it('sends nothing to VirusTotal', async () => {
    const callScanner = jest.fn();
    await startBatch([PAGE_URL], {
      services: { securityScanner: { getReport: callScanner, submitUrl: callScanner } },
      beforeStart: ({ device }) => (device.state.apiKey = 'a'.repeat(64)),
    });
    expect(callScanner).not.toHaveBeenCalled();
  });

  it('ends without requesting a link that needs approval', async () => {
    const { getState, getOutcomes, httpClient } = await startBatch([ONE_TIME_URL]);
    expect([getState().status, getOutcomes(), httpClient.requests]).toEqual([
      'idle',
      ['not_requested'],
      [],
    ]);
  });

  it("traces as the draft's device", async () => {
    const { httpClient } = await startBatch([PAGE_URL], { beforeStart: selectDesktopProfile });
    expect(httpClient.requests[0].headers['user-agent']).toBe(USER_AGENTS.desktop);
  });

  it("records the draft's device", async () => {
    const { getLink } = await startBatch([PAGE_URL], { beforeStart: selectDesktopProfile });
    expect(getLink(0).analysis.deviceProfile).toBe('desktop');
  });

  it('sends 4 requests at once to a host', async () => {
    const { httpClient } = await startBatch(createUrls(SLOW_URL, 10));
    expect(httpClient.requests).toHaveLength(4);
  });

  it('does not count queued time against the timeout', async () => {
    const routes = {
      'https://short.example/a': redirectTo(SLOW_URL),
      [SLOW_URL]: () => new Promise((resolve) => setTimeout(resolve, 2000, servePage('Slow'))),
    };
    const { getOutcomes } = await startBatch(createUrls('https://short.example/a', 20), { routes });
    await advanceTime(21_000);
    expect(getOutcomes()).toEqual(Array(20).fill('reached'));
  });

  it('aborts the batch that it replaces', async () => {
    const { getState, httpClient } = await startBatch([SLOW_URL]);
    getState().startBatch([PAGE_URL]);
    expect(httpClient.requests[0].signal.aborted).toBe(true);
  });
});

describe('cancelling', () => {
  it('keeps only the finished results', async () => {
    const { getState, getOutcomes } = await startBatch([PAGE_URL, SLOW_URL]);
    getState().cancelBatch();
    await advanceTime(60_000);
    expect(getOutcomes()).toEqual(['reached', 'pending']);
  });

  it('sends no queued request', async () => {
    const { getState, httpClient } = await startBatch(createUrls(SLOW_URL, 10));
    getState().cancelBatch();
    await advanceTime(60_000);
    expect(httpClient.requests).toHaveLength(4);
  });

  it('lets the unchecked links run later', async () => {
    const { getState, getOutcomes, routes } = await startBatch([PAGE_URL, SLOW_URL]);
    getState().cancelBatch();
    routes[SLOW_URL] = servePage('Slow');
    getState().runLinks('unchecked');
    await advanceTime();
    expect(getOutcomes()).toEqual(['reached', 'reached']);
  });

  it('prevents a paused batch from resuming', async () => {
    const { getState, device } = await startBatch([SLOW_URL]);
    device.setOnline(false);
    getState().cancelBatch();
    device.setOnline(true);
    await advanceTime();
    expect(getState().status).toBe('idle');
  });
});

describe('retrying', () => {
  it('requests only the failed links', async () => {
    const { getState, httpClient } = await startBatch([
      PAGE_URL,
      FAILING_URL,
      MISSING_URL,
      ONE_TIME_URL,
    ]);
    httpClient.requests.length = 0;
    getState().runLinks('failed');
    await advanceTime();
    expect(new Set(httpClient.requests.map(({ url }) => url))).toEqual(new Set([FAILING_URL]));
  });

  it('replaces the saved failure', async () => {
    const { getState, routes, readStoredAnalyses } = await startBatch([FAILING_URL]);
    routes[FAILING_URL] = servePage('Back');
    getState().runLinks('failed');
    await advanceTime();
    expect(await readStoredAnalyses()).toMatchObject([{ title: 'Back' }]);
  });

  it('saves the result of a link whose failure was deleted before the retry', async () => {
    const { getState, deletion, routes, readStoredAnalyses } = await startBatch([FAILING_URL]);
    await deletion.getState().clearHistory();
    routes[FAILING_URL] = servePage('Back');
    getState().runLinks('failed');
    await advanceTime();
    expect(await readStoredAnalyses()).toMatchObject([{ title: 'Back' }]);
  });

  it('does not bring back a link that is deleted while its retry is queued', async () => {
    const { getState, deletion, device, readStoredAnalyses } = await startBatch([FAILING_URL]);
    device.setOnline(false);
    getState().runLinks('failed');
    await deletion.getState().clearHistory();
    device.setOnline(true);
    await advanceTime(OFFLINE_RETRY_DELAY_MS);
    expect(await readStoredAnalyses()).toEqual([]);
  });

  it('does not count a link as checked until its retry ends', async () => {
    const { getState } = await startBatch([PAGE_URL, FAILING_URL]);
    getState().runLinks('failed');
    expect(selectCheckedCount(getState())).toBe(1);
  });
});

describe.each([
  ['offline', 'setOnline'],
  ['background', 'setInForeground'],
])('the %s pause', (expectedStatus, setterName) => {
  it('aborts the requests in flight', async () => {
    const { getState, device, httpClient } = await startBatch([SLOW_URL]);
    device[setterName](false);
    expect([getState().status, httpClient.requests[0].signal.aborted]).toEqual([
      expectedStatus,
      true,
    ]);
  });

  it('saves no failure', async () => {
    const { device, readStoredAnalyses } = await startBatch(createUrls(SLOW_URL, 6));
    device[setterName](false);
    await advanceTime(60_000);
    expect(await readStoredAnalyses()).toEqual([]);
  });

  it('ends with a retry of the interrupted links', async () => {
    const { device, routes, getOutcomes } = await startBatch(createUrls(SLOW_URL, 6));
    device[setterName](false);
    routes[SLOW_URL] = servePage('Slow');
    device[setterName](true);
    await advanceTime();
    expect(getOutcomes()).toEqual(Array(6).fill('reached'));
  });
});

describe('connectivity', () => {
  it('pauses a batch that starts offline', async () => {
    const { getState } = await startBatch([PAGE_URL], {
      beforeStart: ({ device }) => device.setOnline(false),
    });
    expect(getState().status).toBe('offline');
  });

  it('does not resume in the background', async () => {
    const { getState, device } = await startBatch([SLOW_URL]);
    device.setOnline(false);
    device.setInForeground(false);
    device.setOnline(true);
    await advanceTime(60_000);
    expect(getState().status).toBe('background');
  });

  it('stays paused if the app returns while offline', async () => {
    const { getState, device } = await startBatch([SLOW_URL]);
    device.setInForeground(false);
    device.setOnline(false);
    device.setInForeground(true);
    await advanceTime();
    expect(getState().status).toBe('offline');
  });

  it('retries a request that failed as offline with no network event', async () => {
    const { routes, getOutcomes } = await startBatch([PAGE_URL], {
      routes: { [PAGE_URL]: failWith('offline') },
    });
    routes[PAGE_URL] = servePage('Sale');
    await advanceTime(OFFLINE_RETRY_DELAY_MS);
    expect(getOutcomes()).toEqual(['reached']);
  });
});

describe('a filter', () => {
  it('gains a late result in input order', async () => {
    const { getState, getFilteredIndexes } = await startBatch([
      MISSING_URL,
      SLOW_URL,
      PAGE_URL,
      FAILING_URL,
    ]);
    getState().setFilter('broken');
    await advanceTime(10_000);
    expect(getFilteredIndexes()).toEqual([0, 1, 3]);
  });

  it('loses a link that a re-analysis repairs', async () => {
    const { getState, getLink, routes, getFilteredIndexes } = await startBatch([
      FAILING_URL,
      MISSING_URL,
    ]);
    getState().setFilter('broken');
    routes[FAILING_URL] = servePage('Back');
    await getLink(0).runAnalysis();
    expect([getFilteredIndexes(), getState().counts.broken]).toEqual([[1], 1]);
  });
});

describe("an action on a link's own store", () => {
  it('leaves a cancelled link unchecked and ends the batch', async () => {
    const { getState, getLink } = await startBatch([SLOW_URL]);
    getLink(0).cancelRun();
    await advanceTime();
    expect(getState()).toMatchObject({ status: 'idle', counts: { unchecked: 1 } });
  });

  it('does not make the batch wait at a pause by registering a prompt', async () => {
    const { getState, getLink } = await startBatch([SLOW_URL], {
      routes: {
        [SLOW_URL]: () =>
          new Promise((resolve) => setTimeout(resolve, 100, redirectTo(ONE_TIME_URL))),
      },
    });
    getLink(0).registerPausePrompt();
    await advanceTime(1000);
    expect(getState().status).toBe('idle');
  });

  it('is not aborted when the batch is cancelled', async () => {
    const { getState, getLink } = await startBatch(createUrls(SLOW_URL, 2));
    void getLink(0).runAnalysis();
    await advanceTime();
    getState().cancelBatch();
    expect(getLink(0).run.status).toBe('running');
  });

  it('is not repeated when the queue reaches the link', async () => {
    const queuedUrl = 'https://slow.example/queued';
    const { getLink, httpClient } = await startBatch([...createUrls(SLOW_URL, 4), queuedUrl]);
    await getLink(4).runAnalysis();
    httpClient.requests.length = 0;
    await advanceTime(60_000);
    expect(httpClient.requests.map(({ url }) => url)).not.toContain(queuedUrl);
  });

  it('does not change the counts of a later batch', async () => {
    const { getState, getLink } = await startBatch([FAILING_URL]);
    const replacedLink = getLink(0);
    getState().startBatch([SLOW_URL]);
    await replacedLink.runAnalysis();
    expect(getState().counts).toMatchObject({ all: 1, unchecked: 1, broken: 0 });
  });
});

import { createSampleAnalysis } from '../../../dev/samples/sampleAnalyses';
import { createTestServices } from '../../../test/createTestServices';
import { CodedError } from '../CodedError';
import { createStores } from './createStores';

const HOP_URL = 'https://short.example/a';
const FINAL_URL = 'https://shop.example/sale';
const ANALYSIS_ID = 'analysis-1';
const CHECK_KEY = { analysisId: ANALYSIS_ID, hopUrl: FINAL_URL };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Starts the stores as a launch of the app does, and opens the stored analysis. */
async function launchStores(services) {
  const stores = createStores(services);
  await stores.settings.getState().loadSettings();
  await stores.history.getState().loadEntries(1);
  await stores.analyses.loadStore(stores.history.getState().entries[0]);
  return { stores, ...stores.security.getState() };
}

async function setUpCheck(apiKey, settings = {}) {
  const analyses = [createSampleAnalysis([HOP_URL, FINAL_URL], { id: ANALYSIS_ID })];
  const standIns = createTestServices({ analyses, settings });
  standIns.device.state.apiKey = apiKey;
  return {
    ...standIns,
    ...(await launchStores(standIns.services)),
    getReport: jest.spyOn(standIns.securityScanner, 'getReport'),
    submitUrl: jest.spyOn(standIns.securityScanner, 'submitUrl'),
    getScanReport: jest.spyOn(standIns.securityScanner, 'getScanReport'),
    readStoredChecks: async () => (await standIns.readStoredAnalyses())[0].securityChecks,
  };
}

async function runTimersUntilSettled(promise) {
  await jest.runAllTimersAsync();
  await promise;
}

describe('a URL with a report', () => {
  it('stores the result', async () => {
    const { runCheck, readStoredChecks } = await setUpCheck('test-malicious');
    await runCheck(CHECK_KEY);
    expect(await readStoredChecks()).toMatchObject([
      {
        hopUrl: FINAL_URL,
        submittedUrl: FINAL_URL,
        state: 'completed',
        verdict: 'malicious',
        malicious: 2,
      },
    ]);
  });

  it('is not submitted', async () => {
    const { runCheck, submitUrl } = await setUpCheck('test-clean');
    await runCheck(CHECK_KEY);
    expect(submitUrl).not.toHaveBeenCalled();
  });
});

describe('a URL with no report', () => {
  it.each([
    [4999, 0],
    [5000, 1],
    [30_000, 6],
    [600_000, 6],
  ])('after %d ms has been polled %d times', async (elapsedMs, expectedPollCount) => {
    const { runCheck, getScanReport } = await setUpCheck('test-still-running');
    void runCheck(CHECK_KEY);
    await jest.advanceTimersByTimeAsync(elapsedMs);
    expect(getScanReport).toHaveBeenCalledTimes(expectedPollCount);
  });

  it('stays queued after the last poll', async () => {
    const { runCheck, readStoredChecks } = await setUpCheck('test-still-running');
    await runTimersUntilSettled(runCheck(CHECK_KEY));
    expect(await readStoredChecks()).toMatchObject([
      { state: 'queued', verdict: 'unknown', scanId: expect.any(String) },
    ]);
  });

  it("completes after waiting out a free key's minute quota", async () => {
    const { runCheck, readStoredChecks } = await setUpCheck('test-unknown-url');
    await runTimersUntilSettled(runCheck(CHECK_KEY));
    expect(await readStoredChecks()).toMatchObject([{ state: 'completed', scanId: null }]);
  });

  it('does not count a 429 as one of the six polls', async () => {
    const { runCheck, getScanReport } = await setUpCheck('test-still-running');
    getScanReport.mockRejectedValueOnce(new CodedError('quota_exceeded', 'Scripted 429.'));
    await runTimersUntilSettled(runCheck(CHECK_KEY));
    expect(getScanReport).toHaveBeenCalledTimes(7);
  });

  it('stops waiting and stays queued if the quota does not return', async () => {
    const { runCheck, getScanReport, readStoredChecks } = await setUpCheck('test-still-running');
    getScanReport.mockRejectedValue(new CodedError('quota_exceeded', 'Scripted 429.'));
    await runTimersUntilSettled(runCheck(CHECK_KEY));
    expect(await readStoredChecks()).toMatchObject([
      { state: 'queued', errorCode: 'quota_exceeded' },
    ]);
  });

  it('is submitted once for a double tap', async () => {
    const { runCheck, submitUrl } = await setUpCheck('test-still-running');
    await runTimersUntilSettled(Promise.all([runCheck(CHECK_KEY), runCheck(CHECK_KEY)]));
    expect(submitUrl).toHaveBeenCalledTimes(1);
  });

  it('resumes its scan after a failed poll', async () => {
    const { runCheck, submitUrl, getScanReport } = await setUpCheck('test-still-running');
    getScanReport.mockRejectedValueOnce(new CodedError('timeout', 'Scripted timeout.'));
    await runTimersUntilSettled(runCheck(CHECK_KEY));
    await runTimersUntilSettled(runCheck(CHECK_KEY));
    expect(submitUrl).toHaveBeenCalledTimes(1);
  });

  it('resumes its scan if the app was closed before the first poll', async () => {
    const { runCheck, services, submitUrl, readStoredChecks } =
      await setUpCheck('test-unknown-url');
    void runCheck(CHECK_KEY);
    await jest.advanceTimersByTimeAsync(1000);
    jest.clearAllTimers();

    await runTimersUntilSettled((await launchStores(services)).runCheck(CHECK_KEY));
    expect(submitUrl).toHaveBeenCalledTimes(1);
    expect(await readStoredChecks()).toMatchObject([{ state: 'completed' }]);
  });
});

describe('a failure', () => {
  it.each([
    ['test-rejected', 'invalid_key'],
    ['test-not-activated', 'account_inactive'],
    ['test-quota', 'quota_exceeded'],
    ['test-unavailable', 'service_unavailable'],
  ])('with %s is stored as %s', async (apiKey, errorCode) => {
    const { runCheck, readStoredChecks } = await setUpCheck(apiKey);
    await runCheck(CHECK_KEY);
    expect(await readStoredChecks()).toMatchObject([
      { state: 'failed', verdict: 'unknown', errorCode },
    ]);
  });

  it('is stored as offline if the connection was lost during the request', async () => {
    const { runCheck, device, getReport, readStoredChecks } = await setUpCheck('test-clean');
    getReport.mockImplementation(async () => {
      device.setOnline(false);
      throw new CodedError('connection_failed', 'Scripted connection loss.');
    });
    await runCheck(CHECK_KEY);
    expect(await readStoredChecks()).toMatchObject([{ errorCode: 'offline' }]);
  });
});

describe('a rescan', () => {
  async function rescanMaliciousUrl(apiKey) {
    const context = await setUpCheck('test-malicious');
    await context.runCheck(CHECK_KEY);
    context.device.state.apiKey = apiKey;
    await runTimersUntilSettled(context.runCheck(CHECK_KEY));
    return context;
  }

  it('replaces the result when it completes', async () => {
    const { readStoredChecks } = await rescanMaliciousUrl('test-clean');
    expect(await readStoredChecks()).toMatchObject([{ verdict: 'clean' }]);
  });

  it.each([
    ['failed', 'test-quota'],
    ['queued', 'test-still-running'],
  ])('keeps the result if it ends as %s', async (state, apiKey) => {
    const { readStoredChecks } = await rescanMaliciousUrl(apiKey);
    expect(await readStoredChecks()).toMatchObject([
      { state: 'completed', verdict: 'malicious' },
      { state },
    ]);
  });
});

describe('the lifetime of a check', () => {
  it('stores both of two concurrent checks', async () => {
    const { runCheck, readStoredChecks } = await setUpCheck('test-unknown-url');
    await runTimersUntilSettled(
      Promise.all([runCheck(CHECK_KEY), runCheck({ ...CHECK_KEY, hopUrl: HOP_URL })]),
    );
    expect(await readStoredChecks()).toMatchObject([
      { hopUrl: FINAL_URL, state: 'completed' },
      { hopUrl: HOP_URL, state: 'completed' },
    ]);
  });

  it('does not restore a deleted analysis', async () => {
    const { runCheck, stores, readStoredAnalyses } = await setUpCheck('test-unknown-url');
    const pendingCheck = runCheck(CHECK_KEY);
    await stores.deletion.getState().clearHistory();
    await runTimersUntilSettled(pendingCheck);
    expect(await readStoredAnalyses()).toEqual([]);
  });

  it('writes nothing while saveHistory is off', async () => {
    const { runCheck, stores, storage } = await setUpCheck('test-unknown-url', {
      saveHistory: false,
    });
    const setItem = jest.spyOn(storage, 'setItem');
    await runTimersUntilSettled(
      runCheck({ ...CHECK_KEY, analysisId: stores.analyses.createAnalysis(FINAL_URL) }),
    );
    expect(setItem).not.toHaveBeenCalled();
  });

  it('stores no failure for a cancelled lookup', async () => {
    const { runCheck, cancelCheck, getReport, readStoredChecks } = await setUpCheck('test-clean');
    getReport.mockReturnValue(new Promise(() => undefined));
    const pendingCheck = runCheck(CHECK_KEY);
    await jest.advanceTimersByTimeAsync(1000);
    cancelCheck(CHECK_KEY);
    await pendingCheck;
    expect(await readStoredChecks()).toEqual([]);
  });

  it.each([
    ['it is cancelled', ({ cancelCheck }) => cancelCheck(CHECK_KEY)],
    ['the key is removed', ({ stores }) => stores.apiKey.getState().removeApiKey()],
  ])('stops polling when %s', async (_cause, interruptCheck) => {
    const context = await setUpCheck('test-still-running');
    const pendingCheck = context.runCheck(CHECK_KEY);
    await jest.advanceTimersByTimeAsync(5000);
    await interruptCheck(context);
    await runTimersUntilSettled(pendingCheck);
    expect(context.getScanReport).toHaveBeenCalledTimes(1);
  });
});

describe('what is sent', () => {
  it('lacks the private parts by default', async () => {
    const { runCheck, getReport } = await setUpCheck('test-clean');
    await runCheck({ ...CHECK_KEY, hopUrl: `${FINAL_URL}?token=abc#top` });
    expect(getReport.mock.calls[0][0]).toBe(FINAL_URL);
  });

  it('is nothing for a local address', async () => {
    const { runCheck, getReport } = await setUpCheck('test-clean');
    await runCheck({ ...CHECK_KEY, hopUrl: 'http://localhost/' }, true);
    expect(getReport).not.toHaveBeenCalled();
  });

  it('is nothing without a key', async () => {
    const { runCheck, getReport } = await setUpCheck(null);
    await runCheck(CHECK_KEY);
    expect(getReport).not.toHaveBeenCalled();
  });
});

import { createSampleAnalysis } from '../../../dev/samples/sampleAnalyses';
import { createTestStores } from '../../../test/createTestStores';
import { CodedError } from '../CodedError';

const HOP_URL = 'https://short.example/a';
const FINAL_URL = 'https://shop.example/sale';
const ANALYSIS_ID = 'analysis-1';
const CHECK_KEY = { analysisId: ANALYSIS_ID, hopUrl: FINAL_URL };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Starts the stores as a launch of the app does, and opens the stored analysis. */
async function launchStores(apiKey, options) {
  const context = await createTestStores(options);
  context.device.state.apiKey = apiKey;
  await context.history.getState().loadEntries(1);
  await context.analyses.loadStore(context.history.getState().entries[0]);
  return { ...context, ...context.security.getState() };
}

async function setUpCheck(apiKey, settings = {}) {
  const analyses = [createSampleAnalysis([HOP_URL, FINAL_URL], { id: ANALYSIS_ID })];
  const context = await launchStores(apiKey, { analyses, settings });
  return {
    ...context,
    getReport: jest.spyOn(context.securityScanner, 'getReport'),
    submitUrl: jest.spyOn(context.securityScanner, 'submitUrl'),
    getScanReport: jest.spyOn(context.securityScanner, 'getScanReport'),
    readStoredChecks: async () => (await context.readStoredAnalyses())[0].securityChecks,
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
});

describe('a scan that is resumed after a restart of the app', () => {
  async function resumeAfterRestart() {
    const context = await setUpCheck('test-unknown-url');
    void context.runCheck(CHECK_KEY);
    await jest.advanceTimersByTimeAsync(1000);
    jest.clearAllTimers();

    const { runCheck } = await launchStores('test-unknown-url', { services: context.services });
    await runTimersUntilSettled(runCheck(CHECK_KEY));
    return context;
  }

  it('is not submitted again', async () => {
    expect((await resumeAfterRestart()).submitUrl).toHaveBeenCalledTimes(1);
  });

  it('completes', async () => {
    const { readStoredChecks } = await resumeAfterRestart();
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
    const { runCheck, deletion, readStoredAnalyses } = await setUpCheck('test-unknown-url');
    const pendingCheck = runCheck(CHECK_KEY);
    await deletion.getState().clearHistory();
    await runTimersUntilSettled(pendingCheck);
    expect(await readStoredAnalyses()).toEqual([]);
  });

  it('writes nothing while saveHistory is off', async () => {
    const { runCheck, analyses, storage } = await setUpCheck('test-unknown-url', {
      saveHistory: false,
    });
    const setItem = jest.spyOn(storage, 'setItem');
    await runTimersUntilSettled(
      runCheck({ ...CHECK_KEY, analysisId: analyses.createAnalysis(FINAL_URL) }),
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
    ['the key is removed', ({ apiKey }) => apiKey.getState().removeApiKey()],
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

import { runInTimeSlice } from './runInTimeSlice';

function runSlowTask() {
  return runInTimeSlice(() => {
    jest.advanceTimersByTime(10);
    return 'done';
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  delete globalThis.requestIdleCallback;
});

describe('runInTimeSlice', () => {
  it('does not count the time between tasks', async () => {
    await runInTimeSlice(() => undefined);
    jest.advanceTimersByTime(1000);
    await expect(runInTimeSlice(() => 'done')).resolves.toBe('done');
  });

  it('waits for a macrotask after a slow task', async () => {
    const outcome = runSlowTask();
    expect(jest.getTimerCount()).toBe(1);
    jest.runAllTimers();
    await expect(outcome).resolves.toBe('done');
  });

  it('resumes without a timer where idle callbacks exist', async () => {
    globalThis.requestIdleCallback = (callback) => Promise.resolve().then(callback);
    await expect(runSlowTask()).resolves.toBe('done');
  });
});

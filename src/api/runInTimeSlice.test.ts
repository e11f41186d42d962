import { runInTimeSlice } from './runInTimeSlice';

const runTaskFor = (durationMs) => runInTimeSlice(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.requestIdleCallback = jest.fn((callback) => callback());
});
afterEach(() => {
  delete globalThis.requestIdleCallback;
  jest.useRealTimers();
});

describe('runInTimeSlice', () => {
  it('does not count the time between tasks', async () => {
    await runTaskFor(0);
    jest.advanceTimersByTime(1000);
    await runTaskFor(0);
    expect(requestIdleCallback).not.toHaveBeenCalled();
  });

  it('yields once several short tasks have used up the time slice', async () => {
    await runTaskFor(4);
    await runTaskFor(4);
    expect(requestIdleCallback).toHaveBeenCalledTimes(1);
  });

  it('resumes without a timer where there are no idle callbacks', async () => {
    delete globalThis.requestIdleCallback;
    await expect(runTaskFor(10)).resolves.toBeUndefined();
  });
});

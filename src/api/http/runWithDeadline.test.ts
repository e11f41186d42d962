import { neverRespond } from '../../../test/routes';
import { runWithDeadline } from './runWithDeadline';

const racePendingPromise = (deadline) => deadline.race(neverRespond());

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('runWithDeadline', () => {
  it('rejects with "timeout" although the awaited promise ignores the signal', async () => {
    const outcome = runWithDeadline({ timeoutMs: 1000 }, racePendingPromise).catch(
      (error) => error,
    );
    await jest.advanceTimersByTimeAsync(1000);
    expect((await outcome).code).toBe('timeout');
  });

  it('rejects with "cancelled" when the signal aborts', async () => {
    const controller = new AbortController();
    const outcome = runWithDeadline({ signal: controller.signal }, racePendingPromise);
    controller.abort();
    await expect(outcome).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('does not start the operation if the signal is already aborted', async () => {
    const controller = new AbortController();
    const operation = jest.fn();
    controller.abort();
    await runWithDeadline({ signal: controller.signal }, operation).catch(() => undefined);
    expect(operation).not.toHaveBeenCalled();
  });

  it('aborts its own signal when the operation ends', async () => {
    const signal = await runWithDeadline({ timeoutMs: 1000 }, async (deadline) => deadline.signal);
    expect(signal.aborted).toBe(true);
  });

  it('clears its timer when the operation ends', async () => {
    await runWithDeadline({ timeoutMs: 1000 }, async () => undefined);
    expect(jest.getTimerCount()).toBe(0);
  });
});

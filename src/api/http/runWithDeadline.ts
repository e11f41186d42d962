import { CodedError } from '../CodedError';

export type Deadline = {
  /** Aborts on timeout, on cancellation and when the operation ends. Pass it to each request. */
  signal: AbortSignal;
  /**
   * Settles as `promise` does, unless the deadline passes first. It then rejects with a CodedError
   * whose `code` is 'timeout' or 'cancelled'.
   */
  race<Value>(promise: Promise<Value>): Promise<Value>;
};

type DeadlineOptions = {
  /** If absent, only `signal` ends the operation. */
  timeoutMs?: number;
  signal?: AbortSignal;
};

function createCancellationError(): Error {
  const error = new CodedError('cancelled', 'The operation was aborted through its signal.');
  error.name = 'AbortError';
  return error;
}

/** React Native's AbortSignal has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw createCancellationError();
  }
}

/**
 * Runs `operation`, which must pass everything that it awaits through `deadline.race`: the native
 * HTTP stack has no timeout, and can leave a read pending after an abort.
 */
export async function runWithDeadline<Result>(
  { timeoutMs, signal }: DeadlineOptions,
  operation: (deadline: Deadline) => Promise<Result>,
): Promise<Result> {
  throwIfCancelled(signal);

  const controller = new AbortController();
  let rejectExpiry: (error: Error) => void;
  const expiry = new Promise<never>((_resolve, reject) => {
    rejectExpiry = reject;
  });
  // The deadline can pass while no race is pending, which is not an unhandled rejection.
  expiry.catch(() => undefined);

  function expireWith(error: Error): void {
    rejectExpiry(error);
    controller.abort();
  }
  const handleAbort = () => expireWith(createCancellationError());
  const handleTimeout = () =>
    expireWith(new CodedError('timeout', `The operation exceeded timeoutMs=${timeoutMs}.`));

  signal?.addEventListener('abort', handleAbort);
  const timer = timeoutMs === undefined ? undefined : setTimeout(handleTimeout, timeoutMs);
  try {
    return await operation({
      signal: controller.signal,
      race: (promise) => Promise.race([expiry, promise]),
    });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', handleAbort);
    // Only an abort stops a transfer on iOS. Cancelling the body's reader does not.
    controller.abort();
  }
}

/** Settles as `operation` does, or rejects with the code 'cancelled' as soon as `signal` aborts. */
export function runCancellable<Result>(
  signal: AbortSignal | undefined,
  operation: () => Promise<Result>,
): Promise<Result> {
  return runWithDeadline({ signal }, (deadline) => deadline.race(operation()));
}

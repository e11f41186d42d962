const TIME_SLICE_MS = 6;
const MAX_IDLE_WAIT_MS = 50;

// Module state, because concurrent analyses share the one JavaScript thread. Only time spent in
// tasks is counted, so waiting for the network never causes a yield.
let busyMs = 0;
let pendingYield: Promise<void> | null = null;

/**
 * On React Native, a timer waits for the next frame and does not fire in the Android background,
 * and setImmediate is a microtask. An idle callback is a task of the runtime's own scheduler, which
 * runs right after pending input and rendering. Node has no idle callbacks.
 */
function scheduleMacrotask(callback: () => void): void {
  if (typeof requestIdleCallback === 'function') {
    requestIdleCallback(callback, { timeout: MAX_IDLE_WAIT_MS });
  } else {
    setTimeout(callback, 0);
  }
}

function yieldThread(): Promise<void> {
  pendingYield ??= new Promise((resolve) =>
    scheduleMacrotask(() => {
      busyMs = 0;
      pendingYield = null;
      resolve();
    }),
  );
  return pendingYield;
}

/** Runs a short `task`, after yielding to the UI if earlier tasks have used up `TIME_SLICE_MS`. */
export async function runInTimeSlice<Result>(task: () => Result): Promise<Result> {
  while (busyMs >= TIME_SLICE_MS) {
    await yieldThread();
  }
  const startTime = performance.now();
  const result = task();
  busyMs += performance.now() - startTime;
  return result;
}

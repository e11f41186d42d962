const TIME_SLICE_MS = 6;
const MAX_IDLE_WAIT_MS = 50;

// Module state, because concurrent analyses share the one JavaScript thread. Only time spent in
// tasks is counted, so waiting for the network never causes a yield.
let busyMs = 0;

/**
 * On React Native, a timer waits for the next frame and does not fire in the Android background,
 * and setImmediate is a microtask. An idle callback is a task of the runtime's own scheduler, which
 * runs right after pending input and rendering.
 */
function waitForMacrotask(): Promise<void> {
  return new Promise((resolve) => {
    if (typeof requestIdleCallback === 'function') {
      requestIdleCallback(() => resolve(), { timeout: MAX_IDLE_WAIT_MS });
      return;
    }
    // Node has no idle callbacks. A message is its macrotask without a timer's minimum delay.
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

/** Runs a short `task`, then yields to the UI if the tasks so far have used up `TIME_SLICE_MS`. */
export async function runInTimeSlice<Result>(task: () => Result): Promise<Result> {
  const startTime = performance.now();
  const result = task();
  busyMs += performance.now() - startTime;
  if (busyMs >= TIME_SLICE_MS) {
    await waitForMacrotask();
    busyMs = 0;
  }
  return result;
}

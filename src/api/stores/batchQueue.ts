import type { DeviceProfile } from '../analysis/deviceProfiles';
import { createLinkScheduler, type ScheduleHop } from '../batch/createLinkScheduler';
import { hasLinkFailed } from '../batch/linkCategories';
import type { Services, Unsubscribe } from '../services';
import type { AnalysisState, AnalysisStore } from './analysisStore';

/** With 'offline' and 'background' the queue is paused, and resumes by itself. */
type QueueStatus = 'idle' | 'running' | 'offline' | 'background';

export type QueueState = { status: QueueStatus; queuedCount: number };

// A request can fail as offline while the monitor reports a connection, and no event follows that.
export const OFFLINE_RETRY_DELAY_MS = 5000;

/** False if the user has analyzed the link on its Result screen while it was queued. */
function shouldRunLink({ analysis, run }: AnalysisState): boolean {
  return run.status !== 'running' && (analysis.status === 'pending' || hasLinkFailed(analysis));
}

/** Runs the analyses of a batch. An analysis stays queued until it ends, so a pause loses none. */
export function createBatchQueue(
  { networkMonitor, appLifecycle }: Services,
  onChange: (state: QueueState) => void,
) {
  const queuedProfiles = new Map<AnalysisStore, DeviceProfile>();
  // Excludes a run that the user starts on Result, which a pause must not abort.
  const runningStores = new Set<AnalysisStore>();
  let status: QueueStatus = 'idle';
  let abortController: AbortController | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let subscriptions: Unsubscribe[] = [];

  function setStatus(nextStatus: QueueStatus): void {
    status = nextStatus;
    onChange({ status, queuedCount: queuedProfiles.size });
  }

  function dequeueLink(store: AnalysisStore): void {
    queuedProfiles.delete(store);
    onChange({ status, queuedCount: queuedProfiles.size });
  }

  async function runLink(store: AnalysisStore, scheduleHop: ScheduleHop, signal: AbortSignal) {
    if (signal.aborted) {
      return;
    }
    if (!shouldRunLink(store.getState())) {
      dequeueLink(store);
      return;
    }
    const { runAnalysis } = store.getState();
    const options = { deviceProfile: queuedProfiles.get(store), scheduleHop, isUnattended: true };
    runningStores.add(store);
    // An unexpected error leaves its link unchecked, and must not stop the other links.
    const runResult = await runAnalysis(options).catch(() => 'cancelled');
    if (signal.aborted) {
      return;
    }
    runningStores.delete(store);
    if (runResult !== 'offline') {
      dequeueLink(store);
    }
  }

  async function runQueuedLinks(signal: AbortSignal): Promise<void> {
    const scheduleLink = createLinkScheduler();
    await Promise.all(
      [...queuedProfiles.keys()].map((store) =>
        scheduleLink(store.getState().analysis.normalizedUrl, (scheduleHop) =>
          runLink(store, scheduleHop, signal),
        ),
      ),
    );
  }

  function abortRuns(): void {
    clearTimeout(retryTimer);
    abortController?.abort();
    runningStores.forEach((store) => store.getState().cancelRun());
    runningStores.clear();
  }

  async function resumeQueue(): Promise<void> {
    abortRuns();
    abortController = new AbortController();
    const { signal } = abortController;
    if ((await networkMonitor.isOnline()) && !signal.aborted) {
      setStatus('running');
      await runQueuedLinks(signal);
    }
    if (signal.aborted) {
      return;
    }
    if (queuedProfiles.size === 0) {
      stopQueue();
    } else {
      setStatus('offline');
      retryTimer = setTimeout(resumeQueue, OFFLINE_RETRY_DELAY_MS);
    }
  }

  function handleNetworkChange(isOnline: boolean): void {
    if (!isOnline && status === 'running') {
      abortRuns();
      setStatus('offline');
    } else if (isOnline && status === 'offline') {
      void resumeQueue();
    }
  }

  function handleLifecycleChange(isInForeground: boolean): void {
    if (!isInForeground) {
      abortRuns();
      setStatus('background');
    } else if (status === 'background') {
      void resumeQueue();
    }
  }

  /** Aborts the runs in flight and empties the queue. */
  function stopQueue(): void {
    abortRuns();
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
    queuedProfiles.clear();
    setStatus('idle');
  }

  /** Replaces the queue with `stores`. */
  function startQueue(stores: AnalysisStore[], deviceProfile: DeviceProfile): void {
    stopQueue();
    for (const store of stores) {
      queuedProfiles.set(store, deviceProfile);
      store.getState().allowWrite();
    }
    subscriptions = [
      networkMonitor.subscribe(handleNetworkChange),
      appLifecycle.subscribe(handleLifecycleChange),
    ];
    setStatus('running');
    void resumeQueue();
  }

  return { startQueue, stopQueue, isQueued: (store: AnalysisStore) => queuedProfiles.has(store) };
}

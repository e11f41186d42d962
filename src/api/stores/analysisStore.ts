import { createStore } from 'zustand/vanilla';
import type { AnalysisOptions } from '../analysis/analysisOptions';
import type { AnalysisResult, Hop, PausedRequest } from '../analysis/analysisResult';
import { USER_AGENTS, type DeviceProfile } from '../analysis/deviceProfiles';
import type { Services, Unsubscribe } from '../services';
import { applyResult, shouldKeepStoredResult } from '../storage/analysisRecord';
import { getAnalysisKey } from '../storage/analysisRepository';
import type { Analysis } from '../storage/analysisSchema';
import { normalizeUrl } from '../url/normalizeUrl';
import { analyzeWhenOnline } from './analyzeWhenOnline';
import type { HistoryStore } from './historyStore';
import type { SettingsStore } from './settingsStore';

export type ActiveRun = {
  status: 'running';
  deviceProfile: DeviceProfile;
  hops: Hop[];
  currentUrl: string;
  /** The request that waits for `answerPause`. */
  pausedRequest: PausedRequest | null;
};

/** Progress is never stored. 'failed' is a re-analysis that left the earlier result in place. */
type Run =
  | { status: 'idle' }
  | ActiveRun
  | { status: 'failed'; result: AnalysisResult; deviceProfile: DeviceProfile };

type RunOptions = {
  deviceProfile?: DeviceProfile;
  scheduleHop?: AnalysisOptions['scheduleHop'];
  /**
   * An unattended run declines every pause, and discards its result if the device is offline. It
   * does not call `allowWrite`, because it may have been queued before a deletion.
   */
  isUnattended?: boolean;
};

export type AnalysisState = {
  analysis: Analysis;
  run: Run;
  isInHistory: boolean;
  hasSaveFailed: boolean;
  /** Traces the link, replacing any active run, and saves the outcome once. */
  runAnalysis(options?: RunOptions): Promise<'finished' | 'cancelled' | 'offline'>;
  cancelRun(): void;
  answerPause(isApproved: boolean): void;
  /**
   * Registers a screen that shows pauses. Unregistering the last one declines the current and later
   * pauses of the active run, so that the run still ends and is saved.
   */
  registerPausePrompt(): Unsubscribe;
  /** Lets later writes store the analysis again if it has been deleted from the history. */
  allowWrite(): void;
  /** Applies `changes` and saves the analysis, unless it has been deleted. */
  updateAnalysis(changes: Partial<Pick<Analysis, 'isFavourite' | 'securityChecks'>>): Promise<void>;
  /** Writes the analysis if it is in the history already or the saveHistory setting is on. */
  saveAnalysis(): Promise<void>;
};

export type AnalysisStoreDependencies = {
  services: Services;
  settings: SettingsStore;
  history: HistoryStore;
};

/** Holds one analysis and its active run. The run is independent of any screen. */
export function createAnalysisStore(
  initialState: Pick<AnalysisState, 'analysis' | 'isInHistory'>,
  { services, settings, history }: AnalysisStoreDependencies,
) {
  let abortController: AbortController | null = null;
  let resolvePause: ((isApproved: boolean) => void) | null = null;
  let shouldDeclinePauses = false;
  let pausePromptCount = 0;

  return createStore<AnalysisState>((set, get) => {
    function updateRun(getChanges: (run: ActiveRun) => Partial<ActiveRun>): void {
      const { run } = get();
      if (run.status === 'running') {
        set({ run: { ...run, ...getChanges(run) } });
      }
    }

    async function confirmRequest(pausedRequest: PausedRequest): Promise<boolean> {
      if (shouldDeclinePauses) {
        return false;
      }
      return new Promise((resolve) => {
        resolvePause = resolve;
        updateRun(() => ({ pausedRequest }));
      });
    }

    /** Resolves with null if the run is cancelled. */
    async function traceLink(
      deviceProfile: DeviceProfile,
      { scheduleHop, isUnattended }: RunOptions,
    ): Promise<AnalysisResult | null> {
      abortController = new AbortController();
      const { signal } = abortController;
      const { redirectLimit, timeoutSec } = settings.getState();
      const { normalizedUrl } = get().analysis;
      // The editor saves a link as it was written.
      const currentUrl = normalizeUrl(normalizedUrl) ?? normalizedUrl;
      set({ run: { status: 'running', deviceProfile, hops: [], currentUrl, pausedRequest: null } });

      try {
        const result = await analyzeWhenOnline(currentUrl, services.networkMonitor, {
          httpClient: services.httpClient,
          userAgent: USER_AGENTS[deviceProfile],
          redirectLimit,
          timeoutSec,
          signal,
          scheduleHop,
          confirmRequest: isUnattended ? undefined : confirmRequest,
          onRequest: (url) => updateRun(() => ({ currentUrl: url })),
          onHop: (hop) => updateRun(({ hops }) => ({ hops: [...hops.slice(0, hop.index), hop] })),
        });
        return signal.aborted ? null : result;
      } catch (error) {
        if (signal.aborted) {
          return null;
        }
        set({ run: { status: 'idle' } });
        throw error;
      }
    }

    async function writeAnalysis(): Promise<void> {
      if (!get().isInHistory && !settings.getState().saveHistory) {
        set({ hasSaveFailed: false });
        return;
      }
      try {
        const isInHistory = await history.getState().writeAnalysis(get().analysis);
        set({ isInHistory, hasSaveFailed: false });
      } catch {
        set({ hasSaveFailed: true });
      }
    }

    return {
      ...initialState,
      run: { status: 'idle' },
      hasSaveFailed: false,

      async runAnalysis(options = {}) {
        const { deviceProfile = get().analysis.deviceProfile, isUnattended = false } = options;
        get().cancelRun();
        shouldDeclinePauses = false;
        if (!isUnattended) {
          get().allowWrite();
        }
        void settings.getState().changeSetting('hasSeenVisitNotice', true);

        const result = await traceLink(deviceProfile, options);
        if (result === null) {
          return 'cancelled';
        }
        if (isUnattended && result.errorCode === 'offline') {
          set({ run: { status: 'idle' } });
          return 'offline';
        }

        const { analysis } = get();
        if (shouldKeepStoredResult(analysis, result)) {
          set({
            run:
              result.status === 'failed'
                ? { status: 'failed', result, deviceProfile }
                : { status: 'idle' },
          });
        } else {
          set({ analysis: applyResult(analysis, result, deviceProfile), run: { status: 'idle' } });
          await writeAnalysis();
        }
        return 'finished';
      },

      cancelRun() {
        if (get().run.status === 'running') {
          abortController?.abort();
          set({ run: { status: 'idle' } });
        }
      },

      answerPause(isApproved) {
        resolvePause?.(isApproved);
        updateRun(() => ({ pausedRequest: null }));
      },

      registerPausePrompt() {
        pausePromptCount += 1;
        shouldDeclinePauses = false;
        return () => {
          pausePromptCount -= 1;
          if (pausePromptCount === 0) {
            shouldDeclinePauses = true;
            get().answerPause(false);
          }
        };
      },

      allowWrite: () => history.getState().allowWrite(getAnalysisKey(get().analysis)),

      updateAnalysis(changes) {
        set({ analysis: { ...get().analysis, ...changes } });
        return writeAnalysis();
      },

      saveAnalysis() {
        get().allowWrite();
        return writeAnalysis();
      },
    };
  });
}

export type AnalysisStore = ReturnType<typeof createAnalysisStore>;

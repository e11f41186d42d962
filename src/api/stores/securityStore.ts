import { createStore } from 'zustand/vanilla';
import { runCancellable } from '../http/runWithDeadline';
import { fetchReport, type CheckProgress } from '../security/fetchReport';
import { planSubmission } from '../security/planSubmission';
import { runWhenOnline } from '../security/runWhenOnline';
import { getScannerErrorCode } from '../security/scannerErrorCodes';
import {
  applyError,
  applyReport,
  createQueuedCheck,
  findUrlChecks,
  removeUnfinishedCheck,
  upsertCheck,
} from '../security/securityChecks';
import type { Services } from '../services';
import type { SecurityCheck } from '../storage/securityCheckSchema';
import type { AnalysisRegistry } from './analysisRegistry';
import type { ApiKeyStore } from './apiKeyStore';

/** Identifies one URL of one analysis. */
export type CheckKey = { analysisId: string; hopUrl: string };

type Run = CheckKey & {
  submittedUrl: string;
  progress: CheckProgress;
  abortController: AbortController;
};

type SecurityState = {
  /** The checks in progress. Their outcomes are stored with their analyses. */
  runs: Run[];
  /**
   * Resumes the URL's unfinished scan, rescans it if it has a result, or else looks it up. Private
   * parts are removed unless `shouldSendPrivateParts` is true. Does nothing if the URL must not be
   * sent or its check is in progress.
   */
  runCheck(key: CheckKey, shouldSendPrivateParts?: boolean): Promise<void>;
  /** Stops the requests. A scan that was submitted can be resumed. */
  cancelCheck(key: CheckKey): void;
  /** Removes the record of a queued or failed attempt. */
  discardAttempt(key: CheckKey): Promise<void>;
};

type Dependencies = { services: Services; analyses: AnalysisRegistry; apiKey: ApiKeyStore };

export function findRun(runs: Run[], { analysisId, hopUrl }: CheckKey): Run | undefined {
  return runs.find((run) => run.analysisId === analysisId && run.hopUrl === hopUrl);
}

/** Runs VirusTotal checks, independently of any screen. */
export function createSecurityStore({ services, analyses, apiKey: apiKeyStore }: Dependencies) {
  function getChecks(analysisId: string): SecurityCheck[] {
    return analyses.getStore(analysisId).getState().analysis.securityChecks;
  }

  function saveChecks(analysisId: string, securityChecks: SecurityCheck[]): Promise<void> {
    return analyses.getStore(analysisId).getState().updateAnalysis({ securityChecks });
  }

  /** Resolves with the check to store, or null if there is no key or the run is cancelled. */
  async function fetchOutcome(
    { analysisId, hopUrl, submittedUrl, abortController: { signal } }: Run,
    onProgress: (progress: CheckProgress) => void,
  ): Promise<SecurityCheck | null> {
    const apiKey = await apiKeyStore.getState().readApiKey();
    if (apiKey === null) {
      return null;
    }

    const sameUrlChecks = getChecks(analysisId).filter(
      (check) => check.submittedUrl === submittedUrl,
    );
    const { completedCheck, unfinishedCheck } = findUrlChecks(sameUrlChecks, hopUrl);
    let check = createQueuedCheck({
      hopUrl,
      submittedUrl,
      scanId: unfinishedCheck?.scanId ?? null,
    });
    const request = {
      scanner: services.securityScanner,
      apiKey,
      signal,
      url: submittedUrl,
      scanId: check.scanId,
      isRescan: completedCheck !== null,
      onProgress,
      // The scan id is stored at once, because the app can be closed while it polls.
      onSubmit(scanId: string) {
        check = { ...check, scanId };
        void saveChecks(analysisId, upsertCheck(getChecks(analysisId), check));
      },
    };

    try {
      const report = await runWhenOnline(services.networkMonitor, () =>
        runCancellable(signal, () => fetchReport(request)),
      );
      return report === null ? check : applyReport(check, report);
    } catch (error) {
      return signal.aborted ? null : applyError(check, getScannerErrorCode(error));
    }
  }

  const store = createStore<SecurityState>((set, get) => {
    function setProgress({ abortController }: Run, progress: CheckProgress): void {
      set({
        runs: get().runs.map((run) =>
          run.abortController === abortController ? { ...run, progress } : run,
        ),
      });
    }

    function endRun({ abortController }: Run): void {
      abortController.abort();
      set({ runs: get().runs.filter((run) => run.abortController !== abortController) });
    }

    return {
      runs: [],

      async runCheck(key, shouldSendPrivateParts = false) {
        const submission = planSubmission(key.hopUrl);
        if (submission.status === 'refused' || findRun(get().runs, key)) {
          return;
        }
        const { url, privateParts } = submission;
        const submittedUrl =
          privateParts === null || shouldSendPrivateParts ? url : privateParts.publicUrl;
        const run: Run = {
          ...key,
          submittedUrl,
          progress: { status: 'looking_up' },
          abortController: new AbortController(),
        };

        set({ runs: [...get().runs, run] });
        const check = await fetchOutcome(run, (progress) => setProgress(run, progress));
        endRun(run);
        if (check !== null) {
          await saveChecks(key.analysisId, upsertCheck(getChecks(key.analysisId), check));
        }
      },

      cancelCheck(key) {
        const run = findRun(get().runs, key);
        if (run !== undefined) {
          endRun(run);
        }
      },

      discardAttempt: ({ analysisId, hopUrl }) =>
        saveChecks(analysisId, removeUnfinishedCheck(getChecks(analysisId), hopUrl)),
    };
  });

  // A key that the user has removed is not sent again.
  apiKeyStore.subscribe(({ status }) => {
    if (status === 'missing') {
      const { runs, cancelCheck } = store.getState();
      runs.forEach(cancelCheck);
    }
  });
  return store;
}

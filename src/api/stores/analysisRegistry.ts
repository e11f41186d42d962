import type { DeviceProfile } from '../analysis/deviceProfiles';
import { createPendingAnalysis } from '../storage/analysisRecord';
import { getAnalysisKey } from '../storage/analysisRepository';
import type { Analysis } from '../storage/analysisSchema';
import type { HistoryEntry } from '../storage/historyEntry';
import {
  createAnalysisStore,
  type AnalysisStore,
  type AnalysisStoreDependencies,
} from './analysisStore';

/** Keeps one store for each analysis id, so that an update notifies only its own subscribers. */
export function createAnalysisRegistry(dependencies: AnalysisStoreDependencies) {
  const { services, history } = dependencies;
  const storesById = new Map<string, AnalysisStore>();
  const defaultDeviceProfile: DeviceProfile = services.platform === 'ios' ? 'iphone' : 'android';
  let lastCreationTime = 0;

  function registerAnalysis(analysis: Analysis, isInHistory: boolean): void {
    if (!storesById.has(analysis.id)) {
      storesById.set(analysis.id, createAnalysisStore({ analysis, isInHistory }, dependencies));
    }
  }

  function getStore(analysisId: string): AnalysisStore {
    const store = storesById.get(analysisId);
    if (store === undefined) {
      throw new Error(`No analysis is registered for analysisId "${analysisId}".`);
    }
    return store;
  }

  /** Registers a pending analysis, with no request and no write, and returns its id. */
  function createAnalysis(
    normalizedUrl: string,
    { inputUrl = normalizedUrl, deviceProfile = defaultDeviceProfile } = {},
  ): string {
    // Distinct times keep analyses that are created in the same millisecond in order.
    lastCreationTime = Math.max(Date.now(), lastCreationTime + 1);
    const analysis = createPendingAnalysis({
      id: services.createUuid(),
      inputUrl,
      normalizedUrl,
      createdAt: new Date(lastCreationTime).toISOString(),
      deviceProfile,
    });
    registerAnalysis(analysis, false);
    return analysis.id;
  }

  /** Creates an analysis, starts its run and returns its id. */
  function startAnalysis(normalizedUrl: string, inputUrl = normalizedUrl): string {
    const analysisId = createAnalysis(normalizedUrl, { inputUrl });
    void getStore(analysisId).getState().runAnalysis();
    return analysisId;
  }

  /** Resolves with the store of a history entry, or null if its record cannot be read. */
  async function loadStore({ id, key }: HistoryEntry): Promise<AnalysisStore | null> {
    if (!storesById.has(id)) {
      const analyses = await history.getState().readAnalyses([key]);
      analyses.forEach((analysis) => registerAnalysis(analysis, true));
    }
    return storesById.get(id) ?? null;
  }

  /** The store of a deleted analysis stays registered, because a batch row can still open it. */
  function markDeleted(keys: ReadonlySet<string>): void {
    for (const store of storesById.values()) {
      if (keys.has(getAnalysisKey(store.getState().analysis))) {
        store.setState({ isInHistory: false, hasSaveFailed: false });
      }
    }
  }

  history.subscribe(({ lastRemovedKeys }, previousState) => {
    if (lastRemovedKeys !== previousState.lastRemovedKeys) {
      markDeleted(lastRemovedKeys);
    }
  });

  return { defaultDeviceProfile, getStore, createAnalysis, startAnalysis, loadStore };
}

export type AnalysisRegistry = ReturnType<typeof createAnalysisRegistry>;

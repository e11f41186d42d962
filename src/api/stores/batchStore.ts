import { createStore } from 'zustand/vanilla';
import type { DeviceProfile } from '../analysis/deviceProfiles';
import {
  categorizeLink,
  createCategoryCounts,
  updateCategoryCounts,
  type BatchFilter,
  type CategoryCounts,
  type LinkCategory,
} from '../batch/linkCategories';
import type { Services } from '../services';
import type { AnalysisRegistry } from './analysisRegistry';
import type { AnalysisStore } from './analysisStore';
import { createBatchDraftSlice, type BatchDraftSlice } from './batchDraftSlice';
import { createBatchQueue, type QueueState } from './batchQueue';

/** Never changes, so that a result re-renders only the row that subscribes to `store`. */
export type BatchLink = { index: number; analysisId: string; store: AnalysisStore };

type BatchResultsSlice = QueueState & {
  /** In input order. */
  links: BatchLink[];
  filter: BatchFilter;
  filteredLinks: BatchLink[];
  counts: CategoryCounts;
  deviceProfile: DeviceProfile;
  /** Whether the queued links already have a failed result. */
  isRetrying: boolean;
  /** Whether a result has changed since the last export. */
  hasUnexportedResults: boolean;
  /** Replaces the results with a run of `normalizedUrls`, traced as the draft's device. */
  startBatch(normalizedUrls: string[]): void;
  /** Keeps the finished results. */
  cancelBatch(): void;
  runLinks(category: 'unchecked' | 'failed'): void;
  isQueued(link: BatchLink): boolean;
  setFilter(filter: BatchFilter): void;
  markExported(): void;
};

type BatchState = BatchDraftSlice & BatchResultsSlice;

type Dependencies = { services: Services; analyses: AnalysisRegistry };

/** A link that waits for its retry does not count as checked. */
export function selectCheckedCount({ counts, isRetrying, queuedCount }: BatchState): number {
  return counts.all - counts.unchecked - (isRetrying ? queuedCount : 0);
}

/** Returns `links` without `link` if it is present, or else with `link` in input order. */
function toggleLink(links: BatchLink[], link: BatchLink): BatchLink[] {
  // Links finish roughly in input order, so a search from the end takes few steps.
  let listIndex = links.length - 1;
  while ((links[listIndex]?.index ?? -1) > link.index) {
    listIndex -= 1;
  }
  const updatedLinks = links.slice();
  if (links[listIndex] === link) {
    updatedLinks.splice(listIndex, 1);
  } else {
    updatedLinks.splice(listIndex + 1, 0, link);
  }
  return updatedLinks;
}

/** Holds "Check many", so that leaving its screen neither stops the batch nor loses the list. */
export function createBatchStore({ services, analyses }: Dependencies) {
  const categoriesByLink = new Map<BatchLink, LinkCategory[]>();

  return createStore<BatchState>((set, get) => {
    const queue = createBatchQueue(services, set);

    function listLinks(category: LinkCategory): BatchLink[] {
      return get().links.filter((link) => categoriesByLink.get(link)?.includes(category));
    }

    function recategorizeLink(link: BatchLink): void {
      const previousCategories = categoriesByLink.get(link);
      // The link of a replaced batch can still be re-analyzed from History.
      if (previousCategories === undefined) {
        return;
      }
      const categories = categorizeLink(link.store.getState().analysis);
      categoriesByLink.set(link, categories);
      const { counts, filter, filteredLinks } = get();
      const hasMatchChanged = categories.includes(filter) !== previousCategories.includes(filter);
      set({
        counts: updateCategoryCounts(counts, previousCategories, categories),
        filteredLinks: hasMatchChanged ? toggleLink(filteredLinks, link) : filteredLinks,
        hasUnexportedResults: true,
      });
    }

    function createLink(url: string, index: number): BatchLink {
      const analysisId = analyses.createAnalysis(url, { deviceProfile: get().draft.deviceProfile });
      const link = { index, analysisId, store: analyses.getStore(analysisId) };
      categoriesByLink.set(link, categorizeLink(link.store.getState().analysis));
      link.store.subscribe((state, previousState) => {
        if (state.analysis !== previousState.analysis) {
          recategorizeLink(link);
        }
      });
      return link;
    }

    return {
      ...createBatchDraftSlice(set, get, analyses.defaultDeviceProfile),
      status: 'idle',
      queuedCount: 0,
      links: [],
      filter: 'all',
      filteredLinks: [],
      counts: createCategoryCounts(0),
      deviceProfile: analyses.defaultDeviceProfile,
      isRetrying: false,
      hasUnexportedResults: false,

      startBatch(normalizedUrls) {
        const { text, deviceProfile } = get().draft;
        categoriesByLink.clear();
        const links = normalizedUrls.map(createLink);
        set({
          view: 'results',
          submittedText: text,
          links,
          filter: 'all',
          filteredLinks: links,
          counts: createCategoryCounts(links.length),
          deviceProfile,
          hasUnexportedResults: false,
        });
        get().runLinks('unchecked');
      },

      cancelBatch: queue.stopQueue,

      runLinks(category) {
        const stores = listLinks(category).map((link) => link.store);
        set({ isRetrying: category === 'failed' });
        queue.startQueue(stores, get().deviceProfile);
      },

      isQueued: (link) => queue.isQueued(link.store),

      setFilter: (filter) => set({ filter, filteredLinks: listLinks(filter) }),

      markExported: () => set({ hasUnexportedResults: false }),
    };
  });
}

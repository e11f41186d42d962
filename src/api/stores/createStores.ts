import type { Services } from '../services';
import { createAnalysisRegistry } from './analysisRegistry';
import { createDeletionStore } from './deletionStore';
import { createHistoryStore } from './historyStore';
import { createLinkInputStore } from './linkInputStore';
import { createSettingsStore } from './settingsStore';
import { createSnackbarStore } from './snackbarStore';

export function createStores(services: Services) {
  const snackbar = createSnackbarStore();
  const settings = createSettingsStore(services, snackbar);
  const history = createHistoryStore(services);
  const analyses = createAnalysisRegistry({ services, settings, history });
  return {
    snackbar,
    settings,
    history,
    analyses,
    deletion: createDeletionStore(history, snackbar),
    linkInput: createLinkInputStore(analyses, settings),
  };
}

export type Stores = ReturnType<typeof createStores>;

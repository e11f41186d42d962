import type { Services } from '../services';
import { createAnalysisRegistry } from './analysisRegistry';
import { createApiKeyStore } from './apiKeyStore';
import { createBatchStore } from './batchStore';
import { createCampaignStore } from './campaignStore';
import { createDeletionStore } from './deletionStore';
import { createHistoryStore } from './historyStore';
import { createLinkInputStore } from './linkInputStore';
import { createSecurityStore } from './securityStore';
import { createSettingsStore } from './settingsStore';
import { createSnackbarStore } from './snackbarStore';

export function createStores(services: Services) {
  const snackbar = createSnackbarStore();
  const settings = createSettingsStore(services, snackbar);
  const history = createHistoryStore(services.storage);
  const analyses = createAnalysisRegistry({ services, settings, history });
  const apiKey = createApiKeyStore(services);
  return {
    snackbar,
    settings,
    history,
    analyses,
    apiKey,
    deletion: createDeletionStore(history, snackbar),
    linkInput: createLinkInputStore(analyses, settings),
    security: createSecurityStore({ services, analyses, apiKey }),
    campaigns: createCampaignStore({ services, settings, snackbar }),
    batch: createBatchStore({ services, analyses }),
  };
}

export type Stores = ReturnType<typeof createStores>;

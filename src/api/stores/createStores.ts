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
  const campaigns = createCampaignStore({ services, settings, snackbar });
  return {
    snackbar,
    settings,
    history,
    analyses,
    apiKey,
    campaigns,
    deletion: createDeletionStore({ services, history, campaigns, snackbar }),
    linkInput: createLinkInputStore(analyses, settings),
    security: createSecurityStore({ services, analyses, apiKey }),
    batch: createBatchStore({ services, analyses }),
  };
}

export type Stores = ReturnType<typeof createStores>;

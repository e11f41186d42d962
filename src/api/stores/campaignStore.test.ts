import { createMemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { createTestStores } from '../../../test/createTestStores';
import campaignsV1 from '../../../test/fixtures/campaignsV1.json';

const TAGS = [{ key: 'utm_source', value: 'news' }];
const NEWER_RECORD = '{"formatVersion":99,"data":[]}';

let storage;
let stores;

const getCampaigns = () => stores.campaigns.getState();
const getPresetNames = () => getCampaigns().presets.map(({ name }) => name);
const getSnackbarMessage = () => stores.snackbar.getState().message;
const savePreset = (name) => getCampaigns().savePreset({ name, tags: TAGS });
const failOnce = (methodName) =>
  jest.spyOn(storage, methodName).mockRejectedValueOnce(new Error('Storage failure.'));

async function restartStores() {
  stores = await createTestStores({ services: { storage } });
}

async function reloadStores() {
  await restartStores();
  await getCampaigns().loadCampaigns();
}

beforeEach(async () => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
  await restartStores();
});

describe('records of format 1', () => {
  beforeEach(async () => {
    Object.entries(campaignsV1).forEach(([key, record]) =>
      storage.items.set(key, JSON.stringify(record)),
    );
    await reloadStores();
  });

  it('opens the presets', () => {
    expect(getCampaigns().presets).toMatchObject([
      { name: 'Newsletter', tags: [...TAGS, { key: 'utm_campaign', value: '{{campaign.name}}' }] },
    ]);
  });

  it('opens the suggestions', () => {
    expect(getCampaigns().suggestions).toEqual([...TAGS, { key: 'utm_term', value: 'café crème' }]);
  });
});

describe('loadCampaigns', () => {
  it('reads the storage once', async () => {
    const getAllKeys = jest.spyOn(storage, 'getAllKeys');
    await Promise.all([getCampaigns().loadCampaigns(), getCampaigns().loadCampaigns()]);
    expect(getAllKeys).toHaveBeenCalledTimes(1);
  });

  it('reports a failed read', async () => {
    failOnce('getAllKeys');
    await reloadStores();
    expect(getCampaigns().hasUnreadablePresets).toBe(true);
  });

  it('reads again after a failed read', async () => {
    await savePreset('Mail');
    failOnce('getAllKeys');
    await reloadStores();
    await getCampaigns().loadCampaigns();
    expect(getPresetNames()).toEqual(['Mail']);
  });
});

describe('presets', () => {
  it('are sorted by name after a restart', async () => {
    await savePreset('Social');
    await savePreset(' mail ');
    await reloadStores();
    expect(getPresetNames()).toEqual(['mail', 'Social']);
  });

  it('keeps a new name after a restart', async () => {
    await savePreset('mail');
    await getCampaigns().savePreset({ ...getCampaigns().presets[0], name: 'Mail' });
    await reloadStores();
    expect(getPresetNames()).toEqual(['Mail']);
  });

  it('keeps a deletion after a restart', async () => {
    await savePreset('Mail');
    await getCampaigns().deletePreset(getCampaigns().presets[0].id);
    await reloadStores();
    expect(getPresetNames()).toEqual([]);
  });

  it.each([
    [' ', 'missing_name'],
    ['MAIL ', 'duplicate_name'],
  ])('rejects the name "%s" with %s', async (name, expected) => {
    await savePreset('Mail');
    expect(await savePreset(name)).toBe(expected);
  });

  it('saves one preset for two concurrent calls', async () => {
    await Promise.all([savePreset('Mail'), savePreset('Mail')]);
    expect(getPresetNames()).toEqual(['Mail']);
  });

  it('reports a failed write', async () => {
    failOnce('setItem');
    expect(await savePreset('Mail')).toBe('write_failed');
  });

  it('does not list a preset whose write failed', async () => {
    failOnce('setItem');
    await savePreset('Mail');
    expect(getPresetNames()).toEqual([]);
  });

  it('keeps a preset whose deletion failed', async () => {
    await savePreset('Mail');
    failOnce('removeMany');
    await getCampaigns().deletePreset(getCampaigns().presets[0].id);
    expect(getPresetNames()).toEqual(['Mail']);
  });

  it('reports a failed deletion', async () => {
    failOnce('removeMany');
    await getCampaigns().deletePreset('preset-1');
    expect(getSnackbarMessage()).toBe("Couldn't delete the preset");
  });

  it('leaves an unreadable preset in storage', async () => {
    storage.items.set('campaignPreset:1', NEWER_RECORD);
    await savePreset('Mail');
    expect(storage.items.get('campaignPreset:1')).toBe(NEWER_RECORD);
  });
});

describe('suggestions', () => {
  it('adds to stored suggestions that are not loaded yet', async () => {
    await getCampaigns().recordSuggestions(TAGS);
    await restartStores();
    await getCampaigns().recordSuggestions([{ key: 'utm_source', value: 'ads' }]);
    await reloadStores();
    expect(getCampaigns().suggestions.map(({ value }) => value)).toEqual(['ads', 'news']);
  });

  it('records nothing while history is off', async () => {
    await stores.settings.getState().changeSetting('saveHistory', false);
    await getCampaigns().recordSuggestions(TAGS);
    await reloadStores();
    expect(getCampaigns().suggestions).toEqual([]);
  });

  it.each(['{', NEWER_RECORD])('does not overwrite the unreadable record %s', async (text) => {
    storage.items.set('campaignSuggestions', text);
    await getCampaigns().recordSuggestions(TAGS);
    expect(storage.items.get('campaignSuggestions')).toBe(text);
  });

  it('reports a failed write', async () => {
    failOnce('setItem');
    await getCampaigns().recordSuggestions(TAGS);
    expect(getSnackbarMessage()).toBe("Couldn't save these tags as suggestions");
  });
});

describe('clearSuggestions', () => {
  it('removes a suggestion whose write is still queued', async () => {
    void getCampaigns().recordSuggestions(TAGS);
    await getCampaigns().clearSuggestions();
    expect([getCampaigns().suggestions, storage.items.size]).toEqual([[], 0]);
  });

  it('keeps the presets', async () => {
    await savePreset('Mail');
    await getCampaigns().clearSuggestions();
    await reloadStores();
    expect(getPresetNames()).toEqual(['Mail']);
  });

  it('rejects if the removal fails', async () => {
    failOnce('removeMany');
    await expect(getCampaigns().clearSuggestions()).rejects.toThrow('Storage failure.');
  });
});

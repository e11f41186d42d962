import { createMemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { serializeRecord } from './recordFormat';
import { createSettingsRepository } from './settingsRepository';

function readSettings(items) {
  return createSettingsRepository(createMemoryStorage(items)).readSettings();
}

describe('readSettings', () => {
  it('returns the defaults on a fresh install', async () => {
    expect(await readSettings({})).toMatchObject({
      settings: { theme: 'system', redirectLimit: 10, timeoutSec: 10, saveHistory: true },
      hasUnreadableSetting: false,
    });
  });

  it('keeps the readable settings beside one that is out of range', async () => {
    const items = {
      'setting:theme': serializeRecord('dark'),
      'setting:timeoutSec': serializeRecord(0),
    };
    expect(await readSettings(items)).toMatchObject({
      settings: { theme: 'dark', timeoutSec: 10 },
      hasUnreadableSetting: true,
    });
  });

  it('treats an unreadable saveHistory as off', async () => {
    const { settings } = await readSettings({ 'setting:saveHistory': '{' });
    expect(settings.saveHistory).toBe(false);
  });
});

describe('writeSetting', () => {
  it('leaves another setting from a newer format untouched', async () => {
    const newerRecord = '{"formatVersion":2,"data":"sepia"}';
    const storage = createMemoryStorage({ 'setting:theme': newerRecord });
    await createSettingsRepository(storage).writeSetting('timeoutSec', 5);
    expect(storage.items.get('setting:theme')).toBe(newerRecord);
  });
});

import * as z from 'zod/mini';
import type { KeyValueStorage } from '../services';
import { parseRecord, serializeRecord } from './recordFormat';

export const REDIRECT_LIMIT_RANGE = { min: 1, max: 20 };
export const TIMEOUT_SEC_RANGE = { min: 3, max: 30 };

function createRangeSchema({ min, max }: { min: number; max: number }) {
  return z.int().check(z.gte(min), z.lte(max));
}

const settingsSchema = z.object({
  theme: z.enum(['light', 'dark', 'system']),
  redirectLimit: createRangeSchema(REDIRECT_LIMIT_RANGE),
  timeoutSec: createRangeSchema(TIMEOUT_SEC_RANGE),
  saveHistory: z.boolean(),
  hasSeenVisitNotice: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type SettingName = keyof Settings;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  redirectLimit: 10,
  timeoutSec: 10,
  saveHistory: true,
  hasSeenVisitNotice: false,
};

// An unreadable saveHistory may have been false, so links are not recorded until it is set again.
const UNREADABLE_FALLBACKS: Settings = { ...DEFAULT_SETTINGS, saveHistory: false };

/** Stores each setting under its own key, so that a change never overwrites an unreadable one. */
export function createSettingsRepository(storage: KeyValueStorage) {
  /** Resolves with null if the stored value is unreadable. */
  async function readSetting(name: SettingName): Promise<unknown> {
    try {
      const text = await storage.getItem(`setting:${name}`);
      return text === null
        ? DEFAULT_SETTINGS[name]
        : parseRecord<unknown>(text, settingsSchema.shape[name]);
    } catch {
      return null;
    }
  }

  return {
    async readSettings(): Promise<{ settings: Settings; hasUnreadableSetting: boolean }> {
      const names = Object.keys(DEFAULT_SETTINGS) as SettingName[];
      const values = await Promise.all(names.map(readSetting));
      const entries = names.map((name, index) => [
        name,
        values[index] ?? UNREADABLE_FALLBACKS[name],
      ]);
      return {
        settings: settingsSchema.parse(Object.fromEntries(entries)),
        hasUnreadableSetting: values.includes(null),
      };
    },

    writeSetting<Name extends SettingName>(name: Name, value: Settings[Name]): Promise<void> {
      return storage.setItem(`setting:${name}`, serializeRecord(value));
    },
  };
}

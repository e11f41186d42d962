import * as z from 'zod/mini';
import type { KeyValueStorage } from '../services';
import type { CampaignTag } from '../url/campaignTags';
import { readRecords } from './readRecords';
import { parseRecord, serializeRecord } from './recordFormat';

const PRESET_KEY_PREFIX = 'campaignPreset:';
const SUGGESTIONS_KEY = 'campaignSuggestions';

const tagsSchema = z.array(z.object({ key: z.string(), value: z.string() }));
const presetSchema = z.object({ id: z.string(), name: z.string(), tags: tagsSchema });

export type CampaignPreset = z.infer<typeof presetSchema>;
export type PresetErrorCode = 'missing_name' | 'duplicate_name' | 'write_failed';

/** Stores each preset under its own key, so that a write never replaces an unreadable one. */
export function createCampaignRepository(storage: KeyValueStorage) {
  return {
    async readPresets(): Promise<{ presets: CampaignPreset[]; isComplete: boolean }> {
      const allKeys = await storage.getAllKeys().catch(() => null);
      const keys = (allKeys ?? []).filter((key) => key.startsWith(PRESET_KEY_PREFIX));
      const { records, unreadableCount } = await readRecords(storage, keys, presetSchema);
      return { presets: records, isComplete: allKeys !== null && unreadableCount === 0 };
    },

    writePreset(preset: CampaignPreset): Promise<void> {
      return storage.setItem(PRESET_KEY_PREFIX + preset.id, serializeRecord(preset));
    },

    removePreset(presetId: string): Promise<void> {
      return storage.removeMany([PRESET_KEY_PREFIX + presetId]);
    },

    /** Resolves with null if the record is unreadable. */
    async readSuggestions(): Promise<CampaignTag[] | null> {
      try {
        const text = await storage.getItem(SUGGESTIONS_KEY);
        return text === null ? [] : parseRecord(text, tagsSchema);
      } catch {
        return null;
      }
    },

    writeSuggestions(suggestions: CampaignTag[]): Promise<void> {
      return storage.setItem(SUGGESTIONS_KEY, serializeRecord(suggestions));
    },

    removeSuggestions(): Promise<void> {
      return storage.removeMany([SUGGESTIONS_KEY]);
    },
  };
}

import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Services } from '../services';
import {
  createCampaignRepository,
  type CampaignPreset,
  type PresetErrorCode,
} from '../storage/campaignRepository';
import type { CampaignTag } from '../url/campaignTags';
import { mergeSuggestions } from '../url/tagSuggestions';
import type { SettingsStore } from './settingsStore';
import type { SnackbarStore } from './snackbarStore';

/** `id` is absent on a new preset. */
export type PresetInput = Omit<CampaignPreset, 'id'> & { id?: string };

type CampaignState = {
  /** Sorted by name. */
  presets: CampaignPreset[];
  /** Tags that were used before, most recent first within a key. */
  suggestions: CampaignTag[];
  hasUnreadablePresets: boolean;
  hasUnreadableSuggestions: boolean;
  /** Reads the storage once, and again only while a record is unreadable. Never rejects. */
  loadCampaigns(): Promise<void>;
  /** Creates a preset, or replaces the one with `preset.id`. Resolves with null on success. */
  savePreset(preset: PresetInput): Promise<PresetErrorCode | null>;
  deletePreset(presetId: string): Promise<void>;
  /** Does nothing while the saveHistory setting is off. */
  recordSuggestions(usedTags: CampaignTag[]): Promise<void>;
  /** Rejects if the record cannot be removed. */
  clearSuggestions(): Promise<void>;
};

type Dependencies = { services: Services; settings: SettingsStore; snackbar: SnackbarStore };

function sortByName(presets: CampaignPreset[]): CampaignPreset[] {
  return [...presets].sort((left, right) => left.name.localeCompare(right.name));
}

function findNameError(name: string, otherPresets: CampaignPreset[]): PresetErrorCode | null {
  if (name === '') {
    return 'missing_name';
  }
  const isDuplicate = otherPresets.some((other) => other.name.toLowerCase() === name.toLowerCase());
  return isDuplicate ? 'duplicate_name' : null;
}

export function createCampaignStore({ services, settings, snackbar }: Dependencies) {
  const repository = createCampaignRepository(services.storage);
  // Operations run one at a time, so that each one starts from the outcome of the previous one.
  const enqueue = pLimit(1);
  let isFullyLoaded = false;

  return createStore<CampaignState>((set, get) => {
    async function readStorage(): Promise<void> {
      if (isFullyLoaded) {
        return;
      }
      const { presets, isComplete } = await repository.readPresets();
      const suggestions = await repository.readSuggestions();
      isFullyLoaded = isComplete && suggestions !== null;
      set({
        presets: sortByName(presets),
        suggestions: suggestions ?? [],
        hasUnreadablePresets: !isComplete,
        hasUnreadableSuggestions: suggestions === null,
      });
    }

    return {
      presets: [],
      suggestions: [],
      hasUnreadablePresets: false,
      hasUnreadableSuggestions: false,

      loadCampaigns: () => enqueue(readStorage),

      savePreset: ({ id = services.createUuid(), name, tags }) =>
        enqueue(async () => {
          await readStorage();
          const preset = { id, name: name.trim(), tags };
          const otherPresets = get().presets.filter((other) => other.id !== id);
          const nameError = findNameError(preset.name, otherPresets);
          if (nameError !== null) {
            return nameError;
          }
          try {
            await repository.writePreset(preset);
            set({ presets: sortByName([...otherPresets, preset]) });
            return null;
          } catch {
            return 'write_failed';
          }
        }),

      deletePreset: (presetId) =>
        enqueue(async () => {
          try {
            await repository.removePreset(presetId);
            set({ presets: get().presets.filter(({ id }) => id !== presetId) });
          } catch {
            snackbar.getState().showMessage("Couldn't delete the preset");
          }
        }),

      async recordSuggestions(usedTags) {
        if (usedTags.length === 0 || !settings.getState().saveHistory) {
          return;
        }
        await enqueue(async () => {
          await readStorage();
          if (get().hasUnreadableSuggestions) {
            return;
          }
          const suggestions = mergeSuggestions(get().suggestions, usedTags);
          try {
            await repository.writeSuggestions(suggestions);
            set({ suggestions });
          } catch {
            snackbar.getState().showMessage("Couldn't save these tags as suggestions");
          }
        });
      },

      clearSuggestions: () =>
        enqueue(async () => {
          await repository.removeSuggestions();
          set({ suggestions: [], hasUnreadableSuggestions: false });
        }),
    };
  });
}

export type CampaignStore = ReturnType<typeof createCampaignStore>;

import type { StoreApi } from 'zustand/vanilla';
import type { DeviceProfile } from '../analysis/deviceProfiles';

/** The list and the options of the next batch. */
type BatchDraft = {
  text: string;
  presetId: string | null;
  shouldRemoveTrackers: boolean;
  deviceProfile: DeviceProfile;
};

export type BatchDraftSlice = {
  /** The draft and the results exist side by side, and the screen shows one of them. */
  view: 'draft' | 'results';
  draft: BatchDraft;
  /** The draft's text when the latest batch started. */
  submittedText: string;
  /** A received text that waits for `answerReplacement`. */
  replacementText: string | null;
  showView(view: BatchDraftSlice['view']): void;
  changeDraft(changes: Partial<BatchDraft>): void;
  /** Adds `text` to the draft on a new line. */
  appendText(text: string): void;
  /** Makes `text` the draft, or asks first if that would discard a list that was never checked. */
  receiveText(text: string): void;
  answerReplacement(isApproved: boolean): void;
};

export function createBatchDraftSlice(
  set: (changes: Partial<BatchDraftSlice>) => void,
  get: StoreApi<BatchDraftSlice>['getState'],
  deviceProfile: DeviceProfile,
): BatchDraftSlice {
  return {
    view: 'draft',
    draft: { text: '', presetId: null, shouldRemoveTrackers: false, deviceProfile },
    submittedText: '',
    replacementText: null,

    showView: (view) => set({ view }),

    changeDraft: (changes) => set({ draft: { ...get().draft, ...changes } }),

    appendText(text) {
      const currentText = get().draft.text.trimEnd();
      get().changeDraft({ text: currentText === '' ? text : `${currentText}\n${text}` });
    },

    receiveText(text) {
      const { draft, submittedText } = get();
      set({ view: 'draft', replacementText: text });
      if (draft.text.trim() === '' || draft.text === submittedText || draft.text === text) {
        get().answerReplacement(true);
      }
    },

    answerReplacement(isApproved) {
      const { replacementText } = get();
      set({ replacementText: null });
      if (isApproved && replacementText !== null) {
        // The previous list's options would rewrite the new links unasked.
        get().changeDraft({ text: replacementText, presetId: null, shouldRemoveTrackers: false });
      }
    },
  };
}

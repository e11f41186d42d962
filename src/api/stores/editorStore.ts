import { createStore } from 'zustand/vanilla';
import { applyCampaignTags, type CampaignTag } from '../url/campaignTags';
import {
  isKeyMissing,
  parseEditableUrl,
  type EditableUrl,
  type QueryParam,
} from '../url/editableUrl';
import {
  applyBaseChange,
  buildEditedLink,
  splitEnteredLink,
  type EditedLink,
} from '../url/editedLink';
import type { ProtectionReason } from '../url/findProtectionReason';
import {
  removeTrackingRows,
  restoreRemovedParam,
  type RemovedParam,
} from '../url/removeTrackingParams';
import { repairEditableUrl, type UrlRepair } from '../url/repairUrl';

export type UrlVersion = 'final' | 'original';
export type EditorRow = QueryParam & { id: number };
type RowField = { rowId: number; name: 'key' | 'value' };

/** The edits to one version of the link. */
type Draft = {
  version: UrlVersion;
  editableUrl: Omit<EditableUrl, 'params'> & { params: EditorRow[] };
  link: EditedLink;
  /** The removed trackers that can be restored. */
  removedParams: RemovedParam[];
  /** Why `removeTrackers` left the link whole. The next edit resets it. */
  protectionReason: ProtectionReason | null;
};

export type EditorState = {
  draft: Draft;
  /** The version that is not shown, or null if the editor was opened on one URL. */
  inactiveDraft: Draft | null;
  /** The row field that had the focus last, or that is to receive it. */
  activeField: RowField | null;
  /** The URLs that exist outside the editor: those it was opened on and those it exported. */
  exportedUrls: string[];
  selectVersion(version: UrlVersion): void;
  setActiveField(activeField: RowField | null): void;
  /** Splits a pasted link at once. A typed one waits for `commitBase`. */
  changeBase(base: string): void;
  commitBase(): void;
  changeFragment(text: string): void;
  addRow(): void;
  changeRow(rowId: number, changes: Partial<Pick<QueryParam, 'key' | 'value'>>): void;
  deleteRow(rowId: number): void;
  /** Activates the value of the first row with `key`, and adds that row if there is none. */
  activateTag(key: string): void;
  applyTags(tags: CampaignTag[]): void;
  applyRepair(repair: UrlRepair): void;
  /** Returns whether the link has any trackers, even ones that it must keep. */
  removeTrackers(): boolean;
  restoreTracker(removedParam: RemovedParam): void;
  markExported(url: string): void;
};

/** Whether closing the editor would lose an edit to either version. */
export function hasUnexportedEdits({ draft, inactiveDraft, exportedUrls }: EditorState): boolean {
  const drafts = inactiveDraft === null ? [draft] : [draft, inactiveDraft];
  return drafts.some(
    ({ link, editableUrl }) =>
      !exportedUrls.includes(link.url) ||
      editableUrl.params.some((row) => row.value !== '' && isKeyMissing(row)),
  );
}

/** Holds the state of one editor screen. `url` is empty for a new link. */
export function createEditorStore(url: string, originalUrl?: string) {
  let nextRowId = 0;

  function buildDraftContent(editableUrl: EditableUrl) {
    const params = editableUrl.params.map((param) =>
      'id' in param ? (param as EditorRow) : { ...param, id: nextRowId++ },
    );
    return {
      editableUrl: { ...editableUrl, params },
      link: buildEditedLink(editableUrl),
      protectionReason: null,
    };
  }

  function createDraft(version: UrlVersion, versionUrl: string): Draft {
    return { version, removedParams: [], ...buildDraftContent(parseEditableUrl(versionUrl)) };
  }

  const finalDraft = createDraft('final', url);
  const originalDraft = originalUrl === undefined ? null : createDraft('original', originalUrl);

  return createStore<EditorState>((set, get) => {
    const getEditableUrl = () => get().draft.editableUrl;

    function updateDraft(urlChanges: Partial<EditableUrl>, draftChanges?: Partial<Draft>): void {
      const content = buildDraftContent({ ...getEditableUrl(), ...urlChanges });
      set({ draft: { ...get().draft, ...content, ...draftChanges } });
    }

    /** A tap on a button does not blur the base field, which can still hold a typed query. */
    function commitBase() {
      updateDraft(splitEnteredLink(getEditableUrl()));
      return getEditableUrl();
    }

    function appendRow(key: string): EditorRow {
      const row = { id: nextRowId++, key, value: '' };
      updateDraft({ params: [...commitBase().params, row] });
      return row;
    }

    return {
      draft: finalDraft,
      inactiveDraft: originalDraft,
      activeField: null,
      exportedUrls: [finalDraft, originalDraft].flatMap((draft) => draft?.link.url ?? []),

      selectVersion(version) {
        const { draft, inactiveDraft } = get();
        if (inactiveDraft?.version === version) {
          set({ draft: inactiveDraft, inactiveDraft: draft, activeField: null });
        }
      },

      setActiveField: (activeField) => set({ activeField }),

      changeBase(base) {
        const { editableUrl, isReplaced } = applyBaseChange(getEditableUrl(), base);
        updateDraft(editableUrl, isReplaced ? { removedParams: [] } : {});
      },

      commitBase,

      changeFragment(text) {
        // A new fragment is often entered with its "#".
        const fragment = getEditableUrl().fragment ? text : text.replace(/^#/, '');
        updateDraft({ fragment: fragment === '' ? null : fragment });
      },

      addRow: () => set({ activeField: { rowId: appendRow('').id, name: 'key' } }),

      changeRow(rowId, changes) {
        const { params } = getEditableUrl();
        updateDraft({
          params: params.map((row) => (row.id === rowId ? { ...row, ...changes } : row)),
        });
      },

      deleteRow(rowId) {
        const params = getEditableUrl().params.filter(({ id }) => id !== rowId);
        updateDraft({ params, hasEmptyQuery: false });
      },

      activateTag(key) {
        const row = commitBase().params.find((param) => param.key.trim() === key) ?? appendRow(key);
        set({ activeField: { rowId: row.id, name: 'value' } });
      },

      applyTags: (tags) => updateDraft(applyCampaignTags(commitBase(), tags)),

      applyRepair: (repair) => updateDraft(repairEditableUrl(commitBase(), repair)),

      removeTrackers() {
        const { editableUrl, removedParams, protectionReason } = removeTrackingRows(commitBase());
        updateDraft(editableUrl, {
          removedParams: [...get().draft.removedParams, ...removedParams],
          protectionReason,
        });
        // Otherwise the active row would take the focus again when it is restored.
        set({ activeField: null });
        return removedParams.length > 0 || protectionReason !== null;
      },

      restoreTracker(removedParam) {
        const { removedParams } = get().draft;
        if (removedParams.includes(removedParam)) {
          updateDraft(restoreRemovedParam(commitBase(), removedParam), {
            removedParams: removedParams.filter((other) => other !== removedParam),
          });
        }
      },

      markExported: (exportedUrl) => set({ exportedUrls: [...get().exportedUrls, exportedUrl] }),
    };
  });
}

export type EditorStore = ReturnType<typeof createEditorStore>;

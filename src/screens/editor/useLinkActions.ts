import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { EditorStore } from '../../api/stores/editorStore';
import { readCampaignTags } from '../../api/url/campaignTags';
import { parseEditableUrl } from '../../api/url/editableUrl';
import { normalizeUrl } from '../../api/url/normalizeUrl';
import { useServices, useStores } from '../AppContext';
import { useClipboard } from '../hooks/useClipboard';
import { useShowMessage } from '../hooks/useShowMessage';
import { useAppNavigation } from '../navigation';

/** The ways in which the edited link leaves the editor. Each requires a link with no error. */
export function useLinkActions(store: EditorStore) {
  const { analyses, campaigns } = useStores();
  const { shareSheet } = useServices();
  const { copyText } = useClipboard();
  const showMessage = useShowMessage();
  const navigation = useAppNavigation();
  // Saving and analyzing one URL, in any order and any number of times, makes one history item.
  const [analysisIdsByUrl] = useState(() => new Map<string, string>());

  const getUrl = () => store.getState().draft.link.url;

  function recordExport(url: string): void {
    store.getState().markExported(url);
    void campaigns.getState().recordSuggestions(readCampaignTags(parseEditableUrl(url)));
  }

  return {
    copyLink(): void {
      copyText(getUrl());
      recordExport(getUrl());
    },

    async shareLink(url: string): Promise<void> {
      try {
        await shareSheet.shareText(url);
        recordExport(url);
      } catch {
        showMessage("Couldn't open the share sheet");
      }
    },

    async saveLink(): Promise<void> {
      const url = getUrl();
      // The URL is not normalized, so that History returns its exact bytes and macros.
      const analysisId = analysisIdsByUrl.get(url) ?? analyses.createAnalysis(url);
      analysisIdsByUrl.set(url, analysisId);
      const analysisStore = analyses.getStore(analysisId);
      await analysisStore.getState().saveAnalysis();
      if (analysisStore.getState().hasSaveFailed) {
        showMessage("Couldn't save to history");
      } else {
        showMessage('Saved to history');
        recordExport(url);
      }
    },

    analyzeLink(): void {
      // A second tap during the transition to Result would request the link twice.
      if (!navigation.isFocused()) {
        return;
      }
      const url = getUrl();
      const analysisId =
        analysisIdsByUrl.get(url) ??
        analyses.createAnalysis(normalizeUrl(url) ?? url, { inputUrl: url });
      analysisIdsByUrl.set(url, analysisId);
      void analyses.getStore(analysisId).getState().runAnalysis();
      recordExport(url);
      Keyboard.dismiss();
      navigation.navigate('Result', { analysisId });
    },
  };
}

export type LinkActions = ReturnType<typeof useLinkActions>;

import { useDeferredValue, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { rewriteLinks } from '../../../api/batch/rewriteLinks';
import { normalizeLinks } from '../../../api/url/extraction/normalizeLinks';
import { parseLinkList } from '../../../api/url/parseLinkList';
import { useStores } from '../../AppContext';

/** Parses the draft's text and applies its options, with no request. */
export function useDraftLinks() {
  const { batch, campaigns } = useStores();
  const { text, presetId, shouldRemoveTrackers } = useStore(batch, (state) => state.draft);
  const tags = useStore(
    campaigns,
    ({ presets }) => presets.find(({ id }) => id === presetId)?.tags,
  );
  const parsedText = useDeferredValue(text);
  const list = useMemo(() => parseLinkList(parsedText), [parsedText]);

  useEffect(() => void campaigns.getState().loadCampaigns(), [campaigns]);

  return useMemo(() => {
    const links = rewriteLinks(list.status === 'valid' ? list.urls : [], {
      shouldRemoveTrackers,
      tags,
    });
    const uniqueUrls = normalizeLinks(links.map((link) => link.url)).urls;
    return {
      parsedText,
      list,
      links,
      uniqueUrls,
      isRewritten: shouldRemoveTrackers || tags !== undefined,
    };
  }, [parsedText, list, shouldRemoveTrackers, tags]);
}

export type DraftLinks = ReturnType<typeof useDraftLinks>;

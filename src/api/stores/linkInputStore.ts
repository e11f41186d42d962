import { createStore } from 'zustand/vanilla';
import { assessUrl } from '../security/assessment';
import { MAX_URL_LENGTH, normalizeUrl, trimInvisible } from '../url/normalizeUrl';
import { parseLinkInput, type LinkInputErrorCode } from '../url/parseLinkInput';
import type { AnalysisRegistry } from './analysisRegistry';
import type { SettingsStore } from './settingsStore';

// The field is parsed on every keystroke, so a longer text is reduced to its link or refused.
const MAX_FIELD_TEXT_LENGTH = 2 * MAX_URL_LENGTH;

type TextSource = 'field' | 'paste' | 'share' | 'scan' | 'deep_link';

/** A text with several links, which waits for the user to choose one. */
type LinkChoice = {
  urls: string[];
  isAmbiguous: boolean;
  hasTooLongUrl: boolean;
  text: string;
  source: TextSource;
};

type LinkInputState = {
  /** The content of Home's field. */
  fieldText: string;
  errorCode: LinkInputErrorCode | null;
  linkChoice: LinkChoice | null;
  setFieldText(fieldText: string): void;
  /** Returns the id of the analysis that it started, or null if the text waits on Home. */
  receiveText(text: string, source: TextSource): string | null;
  /** Like `receiveText`, for a normalized URL. */
  receiveUrl(url: string, source: TextSource, inputUrl?: string): string | null;
  dismissLinkChoice(): void;
};

export function createLinkInputStore(analyses: AnalysisRegistry, settings: SettingsStore) {
  function shouldStartAnalysis(url: string, source: TextSource): boolean {
    switch (source) {
      case 'field':
        return true;
      case 'share':
      case 'scan':
        return settings.getState().hasSeenVisitNotice && assessUrl(url).riskLevel !== 'danger';
      // Any web page can open a deep link, so it never causes a request.
      case 'deep_link':
      case 'paste':
        return false;
    }
  }

  return createStore<LinkInputState>((set, get) => ({
    fieldText: '',
    errorCode: null,
    linkChoice: null,

    setFieldText(fieldText) {
      if (fieldText.length > MAX_FIELD_TEXT_LENGTH) {
        get().receiveText(fieldText, 'paste');
      } else {
        set({ fieldText, errorCode: null, linkChoice: null });
      }
    },

    receiveText(text, source) {
      const input = parseLinkInput(text);
      if (input.status === 'invalid') {
        const fieldText = text.length <= MAX_FIELD_TEXT_LENGTH ? text : get().fieldText;
        set({ fieldText, errorCode: input.errorCode, linkChoice: null });
        return null;
      }

      const { urls, isAmbiguous = false, hasTooLongUrl = false } = input;
      if (urls.length > 1 || hasTooLongUrl) {
        set({ errorCode: null, linkChoice: { urls, isAmbiguous, hasTooLongUrl, text, source } });
        return null;
      }
      const [url] = urls;
      const isTypedLink = source === 'field' && normalizeUrl(text) === url;
      return get().receiveUrl(url, source, isTypedLink ? trimInvisible(text) : url);
    },

    receiveUrl(url, source, inputUrl = url) {
      set({ fieldText: inputUrl, errorCode: null, linkChoice: null });
      return shouldStartAnalysis(url, source) ? analyses.startAnalysis(url, inputUrl) : null;
    },

    dismissLinkChoice: () => set({ linkChoice: null }),
  }));
}

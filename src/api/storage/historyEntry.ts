import { toUnicode } from 'tr46';
import { getChain, type Chain } from '../security/assessment';
import { findWorstCheck } from '../security/verdict';
import { foldText } from '../text/foldText';
import { decodePercentEncoding } from '../url/decodePercentEncoding';
import { getHostname } from '../url/splitUrl';
import { getLastUrl } from './analysisRecord';
import { getAnalysisKey } from './analysisRepository';
import type { Analysis } from './analysisSchema';
import { getOutcome, type Outcome } from './outcome';
import type { Verdict } from './securityCheckSchema';

/** The part of an analysis that a history row and the search need. */
export type HistoryEntry = Pick<Analysis, 'id' | 'title' | 'createdAt' | 'isFavourite'> & {
  key: string;
  url: string;
  outcome: Outcome;
  verdict: Verdict | null;
  chain: Chain;
  searchText: string;
};

export type HistoryFilter = { query: string; isFavouritesOnly: boolean };

/** A URL matches as it is stored and as people read it, with its escapes and punycode decoded. */
function getSearchableForms(url: string): string[] {
  const forms = [url, decodePercentEncoding(url)];
  return url.includes('xn--') ? [...forms, toUnicode(getHostname(url)).domain] : forms;
}

export function createHistoryEntry(analysis: Analysis): HistoryEntry {
  const { id, title, createdAt, isFavourite, inputUrl } = analysis;
  const url = getLastUrl(analysis);
  const searchableTexts = new Set([title ?? '', ...[inputUrl, url].flatMap(getSearchableForms)]);
  return {
    id,
    key: getAnalysisKey(analysis),
    title,
    url,
    createdAt,
    isFavourite,
    outcome: getOutcome(analysis),
    verdict: findWorstCheck(analysis)?.verdict ?? null,
    chain: getChain(analysis),
    searchText: foldText([...searchableTexts].join('\n')),
  };
}

/** Returns `entries` with `entry` added or replaced, newest first. */
export function upsertEntry(entries: HistoryEntry[], entry: HistoryEntry): HistoryEntry[] {
  const index = entries.findIndex(({ key }) => key <= entry.key);
  if (index === -1) {
    return [...entries, entry];
  }
  const updatedEntries = entries.slice();
  updatedEntries.splice(index, entries[index]?.key === entry.key ? 1 : 0, entry);
  return updatedEntries;
}

/** An entry matches if it contains every word of `query`, in any letter case and accents. */
export function filterEntries(entries: HistoryEntry[], filter: HistoryFilter): HistoryEntry[] {
  const terms = foldText(filter.query).match(/\S+/g) ?? [];
  return entries.filter(
    (entry) =>
      (entry.isFavourite || !filter.isFavouritesOnly) &&
      terms.every((term) => entry.searchText.includes(term)),
  );
}

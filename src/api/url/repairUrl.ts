import { isCampaignTagKey } from './campaignTags';
import { buildUrl, isKeyMissing, parseEditableUrl, type EditableUrl } from './editableUrl';
import { splitSearch, splitUrl } from './splitUrl';

const URL_REPAIRS = ['escaped_ampersand', 'tags_in_fragment'] as const;

export type UrlRepair = (typeof URL_REPAIRS)[number];

// HTML can be escaped repeatedly, and a server that re-encodes the query turns ";" into "%3B".
// The entity follows "?" once the first parameter has been deleted.
const ESCAPED_SEPARATOR = /([?&])(?:amp(?:;|%3B)|#0*38;|#x26;)+/gi;
const DELIMITED_PAIR = /([#?&])([^#?&]*)/g;

function unescapeAmpersands(url: string): string {
  const { origin, path, search, hash } = splitUrl(url);
  // The "#" of a numeric entity puts the rest of the query in `hash`.
  return origin + path + (search + hash).replace(ESCAPED_SEPARATOR, '$1');
}

function isTagPair(pair: string): boolean {
  // Without "=", it is an anchor, as in "/glossary#utm_source".
  return isCampaignTagKey(pair) && pair.includes('=');
}

/** Handles "#tags", "#anchor&tags" and "#/route?tags". A route's own parameters stay with it. */
function extractTagPairs(hash: string): { tagPairs: string[]; keptHash: string } {
  const tagPairs: string[] = [];
  let keptHash = '';
  let removedDelimiter = '';
  for (const [, delimiter = '', pair = ''] of hash.matchAll(DELIMITED_PAIR)) {
    if (isTagPair(pair)) {
      tagPairs.push(pair);
      removedDelimiter ||= delimiter;
    } else {
      // In "?utm_source=x&tab=2", "tab" takes over the "?".
      const shouldInherit = removedDelimiter !== '' && delimiter !== '#';
      keptHash += (shouldInherit ? removedDelimiter : delimiter) + pair;
      removedDelimiter = '';
    }
  }
  return { tagPairs, keptHash: keptHash === '#' ? '' : keptHash };
}

function moveTagsToQuery(url: string): string {
  const { origin, path, search, hash } = splitUrl(unescapeAmpersands(url));
  const { tagPairs, keptHash } = extractTagPairs(hash);
  if (tagPairs.length === 0) {
    return url;
  }
  const queryPairs = splitSearch(search);
  const existingPairs = new Set(queryPairs);
  const newPairs = tagPairs.filter((pair) => !existingPairs.has(pair));
  return `${origin}${path}?${[...queryPairs, ...newPairs].join('&')}${keptHash}`;
}

/** Returns `url` itself if `repair` does not apply to it. */
export function applyUrlRepair(url: string, repair: UrlRepair): string {
  return repair === 'escaped_ampersand' ? unescapeAmpersands(url) : moveTagsToQuery(url);
}

export function findUrlRepairs(url: string): UrlRepair[] {
  return URL_REPAIRS.filter((repair) => applyUrlRepair(url, repair) !== url);
}

/** The editor's form of `applyUrlRepair`. Rows whose key is missing are kept, at the end. */
export function repairEditableUrl(editableUrl: EditableUrl, repair: UrlRepair): EditableUrl {
  const repairedUrl = parseEditableUrl(applyUrlRepair(buildUrl(editableUrl), repair));
  const keyedParams = editableUrl.params.filter((param) => !isKeyMissing(param));
  // A repair only rewrites and appends rows, so each index keeps the `order` that Undo relies on.
  const params = repairedUrl.params.map((param, index) => ({
    ...param,
    order: keyedParams[index]?.order,
  }));
  return { ...repairedUrl, params: [...params, ...editableUrl.params.filter(isKeyMissing)] };
}

import type { EditableUrl, QueryParam } from './editableUrl';
import { groupValuesByKey } from './groupValuesByKey';
import { mapMacros } from './macros';

export const UTM_KEYS = [
  'utm_source',
  'utm_medium',
  'utm_campaign',
  'utm_term',
  'utm_content',
  'utm_id',
] as const;

export type UtmKey = (typeof UTM_KEYS)[number];

export type CampaignTag = { key: string; value: string };

export type CampaignHint = {
  code: 'duplicate_tag' | 'missing_source' | 'missing_medium' | 'mixed_case' | 'contains_space';
  /** The tag that the hint is about. */
  key: string;
};

/** Matches in any letter case, so that a mistyped "UTM_Source" is recognized and gets a hint. */
export function isCampaignTagKey(key: string): boolean {
  return /^utm_/i.test(key);
}

/** Returns the UTM tags that have a value, in order and with duplicates. */
function listCampaignTags({ params }: EditableUrl): CampaignTag[] {
  return params
    .filter(({ key, value }) => isCampaignTagKey(key.trim()) && value.trim() !== '')
    .map(({ key, value }) => ({ key: key.trim(), value }));
}

/** Returns the UTM tags that have a value, with the first value of a duplicated tag. */
export function readCampaignTags(editableUrl: EditableUrl): CampaignTag[] {
  const tagsByKey = new Map<string, CampaignTag>();
  for (const tag of listCampaignTags(editableUrl)) {
    tagsByKey.set(tag.key, tagsByKey.get(tag.key) ?? tag);
  }
  return [...tagsByKey.values()];
}

/** Sets each tag on the first row with its key and drops that key's other rows, or appends it. */
export function applyCampaignTags(
  editableUrl: EditableUrl,
  tags: readonly CampaignTag[],
): EditableUrl {
  const unappliedValues = new Map(tags.map(({ key, value }) => [key.trim(), value]));
  const tagKeys = new Set(unappliedValues.keys());
  const params: QueryParam[] = [];
  for (const param of editableUrl.params) {
    const key = param.key.trim();
    const value = unappliedValues.get(key);
    if (value !== undefined) {
      params.push({ ...param, value });
      unappliedValues.delete(key);
    } else if (!tagKeys.has(key)) {
      params.push(param);
    }
  }
  const addedParams = [...unappliedValues].map(([key, value]) => ({ key, value }));
  return { ...editableUrl, params: [...params, ...addedParams] };
}

function findTagHints(key: string, values: string[]): CampaignHint[] {
  // A macro's spelling is fixed by its platform and never reaches a report.
  const literalText = values.map((value) => mapMacros(value, () => '')).join('');
  const hints: CampaignHint[] = [];
  if (values.length > 1) {
    hints.push({ code: 'duplicate_tag', key });
  }
  // A campaign ID is assigned by the ad platform, so its case is not the user's choice.
  if (key !== 'utm_id' && [key, literalText].some((text) => text !== text.toLowerCase())) {
    hints.push({ code: 'mixed_case', key });
  }
  if (/\s/.test(literalText)) {
    hints.push({ code: 'contains_space', key });
  }
  return hints;
}

/** Finds tagging mistakes that split or hide a campaign in reports. An untagged link has none. */
export function findCampaignHints(editableUrl: EditableUrl): CampaignHint[] {
  const valuesByKey = groupValuesByKey(listCampaignTags(editableUrl));
  if (valuesByKey.size === 0) {
    return [];
  }
  const hints = [...valuesByKey].flatMap(([key, values]) => findTagHints(key, values));
  if (!valuesByKey.has('utm_source')) {
    hints.push({ code: 'missing_source', key: 'utm_source' });
  }
  if (!valuesByKey.has('utm_medium')) {
    hints.push({ code: 'missing_medium', key: 'utm_medium' });
  }
  return hints;
}

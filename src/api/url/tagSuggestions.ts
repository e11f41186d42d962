import { foldText } from '../text/foldText';
import { UTM_KEYS, type CampaignTag } from './campaignTags';

const MAX_SUGGESTIONS_PER_KEY = 20;

/** Returns `suggestions` with the standard UTM tags among `usedTags` first, without duplicates. */
export function mergeSuggestions(
  suggestions: CampaignTag[],
  usedTags: CampaignTag[],
): CampaignTag[] {
  const tags = [...usedTags, ...suggestions];
  return UTM_KEYS.flatMap((key) => {
    const values = new Set(tags.filter((tag) => tag.key === key).map(({ value }) => value));
    return [...values].slice(0, MAX_SUGGESTIONS_PER_KEY).map((value) => ({ key, value }));
  });
}

/** Returns the other values of `tag.key` that contain `tag.value`, most recently used first. */
export function findSuggestedValues(suggestions: CampaignTag[], tag: CampaignTag): string[] {
  const query = foldText(tag.value.trim());
  return suggestions
    .filter(({ key, value }) => key === tag.key.trim() && value !== tag.value)
    .map(({ value }) => value)
    .filter((value) => foldText(value).includes(query));
}

import { applyCampaignTags, type CampaignTag } from '../url/campaignTags';
import { buildUrl, parseEditableUrl } from '../url/editableUrl';
import { findProtectionReason } from '../url/findProtectionReason';
import { normalizeUrl } from '../url/normalizeUrl';
import { removeTrackingParams } from '../url/removeTrackingParams';

type RewriteOptions = { shouldRemoveTrackers: boolean; tags?: readonly CampaignTag[] };

/** With 'protected' and 'too_long', `url` is the original link. */
export type RewrittenLink = {
  url: string;
  status: 'changed' | 'unchanged' | 'protected' | 'too_long';
};

function rewriteLink(url: string, { shouldRemoveTrackers, tags }: RewriteOptions): RewrittenLink {
  const removal = shouldRemoveTrackers
    ? removeTrackingParams(url)
    : { url, protectionReason: null };
  if (removal.protectionReason !== null) {
    return { url, status: 'protected' };
  }

  const taggedUrl = tags
    ? buildUrl(applyCampaignTags(parseEditableUrl(removal.url), tags))
    : removal.url;
  if (taggedUrl === url) {
    return { url, status: 'unchanged' };
  }
  if (tags && findProtectionReason(parseEditableUrl(url)) !== null) {
    return { url, status: 'protected' };
  }
  return normalizeUrl(taggedUrl) === null
    ? { url, status: 'too_long' }
    : { url: taggedUrl, status: 'changed' };
}

/** Returns one link for each of `urls`. Trackers are removed first, so that `tags` remain. */
export function rewriteLinks(urls: string[], options: RewriteOptions): RewrittenLink[] {
  return urls.map((url) => rewriteLink(url, options));
}

import type { PresetErrorCode } from '../storage/campaignRepository';
import { sanitizeText } from '../text/sanitizeText';
import type { CampaignHint, CampaignTag, UtmKey } from '../url/campaignTags';
import type { EditorErrorCode } from '../url/editedLink';
import type { ProtectionReason } from '../url/findProtectionReason';
import type { UrlRepair } from '../url/repairUrl';
import type { TagProblem } from '../url/traceParams';
import { LINK_INPUT_ERROR_MESSAGES } from './inputMessages';

export const EDITOR_ERROR_MESSAGES: Record<EditorErrorCode, string> = {
  invalid_base: LINK_INPUT_ERROR_MESSAGES.invalid_url,
  multiple_links: 'This is more than one link. Keep just one.',
  line_break: 'This link contains a line break or a tab. Remove it.',
  missing_key: 'Enter the missing key, or delete its row.',
  url_too_long: LINK_INPUT_ERROR_MESSAGES.url_too_long,
};

export const PRESET_ERROR_MESSAGES: Record<PresetErrorCode, string> = {
  missing_name: 'Enter a name.',
  duplicate_name: 'Another preset has this name.',
  write_failed: "Couldn't save the preset. Your phone may be out of space.",
};

export const PROTECTION_MESSAGES: Record<ProtectionReason, string> = {
  signed_link: 'This link is signed. Removing any parameter could make it stop working.',
  unsubscribe_link: 'This is an unsubscribe link. It needs its parameters to know who you are.',
  mail_web_view: 'This is the web view of an email. It needs its parameters to find your copy.',
};

export const REPAIR_MESSAGES: Record<
  UrlRepair,
  { title: string; message: string; actionLabel: string }
> = {
  escaped_ampersand: {
    title: '“&amp;” between parameters',
    message: 'This happens when a link is copied from HTML. The site will misread what follows it.',
    actionLabel: 'Replace with “&”',
  },
  tags_in_fragment: {
    title: 'Campaign tags after “#”',
    message: 'Analytics tools look for tags before the “#”, so they may miss these.',
    actionLabel: 'Move tags before “#”',
  },
};

export const UTM_LABELS: Record<UtmKey, string> = {
  utm_source: 'Source',
  utm_medium: 'Medium',
  utm_campaign: 'Campaign',
  utm_term: 'Term',
  utm_content: 'Content',
  utm_id: 'ID',
};

export function formatTags(tags: CampaignTag[]): string {
  return sanitizeText(tags.map(({ key, value }) => `${key}=${value}`).join(' · '));
}

export function describeCampaignHint(hint: CampaignHint): string {
  const key = sanitizeText(hint.key);
  switch (hint.code) {
    case 'duplicate_tag':
      return `${key} appears more than once. Reports use only one value.`;
    case 'missing_source':
      return 'Add a source, so that reports show where visitors came from.';
    case 'missing_medium':
      return 'Add a medium, so that reports show the kind of channel.';
    case 'mixed_case':
      return `${key} has capital letters. Reports count “News” and “news” separately.`;
    case 'contains_space':
      return `${key} has a space. A hyphen or an underscore is safer.`;
  }
}

const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];

export function describeTagProblem({ key, type, redirectNumber }: TagProblem): string {
  const ordinal = ORDINALS[redirectNumber - 1];
  const redirect = ordinal === undefined ? `redirect ${redirectNumber}` : `the ${ordinal} redirect`;
  return `${sanitizeText(key)} was ${type} by ${redirect}.`;
}

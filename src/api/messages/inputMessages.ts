import type { LinkInputErrorCode } from '../url/parseLinkInput';

export const LINK_INPUT_ERROR_MESSAGES: Record<LinkInputErrorCode, string> = {
  invalid_url: 'Not a valid web address.',
  url_too_long: 'This link is too long. The limit is 4,096 characters.',
  text_too_long: 'This text is too long. The limit is 1 MB.',
  too_many_links: 'This text has too many links. Check up to 1,000 at a time.',
};

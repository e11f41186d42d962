import { buildUrl, isEdited, isKeyMissing, splitBase, type EditableUrl } from './editableUrl';
import { findLinks } from './extraction/findLinks';
import { MAX_URL_LENGTH, trimInvisible } from './normalizeUrl';
import { getHostname, splitUrl } from './splitUrl';

export type EditorErrorCode =
  'invalid_base' | 'multiple_links' | 'line_break' | 'missing_key' | 'url_too_long';

/** `url` can be copied, saved, shared and analyzed only if `errorCode` is null. */
export type EditedLink = { url: string; errorCode: EditorErrorCode | null };

const OPTIONAL_SCHEME = /^(https?:)?[/\\]*/i;
const LINE_BREAK_OR_TAB = /[\t\n\r]/;
const DELIMITER = /[?#]/;
const SECOND_LINK = /\shttps?:\/\//i;

/** Adds "https://" to a web address that has no scheme, and changes nothing after the scheme. */
export function completeScheme(url: string): string {
  return url.replace(OPTIONAL_SCHEME, (_prefix, scheme = 'https:') => `${scheme}//`);
}

function hasValidOrigin(url: string): boolean {
  const { origin } = splitUrl(url.replace(/^\/\//, ''));
  return origin === trimInvisible(origin) && getHostname(origin) !== '';
}

export function findBaseError(base: string): EditorErrorCode | null {
  const text = trimInvisible(base);
  if (!hasValidOrigin(text)) {
    return findLinks(text).length > 1 ? 'multiple_links' : 'invalid_base';
  }
  if (SECOND_LINK.test(text)) {
    return 'multiple_links';
  }
  return LINE_BREAK_OR_TAB.test(text) ? 'line_break' : null;
}

/** Returns the link, as written, of a message that has text and then one link, or else `text`. */
function extractOnlyLink(text: string): string {
  const [link = '', ...otherLinks] = findLinks(text);
  // Without a scheme, a mistyped "my shop.com" would become a different site.
  const hasScheme = /^https?:/i.test(link);
  return hasScheme && otherLinks.length === 0 && !text.startsWith(link) ? link : text;
}

/** Splits the link that was entered in `base`. Any other text stays there, to be corrected. */
export function splitEnteredLink(editableUrl: EditableUrl): EditableUrl {
  const isMessage = findBaseError(editableUrl.base) === 'invalid_base';
  const base = isMessage ? extractOnlyLink(editableUrl.base) : editableUrl.base;
  return findBaseError(base) === null ? splitBase({ ...editableUrl, base }) : editableUrl;
}

/** Only a paste fills an empty field with a URL, or adds "?" or "#" together with other text. */
function isPastedLink(base: string, previousBase: string): boolean {
  const hasNewDelimiter = DELIMITER.test(base) && !DELIMITER.test(previousBase);
  const hasNewQuery = hasNewDelimiter && base.replace(DELIMITER, '') !== previousBase;
  return hasNewQuery || (previousBase === '' && base.includes('://'));
}

/**
 * Sets `base`, and splits it at once if it was pasted. Another link with its own query or fragment
 * replaces the previous one, whose unedited rows could leak a token or invalidate a signature.
 */
export function applyBaseChange(
  editableUrl: EditableUrl,
  base: string,
): { editableUrl: EditableUrl; isReplaced: boolean } {
  const changedUrl = { ...editableUrl, base };
  if (!isPastedLink(base, editableUrl.base)) {
    return { editableUrl: changedUrl, isReplaced: false };
  }
  const params = editableUrl.params.filter(isEdited);
  const pastedUrl = splitEnteredLink({ base, params, fragment: null, hasEmptyQuery: false });
  const hasSplit = DELIMITER.test(base) && !DELIMITER.test(pastedUrl.base);
  const isReplaced = hasSplit && pastedUrl.base !== editableUrl.base;
  return { editableUrl: isReplaced ? pastedUrl : splitEnteredLink(changedUrl), isReplaced };
}

/**
 * Builds and validates the editor's link. It completes the scheme and encodes spaces, without which
 * other apps do not recognize a link. `normalizeUrl` would also re-encode macros and other bytes.
 */
export function buildEditedLink(editableUrl: EditableUrl): EditedLink {
  const builtUrl = buildUrl({ ...editableUrl, base: trimInvisible(editableUrl.base) });
  const baseErrorCode = findBaseError(editableUrl.base);
  if (baseErrorCode !== null) {
    return { url: builtUrl, errorCode: baseErrorCode };
  }
  const url = completeScheme(builtUrl).replaceAll(' ', '%20');
  if (url.length > MAX_URL_LENGTH) {
    return { url, errorCode: 'url_too_long' };
  }
  return { url, errorCode: editableUrl.params.some(isKeyMissing) ? 'missing_key' : null };
}

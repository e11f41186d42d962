import { getRequestUrl } from '../http/getRequestUrl';
import type { ParsedUrl } from '../url/parseUrl';

/** Removes the userinfo and fragment of `url`, since other VirusTotal users can see what is sent. */
export function getSubmissionUrl(url: string, parsedUrl: ParsedUrl): string {
  // Only the serialized form tells whether an "@" ends a userinfo. Any other URL is sent as given.
  return getRequestUrl(url.includes('@') ? parsedUrl.href : url);
}

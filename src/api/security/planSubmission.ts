import { findPrivateParts, type PrivateParts } from '../url/findPrivateParts';
import { isLocalHostname } from '../url/isLocalHostname';
import { parseHttpUrl } from '../url/parseUrl';
import { unwrapUrl } from '../url/unwrapUrl';
import { getSubmissionUrl } from './getSubmissionUrl';

export type RefusalReason = 'local_address' | 'not_web_address';

export type AllowedSubmission = {
  status: 'allowed';
  /** The URL without its userinfo and fragment. */
  url: string;
  /** If not null, the user chooses between `url` and `privateParts.publicUrl`. */
  privateParts: PrivateParts | null;
};

type Submission = AllowedSubmission | { status: 'refused'; reason: RefusalReason };

/** Decides what of `hopUrl` may go to VirusTotal, whose users can see every URL that it receives. */
export function planSubmission(hopUrl: string): Submission {
  const parsedUrl = parseHttpUrl(hopUrl);
  if (parsedUrl === null) {
    return { status: 'refused', reason: 'not_web_address' };
  }
  const target = parseHttpUrl(unwrapUrl(hopUrl).url) ?? parsedUrl;
  if (isLocalHostname(target.hostname)) {
    return { status: 'refused', reason: 'local_address' };
  }
  return {
    status: 'allowed',
    url: getSubmissionUrl(hopUrl, parsedUrl),
    privateParts: findPrivateParts(parsedUrl),
  };
}

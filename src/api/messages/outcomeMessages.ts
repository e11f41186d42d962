import prettyBytes from 'pretty-bytes';
import type { AnalysisResult, Download } from '../analysis/analysisResult';
import { getOutcome, type Outcome } from '../storage/outcome';
import { formatCount } from '../text/formatCount';
import { sanitizeText } from '../text/sanitizeText';
import { getHostname } from '../url/splitUrl';
import { PAUSE_MESSAGES } from './pauseMessages';

export const OUTCOME_LABELS: Record<Outcome, string> = {
  pending: 'Not analyzed yet',
  reached: 'Reached',
  broken: 'Broken link',
  http_error: 'Site error',
  download: 'Not a web page',
  app_link: 'Opens an app',
  sign_in_required: 'Sign-in required',
  blocked: 'Check blocked',
  unresolved_redirect: 'May go further',
  not_requested: 'Needs your OK',
  offline: 'No connection',
  timeout: 'Timed out',
  dns_error: 'Site not found',
  tls_error: 'Certificate problem',
  connection_failed: "Couldn't connect",
  loop_detected: 'Redirect loop',
  too_many_redirects: 'Too many redirects',
  invalid_redirect: 'Invalid redirect',
};

/** The heading of a failure that can be retried now. A stored row or an export uses the label. */
export function getFailureTitle(outcome: Outcome): string {
  return outcome === 'offline' ? "You're offline" : OUTCOME_LABELS[outcome];
}

function describeDownload(download: Download | undefined): string {
  const size = typeof download?.byteLength === 'number' ? prettyBytes(download.byteLength) : null;
  const details = [download?.contentType, size].filter(Boolean).join(', ');
  return `This link leads to a file${details && ` (${sanitizeText(details)})`}. It was not downloaded.`;
}

/** Says what happened and, where the user can act, what to do next. */
export function describeOutcome(result: Omit<AnalysisResult, 'status'>): string {
  const lastHop = result.hops.at(-1);
  const host = getHostname(result.failedUrl ?? '') || getHostname(lastHop?.url ?? '');
  const status = `${lastHop?.statusCode} ${lastHop?.statusText}`.trim();

  switch (getOutcome(result)) {
    case 'pending':
      return 'Nothing has been sent to this link. Analyze it to see where it ends.';
    case 'reached':
      return result.hopCount === 0
        ? 'This link goes straight here, with no redirects.'
        : `This link ends here after ${formatCount(result.hopCount, 'redirect')}.`;
    case 'broken':
      return 'This link is broken. The site says that the page does not exist.';
    case 'http_error':
      return `The site answered “${status}” instead of a page. It may work later.`;
    case 'download':
      return describeDownload(result.download);
    case 'app_link':
      return 'This link leaves the web and hands over to an app. The app was not opened.';
    case 'sign_in_required':
      return 'This link ends on a sign-in page, so what lies behind it could not be checked.';
    case 'blocked':
      return 'This site blocks automatic checks. In a browser, the link may go further.';
    case 'unresolved_redirect':
      return 'This page sends visitors on, but the next address could not be read without opening it.';
    case 'not_requested':
      return `Nothing was sent to this address. ${result.pauseReason ? PAUSE_MESSAGES[result.pauseReason] : ''}`;
    case 'offline':
      return 'Connect to Wi-Fi or mobile data, then try again.';
    case 'timeout':
      return `${host} took too long to answer. Try again, or raise the timeout in Settings.`;
    case 'dns_error':
      return `No site named ${host} was found. Check the spelling. The site may also be gone.`;
    case 'tls_error':
      return `${host} could not set up a secure connection. Its certificate may be expired or forged, so don't enter anything there.`;
    case 'connection_failed':
      return `${host} refused or dropped the connection. It may be down, so try again later.`;
    case 'loop_detected':
      return `${host} keeps sending the link back to where it has already been. Only the site's owner can fix this.`;
    case 'too_many_redirects':
      return `The link was still redirecting, to ${host}, when it reached the limit. You can raise the limit in Settings.`;
    case 'invalid_redirect':
      return `${host} redirects to something that is not a web address. It was not opened, and is best left alone.`;
  }
}

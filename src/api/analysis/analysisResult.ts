import type { HttpHeaders } from '../services';
import type { PauseReason } from '../url/pauseReasons';

export const NETWORK_ERROR_CODES = [
  'dns_error',
  'tls_error',
  'connection_failed',
  'offline',
] as const;
export type NetworkErrorCode = (typeof NETWORK_ERROR_CODES)[number];

export const ANALYSIS_ERROR_CODES = [
  ...NETWORK_ERROR_CODES,
  'timeout',
  'loop_detected',
  'too_many_redirects',
  'invalid_redirect',
] as const;
export type AnalysisErrorCode = (typeof ANALYSIS_ERROR_CODES)[number];

export const REDIRECT_KINDS = [
  'http',
  'refresh_header',
  'meta_refresh',
  'script',
  'wrapper',
] as const;
export type RedirectKind = (typeof REDIRECT_KINDS)[number];

export const DESTINATION_STATES = [
  'reached',
  'download',
  'app_link',
  'sign_in_required',
  'blocked',
  'unresolved_redirect',
  'not_requested',
] as const;
export type DestinationState = (typeof DESTINATION_STATES)[number];

/** One response in the redirect chain. */
export type Hop = {
  index: number;
  url: string;
  method: 'HEAD' | 'GET';
  statusCode: number;
  statusText: string;
  /** The Location header as the server sent it. */
  locationHeader: string | null;
  durationMs: number;
  /** Response headers, bounded in size and without cookie values. */
  headers: HttpHeaders;
  /** How this response leads to the next URL, or null if it does not redirect. */
  redirectKind: RedirectKind | null;
};

export type Download = {
  contentType: string | null;
  byteLength: number | null;
  fileName: string | null;
};

/** What a page declares about its origin. */
export type PageAttribution = {
  siteName: string | null;
  author: string | null;
  /** As the page wrote it, in any format. */
  publishedDate: string | null;
  canonicalUrl: string | null;
};

export type AnalysisResult = {
  status: 'done' | 'failed';
  errorCode: AnalysisErrorCode | null;
  /** Null on failure. For 'app_link' and 'not_requested' it is not the URL of any hop. */
  finalUrl: string | null;
  /** On failure, the URL (or invalid redirect target) at which the trace stopped. */
  failedUrl: string | null;
  hops: Hop[];
  /** `hops.length - 1`, and at least 0. */
  hopCount: number;
  finalStatusCode: number | null;
  title: string | null;
  description: string | null;
  /** Null on failure. */
  destinationState: DestinationState | null;
  /** Present if the page declares any of its fields. */
  attribution?: PageAttribution;
  /** Present if `destinationState` is 'download'. */
  download?: Download;
  /** Present if `destinationState` is 'sign_in_required' and the page behind the sign-in is known. */
  protectedUrl?: string;
  /** Present if `destinationState` is 'not_requested'. */
  pauseReason?: PauseReason;
};

/** A request that the trace sends only after the user approves it. */
export type PausedRequest = { url: string; reason: PauseReason };

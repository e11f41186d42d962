import type { HttpClient } from '../services';
import type { Hop, PausedRequest } from './analysisResult';

export type AnalysisOptions = {
  httpClient: HttpClient;
  /** The most redirects to follow, so a chain has at most `redirectLimit + 1` hops. */
  redirectLimit: number;
  /** Applies to each hop: its HEAD, GET and body together. */
  timeoutSec: number;
  signal?: AbortSignal;
  /** Defaults to `USER_AGENTS.iphone`. */
  userAgent?: string;
  /** Called when the first request of a hop starts. */
  onRequest?: (url: string) => void;
  /** A hop replaces the hops from its index on, because a retrace starts again at index 0. */
  onHop?: (hop: Hop) => void;
  /**
   * Approves a request that could do harm. If it is absent or answers false, nothing is sent. The
   * wait for its answer does not count against `timeoutSec`.
   */
  confirmRequest?: (request: PausedRequest) => boolean | Promise<boolean>;
  /**
   * Wraps the network work of one hop, which has at most one request in flight. `timeoutSec` and
   * `durationMs` do not include the time before it calls `requestHop`.
   */
  scheduleHop?: <Result>(url: string, requestHop: () => Promise<Result>) => Promise<Result>;
};

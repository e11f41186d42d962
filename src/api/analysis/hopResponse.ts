import type { HttpHeaders } from '../services';
import type { Hop } from './analysisResult';
import type { Page } from './page/PageCollector';
import type { Redirect } from './redirects/findRedirect';

/** The response that becomes a hop, before it is reduced to what may be stored. */
export type HopResponse = Pick<Hop, 'url' | 'method' | 'statusCode' | 'durationMs'> & {
  /** Complete, including cookie values. */
  headers: HttpHeaders;
  /** Null if the body is not HTML or was not needed. */
  page: Page | null;
  redirect: Redirect | null;
};

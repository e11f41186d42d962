import type { HttpRequest, HttpResponse } from '../src/api/services';

export const RELAY_PATH = '/relay';

/** The JSON body of a request to the relay. */
export type RelayRequest = Omit<HttpRequest, 'signal'>;

/** The relay streams the upstream body, and sends a `RelayOutcome` as URI-encoded JSON here. */
export const OUTCOME_HEADER = 'x-relay-outcome';

export type RelayOutcome = Omit<HttpResponse, 'body'> | { errorCode: string };

import { CodedError } from '../../src/api/CodedError';
import type { HttpClient } from '../../src/api/services';
import { OUTCOME_HEADER, RELAY_PATH, type RelayOutcome } from '../relayProtocol';

/** A browser cannot read cross-origin redirects, so the preview server sends each request. */
export function createRelayHttpClient(): HttpClient {
  return {
    async sendRequest({ signal, ...request }) {
      const response = await fetch(RELAY_PATH, {
        method: 'POST',
        body: JSON.stringify(request),
        signal,
      });
      const outcome: RelayOutcome = JSON.parse(
        decodeURIComponent(response.headers.get(OUTCOME_HEADER) ?? ''),
      );
      if ('errorCode' in outcome) {
        throw new CodedError(
          outcome.errorCode,
          `The relayed request failed with ${outcome.errorCode}.`,
        );
      }
      return { ...outcome, body: response.body };
    },
  };
}

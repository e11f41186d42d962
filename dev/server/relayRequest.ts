import type { IncomingMessage, ServerResponse } from 'node:http';
import { Writable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { NETWORK_ERROR_CODES } from '../../src/api/analysis/analysisResult';
import { getErrorCode } from '../../src/api/CodedError';
import type { HttpClient } from '../../src/api/services';
import { OUTCOME_HEADER, type RelayOutcome, type RelayRequest } from '../relayProtocol';

function writeOutcome(response: ServerResponse, outcome: RelayOutcome): void {
  response.writeHead(200, {
    'content-type': 'application/octet-stream',
    'x-content-type-options': 'nosniff',
    [OUTCOME_HEADER]: encodeURIComponent(JSON.stringify(outcome)),
  });
  response.flushHeaders();
}

/** Sends one request for the preview, streams its body back, and aborts it if the preview does. */
export async function relayRequest(
  httpClient: HttpClient,
  request: IncomingMessage,
  response: ServerResponse,
) {
  const abortController = new AbortController();
  response.on('close', () => abortController.abort());

  try {
    const relayedRequest = (await json(request)) as RelayRequest;
    const { body, ...outcome } = await httpClient.sendRequest({
      ...relayedRequest,
      signal: abortController.signal,
    });
    writeOutcome(response, outcome);
    await body?.pipeTo(Writable.toWeb(response));
    response.end();
  } catch (error) {
    if (response.headersSent) {
      response.destroy();
    } else {
      writeOutcome(response, {
        errorCode: getErrorCode(error, NETWORK_ERROR_CODES) ?? 'connection_failed',
      });
      response.end();
    }
  }
}

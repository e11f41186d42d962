import { CodedError } from '../src/api/CodedError';
import type { HttpClient } from '../src/api/services';
import { resolveRoute, type LoggedRequest, type Routes } from './routes';

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const handleAbort = () => reject(new CodedError('cancelled', 'The request was aborted.'));
    if (signal.aborted) {
      handleAbort();
    }
    signal.addEventListener('abort', handleAbort);
  });
}

function createBodyStream(chunks: AsyncGenerator<Uint8Array>): ReadableStream<Uint8Array> {
  return new ReadableStream(
    {
      async pull(controller) {
        const { done, value } = await chunks.next();
        return done ? controller.close() : controller.enqueue(value);
      },
    },
    { highWaterMark: 0 },
  );
}

/**
 * Answers from `routes` without sockets or timers, so it works under fake timers. `routes` is read
 * on each request, so a test can change it between requests.
 */
export function createMemoryHttpClient(
  routes: Routes = {},
): HttpClient & { requests: LoggedRequest[] } {
  const requests: LoggedRequest[] = [];
  return {
    requests,
    async sendRequest(request) {
      const lowerCaseHeaders = Object.fromEntries(
        Object.entries(request.headers).map(([name, value]) => [name.toLowerCase(), value]),
      );
      const loggedRequest = { ...request, headers: lowerCaseHeaders };
      requests.push(loggedRequest);
      const { statusCode, headers, chunks } = await Promise.race([
        rejectOnAbort(request.signal),
        resolveRoute(routes, loggedRequest),
      ]);
      return { statusCode, headers, body: createBodyStream(chunks) };
    },
  };
}
